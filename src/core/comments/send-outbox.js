import { call, delay, put, race, select, take } from 'redux-saga/effects'
import { attempt, endpoints, request, selectIsConnected, selectIsOffline } from '@core/backend'
import { projectsActions } from '@core/projects'
import { toastsActions } from '@core/toasts'
import { waitUntil } from '@core/watch-state'
import { awaitsServer, holdsText } from './outbox'
import { selectNextToSend, selectOutbox } from './selectors'
import { commentsActions } from './slice'

const RETRY_STEP_MS = 1500
const LONGEST_RETRY_WAIT_MS = 15_000

const retryWaitMs = ({ attempts }) => Math.min(RETRY_STEP_MS * attempts, LONGEST_RETRY_WAIT_MS)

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
  edit: ({ projectId, commentId, clientId, body }) => endpoints.editComment({ projectId, id: commentId, clientId, body }),
  withdrawal: ({ projectId, songId, clientId, earlierBody }) => endpoints.withdrawComment({ projectId, songId, clientId, earlierBody }),
  reaction: ({ projectId, commentId, emoji, on }) => endpoints.setReaction({ projectId, id: commentId, emoji, on }),
  marker: ({ projectId, songId, lastSeenAt }) => endpoints.putReadMarker({ projectId, songId, lastSeenAt })
}

function * deliver (entry) {
  yield put(commentsActions.attemptStarted({ entryId: entry.id }))
  const answer = yield call(request, ENDPOINTS[entry.kind](entry))
  const isMarker = entry.kind === 'marker'
  yield put(commentsActions.acknowledged({ entryId: entry.id, comment: isMarker ? null : answer }))
  if (isMarker) yield put(projectsActions.refresh({ projectId: entry.projectId }))
}

function * noteFailure (entryId, error) {
  const refusal = error.isRefusal ? error.message : null
  yield put(commentsActions.attemptFailed({ entryId, refusal, wasUnanswered: error.isUnreachable }))
  const entry = (yield select(selectOutbox)).find(({ id }) => id === entryId)
  if (!entry) return
  if (!entry.hasFailed) return yield delay(retryWaitMs(entry))

  const isReaction = entry.kind === 'reaction'
  if (isReaction || (refusal && !holdsText(entry))) yield put(commentsActions.abandoned({ entryId }))
  if (isReaction) yield put(toastsActions.show({ text: `Your reaction was not saved. ${error.message}` }))
}

function * tryToDeliver (entry) {
  const { error } = yield attempt(deliver, entry)
  if (error) yield call(noteFailure, entry.id, error)
}

/** One at a time, so comments reach the backend in the order written. Time without a network costs no attempt. */
export function * sendOutbox () {
  while (true) {
    const entry = yield call(waitUntil, state => selectIsConnected(state) && selectNextToSend(state))
    yield race([
      take(action => commentsActions.discarded.match(action) && action.payload.key === entry.key),
      call(waitUntil, state => !selectIsConnected(state)),
      call(tryToDeliver, entry)
    ])
  }
}

/** What failed for want of a server goes when that is back. The wait is for a request that alone gets no answer. */
export function * resumeOnReturn () {
  while (true) {
    yield delay(retryWaitMs(yield call(waitUntil, state => selectOutbox(state).find(awaitsServer))))
    yield call(waitUntil, state => !selectIsOffline(state))
    yield put(commentsActions.resumed())
  }
}
