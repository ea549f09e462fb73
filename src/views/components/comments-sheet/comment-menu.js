import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { MenuPanel } from '@components/menu'
import { commentsActions, selectMenuComment, selectSheet } from '@core/comments'
import { choicesFor } from './comment-choices'
import { ReactionPicker } from './reactions'

function describeDiscard ({ id, hasLeft }) {
  const [title, remedy] = id === null
    ? ['Discard this comment?', 'it will be removed']
    : ['Discard your changes?', 'the earlier text will be put back']
  return { title, message: hasLeft ? `The text may have reached the server. If so, ${remedy}.` : 'The text has not been sent, and will be gone.' }
}

/** Its `page` is 'all' after a long press, 'react' for the emoji alone, or 'discard' to confirm that. */
export function CommentMenu () {
  const dispatch = useDispatch()
  const comment = useSelector(selectMenuComment)
  const page = useSelector(state => selectSheet(state).menu?.page)
  useEffect(() => {
    if (page && !comment) dispatch(commentsActions.menuClosed())
  }, [dispatch, page, comment])
  if (!comment) return null

  const close = () => dispatch(commentsActions.menuClosed())
  const discard = () => dispatch(commentsActions.discarded({ key: comment.key }))
  const { react, ...others } = choicesFor(comment, dispatch)
  const content = page === 'discard'
    ? { ...describeDiscard(comment), choices: [{ ...others.discard, testID: 'confirm-discard', onPress: discard }] }
    : {
        title: comment.isMine ? 'Your comment' : `Comment by ${comment.authorName}`,
        choices: Object.entries(page === 'all' ? others : {}).map(([name, choice]) => ({ ...choice, testID: `menu-${name}` })),
        children: react && <ReactionPicker comment={comment} onPicked={close} />
      }

  return <MenuPanel role='dialog' aria-modal aria-label={content.title} onClose={close} {...content} />
}
