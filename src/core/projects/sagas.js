import { call, fork, put, select, takeEvery } from 'redux-saga/effects'

import { backendActions, BackendError } from '@core/backend'
import { listsActions } from '@core/lists'
import { waitForChange, waitUntil } from '@core/watch-state'
import { CHANGED } from '@rules/socket'

import { selectLostProjects, selectProject, selectProjects, selectRefresh } from './selectors'
import { isListReceived, projectsActions } from './slice'

const NO_LONGER_A_MEMBER = { status: 403, code: 'not_a_member', message: 'You are not a member of this project.' }

/** The project with its songs. A cached copy is returned at once and refreshed behind it. Throws a BackendError. */
export function * loadProject (projectId) {
  const isLoaded = state => Boolean(selectProject(state, projectId)?.songs)
  if (!(yield select(isLoaded))) yield put(projectsActions.refresh({ projectId }))
  yield call(waitUntil, state => isLoaded(state) || !selectRefresh(state, projectId).isLoading)

  if (yield select(isLoaded)) return yield select(selectProject, projectId)
  throw new BackendError((yield select(selectRefresh, projectId)).error ?? NO_LONGER_A_MEMBER)
}

function * announceProject ({ payload: { data } }) {
  if (data.songs) yield put(projectsActions.received({ project: data }))
}

/** The list tells of changes to loaded projects that have no socket, and of comments read on another device. */
function * refreshChanged ({ payload: { data } }) {
  for (const { id, updatedAt, newCommentCount } of data) {
    const held = yield select(selectProject, id)
    if (held?.updatedAt === updatedAt && held.newCommentCount === newCommentCount) continue
    yield put(listsActions.changeAnnounced({ type: CHANGED.project, projectId: id }))
  }
}

function * dropUnlisted () {
  for (let known = []; ;) {
    yield call(waitForChange, selectProjects, known)
    const listed = yield select(selectProjects)
    const kept = new Set([...listed.map(({ id }) => id), ...Object.keys(yield select(selectLostProjects))])
    for (const { id } of known) {
      if (!kept.has(id)) yield put(backendActions.accessLost({ projectId: id }))
    }
    known = listed
  }
}

export function * projectsSaga () {
  yield takeEvery(projectsActions.opened.type, function * ({ payload }) { yield put(projectsActions.refresh(payload)) })
  yield takeEvery(listsActions.received.type, announceProject)
  yield takeEvery(isListReceived, refreshChanged)
  // A list that is already on its way would bring the project back.
  yield takeEvery(backendActions.accessLost.type, function * () { yield put(projectsActions.refresh()) })
  yield fork(dropUnlisted)
  yield put(projectsActions.refresh())
}
