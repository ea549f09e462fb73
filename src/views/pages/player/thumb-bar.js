import { mdiMessage, mdiRepeat, mdiSwapHorizontal } from '@mdi/js'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Badge, NewDot } from '@components/badge'
import { Button } from '@components/button'
import { commentsActions, selectNewCount, selectUnsentCount } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'
import { space } from '@styles'

// On a narrower screen the three words need all the room once the text is enlarged.
const WIDTH_FOR_ICONS = 390

function FlipButton ({ versions, ...props }) {
  const dispatch = useDispatch()
  const flipVersionId = useSelector(state => selectPlayback(state).flipVersionId)
  const target = versions.find(({ id }) => id === flipVersionId)

  return (
    <Button
      instant
      label={target ? `Flip to ${target.label}` : 'Flip'}
      meaning='flip'
      testID='flip'
      disabled={!target}
      onPress={() => dispatch(playbackActions.flip())}
      {...props}
    />
  )
}

function LoopButton (props) {
  const dispatch = useDispatch()
  const isLooping = useSelector(state => Boolean(selectPlayback(state).loop))

  return (
    <Button
      role='switch'
      aria-checked={isLooping}
      kind={isLooping ? 'selected' : 'outline'}
      label='Loop'
      testID='loop'
      onPress={() => dispatch(playbackActions.toggleLoop())}
      {...props}
    />
  )
}

function CommentsButton ({ songId, ...props }) {
  const dispatch = useDispatch()
  const newCount = useSelector(state => selectNewCount(state, songId))
  const unsentCount = useSelector(state => selectUnsentCount(state, songId))
  const unsent = unsentCount > 0 && `${unsentCount} unsent`

  return (
    <Button
      label='Comments'
      aria-label={['Comments', newCount > 0 && `${newCount} new`, unsent].filter(Boolean).join(', ')}
      testID='open-comments'
      onPress={() => dispatch(commentsActions.sheetOpened({ songId }))}
      {...props}
    >
      {newCount > 0 && <NewDot testID='comments-new' />}
      {unsent && <View style={styles.unsent}><Badge label={unsent} /></View>}
    </Button>
  )
}

/** The three buttons nearest the thumb. Each keeps its width, whatever it says. */
export function ThumbBar ({ song }) {
  const hasIcons = useWindowDimensions().width >= WIDTH_FOR_ICONS

  return (
    <View style={styles.bar}>
      <FlipButton versions={song.versions} icon={hasIcons && mdiSwapHorizontal} style={styles.flip} />
      <LoopButton icon={hasIcons && mdiRepeat} style={styles.loop} />
      <CommentsButton songId={song.id} icon={hasIcons && mdiMessage} style={styles.comments} />
    </View>
  )
}

const button = { gap: space.xs, paddingHorizontal: 0 }

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  flip: { ...button, flex: 10 },
  loop: { ...button, flex: 7 },
  comments: { ...button, flex: 13 },
  unsent: { position: 'absolute', top: -space.md, right: space.sm }
})
