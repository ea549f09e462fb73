import { call, fork, put, select, takeEvery, takeLatest } from 'redux-saga/effects'
import { playbackActions } from '@core/playback'
import { followState, waitUntil } from '@core/watch-state'
import { keepCaughtUp } from './catch-up'
import { songIdOf } from './comment-key'
import { watchDraft } from './draft-sagas'
import { watchStamp } from './draft-stamp'
import { watchReadMarkers } from './read-markers'
import { selectHeldSong } from './selectors'
import { resumeOnReturn, sendOutbox } from './send-outbox'
import { commentsActions } from './slice'
import { keepCached } from './song-cache'
import { keepUnsent } from './stored-unsent'
import { selectComment, selectPlayerStamps } from './thread-selectors'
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

export function * commentsSaga () {
  yield takeLatest(commentsActions.goTo.type, goTo)
  yield takeEvery(commentsActions.goToTime.type, goToTime)
  yield takeEvery(commentsActions.rowsShown.type, showStamps)
  for (const saga of [watchDraft, watchStamp, watchReadMarkers, keepUnsent, keepCached, keepCaughtUp, sendOutbox, resumeOnReturn]) {
    yield fork(saga)
  }
  yield fork(followState, selectPlayerStamps, listStamps)
}
