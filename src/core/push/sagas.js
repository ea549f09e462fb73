import { createAction } from '@reduxjs/toolkit'
import { call, fork, getContext, put, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { watchSource } from '@core/backend'
import { commentsActions, selectComment, selectHasList, selectLoadError, selectSheetSongId } from '@core/comments'
import { playbackActions } from '@core/playback'
import { projectsActions, selectSong } from '@core/projects'
import { selectNotificationsOn } from '@core/settings'
import { readStored, writeStored } from '@core/stored'
import { toastsActions } from '@core/toasts'
import { waitUntil } from '@core/watch-state'
import { isPlayable } from '@rules/songs'

import { createLocalPushService } from './local-push-service'

const ASKED = 'notification-permission-asked'
const PREVIEW_CHARACTERS = 80

const alertOpened = createAction('push/alertOpened')

function * askOnFirstProject (service) {
  do {
    yield take(projectsActions.opened.type)
  } while (!(yield select(selectNotificationsOn)))

  if (yield call(readStored, ASKED)) return
  // Alerts inside the app work whatever the answer is.
  yield service.requestPermission().catch(() => false)
  yield call(writeStored, ASKED, true)
}

function preview (body) {
  const characters = Array.from(body.replace(/\s+/g, ' '))
  return characters.slice(0, PREVIEW_CHARACTERS).join('') + (characters.length > PREVIEW_CHARACTERS ? '…' : '')
}

function selectHasNoVersions (state, songId) {
  const song = selectSong(state, songId)
  return Boolean(song) && !isPlayable(song)
}

function * alert ({ comment }) {
  const isBeingRead = comment.songId === (yield select(selectSheetSongId))
  if (isBeingRead || !(yield select(selectNotificationsOn))) return

  const song = yield select(selectSong, comment.songId)
  const source = song ? `${comment.authorName} on ${song.title}` : comment.authorName
  const navigateTo = (yield select(selectHasNoVersions, comment.songId)) ? null : '/player'
  yield put(toastsActions.show({
    text: `${source}: ${preview(comment.body)}`,
    action: { label: 'Open', dispatch: alertOpened({ comment }), navigateTo }
  }))
}

/** Goes to the comment's moment. An open sheet goes with it, and a comment with no moment to play opens in the sheet. */
function * openAlert ({ payload: { comment: { key, projectId, songId } } }) {
  const hasMoment = state => Boolean(selectComment(state, key)?.momentKey)
  const showInSheet = put(commentsActions.sheetOpened({ songId, atKey: key }))
  if (yield select(selectHasNoVersions, songId)) return yield showInSheet

  const isSheetOpen = Boolean(yield select(selectSheetSongId))
  if (isSheetOpen) yield showInSheet
  yield put(commentsActions.goTo({ key }))
  yield call(waitUntil, state => hasMoment(state) || selectHasList(state, songId) || selectLoadError(state, songId))
  if (yield select(hasMoment)) return

  yield put(playbackActions.openSong({ projectId, songId }))
  if (!isSheetOpen) yield showInSheet
}

export function * pushSaga () {
  const { notifications } = yield getContext('device')
  const service = createLocalPushService(notifications)
  yield fork(askOnFirstProject, service)
  yield takeEvery(commentsActions.arrived.type, ({ payload }) => service.deliver(payload))
  yield takeEvery(watchSource(service.onMessage), alert)
  yield takeLatest(alertOpened.type, openAlert)
}
