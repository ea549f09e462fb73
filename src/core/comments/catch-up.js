import { call, cancel, delay, fork, put, select, takeEvery } from 'redux-saga/effects'
import { attempt, backendActions, backoffMs } from '@core/backend'
import { selectSong } from '@core/projects'
import { followState } from '@core/watch-state'
import { fetchChanges } from './fetch-changes'
import { selectHeldSong, selectHeldSongs, selectIsLive, selectPlayerSongId, selectSheetSongId } from './selectors'
import { commentsActions } from './slice'
import { restoreSong } from './song-cache'

const selectPlayerSong = state => selectSong(state, selectPlayerSongId(state))
const selectSheetSong = state => selectSong(state, selectSheetSongId(state))
const selectIsShown = (state, songId) => [selectPlayerSongId(state), selectSheetSongId(state)].includes(songId)

/** Shows the cached list, then fetches what has changed, trying for as long as it matters. */
function * catchUp ({ projectId, songId }) {
  yield put(commentsActions.catchUpStarted({ projectId, songId }))
  yield call(restoreSong, { projectId, songId })
  for (let failures = 0; ; failures++) {
    const { error } = yield attempt(fetchChanges, { projectId, songId })
    if (!error) return
    yield put(commentsActions.catchUpFailed({ songId, message: error.message }))
    const matters = (yield select(selectIsShown, songId)) || (yield select(selectIsLive, projectId))
    if (error.isRefusal || !matters) return
    yield delay(backoffMs(failures))
  }
}

/** Keeps the comments of the songs on screen current, and those of any song that the socket speaks of. */
export function * keepCaughtUp () {
  const running = new Map()
  const isRunning = songId => running.get(songId)?.task.isRunning()

  function * restart ({ projectId, songId }) {
    const older = running.get(songId)
    if (older) yield cancel(older.task)
    running.set(songId, { projectId, task: yield fork(catchUp, { projectId, songId }) })
  }

  function * startIfBehind ({ projectId, songId }) {
    const song = yield select(selectHeldSong, songId)
    if (!song?.isCurrent && !isRunning(songId)) yield call(restart, { projectId, songId })
  }

  /** A fetch from before the socket opened may miss changes made in between, so it starts again. */
  function * restartAll ({ payload }) {
    for (const song of Object.values(yield select(selectHeldSongs))) {
      if (payload && payload.projectId !== song.projectId) continue
      if (isRunning(song.songId) || (yield select(selectIsShown, song.songId))) yield fork(restart, song)
    }
  }

  function * follow (selectShownSong) {
    yield call(followState, state => selectShownSong(state)?.id, function * () {
      const song = yield select(selectShownSong)
      if (song) yield put(commentsActions.songNeeded({ projectId: song.projectId, songId: song.id }))
    })
  }

  yield takeEvery(commentsActions.songNeeded.type, ({ payload }) => startIfBehind(payload))
  yield takeEvery(commentsActions.eventReceived.type, ({ payload }) => startIfBehind(payload.comment))
  yield takeEvery([commentsActions.wentLive.type, commentsActions.reload.type, backendActions.foregrounded.type], restartAll)
  yield takeEvery(backendActions.accessLost.type, function * ({ payload }) {
    const lost = [...running.values()].filter(({ projectId }) => projectId === payload.projectId)
    yield cancel(lost.map(({ task }) => task))
  })
  yield fork(follow, selectPlayerSong)
  yield fork(follow, selectSheetSong)
}
