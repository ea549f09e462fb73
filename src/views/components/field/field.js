import { StyleSheet, TextInput } from 'react-native'
import { colors, sizes, space, type } from '@styles'

import { FieldFrame } from './field-frame'

/** The outline of a field, for controls that stand in a form beside text fields. */
export const fieldBox = {
  minHeight: sizes.touch,
  paddingHorizontal: space.md,
  paddingVertical: space.md,
  borderWidth: sizes.line,
  borderColor: colors.outline,
  borderRadius: sizes.radius,
  backgroundColor: colors.field
}

/** A labelled text input with its error. Other props, `ref` included, go to the input. */
export function Field ({ label, hideLabel = false, hint, error, style, inputStyle, ...props }) {
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        style={[styles.input, Boolean(error) && styles.invalid, inputStyle]}
        {...props}
      />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  input: { ...fieldBox, ...type.body, color: colors.text },
  invalid: { borderColor: colors.error }
})
