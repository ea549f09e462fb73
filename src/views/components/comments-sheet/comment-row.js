import { mdiDotsHorizontal } from '@mdi/js'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch } from 'react-redux'
import { Badge, NewDot } from '@components/badge'
import { CommentText } from '@components/comment-text'
import { ErrorText } from '@components/error-text'
import { IconButton } from '@components/icon-button'
import { useNow } from '@components/now'
import { Text, TextLimit } from '@components/text'
import { useTapGuard } from '@components/touchable'
import { commentsActions } from '@core/comments'
import { formatAgo } from '@rules/time'
import { colors, hairline, space, textScale } from '@styles'
import { CommentActions } from './comment-actions'
import { choicesFor } from './comment-choices'
import { CommentStamp } from './comment-stamp'
import { useIsHeard } from './use-is-heard'

function Highlight ({ comment }) {
  return useIsHeard(comment) && <View testID={`heard-${comment.id}`} style={styles.highlight} />
}

function Notes ({ comment }) {
  useNow()
  const notes = [
    formatAgo(comment.createdAt),
    comment.editedAt && !comment.deleted && 'edited',
    comment.delivery === 'sending' && 'Sending…'
  ]
  return <Text variant='caption' tone='secondary' style={styles.shrinking}>{notes.filter(Boolean).join(' · ')}</Text>
}

function Byline ({ comment }) {
  return (
    <View accessible style={styles.byline}>
      <Text variant='strong' numberOfLines={1} style={styles.shrinking}>{comment.authorName}</Text>
      {comment.isGuest && <Badge label='Guest' />}
      <View style={styles.notes}>
        <Notes comment={comment} />
        {comment.isNew && <NewDot testID={`new-${comment.id}`} />}
      </View>
    </View>
  )
}

function Row ({ comment }) {
  const dispatch = useDispatch()
  const { key, momentKey } = comment
  const isReply = key !== comment.threadKey
  const isRemoved = comment.deleted && comment.delivery === null
  const choices = choicesFor(comment, dispatch)
  const admits = useTapGuard(key)

  const goTo = () => momentKey && dispatch(commentsActions.goTo({ key }))
  const openMenu = () => dispatch(commentsActions.menuOpened({ key, page: 'all' }))

  function openMenuByMouse (event) {
    event.preventDefault()
    openMenu()
  }

  // The row is for fingers and mice. Keyboards and screen readers reach the same through what is in it.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={`comment-${comment.id ?? key}`}
      onPress={event => admits(event) && goTo()}
      onLongPress={openMenu}
      onContextMenu={openMenuByMouse}
      style={({ pressed }) => [styles.row, isReply ? styles.reply : styles.thread, pressed && styles.pressed]}
    >
      <Highlight comment={comment} />
      <View style={styles.heading}>
        <TextLimit scale={textScale.bar}>
          <Byline comment={comment} />
        </TextLimit>
        {(isReply || comment.isMine) && (
          <IconButton icon={mdiDotsHorizontal} label='More actions' onPress={openMenu} style={styles.overlapping} />
        )}
        <CommentStamp comment={comment} style={styles.overlapping} />
      </View>
      <CommentText
        comment={isRemoved ? { ...comment, body: 'Comment removed' } : comment}
        actions={{ activate: { onPress: goTo }, ...choices }}
        tone={isRemoved ? 'secondary' : 'text'}
        testID={`body-${comment.id ?? key}`}
        accessibilityHint={momentKey ? 'Goes to this moment' : undefined}
        style={isRemoved && styles.removed}
      />
      <ErrorText>{comment.refusal}</ErrorText>
      <TextLimit scale={textScale.bar}>
        <CommentActions comment={comment} choices={choices} isReply={isReply} />
      </TextLimit>
    </Pressable>
  )
}

/** Rows are rebuilt whenever any comment of the song changes, so they are compared by what they hold. */
export const CommentRow = memo(Row, (before, after) => shallowEqual(before.comment, after.comment))

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.xxs, userSelect: 'none' },
  thread: { paddingTop: space.md, ...hairline.above },
  reply: { paddingTop: space.xs, paddingLeft: space.lg + space.xl },
  pressed: { backgroundColor: colors.header },
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.playing },
  heading: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginRight: space.xs
  },
  notes: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinking: { flexShrink: 1 },
  // Targets keep their full height, and reach into the padding and the text around them.
  overlapping: { marginVertical: -space.md },
  removed: { fontStyle: 'italic' }
})
