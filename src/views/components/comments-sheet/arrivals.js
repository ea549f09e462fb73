import { StyleSheet, View } from 'react-native'
import { NewDot } from '@components/badge'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { colors, sizes, space } from '@styles'
import { CommentStamp } from './comment-stamp'

const newer = (a, b) => b.createdAt > a.createdAt ? b : a

/** Comments that wait for their place in the list. The newest can be read and heard from here. */
export function Arrivals ({ comments, onShow }) {
  if (comments.length === 0) return null
  const comment = comments.reduce(newer)

  return (
    <View role='status' aria-live='polite' style={styles.card}>
      <Touchable testID='show-arrivals' onPress={onShow} style={styles.words}>
        <View style={styles.heading}>
          <Text variant='strong' numberOfLines={1} style={styles.author}>{comment.authorName}</Text>
          {comment.isNew && <NewDot testID={`new-${comment.id}`} />}
          <Text variant='link' tone='accent'>{comments.length > 1 ? `Show ${comments.length}` : 'Show'}</Text>
        </View>
        <Text numberOfLines={1}>{comment.deleted ? 'Comment removed' : comment.body}</Text>
      </Touchable>
      <CommentStamp comment={comment} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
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
