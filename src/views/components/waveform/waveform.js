import { memo, useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectPositionMs } from '@core/playback'
import { formatPosition } from '@rules/time'
import { colors, sizes, space, textScale } from '@styles'
import { xOf } from './time-axis'
import { useAdjustable } from './use-adjustable'
import { useScrubbing } from './use-scrubbing'
import { BAR_WIDTH, waveformPath } from './waveform-path'

const PLAYHEAD_WIDTH = 2

const Bars = memo(function Bars ({ path, width, height, color }) {
  return (
    <Svg width={width} height={height} style={styles.bars}>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} fill='none' />
    </Svg>
  )
})

/** The only part that redraws as time passes. It uncovers the played bars, which are drawn already. */
function Playhead ({ axis, scrubMs, children }) {
  const x = useSelector(state => Math.round(xOf(scrubMs ?? selectPositionMs(state), axis)))

  return (
    <>
      <View style={[styles.played, { width: x }]}>{children}</View>
      <View testID='playhead' style={[styles.playhead, { transform: [{ translateX: x }] }]} />
    </>
  )
}

function VersionEnd ({ version, axis }) {
  const x = xOf(version.durationMs, axis)
  const side = x > axis.width / 2 ? [styles.endOnRight, { right: axis.width - x }] : [styles.endOnLeft, { left: x }]

  return (
    <View style={[styles.end, side]}>
      <Text variant='caption' tone='secondary' numberOfLines={1} maxFontSizeMultiplier={textScale.control} style={styles.endLabel}>
        {`${version.label} ends at ${formatPosition(version.durationMs)}`}
      </Text>
    </View>
  )
}

/**
 * One version's peaks on the song's axis (`{ width, durationMs }`).
 * `scrubMs` is the moment under the finger, as last reported through `onScrub`, or null.
 */
export function Waveform ({ version, axis, scrubMs, onScrub, onSeek, style }) {
  const [height, setHeight] = useState(0)
  const scrubbing = useScrubbing({ axis, onScrub, onSeek })
  const adjustable = useAdjustable({ axis, onSeek })
  const path = useMemo(() => waveformPath(version, axis, height), [version, axis, height])
  const endsEarly = axis.width - xOf(version.durationMs, axis) >= sizes.line
  const bars = { path, height, width: axis.width }

  return (
    <View testID='waveform' style={[styles.waveform, style]} {...scrubbing} {...adjustable}>
      <View aria-hidden style={styles.layers} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        <Bars {...bars} color={colors.outline} />
        <Playhead axis={axis} scrubMs={scrubMs}>
          <Bars {...bars} color={colors.graphic} />
        </Playhead>
        {endsEarly && <VersionEnd version={version} axis={axis} />}
      </View>
    </View>
  )
}

const fullHeight = { position: 'absolute', top: 0, bottom: 0 }

const styles = StyleSheet.create({
  waveform: { minHeight: sizes.touch, ...Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } }) },
  layers: { ...fullHeight, left: 0, right: 0, pointerEvents: 'none' },
  bars: { position: 'absolute' },
  played: { ...fullHeight, overflow: 'hidden' },
  playhead: { ...fullHeight, left: -PLAYHEAD_WIDTH / 2, width: PLAYHEAD_WIDTH, backgroundColor: colors.selected },
  end: { ...fullHeight, borderColor: colors.secondary },
  endOnRight: { borderRightWidth: sizes.line },
  endOnLeft: { borderLeftWidth: sizes.line },
  endLabel: { paddingHorizontal: space.xs, backgroundColor: colors.page }
})
