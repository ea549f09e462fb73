import { StyleSheet, View } from 'react-native'

import { Text } from '@components/text'
import { Touchable } from '@components/touchable'
import { space } from '@styles'

import { ReactionChips } from './reactions'

function Action ({ label, onPress, tone = 'secondary' }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant='caption' tone={tone}>{label}</Text>
    </Touchable>
  )
}

/** The line under a comment. `choices` come from `choicesFor`. */
export function CommentActions ({ comment, choices, isReply }) {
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.md, marginLeft: -space.xs },
  action: { paddingHorizontal: space.xs }
})
