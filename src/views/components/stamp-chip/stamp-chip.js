import { mdiClose } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@components/icon'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { formatPosition, formatStamp } from '@rules/time'
import { colors, sizes, space, textScale, withTextSize } from '@styles'

/** What a screen reader says for a control that goes to a stamp. */
export function describeStamp (label, timestampMs) {
  const place = `Go to ${formatPosition(timestampMs)}`
  return label ? `${place} in version ${label}` : place
}

/** "B · 2:14" in a pill, `filled` for the one being heard. With `onRemove` the pill ends in a cross. */
export function StampChip ({ label, timestampMs, filled = false, onRemove, removeTestID, style, ...props }) {
  const tone = filled ? 'inverse' : 'accent'
  const pill = [styles.pill, filled && styles.filled]

  return (
    <View style={[styles.chip, style]}>
      <Touchable aria-label={describeStamp(label, timestampMs)} {...props}>
        <View style={[pill, onRemove && styles.start]}>
          <Text variant='time' tone={tone} numberOfLines={1} maxFontSizeMultiplier={textScale.control}>{formatStamp(label, timestampMs)}</Text>
        </View>
      </Touchable>
      {onRemove && (
        <Touchable aria-label='Remove the timestamp' testID={removeTestID} onPress={onRemove} style={styles.remove}>
          <View style={[pill, styles.end]}>
            <Icon path={mdiClose} size={sizes.inlineIcon} tone={tone} />
          </View>
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  pill: {
    justifyContent: 'center',
    minHeight: withTextSize(24, textScale.control),
    paddingHorizontal: 10,
    borderWidth: sizes.line,
    borderColor: colors.accent,
    borderRadius: sizes.pill
  },
  filled: { backgroundColor: colors.accent },
  start: { paddingRight: 0, borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  end: { paddingLeft: space.md, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  remove: { alignItems: 'flex-start' }
})
