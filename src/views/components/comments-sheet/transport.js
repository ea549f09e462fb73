import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { PlayButton } from '@components/play-button'
import { selectWait } from '@components/playback-wait'
import { PositionReadout } from '@components/position-readout'
import { Text } from '@components/text'
import { VersionButtons } from '@components/version-buttons'
import { commentsActions } from '@core/comments'
import { selectCurrentSong, selectPlayback } from '@core/playback'
import { colors, hairline, space } from '@styles'

const PREFIX = 'sheet-'

const selectStatus = state => selectPlayback(state).error ?? selectWait(state)

/** Lies over the edge of the bar, so that it comes and goes without moving the list. */
function Status () {
  const status = useSelector(selectStatus)

  return (
    <View role='status' aria-live='polite' style={styles.status}>
      {status && <Text variant='caption' tone='inverse' testID='sheet-status' style={styles.statusText}>{status}</Text>}
    </View>
  )
}

function OtherSong ({ song }) {
  const dispatch = useDispatch()

  return (
    <>
      <View style={styles.otherSong}>
        <Text variant='caption' tone='secondary' numberOfLines={1}>Now in the player</Text>
        <Text variant='strong' numberOfLines={1}>{song.title}</Text>
      </View>
      <Button
        kind='link'
        label='Its comments'
        aria-label={`Open the comments of ${song.title}`}
        testID='sheet-follow'
        onPress={() => dispatch(commentsActions.sheetOpened({ songId: song.id }))}
        style={styles.follow}
      />
    </>
  )
}

/** The player's main controls, since the sheet covers it. */
export function Transport ({ songId }) {
  const playing = useSelector(selectCurrentSong)
  if (!playing) return null

  return (
    <View style={styles.transport}>
      <PlayButton testIDPrefix={PREFIX} />
      {playing.id === songId
        ? (
          <>
            <PositionReadout testIDPrefix={PREFIX} />
            <VersionButtons compact testIDPrefix={PREFIX} />
          </>
          )
        : <OtherSong song={playing} />}
      <Status />
    </View>
  )
}

const styles = StyleSheet.create({
  transport: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
    ...hairline.below
  },
  otherSong: { flex: 1 },
  follow: { maxWidth: '40%' },
  status: { position: 'absolute', top: '100%', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  statusText: { paddingHorizontal: space.sm, paddingVertical: space.xxs, backgroundColor: colors.selected }
})
