import { useEffect, useRef } from 'react'
import { AccessibilityInfo, Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable, useTapGuard } from '@components/touchable'
import { colors, hairline, sizes, space } from '@styles'

function Choice ({ label, icon, danger, ...props }) {
  return (
    <Touchable style={styles.choice} {...props}>
      {icon && <Icon path={icon} tone={danger ? 'error' : 'secondary'} />}
      <Text tone={danger ? 'error' : 'text'} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

const moveFocusTo = view => Platform.OS === 'web' ? view.focus() : AccessibilityInfo.sendAccessibilityEvent(view, 'focus')

/**
 * A sheet of choices over its parent, which also serves to confirm something. Picking a choice closes it.
 * Use it inside a modal: on iOS, a modal that closes under a second one can leave that one blocking the app.
 * @param {{ choices: { label: string, onPress: Function, icon?: string, danger?: boolean, testID?: string }[] }} props
 */
export function MenuPanel ({ title, message, choices, onClose, children, ...props }) {
  const insets = useSafeAreaInsets()
  const admits = useTapGuard(`Close ${title}`)
  const heading = useRef(null)

  useEffect(() => {
    // The keyboard would cover the choices, and take the first tap on one to close itself.
    Keyboard.dismiss()
    moveFocusTo(heading.current)
  }, [title])

  function pick (choice) {
    onClose()
    choice.onPress()
  }

  return (
    <View style={styles.screen} onAccessibilityEscape={onClose} {...props}>
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={event => admits(event) && onClose()} style={StyleSheet.absoluteFill} />
      <ScrollView style={styles.sheet} contentContainerStyle={{ paddingBottom: insets.bottom }} bounces={false}>
        <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
          <Text role='heading' aria-level={2} variant='title'>{title}</Text>
          {Boolean(message) && <Text tone='secondary'>{message}</Text>}
        </View>
        {children}
        {choices.map((choice, index) => <Choice key={index} {...choice} onPress={() => pick(choice)} />)}
        <Choice label='Cancel' testID='menu-cancel' onPress={onClose} />
      </ScrollView>
    </View>
  )
}

/** A MenuPanel over the whole screen. */
export function Menu ({ visible, ...props }) {
  if (!visible) return null

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={props.title} onRequestClose={props.onClose}>
      <MenuPanel {...props} />
    </Modal>
  )
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: { flexGrow: 0, width: '100%', maxWidth: sizes.column, maxHeight: '85%', backgroundColor: colors.page },
  heading: { gap: space.xs, padding: space.lg, outlineWidth: 0, outlineStyle: 'solid' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    ...hairline.above
  },
  label: { flex: 1 }
})
