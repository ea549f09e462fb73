import { call, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { chosenLabelIn, findProject, playbackActions, selectPlayback } from '@core/playback'
import { projectsActions } from '@core/projects'
import { readStored, writeStored } from '@core/stored'

import { seamExcerpts } from './seams'
import { selectTransitionSettings } from './selectors'
import { transitionsActions } from './slice'

const STORED_AS = 'transitions'

function * excerptsOf (projectId) {
  const project = yield call(findProject, projectId)
  if (!project) return []
  return seamExcerpts(project.songs, yield select(selectTransitionSettings), yield call(chosenLabelIn, projectId))
}

function * play ({ payload: { projectId, seamIndex } }) {
  const excerpts = yield call(excerptsOf, projectId)
  if (excerpts.length) yield put(playbackActions.playExcerpts({ projectId, excerpts, seamIndex }))
}

const outline = excerpts => JSON.stringify(excerpts.map(({ version, from, to }) => [version.id, from, to]))

/** New settings or a new version apply at once, from the start of the seam being heard. */
function * refit () {
  const { mode, projectId, seamIndex, isPlaying, excerpts: heard } = yield select(selectPlayback)
  if (mode !== 'transitions') return

  const excerpts = yield call(excerptsOf, projectId)
  if (outline(excerpts) === outline(heard)) return
  yield put(playbackActions.playExcerpts({ projectId, excerpts, seamIndex, isPaused: !isPlaying }))
}

function * save () {
  yield call(writeStored, STORED_AS, yield select(selectTransitionSettings))
}

export function * transitionsSaga () {
  yield takeLatest(transitionsActions.play.type, play)
  yield takeLatest([transitionsActions.change.type, projectsActions.received.type], refit)
  yield takeEvery(transitionsActions.change.type, save)
  yield put(transitionsActions.restored(yield call(readStored, STORED_AS)))
}
