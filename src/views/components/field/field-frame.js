import { StyleSheet, View } from 'react-native'

import { ErrorText } from '@components/error-text'
import { Text } from '@components/text'
import { space } from '@styles'

/** The label, hint and error around a form's control. The control names itself to screen readers. */
export function FieldFrame ({ label, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <Text variant='link' aria-hidden>{label}</Text>}
      {children}
      {Boolean(hint) && !error && <Text variant='caption' tone='secondary'>{hint}</Text>}
      <ErrorText>{error}</ErrorText>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: space.xs }
})
