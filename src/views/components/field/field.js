import { StyleSheet, TextInput, View } from 'react-native'
import { ErrorText } from '@components/error-text'
import { Text } from '@components/text'
import { colors, sizes, space, type } from '@styles'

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
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant='link' aria-hidden>{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        style={[styles.input, Boolean(error) && styles.invalid, inputStyle]}
        {...props}
      />
      {Boolean(hint) && !error && <Text variant='caption' tone='secondary'>{hint}</Text>}
      <ErrorText>{error}</ErrorText>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { ...fieldBox, ...type.body, color: colors.text },
  invalid: { borderColor: colors.error }
})
