import { mdiChevronLeft, mdiChevronRight } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useAnnouncement } from '@components/announcement'
import { Button } from '@components/button'
import { CommentText } from '@components/comment-text'
import { IconButton } from '@components/icon-button'
import { StampChip } from '@components/stamp-chip'
import { Text, TextLimit } from '@components/text'
import { commentsActions } from '@core/comments'
import { playbackActions } from '@core/playback'
import { colors, space, textScale } from '@styles'
import { EditWarning } from './edit-warning'

function Heading ({ thread, previous, next }) {
  const dispatch = useDispatch()
  const stepTo = ({ key }) => dispatch(commentsActions.goTo({ key, isStep: true }))

  return (
    <View style={styles.heading}>
      <TextLimit scale={textScale.control}>
        <IconButton icon={mdiChevronLeft} label='Previous comment' testID='pinned-previous' disabled={!previous} onPress={() => stepTo(previous)} />
        <Text variant='strong' numberOfLines={1} style={styles.author}>{thread.authorName}</Text>
        <StampChip
          filled
          label={thread.versionLabel}
          timestampMs={thread.timestampMs}
          testID='pinned-stamp'
          onPress={() => dispatch(commentsActions.goTo({ key: thread.key }))}
        />
        <Button kind='link' label='Replay' testID='replay' onPress={() => dispatch(playbackActions.replayStamp())} style={styles.replay} />
        <IconButton icon={mdiChevronRight} label='Next comment' testID='pinned-next' disabled={!next} onPress={() => stepTo(next)} />
      </TextLimit>
    </View>
  )
}

/** The comment last gone to, with its newest reply and the way to its neighbours in the song. */
export function PinnedComment ({ thread, previous, next }) {
  const dispatch = useDispatch()
  const newestReply = thread.replies.at(-1)
  useAnnouncement(thread.body, thread.key)

  return (
    <View testID='pinned-comment' style={styles.pinned}>
      <Heading thread={thread} previous={previous} next={next} />
      <TextLimit scale={textScale.bar}>
        <View aria-live='polite' style={styles.words}>
          <CommentText comment={thread} />
          <EditWarning />
          {newestReply && (
            <View testID='pinned-newest-reply' style={styles.newestReply}>
              <Text variant='tag' numberOfLines={1}>{newestReply.authorName}</Text>
              <CommentText comment={newestReply} variant='label' />
            </View>
          )}
        </View>
        <Button
          kind='quiet'
          label='Reply'
          aria-label={`Reply to ${thread.authorName}`}
          testID='pinned-reply'
          onPress={() => dispatch(commentsActions.sheetOpened({ songId: thread.songId, replyToKey: thread.key }))}
          style={styles.reply}
        />
      </TextLimit>
    </View>
  )
}

const styles = StyleSheet.create({
  pinned: { backgroundColor: colors.playing },
  heading: { zIndex: 2, flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1, marginRight: space.xs },
  replay: { paddingLeft: space.sm, paddingRight: 0 },
  words: { zIndex: 1, gap: space.xs, marginTop: -space.xs, paddingHorizontal: space.lg },
  newestReply: { paddingLeft: space.lg },
  reply: { alignSelf: 'flex-start', marginTop: -space.sm, marginLeft: space.sm }
})
