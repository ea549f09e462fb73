import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { findProject, playbackActions, readMoment, selectCurrentSong, selectPlayback } from '@core/playback'
import { projectsActions } from '@core/projects'
import { toFrames } from '@core/shared-clock'
import { readStored, writeStored } from '@core/stored'
import { followState } from '@core/watch-state'

import { selectExcerpts, selectTransitionSettings } from './selectors'
import { transitionsActions } from './slice'

const STORED_AS = 'transitions'

function * loadSeams ({ projectId, seamIndex, isPlaying }) {
  const excerpts = yield select(selectExcerpts, projectId)
  if (excerpts.length) yield put(playbackActions.playExcerpts({ projectId, excerpts, seamIndex, isPlaying }))
}

function * play ({ payload }) {
  if (yield call(findProject, payload.projectId)) yield call(loadSeams, { ...payload, isPlaying: true })
}

/** New settings apply at once, from the start of the seam being heard. */
function * applySettings () {
  const playback = yield select(selectPlayback)
  if (playback.excerpts) yield call(loadSeams, playback)
  yield call(writeStored, STORED_AS, yield select(selectTransitionSettings))
}

/** Imports and deletions change the excerpts around the one being heard, which plays on while its version exists. */
function * followProject ({ payload: { project } }) {
  const { projectId, excerpts: loaded, excerptId } = yield select(selectPlayback)
  const heard = loaded?.find(({ id }) => id === excerptId)
  if (!heard || project.id !== projectId) return

  const canPlayOn = (yield select(selectCurrentSong))?.versions.some(({ id }) => id === heard.version.id)
  const excerpts = (yield select(selectExcerpts, projectId))
    .map(excerpt => canPlayOn && excerpt.id === heard.id ? { ...heard, seamIndex: excerpt.seamIndex } : excerpt)
  yield put(playbackActions.excerptsChanged({ excerpts }))
}

function selectIsPausedInLastExcerpt (state) {
  const { excerpts, excerptId, isPlaying } = selectPlayback(state)
  return !isPlaying && excerpts?.at(-1)?.id === excerptId
}

/** After the last seam, Play starts from the first, whether on screen or on the lock screen. */
function * rewindAtEnd (isPausedInLastExcerpt) {
  if (!isPausedInLastExcerpt) return
  const { projectId, excerpts } = yield select(selectPlayback)
  // The position is rounded down to a millisecond.
  const hasEnded = toFrames((yield call(readMoment)).timestampMs + 1) > excerpts.at(-1).to
  if (hasEnded) yield call(loadSeams, { projectId, isPlaying: false })
}

export function * transitionsSaga () {
  yield takeLatest(transitionsActions.play.type, play)
  yield takeEvery(transitionsActions.change.type, applySettings)
  yield takeEvery(projectsActions.received.type, followProject)
  yield fork(followState, selectIsPausedInLastExcerpt, rewindAtEnd)
  yield put(transitionsActions.restored(yield call(readStored, STORED_AS)))
}
