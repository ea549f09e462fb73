import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { attempt, endpoints, request } from '@core/backend'
import { loadProject, projectsActions, selectSong } from '@core/projects'
import { waitForChange, waitUntil } from '@core/watch-state'
import { queuedMarker } from './outbox'
import { selectHasList, selectHeldSongs, selectSheetSongId } from './selectors'
import { commentsActions } from './slice'
import { selectNewCount } from './thread-selectors'

/** A song whose count of new comments is better known here than in its project: it is current, or was just read. */
function selectCountToCorrect (state) {
  for (const { projectId, songId, isCurrent } of Object.values(selectHeldSongs(state))) {
    const isKnown = isCurrent || queuedMarker(state.comments, songId)
    const song = selectSong(state, songId)
    if (!isKnown || !song || !selectHasList(state, songId)) continue
    const count = selectNewCount(state, songId)
    if (count !== song.newCommentCount) return { projectId, songId, count }
  }
  return null
}

function * correctCounts () {
  while (true) yield put(projectsActions.newCountChanged(yield call(waitUntil, selectCountToCorrect)))
}

function * markReadOnClosing () {
  while (true) {
    const songId = yield call(waitUntil, selectSheetSongId)
    yield call(waitForChange, selectSheetSongId, songId)
    yield put(commentsActions.markedRead({ songId }))
  }
}

/** When the backend counts fewer new comments than this phone, they were read elsewhere. */
function * fetchMovedMarkers ({ payload: { project } }) {
  const state = yield select()
  if (!project.songs.some(song => selectHasList(state, song.id) && song.newCommentCount < selectNewCount(state, song.id))) return
  const { answer: markers } = yield attempt(request, endpoints.listReadMarkers(project.id))
  if (markers) yield put(commentsActions.markersReceived({ markers }))
}

/** The backend still counts what was read before a restart, until it has the marker. Correcting that takes the song. */
function * recountReadSongs ({ payload: { outbox } }) {
  for (const { projectId, songId } of outbox.filter(entry => entry.kind === 'marker')) {
    yield put(commentsActions.songNeeded({ projectId, songId }))
    yield attempt(loadProject, projectId)
  }
}

export function * watchReadMarkers () {
  yield takeEvery(projectsActions.received.type, fetchMovedMarkers)
  yield takeEvery(commentsActions.unsentRestored.type, recountReadSongs)
  yield fork(markReadOnClosing)
  yield fork(correctCounts)
}
