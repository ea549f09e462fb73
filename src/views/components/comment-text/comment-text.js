import { useMemo } from 'react'
import { StyleSheet, Text as InlineText } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Text } from '@components/text'
import { useTapGuard } from '@components/touchable'
import { commentsActions, selectSongEndMs } from '@core/comments'
import { findTypedTimes } from '@rules/typed-times'
import { colors } from '@styles'

function useTypedTimes ({ key, songId, subjectVersionId, body }) {
  const dispatch = useDispatch()
  const songEndMs = useSelector(state => selectSongEndMs(state, songId, subjectVersionId))
  const times = useMemo(() => songEndMs === null ? [] : findTypedTimes(body, songEndMs), [body, songEndMs])

  return times.map(({ start, end, timestampMs, endMs }) => ({
    start,
    end,
    label: `${endMs ? 'Loop' : 'Go to'} ${body.slice(start, end)}`,
    onPress: () => dispatch(commentsActions.goToTime({ key, timestampMs, endMs }))
  }))
}

function TypedTime ({ label, onPress, children }) {
  const admits = useTapGuard(label)

  // In a browser the Enter key presses only links that have an address.
  function pressOnEnter (event) {
    if (event.key !== 'Enter') return
    event.stopPropagation()
    onPress()
  }

  return (
    <InlineText role='link' aria-label={label} onPress={event => admits(event) && onPress()} onKeyDown={pressOnEnter} style={styles.time}>
      {children}
    </InlineText>
  )
}

/**
 * A comment's text, in which typed times can be tapped. Other props go to its Text.
 * @param {{ comment: import('@core/comments/rows').CommentRow, actions?: Record<string, { label?: string, onPress: Function }> }} props
 * A screen reader offers the `actions`, and then the times.
 */
export function CommentText ({ comment, actions, ...props }) {
  const { body } = comment
  const times = useTypedTimes(comment)
  const offered = { ...actions, ...Object.fromEntries(times.map(time => [time.label, time])) }

  const withTimes = times.flatMap(({ start, end, ...time }, index) => [
    <TypedTime key={start} {...time}>{body.slice(start, end)}</TypedTime>,
    body.slice(end, times[index + 1]?.start)
  ])

  return (
    <Text
      accessibilityActions={Object.entries(offered).map(([name, { label }]) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => offered[nativeEvent.actionName].onPress()}
      {...props}
    >
      {times.length === 0 ? body : [body.slice(0, times[0].start), ...withTimes]}
    </Text>
  )
}

const styles = StyleSheet.create({
  time: { color: colors.accent, textDecorationLine: 'underline' }
})
