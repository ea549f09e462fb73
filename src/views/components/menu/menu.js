import { useEffect } from 'react'
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, hairline, sizes, space } from '@styles'

function Choice ({ label, icon, danger, ...props }) {
  return (
    <Touchable style={styles.choice} {...props}>
      {icon && <Icon path={icon} tone={danger ? 'error' : 'secondary'} />}
      <Text tone={danger ? 'error' : 'text'} style={styles.label}>{label}</Text>
    </Touchable>
  )
}

/**
 * A sheet of choices, which also serves to confirm something. Picking a choice closes it.
 * @param {{ choices: { label: string, onPress: Function, icon?: string, danger?: boolean, testID?: string }[] }} props
 */
export function Menu ({ visible, title, message, choices, onClose, children }) {
  const insets = useSafeAreaInsets()

  // The keyboard would cover the choices, and take the first tap on one to close itself.
  useEffect(() => {
    if (visible) Keyboard.dismiss()
  }, [visible])

  if (!visible) return null

  function pick (choice) {
    onClose()
    choice.onPress()
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.screen} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView style={styles.sheet} contentContainerStyle={{ paddingBottom: insets.bottom }} bounces={false}>
          <View style={styles.heading}>
            <Text role='heading' aria-level={2} variant='title'>{title}</Text>
            {Boolean(message) && <Text tone='secondary'>{message}</Text>}
          </View>
          {children}
          {choices.map((choice, index) => <Choice key={index} {...choice} onPress={() => pick(choice)} />)}
          <Choice label='Cancel' testID='menu-cancel' onPress={onClose} />
        </ScrollView>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: { flexGrow: 0, width: '100%', maxWidth: sizes.column, maxHeight: '85%', backgroundColor: colors.page },
  heading: { gap: space.xs, padding: space.lg },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    ...hairline.above
  },
  label: { flex: 1 }
})
