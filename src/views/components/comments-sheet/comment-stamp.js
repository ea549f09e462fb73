import { useDispatch } from 'react-redux'
import { StampChip } from '@components/stamp-chip'
import { commentsActions } from '@core/comments'
import { useIsHeard } from './use-is-heard'

export function CommentStamp ({ comment, ...props }) {
  const dispatch = useDispatch()
  const isHeard = useIsHeard(comment)
  if (comment.timestampMs === null) return null

  return (
    <StampChip
      label={comment.versionLabel}
      timestampMs={comment.timestampMs}
      filled={isHeard}
      testID={`stamp-${comment.id ?? comment.key}`}
      onPress={() => dispatch(commentsActions.goTo({ key: comment.key }))}
      {...props}
    />
  )
}
