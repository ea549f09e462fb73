import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { backendActions } from '@core/backend'
import { renditionsActions, selectHasFailures } from '@core/renditions'
import { contain, supervise } from '@core/supervise'

import { withClock } from './clock-service'
import { openSong, playExcerpts, playFrom, startOf } from './opening'
import { expectStamps, streamForComparing } from './prefetching'
import { keepPrepared } from './preparing'
import { findVersion, selectCurrentSong, selectPlayer, selectSongs } from './selectors'
import { selectFlipVersionId } from './shown'
import { playbackActions } from './slice'
import { goBack, goToStamp, replayStamp, stopForLateNotes, toggleLoop } from './stamps'
import { followTimeline } from './timeline'

/** Playing also tries again whatever has failed. */
function * play (clock) {
  const { failure } = yield select(selectPlayer)
  clock.play()
  if (failure) yield call(retryVersion, clock, failure)
  else if (yield select(selectHasFailures)) yield put(renditionsActions.retried({}))
}

function * togglePlay (clock) {
  const { isPlaying } = yield select(selectPlayer)
  if (isPlaying) clock.pause()
  else yield call(play, clock)
}

function * skip (clock, step) {
  const { songId } = yield select(selectPlayer)
  const songs = yield select(selectSongs)
  const song = songs[songs.findIndex(({ id }) => id === songId) + step]
  if (song) clock.seek(startOf(song))
}

function * selectVersion (clock, { versionId }) {
  clock.select(versionId)
  const version = findVersion(yield select(selectCurrentSong), versionId)
  if (version) yield put(playbackActions.versionPicked({ versionId, label: version.label }))
}

/** A flip to the pinned note's own version is only a look back. Any other is a pick, which moves a letter picked before. */
function * flip (clock) {
  const versionId = yield select(selectFlipVersionId)
  if (!versionId) return
  clock.select(versionId)

  const { pinned, pickedLabel } = yield select(selectPlayer)
  const { label } = findVersion(yield select(selectCurrentSong), versionId)
  if (versionId !== pinned?.versionId) yield put(playbackActions.versionPicked({ versionId, label: pickedLabel && label }))
}

function * seek (clock, { songMs }) {
  const { spanId } = yield select(selectPlayer)
  clock.seek({ spanId, songMs })
}

function * retryVersion (clock, { versionId }) {
  clock.retry(versionId)
  yield put(renditionsActions.retried({ versionId }))
}

function * leaveLostProject (clock, { projectId }) {
  if ((yield select(selectPlayer)).projectId === projectId) clock.load([])
  clock.forget()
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
  [playbackActions.selectVersion.type]: selectVersion,
  [playbackActions.flip.type]: flip,
  [playbackActions.seek.type]: seek,
  [playbackActions.retryVersion.type]: retryVersion,
  [playbackActions.replayStamp.type]: replayStamp,
  [playbackActions.goBack.type]: goBack,
  [playbackActions.toggleLoop.type]: toggleLoop,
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
  for (const saga of [followTimeline, keepPrepared, expectStamps, streamForComparing, stopForLateNotes]) yield fork(supervise, saga, clock)
}

export function * playbackSaga () {
  yield call(withClock, drive)
}
