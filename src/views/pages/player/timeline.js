import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { CommentMarkers, mergeMarkers } from '@components/comment-markers'
import { PositionReadout } from '@components/position-readout'
import { Waveform } from '@components/waveform'
import { playbackActions, selectPlayback } from '@core/playback'
import { sizes, space } from '@styles'
import { Status } from './status'
import { useDecodeAhead } from './use-decode-ahead'
import { useStamps } from './use-stamps'

const TALLEST_WAVEFORM = 168

/** Markers, waveform and readout on one time axis, as long as the song's longest version. */
export function Timeline ({ song }) {
  const dispatch = useDispatch()
  const [width, setWidth] = useState(0)
  const [scrubMs, setScrubMs] = useState(null)
  const versionId = useSelector(state => selectPlayback(state).versionId)
  const durationMs = useSelector(state => selectPlayback(state).durationMs)
  const { threads, pinned, goTo } = useStamps(song.id)

  const axis = useMemo(() => ({ width, durationMs }), [width, durationMs])
  const markers = useMemo(() => axis.width > 0 ? mergeMarkers(threads, axis) : [], [threads, axis])
  useDecodeAhead(markers, pinned)

  return (
    <>
      <CommentMarkers markers={markers} versionId={versionId} pinnedKey={pinned?.thread.key} onPick={goTo} />
      <Waveform
        version={song.versions.find(({ id }) => id === versionId) ?? song.versions.at(-1)}
        axis={axis}
        scrubMs={scrubMs}
        onScrub={setScrubMs}
        onSeek={positionMs => dispatch(playbackActions.seek({ positionMs }))}
        style={styles.waveform}
      />
      <View testID='time-axis' style={styles.readouts} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <PositionReadout variant='readout' shownMs={scrubMs} tone={scrubMs === null ? 'text' : 'accent'} />
        <Status durationMs={durationMs} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  waveform: { flexGrow: 1, height: sizes.touch, maxHeight: TALLEST_WAVEFORM, marginHorizontal: space.lg },
  readouts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginHorizontal: space.lg, marginBottom: space.xs }
})
