import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { colors, sizes, space } from '@styles'

/** A grey tag such as "Album", or with `kind='accent'` a pill such as "3 new". */
export function Badge ({ label, kind = 'plain', style, ...props }) {
  return (
    <View style={[styles[kind], style]} {...props}>
      <Text variant='caption' tone={kind === 'accent' ? 'inverse' : 'secondary'}>{label}</Text>
    </View>
  )
}

export function NewDot (props) {
  return <View role='img' aria-label='New' accessible style={styles.dot} {...props} />
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: sizes.radius, backgroundColor: colors.divider },
  accent: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: sizes.pill, backgroundColor: colors.accent },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: sizes.pill, backgroundColor: colors.graphic }
})
