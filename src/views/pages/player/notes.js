import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { ErrorText } from '@components/error-text'
import { PinnedComment } from '@components/pinned-comment'
import { Text } from '@components/text'
import { playbackActions, selectPlayback } from '@core/playback'
import { space, textScale, withTextSize } from '@styles'
import { useStamps } from './use-stamps'

const LEAST_HEIGHT = 76

function Problems () {
  const dispatch = useDispatch()
  const error = useSelector(state => selectPlayback(state).error)
  const profileNotice = useSelector(state => selectPlayback(state).profileNotice)
  if (!error && !profileNotice) return null

  return (
    <View testID='player-problem' style={styles.problem}>
      <ErrorText style={styles.message}>{profileNotice ?? error}</ErrorText>
      {!profileNotice && <Button kind='link' label='Try again' onPress={() => dispatch(playbackActions.play())} />}
    </View>
  )
}

/** The room under the waveform, for problems and the pinned comment. What it holds never changes its size. */
export function Notes ({ songId }) {
  const dispatch = useDispatch()
  const { threads, pinned, goTo } = useStamps(songId)

  return (
    <View style={styles.room}>
      <ScrollView nestedScrollEnabled tabIndex={0} alwaysBounceVertical={false} style={StyleSheet.absoluteFill}>
        <Problems />
        {pinned && <PinnedComment {...pinned} onPick={goTo} onReplay={() => dispatch(playbackActions.replayStamp())} />}
        {!pinned && threads.length > 0 && (
          <Text variant='caption' tone='secondary' maxFontSizeMultiplier={textScale.bar} style={styles.hint}>Tap a marker to go to its comment.</Text>
        )}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, height: withTextSize(LEAST_HEIGHT, textScale.control) },
  problem: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: withTextSize(160) },
  hint: { padding: space.lg, textAlign: 'center' }
})
