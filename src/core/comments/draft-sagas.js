import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'
import { durationOf, playbackActions, readMoment } from '@core/playback'
import { selectSong } from '@core/projects'
import { commentBody } from '@rules/comment'
import { stampOf, textOf } from './draft-reducers'
import { selectComment, selectDraft, selectPlayerSongId, selectSheetSongId } from './selectors'
import { commentsActions } from './slice'

const selectSheetDraft = state => selectDraft(state, selectSheetSongId(state))

/** From the audio clock, or null if the player has moved on to another song. */
function * readStamp (songId) {
  if ((yield select(selectPlayerSongId)) !== songId) return null
  const moment = yield call(readMoment)
  if (moment?.songId !== songId || !moment.versionId) return null
  const { versionId, versionLabel, timestampMs } = moment
  return { versionId, versionLabel, timestampMs }
}

function * openDraft ({ payload: { songId } }) {
  const song = yield select(selectSong, songId)
  if (!song) return yield put(commentsActions.sheetClosed())
  const stamp = yield call(readStamp, songId)
  yield put(commentsActions.draftOpened({ projectId: song.projectId, songId, stamp }))
}

function * stampNow () {
  const stamp = yield call(readStamp, yield select(selectSheetSongId))
  if (stamp) yield put(commentsActions.stampSet({ stamp }))
}

function * nudgeStamp ({ payload: { byMs } }) {
  const draft = yield select(selectSheetDraft)
  const stamp = stampOf(draft)
  if (!stamp) return
  const song = yield select(selectSong, draft.songId)
  const endMs = Math.max(stamp.timestampMs, durationOf(song))
  const timestampMs = Math.min(Math.max(stamp.timestampMs + byMs, 0), endMs)
  yield put(commentsActions.stampSet({ stamp: { ...stamp, timestampMs } }))
}

function * hearStamp () {
  const draft = yield select(selectSheetDraft)
  const { projectId, songId } = draft
  const { versionId, timestampMs } = stampOf(draft)
  yield put(playbackActions.goToStamp({ projectId, songId, versionId, timestampMs }))
  yield put(playbackActions.play())
}

function * send () {
  const draft = yield select(selectSheetDraft)
  const { success, data: body } = commentBody.safeParse(textOf(draft))
  if (!success) return

  if (draft.editing) {
    const comment = yield select(selectComment, draft.editing.key)
    const isUnchanged = comment?.body === body && comment.delivery === null
    return yield put(isUnchanged ? commentsActions.editCancelled() : commentsActions.editQueued({ body }))
  }

  const device = yield getContext('device')
  const nextStamp = yield call(readStamp, draft.songId)
  yield put(commentsActions.postQueued({ clientId: device.randomId(), writtenAt: new Date().toISOString(), body, nextStamp }))
}

export function * watchDraft () {
  yield takeEvery(commentsActions.sheetOpened.type, openDraft)
  yield takeEvery(commentsActions.stampNow.type, stampNow)
  yield takeEvery(commentsActions.nudgeStamp.type, nudgeStamp)
  yield takeEvery(commentsActions.hearStamp.type, hearStamp)
  yield takeEvery(commentsActions.send.type, send)
}
