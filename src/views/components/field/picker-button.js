import { StyleSheet } from 'react-native'

import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, space } from '@styles'

import { fieldBox } from './field'

/** Looks like a field, and opens a picker. `text` is the picked value, if there is one. */
export function PickerButton ({ label, text, placeholder, icon, isInvalid, ...props }) {
  return (
    <Touchable aria-label={`${label}: ${text || placeholder}`} style={[styles.box, isInvalid && styles.invalid]} {...props}>
      <Text tone={text ? 'text' : 'secondary'} style={styles.text}>{text || placeholder}</Text>
      <Icon path={icon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  box: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.error },
  text: { flex: 1 }
})
