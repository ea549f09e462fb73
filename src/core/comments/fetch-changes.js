import { all, call, put, select } from 'redux-saga/effects'
import { attempt, endpoints, request } from '@core/backend'
import { commentChecksum } from '@rules/comment'
import { commentKey } from './comment-key'
import { selectHeldSong } from './selectors'
import { isLater } from './server-time'
import { commentsActions } from './slice'

/** `undone` are the `held` copies, from before the request, that are newer than the list's; `unlisted` those not in it. */
function * fetchList (fields, held) {
  const comments = yield call(request, endpoints.listComments(fields))
  const changes = new Map(comments.map(comment => [commentKey(comment), comment.updatedAt]))
  return {
    comments,
    undone: held.filter(({ key, updatedAt }) => (changes.has(key) || !fields.since) && isLater(updatedAt, changes.get(key))),
    unlisted: held.filter(({ key }) => !changes.has(key))
  }
}

/** What has changed since the cursor, or the whole list unless the backend confirms the rest. */
function * fetchComments ({ projectId, songId }) {
  const { cursor, byKey } = yield select(selectHeldSong, songId)
  const held = Object.values(byKey)
  if (cursor) {
    const [changes, { answer }] = yield all([
      call(fetchList, { projectId, songId, since: cursor }, held),
      attempt(request, endpoints.getCommentChecksum({ projectId, songId, before: cursor }))
    ])
    if (commentChecksum(changes.unlisted) === answer?.checksum) return changes
  }
  return yield call(fetchList, { projectId, songId }, held)
}

export function * fetchChanges ({ projectId, songId }) {
  const [{ comments, undone }, markers] = yield all([
    call(fetchComments, { projectId, songId }),
    call(request, endpoints.listReadMarkers(projectId))
  ])
  const lastSeenAt = markers.find(marker => marker.songId === songId)?.lastSeenAt
  yield put(commentsActions.caughtUp({ projectId, songId, comments, undone, lastSeenAt }))
}
