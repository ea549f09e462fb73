import { mdiMessage, mdiRepeat, mdiSwapHorizontal } from '@mdi/js'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Badge, NewDot } from '@components/badge'
import { Button } from '@components/button'
import { commentsActions, selectNewCount, selectUnsentCount } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'
import { space } from '@styles'

// On a narrower screen the three words need all the room once the text is enlarged.
const WIDTH_FOR_ICONS = 375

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
  const look = (icon, flex) => ({ icon: hasIcons && icon, variant: 'link', style: [styles.button, { flex }] })

  return (
    <View style={styles.bar}>
      <FlipButton versions={song.versions} {...look(mdiSwapHorizontal, 4)} />
      <LoopButton {...look(mdiRepeat, 3)} />
      <CommentsButton songId={song.id} {...look(mdiMessage, 5)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  button: { gap: space.xs, paddingHorizontal: 0 },
  unsent: { position: 'absolute', top: -space.md, right: space.sm, pointerEvents: 'none' }
})
