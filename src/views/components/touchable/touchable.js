import { Pressable, StyleSheet } from 'react-native'
import { sizes } from '@styles'
import { useTouchDown } from './use-touch-down'

const ROLES_WITHOUT_SPACE_KEY = ['radio', 'switch', 'tab', 'checkbox']

/**
 * Anything that can be tapped: large enough for a thumb, and dimmed while pressed.
 * With `instant`, `onPress` is called as the finger lands instead of when it lifts.
 */
export function Touchable ({ role = 'button', instant = false, disabled, onPress, style, ...props }) {
  const touchDown = useTouchDown(onPress)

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
      {...(instant ? touchDown : { onPress })}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
