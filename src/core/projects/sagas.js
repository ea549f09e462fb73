import { call, cancel, delay, fork, put, select, take, takeEvery } from 'redux-saga/effects'

import { backendActions, BackendError, endpoints, request } from '@core/backend'
import { toastsActions } from '@core/toasts'

import { forgetProject, restoreList, restoreProject, saveList, saveProject } from './cache'
import {
  selectIsProjectLost,
  selectLoadedProjects,
  selectOpenProjectId,
  selectProject,
  selectProjects,
  selectRefresh
} from './selectors'
import { projectsActions, refreshKey } from './slice'

const COUNTS_SETTLE_MS = 500
const NO_LONGER_A_MEMBER = { status: 403, code: 'not_a_member', message: 'You are not a member of this project.' }

function * fetchList () {
  const known = yield select(selectProjects)
  const answer = yield call(request, endpoints.listProjects())

  const listed = new Set(answer.map(project => project.id))
  for (const { id } of known) {
    // Without a project that was lost while the answer was on its way.
    if (yield select(selectIsProjectLost, id)) listed.delete(id)
    else if (!listed.has(id)) yield put(backendActions.accessLost({ projectId: id }))
  }
  yield put(projectsActions.listReceived({ projects: answer.filter(project => listed.has(project.id)) }))
}

function * fetchProject (projectId) {
  const project = yield call(request, endpoints.getProject(projectId))
  // It may have been lost while the answer was on its way.
  if (yield select(selectIsProjectLost, projectId)) throw new BackendError(NO_LONGER_A_MEMBER)
  yield put(projectsActions.received({ project }))
  return project
}

/** The project with its songs. A cached copy is returned at once and refreshed behind it. Throws a BackendError. */
export function * loadProject (projectId) {
  const known = yield select(selectProject, projectId)
  if (known?.songs) return known

  const cached = yield call(restoreProject, projectId)
  if (!cached) return yield call(fetchProject, projectId)
  yield put(projectsActions.refresh({ projectId }))
  return cached
}

function * refresh ({ projectId }) {
  try {
    yield projectId ? call(fetchProject, projectId) : call(fetchList)
    yield put(projectsActions.refreshEnded({ projectId }))
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    const { isPulled } = yield select(selectRefresh, projectId)
    yield put(projectsActions.refreshEnded({ projectId, error: error.message }))
    if (isPulled && !error.isUnreachable) yield put(toastsActions.show({ text: error.message }))
  }
}

/** Like takeLatest, for each project apart: an older answer never lands on top of a newer one. */
function * takeLatestByProject (type, worker) {
  const tasks = new Map()
  while (true) {
    const { payload = {} } = yield take(type)
    const key = refreshKey(payload.projectId)
    if (tasks.has(key)) yield cancel(tasks.get(key))
    tasks.set(key, yield fork(worker, payload))
  }
}

function * open ({ payload: { projectId } }) {
  yield put(projectsActions.refresh({ projectId }))
  yield call(restoreProject, projectId)
}

function * refreshAll () {
  const loaded = yield select(selectLoadedProjects)
  const projectIds = new Set([yield select(selectOpenProjectId), ...loaded.map(project => project.id)].filter(Boolean))
  yield put(projectsActions.refresh({}))
  for (const projectId of projectIds) yield put(projectsActions.refresh({ projectId }))
}

function * saveCounts ({ projectId }) {
  yield delay(COUNTS_SETTLE_MS)
  yield call(saveProject, projectId)
}

export function * projectsSaga () {
  yield fork(takeLatestByProject, projectsActions.refresh.type, refresh)
  yield fork(takeLatestByProject, projectsActions.newCountChanged.type, saveCounts)
  yield takeEvery(projectsActions.opened.type, open)
  yield takeEvery(projectsActions.listReceived.type, saveList)
  yield takeEvery(projectsActions.received.type, ({ payload }) => saveProject(payload.project.id))
  yield takeEvery(backendActions.accessLost.type, ({ payload }) => forgetProject(payload.projectId))
  yield takeEvery([backendActions.reconnected.type, backendActions.foregrounded.type], refreshAll)

  yield call(restoreList)
  yield put(projectsActions.refresh({}))
}
