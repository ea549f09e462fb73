import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'
import { backendActions } from '@core/backend'
import { playbackActions } from '@core/playback'
import { projectsActions } from '@core/projects'
import { followState, waitForChange, waitUntil } from '@core/watch-state'
import { keepCaughtUp } from './catch-up'
import { songIdOf } from './comment-key'
import { watchDraft } from './draft-sagas'
import { selectComment, selectCountToCorrect, selectHeldSong, selectPlayerStamps, selectSheetSongId } from './selectors'
import { sendOutbox } from './send-outbox'
import { commentsActions } from './slice'
import { keepStored } from './stored-comments'
import { pickStamp } from './threads'

function * goTo ({ payload: { key, isStep } }) {
  // A reply can be announced before its thread has been fetched.
  yield call(waitUntil, state => selectComment(state, key)?.momentKey || !selectHeldSong(state, songIdOf(key))?.isLoading)
  const momentKey = (yield select(selectComment, key))?.momentKey
  if (!momentKey) return
  const { projectId, songId, versionId, timestampMs } = yield select(selectComment, momentKey)
  yield put(playbackActions.goToStamp({ projectId, songId, versionId, timestampMs, commentKey: momentKey, isStep }))
}

function * goToTime ({ payload: { key, timestampMs, endMs } }) {
  const { projectId, songId, subjectVersionId, momentKey } = yield select(selectComment, key)
  yield put(playbackActions.goToStamp({ projectId, songId, versionId: subjectVersionId, timestampMs, endMs, commentKey: momentKey }))
}

function * listStamps (listed) {
  if (listed.songId) yield put(playbackActions.stampsListed(listed))
}

function * showStamps ({ payload: { keys } }) {
  const state = yield select()
  const momentKeys = new Set(keys.map(key => selectComment(state, key)?.momentKey).filter(Boolean))
  const stamps = [...momentKeys].map(key => pickStamp(selectComment(state, key)))
  yield put(playbackActions.stampsShown({ place: 'sheet', songId: songIdOf(keys[0]), stamps }))
}

function * markReadOnClosing () {
  while (true) {
    const songId = yield call(waitUntil, selectSheetSongId)
    yield call(waitForChange, selectSheetSongId, songId)
    yield put(commentsActions.markedRead({ songId }))
  }
}

function * correctCounts () {
  while (true) yield put(projectsActions.newCountChanged(yield call(waitUntil, selectCountToCorrect)))
}

function * resumeMarkers () {
  yield put(commentsActions.markersResumed())
}

export function * commentsSaga () {
  yield takeLatest(commentsActions.goTo.type, goTo)
  yield takeEvery(commentsActions.goToTime.type, goToTime)
  yield takeEvery(commentsActions.rowsShown.type, showStamps)
  yield takeEvery([commentsActions.wentLive.type, backendActions.foregrounded.type], resumeMarkers)
  yield fork(watchDraft)
  yield fork(keepStored)
  yield fork(keepCaughtUp)
  yield fork(sendOutbox)
  yield fork(markReadOnClosing)
  yield fork(correctCounts)
  yield fork(followState, selectPlayerStamps, listStamps)
}
