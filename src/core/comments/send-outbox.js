import { call, delay, put, race, select } from 'redux-saga/effects'
import { BackendError, endpoints, request, selectIsConnected } from '@core/backend'
import { projectsActions } from '@core/projects'
import { toastsActions } from '@core/toasts'
import { waitUntil } from '@core/watch-state'
import { isRefusal } from './refusal'
import { selectNextToSend, selectOutbox } from './selectors'
import { commentsActions } from './slice'

const RETRY_STEP_MS = 1500

const ENDPOINTS = {
  post: ({ projectId, songId, clientId, body, stamp, parent }) => endpoints.postComment({
    projectId,
    songId,
    clientId,
    body,
    versionId: stamp?.versionId,
    timestampMs: stamp?.timestampMs,
    parentId: parent?.id
  }),
  edit: ({ projectId, commentId, body }) => endpoints.editComment({ projectId, id: commentId, body }),
  reaction: ({ projectId, commentId, emoji, on }) => endpoints.setReaction({ projectId, id: commentId, emoji, on }),
  marker: ({ projectId, songId, lastSeenAt }) => endpoints.putReadMarker({ projectId, songId, lastSeenAt })
}

function * deliver (entry) {
  const answer = yield call(request, ENDPOINTS[entry.kind](entry))
  const isMarker = entry.kind === 'marker'
  yield put(commentsActions.acknowledged({ entryId: entry.id, comment: isMarker ? null : answer }))
  if (isMarker) yield put(projectsActions.refresh({ projectId: entry.projectId }))
}

/** Texts wait for the user to retry or discard them, and markers for the next connection. */
function * noteFailure (entryId, error) {
  yield put(commentsActions.attemptFailed({ entryId, refusal: isRefusal(error) ? error.message : null }))
  const entry = (yield select(selectOutbox)).find(({ id }) => id === entryId)
  if (!entry) return
  if (!entry.hasFailed) return yield delay(RETRY_STEP_MS * entry.attempts)

  if (entry.kind === 'reaction') {
    yield put(commentsActions.abandoned({ entryId }))
    yield put(toastsActions.show({ text: `Your reaction was not saved. ${error.message}` }))
  }
  if (entry.kind === 'marker' && entry.refusal) yield put(commentsActions.abandoned({ entryId }))
}

/** One at a time, so comments reach the backend in the order written. Time without a network costs no attempt. */
export function * sendOutbox () {
  while (true) {
    const entry = yield call(waitUntil, state => selectIsConnected(state) && selectNextToSend(state))
    try {
      yield race([call(deliver, entry), call(waitUntil, state => !selectIsConnected(state))])
    } catch (error) {
      if (!(error instanceof BackendError)) throw error
      yield call(noteFailure, entry.id, error)
    }
  }
}
