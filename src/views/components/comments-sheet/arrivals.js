import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '@components/announcement'
import { NewDot } from '@components/badge'
import { Text, TextLimit } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space, textScale } from '@styles'
import { CommentStamp } from './comment-stamp'

const newer = (a, b) => b.createdAt > a.createdAt ? b : a

/** Comments that are `held` back from the list, or have come out of sight. The newest can be read and heard from here. */
export function Arrivals ({ held, outOfSight, onShow }) {
  const comments = [...new Set([...held, ...outOfSight])]
  const comment = comments.reduce(newer, comments[0])
  useAnnouncement(comment && `New comment by ${comment.authorName}`, comment?.key)
  if (!comment) return null
  // Any other comment may have a row with the same test ids.
  const prefix = held.includes(comment) ? '' : 'arrival-'

  return (
    <View role='status' aria-live='polite' style={styles.card}>
      <Touchable testID='show-arrivals' onPress={() => onShow(comment)} style={styles.words}>
        <TextLimit scale={textScale.bar}>
          <View style={styles.heading}>
            <Text variant='strong' numberOfLines={1} style={styles.author}>{comment.authorName}</Text>
            {comment.isNew && <NewDot testID={`${prefix}new-${comment.id}`} />}
            <Text variant='link' tone='accent'>{comments.length > 1 ? `Show ${comments.length}` : 'Show'}</Text>
          </View>
          <Text numberOfLines={1}>{comment.deleted ? 'Comment removed' : comment.body}</Text>
        </TextLimit>
      </Touchable>
      <CommentStamp comment={comment} testID={`${prefix}stamp-${comment.id}`} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    margin: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: sizes.line,
    borderColor: colors.accent,
    borderRadius: sizes.radius,
    backgroundColor: colors.page
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  author: { flexShrink: 1 }
})
