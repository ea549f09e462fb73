import { useDispatch, useSelector } from 'react-redux'
import { Menu } from '@components/menu'
import { commentsActions, selectComment } from '@core/comments'
import { choicesFor } from './comment-choices'
import { ReactionPicker } from './reactions'

/** `page` is 'all' after a long press, 'react' for the emoji alone, or 'discard' to confirm that. */
export function CommentMenu ({ commentKey, page, onChange }) {
  const dispatch = useDispatch()
  const comment = useSelector(state => selectComment(state, commentKey))
  if (!comment) return null

  const close = () => onChange(null)
  const { react, ...others } = choicesFor(comment, { dispatch, onMenu: onChange })

  if (page === 'discard') {
    const discard = () => dispatch(commentsActions.discarded({ key: commentKey }))
    return (
      <Menu
        visible={Boolean(others.discard)}
        title={comment.id === null ? 'Discard this comment?' : 'Discard your changes?'}
        message='The text has not been sent, and will be gone.'
        choices={[{ ...others.discard, testID: 'confirm-discard', onPress: discard }]}
        onClose={close}
      />
    )
  }

  const choices = Object.entries(page === 'all' ? others : {}).map(([name, choice]) => ({ ...choice, testID: `menu-${name}` }))
  return (
    <Menu visible title={comment.isMine ? 'Your comment' : `Comment by ${comment.authorName}`} choices={choices} onClose={close}>
      {react && <ReactionPicker comment={comment} onPicked={close} />}
    </Menu>
  )
}
