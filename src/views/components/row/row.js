import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, hairline, sizes, space } from '@styles'

/** A line of a list. `children` wrap under the title; `muted` greys the title. */
export function Row ({ title, subtitle, leading, trailing, highlighted, muted, onPress, style, children, ...props }) {
  const Container = onPress ? Touchable : View

  return (
    <Container onPress={onPress} style={[styles.row, highlighted && styles.highlighted, style]} {...props}>
      {Boolean(leading) && <View style={styles.leading}>{leading}</View>}
      <View style={styles.words}>
        <Text tone={muted ? 'secondary' : 'text'}>{title}</Text>
        {Boolean(subtitle) && <Text variant='caption' tone='secondary'>{subtitle}</Text>}
        {Boolean(children) && <View style={styles.details}>{children}</View>}
      </View>
      {trailing}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    ...hairline.below
  },
  highlighted: { backgroundColor: colors.playing },
  leading: { minWidth: sizes.icon },
  words: { flex: 1, gap: space.xxs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xxs }
})
