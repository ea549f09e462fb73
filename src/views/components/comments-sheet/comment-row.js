import { mdiDotsHorizontal } from '@mdi/js'
import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch } from 'react-redux'
import { Badge, NewDot } from '@components/badge'
import { ErrorText } from '@components/error-text'
import { IconButton } from '@components/icon-button'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { commentsActions } from '@core/comments'
import { formatAgo } from '@rules/time'
import { colors, sizes, space } from '@styles'
import { choicesFor } from './comment-choices'
import { CommentStamp } from './comment-stamp'
import { ReactionChips } from './reactions'
import { useIsHeard } from './use-is-heard'

function Highlight ({ comment }) {
  return useIsHeard(comment) && <View testID={`heard-${comment.id}`} style={styles.highlight} />
}

function Byline ({ comment }) {
  const notes = [
    formatAgo(comment.createdAt),
    comment.editedAt && !comment.deleted && 'edited',
    comment.delivery === 'sending' && 'Sending…'
  ]

  return (
    <View accessible style={styles.byline}>
      <Text variant='strong' numberOfLines={1} style={styles.author}>{comment.authorName}</Text>
      {comment.isGuest && <Badge label='Guest' />}
      <Text variant='caption' tone='secondary' style={styles.author}>{notes.filter(Boolean).join(' · ')}</Text>
      {comment.isNew && <NewDot testID={`new-${comment.id}`} />}
    </View>
  )
}

function Action ({ label, onPress, tone = 'secondary' }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant='caption' tone={tone}>{label}</Text>
    </Touchable>
  )
}

function Actions ({ comment, choices, isReply }) {
  if (choices.retry) {
    return (
      <View style={styles.actions}>
        <Action {...choices.retry} label='Not sent – retry' tone='error' />
        <Action {...choices.edit} />
        <Action {...choices.discard} />
      </View>
    )
  }
  if (isReply && comment.reactions.length === 0) return null

  return (
    <View style={styles.actions}>
      <ReactionChips comment={comment} />
      {!isReply && <Action {...choices.reply} />}
      {!isReply && choices.react && <Action {...choices.react} />}
    </View>
  )
}

function Row ({ comment, onMenu }) {
  const dispatch = useDispatch()
  const { key, momentKey } = comment
  const isReply = key !== comment.threadKey
  const isRemoved = comment.deleted && comment.delivery === null
  const choices = choicesFor(comment, { dispatch, onMenu })

  const goTo = () => momentKey && dispatch(commentsActions.goTo({ key }))
  const openMenu = () => onMenu({ commentKey: key, page: 'all' })
  const act = ({ nativeEvent: { actionName } }) => actionName === 'activate' ? goTo() : choices[actionName].onPress()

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
      onPress={goTo}
      onLongPress={openMenu}
      onContextMenu={openMenuByMouse}
      style={({ pressed }) => [styles.row, isReply ? styles.reply : styles.thread, pressed && styles.pressed]}
    >
      <Highlight comment={comment} />
      <View style={styles.heading}>
        <Byline comment={comment} />
        {(isReply || comment.isMine) && (
          <IconButton icon={mdiDotsHorizontal} label='More actions' onPress={openMenu} style={styles.overlapping} />
        )}
        <CommentStamp comment={comment} style={styles.overlapping} />
      </View>
      <Text
        tone={isRemoved ? 'secondary' : 'text'}
        testID={`body-${comment.id ?? key}`}
        accessibilityHint={momentKey ? 'Goes to this moment' : undefined}
        accessibilityActions={[{ name: 'activate' }, ...Object.entries(choices).map(([name, { label }]) => ({ name, label }))]}
        onAccessibilityAction={act}
        style={isRemoved && styles.removed}
      >
        {isRemoved ? 'Comment removed' : comment.body}
      </Text>
      <ErrorText>{comment.refusal}</ErrorText>
      <Actions comment={comment} choices={choices} isReply={isReply} />
    </Pressable>
  )
}

/** Rows are rebuilt whenever any comment of the song changes, so they are compared by what they hold. */
export const CommentRow = memo(Row, (before, after) => shallowEqual(before.comment, after.comment))

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.xxs, userSelect: 'none' },
  thread: { paddingTop: space.md, borderTopWidth: sizes.line, borderTopColor: colors.divider },
  reply: { paddingTop: space.xs, paddingLeft: space.lg + space.xl },
  pressed: { backgroundColor: colors.header },
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.playing },
  heading: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  byline: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  author: { flexShrink: 1 },
  // Targets keep their full height, and reach into the padding and the text around them.
  overlapping: { marginVertical: -space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.md, marginLeft: -space.xs },
  action: { paddingHorizontal: space.xs },
  removed: { fontStyle: 'italic' }
})
