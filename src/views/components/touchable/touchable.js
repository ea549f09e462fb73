import { Pressable, StyleSheet } from 'react-native'
import { sizes } from '@styles'
import { useTapGuard } from './use-tap-guard'
import { useTouchDown } from './use-touch-down'

const ROLES_WITHOUT_SPACE_KEY = ['radio', 'switch', 'tab', 'checkbox']

/**
 * Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
 * With `instant`, `onPress` is called as the finger lands instead of when it lifts.
 * A double tap acts once if its first half changes the control's `meaning`. That is its label and test id, so a control
 * whose label changes as it is tapped again and again names a meaning of its own.
 */
export function Touchable ({ role = 'button', instant = false, meaning, disabled, onPress, style, ...props }) {
  const admits = useTapGuard([props.testID, meaning ?? props['aria-label']].join(' ').trim())
  const press = event => { if (admits(event)) onPress(event) }
  const touchDown = useTouchDown(press)

  // react-native-web presses only buttons with the space bar.
  function pressOnSpace (event) {
    if (event.key !== ' ' || disabled || !ROLES_WITHOUT_SPACE_KEY.includes(role)) return
    event.preventDefault()
    if (!event.repeat) onPress(event)
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...(instant ? touchDown : { onPress: press })}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
