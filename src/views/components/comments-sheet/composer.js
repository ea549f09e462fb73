import { mdiCheck, mdiSend } from '@mdi/js'
import { useEffect, useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Button } from '@components/button'
import { Field } from '@components/field'
import { IconButton } from '@components/icon-button'
import { Text, TextLimit } from '@components/text'
import { commentsActions, selectDraft, selectSheet, stampOf, textOf } from '@core/comments'
import { commentBody, commentLength, MAX_COMMENT_LENGTH } from '@rules/comment'
import { colors, hairline, space, textScale } from '@styles'
import { StampControls } from './stamp-controls'
import { useBottomInset } from './use-bottom-inset'

const TALLEST_INPUT = 120
const COUNTED_FROM = 0.9 * MAX_COMMENT_LENGTH
// One word, since a second line would take room from the comments at large text sizes.
const PLACEHOLDERS = { comment: 'Comment…', reply: 'Reply…' }

/** Choosing Reply or Edit brings up the keyboard. Merely opening the sheet does not, since most visits are to read. */
function useFocusOn (purpose) {
  const input = useRef(null)
  const isForReplying = useSelector(state => selectSheet(state).isForReplying)
  const last = useRef(isForReplying ? null : purpose)
  useEffect(() => {
    if (purpose && purpose !== last.current) input.current?.focus()
    last.current = purpose
  }, [purpose])
  return input
}

function Purpose ({ text, hasNote, onCancel }) {
  return (
    <View style={styles.purpose}>
      <View style={styles.grow}>
        <Text variant='strong' numberOfLines={1}>{text}</Text>
        {hasNote && <Text variant='caption' tone='secondary' numberOfLines={1}>Your draft is kept.</Text>}
      </View>
      <Button kind='link' label='Cancel' testID='composer-cancel' onPress={onCancel} />
    </View>
  )
}

export function Composer ({ songId }) {
  const dispatch = useDispatch()
  const draft = useSelector(state => selectDraft(state, songId))
  const [wasRefused, setWasRefused] = useState(false)
  const { editing, replyTo } = draft
  const input = useFocusOn(editing ? `edit ${editing.key}` : replyTo?.key)

  const text = textOf(draft)
  const length = commentLength(text)
  const problem = commentBody.safeParse(text).error?.issues[0].message
  const noun = replyTo && !editing ? 'reply' : 'comment'
  const verb = editing ? 'Save' : 'Send'
  const touch = () => dispatch(commentsActions.boxTouched())

  function change (text) {
    setWasRefused(false)
    dispatch(commentsActions.typed({ text }))
  }

  function send () {
    setWasRefused(Boolean(problem))
    dispatch(commentsActions.send())
  }

  return (
    <View style={[styles.composer, { paddingBottom: useBottomInset() + space.md }]}>
      <TextLimit scale={textScale.control}>
        {(editing || replyTo) && (
          <Purpose
            text={editing ? 'Editing your comment' : `Replying to ${replyTo.authorName}`}
            hasNote={draft.body !== ''}
            onCancel={() => dispatch(editing ? commentsActions.editCancelled() : commentsActions.replyCancelled())}
          />
        )}
        {!editing && <StampControls songId={songId} stamp={stampOf(draft)} />}
      </TextLimit>
      <View style={styles.writing}>
        <Field
          ref={input}
          multiline
          hideLabel
          label={`Write a ${noun}`}
          placeholder={PLACEHOLDERS[noun]}
          testID='comment-input'
          value={text}
          onChangeText={change}
          onTouchStart={touch}
          onFocus={touch}
          onBlur={() => dispatch(commentsActions.boxLeft())}
          hint={length >= COUNTED_FROM && `${MAX_COMMENT_LENGTH - length} characters left`}
          error={(wasRefused || length > 0) && problem}
          style={styles.grow}
          inputStyle={styles.input}
        />
        <IconButton
          icon={editing ? mdiCheck : mdiSend}
          tone='accent'
          label={verb}
          meaning={`${verb} ${text}`}
          testID='comment-send'
          onPress={send}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  composer: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    ...hairline.above,
    backgroundColor: colors.header
  },
  purpose: { flexDirection: 'row', alignItems: 'center' },
  writing: { flexDirection: 'row', alignItems: 'flex-start' },
  grow: { flex: 1 },
  // A phone's input grows with its text by itself.
  input: { maxHeight: TALLEST_INPUT, ...Platform.select({ web: { fieldSizing: 'content' } }) }
})
