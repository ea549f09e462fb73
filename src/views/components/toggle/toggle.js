import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space } from '@styles'

/** A labelled switch. The whole line is the touch target. */
export function Toggle ({ label, hint, value, onChange, style, ...props }) {
  return (
    <Touchable role='switch' aria-checked={value} onPress={() => onChange(!value)} style={[styles.toggle, style]} {...props}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {Boolean(hint) && <Text variant='caption' tone='secondary'>{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
  track: { width: sizes.touch, padding: space.xxs, borderRadius: sizes.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: sizes.icon, height: sizes.icon, borderRadius: sizes.pill, backgroundColor: colors.page }
})
