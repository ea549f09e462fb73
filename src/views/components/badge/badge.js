import { StyleSheet, View } from 'react-native'
import { Text, TextLimit } from '@components/text'
import { colors, sizes, space, textScale } from '@styles'

/** A grey tag such as "Album", or with `kind='accent'` a pill such as "3 new". */
export function Badge ({ label, kind = 'plain' }) {
  return (
    <View style={styles[kind]}>
      <TextLimit scale={textScale.bar}>
        <Text variant='caption' tone={kind === 'accent' ? 'inverse' : 'secondary'}>{label}</Text>
      </TextLimit>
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
