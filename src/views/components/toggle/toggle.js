import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space } from '@styles'

/** A labelled switch. The whole line is the touch target. */
export function Toggle ({ label, hint, value, onChange, disabled, testID }) {
  return (
    <Touchable role='switch' aria-checked={value} disabled={disabled} testID={testID} onPress={() => onChange(!value)} style={styles.toggle}>
      <View style={styles.words}>
        <Text tone={disabled ? 'secondary' : 'text'}>{label}</Text>
        {Boolean(hint) && <Text variant='caption' tone='secondary'>{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.trackDisabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // Only the track dims when disabled, since the hint says how to enable it.
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs, opacity: 1 },
  words: { flex: 1 },
  track: { width: sizes.touch, padding: space.xxs, borderRadius: sizes.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  trackDisabled: { opacity: 0.4 },
  thumb: { width: sizes.icon, height: sizes.icon, borderRadius: sizes.pill, backgroundColor: colors.page }
})
