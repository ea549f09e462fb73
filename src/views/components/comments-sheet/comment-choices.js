import { mdiDeleteOutline, mdiEmoticonOutline, mdiPencilOutline, mdiRefresh, mdiReplyOutline } from '@mdi/js'
import { commentsActions } from '@core/comments'

/** What can be done with a comment, by name. Its buttons, its menu and a screen reader's actions all come from here. */
export function choicesFor (comment, dispatch) {
  const { key, id, isMine, deleted, delivery } = comment
  const send = action => () => dispatch(action)
  const choices = {
    retry: delivery === 'failed' && { label: 'Retry', icon: mdiRefresh, onPress: send(commentsActions.retried({ key })) },
    edit: isMine && (!deleted || delivery !== null) &&
      { label: 'Edit', icon: mdiPencilOutline, onPress: send(commentsActions.editStarted({ comment })) },
    reply: { label: 'Reply', icon: mdiReplyOutline, onPress: send(commentsActions.replyStarted({ comment })) },
    react: id !== null && !deleted &&
      { label: 'React', icon: mdiEmoticonOutline, onPress: send(commentsActions.menuOpened({ key, page: 'react' })) },
    discard: delivery !== null &&
      { label: 'Discard', icon: mdiDeleteOutline, danger: true, onPress: send(commentsActions.menuOpened({ key, page: 'discard' })) }
  }
  return Object.fromEntries(Object.entries(choices).filter(([, choice]) => choice))
}
