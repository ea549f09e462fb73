import { memo, useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { selectPlayback, selectSongPositionMs } from '@core/playback'
import { colors, sizes } from '@styles'
import { xOf } from './time-axis'
import { useAdjustable } from './use-adjustable'
import { useScrubbing } from './use-scrubbing'
import { VersionEdges } from './version-edges'
import { BAR_WIDTH, waveformPath } from './waveform-path'

const PLAYHEAD_WIDTH = 2

const Bars = memo(function Bars ({ path, width, height, color }) {
  return (
    <Svg width={width} height={height} style={styles.bars}>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} fill='none' />
    </Svg>
  )
})

/** The only part that redraws as time passes. It uncovers the `played` bars, which are drawn already, and lies over its children. */
function Playhead ({ axis, scrubMs, played, children }) {
  const x = useSelector(state => Math.round(xOf(scrubMs ?? selectSongPositionMs(state), axis)))

  return (
    <>
      <View style={[styles.played, { width: x }]}>{played}</View>
      {children}
      <View testID='playhead' style={[styles.playhead, { transform: [{ translateX: x }] }]} />
    </>
  )
}

function LoopTint ({ axis }) {
  const loop = useSelector(state => selectPlayback(state).loop)
  if (!loop) return null

  const left = xOf(loop.fromSongMs, axis)
  return <View testID='looped-passage' style={[styles.loop, { left, width: xOf(loop.toSongMs, axis) - left }]} />
}

/**
 * One version's peaks on the song's time axis. All times here are song time.
 * `scrubMs` is the moment under the finger, as last reported through `onScrub`, or null.
 */
export function Waveform ({ version, axis, scrubMs, onScrub, onSeek, style }) {
  const [height, setHeight] = useState(0)
  const scrubbing = useScrubbing({ axis, onScrub, onSeek })
  const adjustable = useAdjustable({ version, axis, onSeek })
  const path = useMemo(() => waveformPath(version, axis, height), [version, axis, height])
  const bars = { path, height, width: axis.width }

  return (
    <View testID='waveform' style={[styles.waveform, style]} {...scrubbing} {...adjustable}>
      <View aria-hidden style={styles.layers} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        <Bars {...bars} color={colors.outline} />
        <Playhead axis={axis} scrubMs={scrubMs} played={<Bars {...bars} color={colors.graphic} />}>
          <VersionEdges version={version} axis={axis} />
          <LoopTint axis={axis} />
        </Playhead>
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
  loop: { ...fullHeight, minWidth: 2 * PLAYHEAD_WIDTH, backgroundColor: colors.loop }
})
