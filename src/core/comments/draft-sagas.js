import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'
import { selectSong } from '@core/projects'
import { commentBody } from '@rules/comment'
import { songIdOf } from './comment-key'
import { textOf } from './draft-reducers'
import { readStamp } from './draft-stamp'
import { selectPinnedKey, selectSheetDraft } from './selectors'
import { commentsActions } from './slice'
import { selectComment } from './thread-selectors'

function * openDraft ({ payload: { songId, atKey, replyToKey } }) {
  const song = yield select(selectSong, songId)
  if (!song) return yield put(commentsActions.sheetClosed())
  yield put(commentsActions.draftOpened({ projectId: song.projectId, songId, stamp: yield call(readStamp) }))

  const key = atKey ?? replyToKey ?? (yield select(selectPinnedKey))
  if (songIdOf(key) === songId) yield put(commentsActions.revealed({ key }))
  const comment = yield select(selectComment, replyToKey)
  if (comment) yield put(commentsActions.replyStarted({ comment }))
}

function * send () {
  const draft = yield select(selectSheetDraft)
  const { success, data: body } = commentBody.safeParse(textOf(draft))
  if (!success) return

  const clientId = (yield getContext('device')).randomId()
  if (!draft.editing) return yield put(commentsActions.postQueued({ clientId, body, writtenAt: new Date().toISOString() }))

  const comment = yield select(selectComment, draft.editing.key)
  const isUnchanged = comment?.body === body && comment.delivery === null
  yield put(isUnchanged ? commentsActions.editCancelled() : commentsActions.editQueued({ clientId, body }))
}

export function * watchDraft () {
  yield takeEvery(commentsActions.sheetOpened.type, openDraft)
  yield takeEvery(commentsActions.send.type, send)
}
