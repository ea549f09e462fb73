import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { CommentMarkers, mergeMarkers } from '@components/comment-markers'
import { PositionReadout } from '@components/position-readout'
import { readoutMs, Waveform } from '@components/waveform'
import { commentsActions } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'
import { songExtentMs } from '@rules/song-time'
import { versionOrLatest } from '@rules/songs'
import { sizes, space } from '@styles'
import { Status } from './status'
import { useDecodeAhead } from './use-decode-ahead'
import { useStamps } from './use-stamps'

const TALLEST_WAVEFORM = 168

/** Markers and waveform on one axis in song time, over readouts in the audible version's own time. */
export function Timeline ({ song }) {
  const dispatch = useDispatch()
  const [width, setWidth] = useState(0)
  const [scrubMs, setScrubMs] = useState(null)
  const versionId = useSelector(state => selectPlayback(state).versionId)
  const version = versionOrLatest(song.versions, { versionId })
  const { threads, pinned } = useStamps(song.id)
  const goTo = useCallback(({ key }) => dispatch(commentsActions.goTo({ key })), [dispatch])

  const axis = useMemo(() => ({ width, ...songExtentMs(song.versions) }), [width, song.versions])
  const markers = useMemo(() => axis.width > 0 ? mergeMarkers(threads, song, axis) : [], [threads, song, axis])
  useDecodeAhead(markers, pinned)

  return (
    <>
      <CommentMarkers markers={markers} versionId={versionId} pinnedKey={pinned?.thread.key} onPick={goTo} />
      <Waveform
        version={version}
        axis={axis}
        scrubMs={scrubMs}
        onScrub={setScrubMs}
        onSeek={songMs => dispatch(playbackActions.seek({ songMs }))}
        style={styles.waveform}
      />
      <View testID='time-axis' style={styles.readouts} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <PositionReadout variant='readout' {...(scrubMs !== null && { shownMs: readoutMs(version, scrubMs), tone: 'accent' })} />
        <Status durationMs={readoutMs(version, axis.toMs)} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  waveform: { flexGrow: 1, height: sizes.touch, maxHeight: TALLEST_WAVEFORM, marginHorizontal: space.lg },
  readouts: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginHorizontal: space.lg, marginBottom: space.xs }
})
