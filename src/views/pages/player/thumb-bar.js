import { mdiMessage, mdiSwapHorizontal } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { NewDot } from '@components/badge'
import { Button } from '@components/button'
import { commentsActions, selectNewCount } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'
import { space, textScale, withTextSize } from '@styles'

const NARROWEST_COMMENTS_BUTTON = 122

function FlipButton ({ versions }) {
  const dispatch = useDispatch()
  const flipVersionId = useSelector(state => selectPlayback(state).flipVersionId)
  const target = versions.find(({ id }) => id === flipVersionId)

  return (
    <Button
      instant
      icon={mdiSwapHorizontal}
      label={target ? `Flip to ${target.label}` : 'Flip'}
      meaning='flip'
      testID='flip'
      disabled={!target}
      onPress={() => dispatch(playbackActions.flip())}
      style={styles.button}
    />
  )
}

function CommentsButton ({ songId }) {
  const dispatch = useDispatch()
  const newCount = useSelector(state => selectNewCount(state, songId))

  return (
    <Button
      icon={mdiMessage}
      label='Comments'
      aria-label={newCount > 0 ? `Comments, ${newCount} new` : 'Comments'}
      testID='open-comments'
      onPress={() => dispatch(commentsActions.sheetOpened({ songId }))}
      style={[styles.button, styles.comments]}
    >
      {newCount > 0 && <NewDot testID='comments-new' />}
    </Button>
  )
}

/** The two buttons nearest the thumb. */
export function ThumbBar ({ song }) {
  return (
    <View style={styles.bar}>
      <FlipButton versions={song.versions} />
      <CommentsButton songId={song.id} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  button: { flex: 1, gap: space.xs, paddingHorizontal: space.xxs },
  comments: { minWidth: withTextSize(NARROWEST_COMMENTS_BUTTON, textScale.control) }
})
