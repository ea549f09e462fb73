import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { selectUser } from '@core/account'
import { commentsActions, tallyReactions } from '@core/comments'
import { REACTIONS } from '@rules/comment'
import { colors, sizes, space, textScale } from '@styles'

function useTally (comment) {
  const userId = useSelector(state => selectUser(state)?.id)
  return tallyReactions(comment.reactions, userId)
}

function Reaction ({ comment, emoji, isMine = false, label, variant, onPicked, style }) {
  const dispatch = useDispatch()

  function press () {
    dispatch(commentsActions.reacted({ comment, emoji, on: !isMine }))
    onPicked?.()
  }

  return (
    <Touchable role='checkbox' aria-checked={isMine} onPress={press} style={styles.target}>
      <View style={[styles.chip, style, isMine && styles.mine]}>
        <Text variant={variant} maxFontSizeMultiplier={textScale.control}>{label}</Text>
      </View>
    </Touchable>
  )
}

/** The reactions that a comment has, each of which can be joined or taken back. */
export function ReactionChips ({ comment }) {
  return useTally(comment).map(({ emoji, count, isMine }) => (
    <Reaction key={emoji} comment={comment} emoji={emoji} isMine={isMine} label={`${emoji} ${count}`} variant='caption' />
  ))
}

export function ReactionPicker ({ comment, onPicked }) {
  const tally = useTally(comment)

  return (
    <View role='group' aria-label='Reactions' style={styles.picker}>
      {REACTIONS.map(emoji => (
        <Reaction
          key={emoji}
          comment={comment}
          emoji={emoji}
          isMine={tally.find(reaction => reaction.emoji === emoji)?.isMine}
          label={emoji}
          variant='title'
          onPicked={onPicked}
          style={styles.large}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  chip: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderWidth: sizes.line,
    borderColor: colors.divider,
    borderRadius: sizes.radius,
    backgroundColor: colors.divider
  },
  large: { minWidth: sizes.touch - space.xs, alignItems: 'center', paddingVertical: space.sm },
  mine: { borderColor: colors.accent, backgroundColor: colors.playing },
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: space.lg, paddingBottom: space.md }
})
