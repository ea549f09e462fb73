import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { backendActions } from '@core/backend'
import { projectsActions } from '@core/projects'
import { renditionsActions } from '@core/renditions'
import { contain, supervise } from '@core/supervise'

import { withClock } from './clock-service'
import { openSong, playExcerpts, playFrom } from './opening'
import { keepPrepared } from './preparing'
import { selectCurrentSong, selectPlayback, selectPlayer, selectSongs, selectSpans } from './selectors'
import { playbackActions } from './slice'
import { expectStamps, goBack, goToStamp, replayStamp } from './stamps'

/** Playing also tries again whatever has failed to load. */
function * play (clock) {
  clock.play()
  const { versionStates } = yield select(selectPlayback)
  for (const versionId of Object.keys(versionStates)) {
    if (versionStates[versionId] === 'failed') yield put(playbackActions.retryVersion({ versionId }))
  }
}

function * togglePlay (clock) {
  const { isPlaying } = yield select(selectPlayer)
  if (isPlaying) clock.pause()
  else yield call(play, clock)
}

function * skip (clock, step) {
  const songs = yield select(selectSongs)
  const song = songs[songs.indexOf(yield select(selectCurrentSong)) + step]
  if (song) clock.seek({ spanId: song.id, ms: 0 })
}

function * flip (clock) {
  const { flipVersionId } = yield select(selectPlayback)
  if (flipVersionId) clock.select(flipVersionId)
}

function * seek (clock, { positionMs }) {
  const { spanId } = yield select(selectPlayer)
  clock.seek({ spanId, ms: positionMs })
}

function * retryVersion (clock, { versionId }) {
  clock.retry(versionId)
  yield put(playbackActions.profileNoticed({ text: null }))
}

function * updateTimeline (clock) {
  if ((yield select(selectPlayer)).mode) clock.update(yield select(selectSpans))
}

function * leaveLostProject (clock, { projectId }) {
  if ((yield select(selectPlayer)).projectId === projectId) clock.load([])
}

/** These may have to wait for their project, and the latest request wins. */
const OPENERS = {
  [playbackActions.openSong.type]: openSong,
  [playbackActions.playFrom.type]: playFrom,
  [playbackActions.playExcerpts.type]: playExcerpts,
  [playbackActions.goToStamp.type]: goToStamp
}

const COMMANDS = {
  [playbackActions.play.type]: play,
  [playbackActions.pause.type]: clock => clock.pause(),
  [playbackActions.togglePlay.type]: togglePlay,
  [playbackActions.previousSong.type]: clock => skip(clock, -1),
  [playbackActions.nextSong.type]: clock => skip(clock, 1),
  [playbackActions.selectVersion.type]: (clock, { versionId }) => clock.select(versionId),
  [playbackActions.flip.type]: flip,
  [playbackActions.seek.type]: seek,
  [playbackActions.retryVersion.type]: retryVersion,
  [playbackActions.replayStamp.type]: replayStamp,
  [playbackActions.goBack.type]: goBack,
  [playbackActions.profileTaken.type]: updateTimeline,
  [projectsActions.received.type]: updateTimeline,
  [renditionsActions.received.type]: updateTimeline,
  [backendActions.reconnected.type]: clock => clock.reconnect(),
  [backendActions.accessLost.type]: leaveLostProject
}

const runFrom = (table, clock) => function * ({ type, payload }) {
  yield call(contain, table[type], clock, payload)
}

/** A fault in one of these leaves the clock playing and the others running. */
function * drive (clock) {
  yield takeEvery(Object.keys(COMMANDS), runFrom(COMMANDS, clock))
  yield takeLatest(Object.keys(OPENERS), runFrom(OPENERS, clock))
  for (const saga of [expectStamps, keepPrepared]) yield fork(supervise, saga, clock)
}

export function * playbackSaga () {
  yield call(withClock, drive)
}
