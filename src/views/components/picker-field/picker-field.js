import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@components/error-text'
import { fieldBox } from '@components/field'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, space } from '@styles'

/** The label, hint and error around a control whose value is picked instead of typed. */
export function PickerField ({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Text variant='link' aria-hidden>{label}</Text>
      {children}
      {Boolean(hint) && !error && <Text variant='caption' tone='secondary'>{hint}</Text>}
      <ErrorText>{error}</ErrorText>
    </View>
  )
}

/** Looks like a field, and opens a picker. `text` is the picked value, if there is one. */
export function PickerButton ({ label, text, placeholder, icon, isInvalid, ...props }) {
  return (
    <Touchable aria-label={`${label}: ${text || placeholder}`} style={[styles.box, isInvalid && styles.invalid]} {...props}>
      <Text tone={text ? 'text' : 'secondary'} style={styles.text}>{text || placeholder}</Text>
      <Icon path={icon} tone='secondary' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.error },
  text: { flex: 1 }
})
