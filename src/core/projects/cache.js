import { call, put, select } from 'redux-saga/effects'

import { readStored, removeStored, writeStored } from '@core/stored'

import { selectIsProjectLost, selectProject, selectProjects, selectProjectsStatus } from './selectors'
import { projectsActions } from './slice'

// Each project's songs are stored apart, so the list stays small and a start reads only the list.
const LIST = 'project-list'
const nameOf = projectId => `projects/${projectId}/songs`

function * isListed () {
  return (yield select(selectProjectsStatus)) === 'ready'
}

export function * restoreList () {
  const projects = yield call(readStored, LIST)
  if (projects && !(yield call(isListed))) yield put(projectsActions.listRestored({ projects }))
}

export function * saveList () {
  if (!(yield call(isListed))) return
  const projects = yield select(selectProjects)
  yield call(writeStored, LIST, projects.map(({ songs, ...summary }) => summary))
}

/** The project with its songs, from state or else from the device, or null. */
export function * restoreProject (projectId) {
  if (!(yield select(selectProject, projectId))?.songs) {
    const project = yield call(readStored, nameOf(projectId))
    if (!project || (yield select(selectIsProjectLost, projectId))) return null
    yield put(projectsActions.restored({ project }))
  }
  return yield select(selectProject, projectId)
}

export function * saveProject (projectId) {
  const project = yield select(selectProject, projectId)
  if (project?.songs) yield call(writeStored, nameOf(projectId), project)
  yield call(saveList)
}

export function * forgetProject (projectId) {
  yield call(removeStored, nameOf(projectId))
  yield call(saveList)
}
