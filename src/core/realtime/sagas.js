import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { call, cancel, fork, put, select } from 'redux-saga/effects'
import { selectUser } from '@core/account'
import { endpoints, selectIsConnected, selectIsForeground } from '@core/backend'
import { commentKey, commentsActions } from '@core/comments'
import { listsActions } from '@core/lists'
import { selectPlayback } from '@core/playback'
import { selectLostProjects, selectOpenProjectId } from '@core/projects'
import { followState, waitForChange } from '@core/watch-state'
import { CHANGED } from '@rules/socket'
import { readUntilClosed } from './connection'
import { stayConnected } from './stay-connected'

const COMMENT_EVENTS = ['comment.created', 'comment.updated', 'comment.deleted', 'reaction.changed']

const selectWatchedProjectIds = createSelector(
  [selectLostProjects, selectOpenProjectId, state => selectPlayback(state).projectId],
  (lost, ...projectIds) => new Set(projectIds.filter(projectId => projectId && !lost[projectId])),
  { memoize: lruMemoize }
)

// An idle app lets go at once, because its timers may not run in the background.
const selectNeedsSockets = state => selectIsConnected(state) && (selectIsForeground(state) || selectPlayback(state).isPlaying)

const announce = (type, projectId) => put(listsActions.changeAnnounced({ type, projectId }))

function * hearComment ({ type, comment }) {
  yield put(commentsActions.eventReceived({ comment }))
  if (type === 'comment.created' && comment.authorId !== (yield select(selectUser)).id) {
    yield put(commentsActions.arrived({ comment: { ...comment, key: commentKey(comment) } }))
  }
}

/** Like the account's, it begins by announcing whatever may have changed while nobody was listening. */
function * listenToProject (connection, projectId) {
  try {
    yield put(commentsActions.wentLive({ projectId }))
    yield announce(CHANGED.project, projectId)
    return yield call(readUntilClosed, connection, function * (event) {
      yield COMMENT_EVENTS.includes(event.type) ? call(hearComment, event) : announce(event.type, projectId)
    })
  } finally {
    yield put(commentsActions.wentSilent({ projectId }))
  }
}

function * listenToAccount (connection) {
  yield announce(CHANGED.projects)
  yield announce(CHANGED.links)
  return yield call(readUntilClosed, connection, function * ({ type, projectId }) {
    yield announce(type, projectId)
  })
}

/** One socket for the account, one for the project on screen, and one for the project in the player if that is another. */
function * keepSockets () {
  yield fork(stayConnected, endpoints.accountSocket(), listenToAccount)
  const tasks = new Map()
  while (true) {
    const projectIds = yield select(selectWatchedProjectIds)
    for (const [projectId, task] of tasks) {
      if (projectIds.has(projectId)) continue
      tasks.delete(projectId)
      yield cancel(task)
    }
    for (const projectId of projectIds) {
      if (!tasks.has(projectId)) tasks.set(projectId, yield fork(stayConnected, endpoints.projectSocket(projectId), listenToProject))
    }
    yield call(waitForChange, selectWatchedProjectIds, projectIds)
  }
}

export function * realtimeSaga () {
  yield call(followState, selectNeedsSockets, function * (isNeeded) {
    if (isNeeded) yield call(keepSockets)
  })
}
