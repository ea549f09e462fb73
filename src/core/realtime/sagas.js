import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { call, cancel, delay, fork, put, race, select, take } from 'redux-saga/effects'
import { selectUser } from '@core/account'
import { backendActions, BackendError, backoffMs, currentAccessToken, refreshAccess, selectIsConnected } from '@core/backend'
import { commentKey, commentsActions } from '@core/comments'
import { selectPlayback } from '@core/playback'
import { projectsActions, selectLostProjects, selectOpenProjectId } from '@core/projects'
import { waitForChange, waitUntil } from '@core/watch-state'
import { CLOSE } from '@rules/socket'
import { awaitAnswer, connect, nextMessage } from './connection'

const COMMENT_EVENTS = ['comment.created', 'comment.updated', 'comment.deleted', 'reaction.changed']

const selectWatchedProjectIds = createSelector(
  [selectLostProjects, selectOpenProjectId, state => selectPlayback(state).projectId],
  (lost, ...projectIds) => new Set(projectIds.filter(projectId => projectId && !lost[projectId])),
  { memoize: lruMemoize }
)

function * handle (projectId, { type, comment }) {
  if (type === 'project.changed') yield put(projectsActions.refresh({ projectId }))
  if (!COMMENT_EVENTS.includes(type)) return

  yield put(commentsActions.eventReceived({ comment }))
  if (type === 'comment.created' && comment.authorId !== (yield select(selectUser)).id) {
    yield put(commentsActions.arrived({ comment: { ...comment, key: commentKey(comment) } }))
  }
}

/** Passes events on until the connection ends, and returns its close code. */
function * listen (projectId, connection) {
  try {
    yield put(commentsActions.wentLive({ projectId }))
    // Verdicts, versions and counts may have changed while nobody was listening.
    yield put(projectsActions.refresh({ projectId }))
    while (true) {
      const message = yield call(nextMessage, connection)
      if (message.type === 'closed') return message.code
      yield call(handle, projectId, message)
    }
  } finally {
    yield put(commentsActions.wentSilent({ projectId }))
  }
}

/** Lasts as long as one connection does, and returns whether the backend accepted it. */
function * connectOnce (projectId) {
  let connection, wasAccepted
  try {
    const accessToken = yield call(currentAccessToken)
    connection = yield call(connect, projectId, accessToken)
    const answer = yield call(awaitAnswer, connection)
    wasAccepted = answer.type === 'ready'
    const code = wasAccepted ? yield call(listen, projectId, connection) : answer.code

    if (code === CLOSE.notAMember) yield put(backendActions.accessLost({ projectId }))
    if (code === CLOSE.notSignedIn) yield call(refreshAccess, accessToken)
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
  } finally {
    connection?.close()
  }
  return wasAccepted
}

function * stayConnected (projectId) {
  for (let failures = 0; ;) {
    yield call(waitUntil, selectIsConnected)
    const [wasAccepted, isCutOff] = yield race([
      call(connectOnce, projectId),
      call(waitUntil, state => !selectIsConnected(state))
    ])
    failures = wasAccepted || isCutOff ? 0 : failures + 1
    yield race([delay(backoffMs(failures)), take([backendActions.reconnected.type, backendActions.foregrounded.type])])
  }
}

/** One socket for the project on screen, and one for the project in the player if that is another. */
export function * realtimeSaga () {
  const tasks = new Map()
  while (true) {
    const projectIds = yield select(selectWatchedProjectIds)
    for (const [projectId, task] of tasks) {
      if (projectIds.has(projectId)) continue
      tasks.delete(projectId)
      yield cancel(task)
    }
    for (const projectId of projectIds) {
      if (!tasks.has(projectId)) tasks.set(projectId, yield fork(stayConnected, projectId))
    }
    yield call(waitForChange, selectWatchedProjectIds, projectIds)
  }
}
