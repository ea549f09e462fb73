import { StyleSheet, View } from 'react-native'
import { Text } from '@components/text'
import { songExtentMs } from '@rules/song-time'
import { formatPosition } from '@rules/time'
import { formatLength } from '@rules/words'
import { colors, sizes, space } from '@styles'
import { xOf } from './time-axis'

/** Its words keep their size, since they cover the waveform. */
function Edge ({ x, width, text, style }) {
  const side = x > width / 2 ? [styles.onRight, { right: width - x }] : [styles.onLeft, { left: x }]

  return (
    <View style={[styles.edge, side, style]}>
      <Text variant='caption' tone='secondary' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>{text}</Text>
    </View>
  )
}

/** Says where a version starts after the song does, and where it ends before. It is silent outside those lines. */
export function VersionEdges ({ version, axis }) {
  const { fromMs, toMs } = songExtentMs([version])
  const { width } = axis
  const [start, end] = [xOf(fromMs, axis), xOf(toMs, axis)]

  return (
    <>
      {start >= sizes.line && <Edge x={start} width={width} text={`${version.label} starts ${formatLength(fromMs - axis.fromMs)} in`} style={styles.low} />}
      {width - end >= sizes.line && <Edge x={end} width={width} text={`${version.label} ends at ${formatPosition(version.durationMs)}`} />}
    </>
  )
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, borderColor: colors.secondary },
  low: { justifyContent: 'flex-end' },
  onRight: { borderRightWidth: sizes.line },
  onLeft: { borderLeftWidth: sizes.line },
  label: { paddingHorizontal: space.xs, backgroundColor: colors.page }
})
