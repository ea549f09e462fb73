import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { ErrorText } from '@components/error-text'
import { TextLimit } from '@components/text'
import { playbackActions, selectPlayback } from '@core/playback'
import { space, textScale } from '@styles'

/** Why a profile was refused, and why the sound has stopped. */
export function PlaybackProblems () {
  const dispatch = useDispatch()
  const error = useSelector(state => selectPlayback(state).error)
  const profileNotice = useSelector(state => selectPlayback(state).profileNotice)
  if (!error && !profileNotice) return null

  return (
    <View testID='player-problem' style={styles.problems}>
      <TextLimit scale={textScale.bar}>
        <View style={styles.messages}>
          <ErrorText>{profileNotice}</ErrorText>
          <ErrorText>{error}</ErrorText>
        </View>
        {Boolean(error) && <Button kind='link' label='Retry' testID='retry-playback' onPress={() => dispatch(playbackActions.play())} />}
      </TextLimit>
    </View>
  )
}

const styles = StyleSheet.create({
  problems: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.lg, paddingRight: space.sm },
  messages: { flex: 1, alignSelf: 'center', gap: space.xs, paddingVertical: space.xs }
})
