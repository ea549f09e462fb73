import { all, call, cancel, delay, fork, put, select, takeEvery } from 'redux-saga/effects'
import { backendActions, BackendError, backoffMs, endpoints, request } from '@core/backend'
import { selectSong } from '@core/projects'
import { followState } from '@core/watch-state'
import { isRefusal } from './refusal'
import { selectHeldSong, selectHeldSongs, selectIsLive, selectPlayerSongId, selectSheetSongId } from './selectors'
import { commentsActions } from './slice'
import { restoreSong } from './stored-comments'

const selectPlayerSong = state => selectSong(state, selectPlayerSongId(state))
const selectSheetSong = state => selectSong(state, selectSheetSongId(state))
const selectIsShown = (state, songId) => [selectPlayerSongId(state), selectSheetSongId(state)].includes(songId)

function * fetchChanges ({ projectId, songId }) {
  const { cursor } = yield select(selectHeldSong, songId)
  const [comments, markers] = yield all([
    call(request, endpoints.listComments({ projectId, songId, since: cursor || null })),
    call(request, endpoints.listReadMarkers(projectId))
  ])
  const lastSeenAt = markers.find(marker => marker.songId === songId)?.lastSeenAt
  yield put(commentsActions.caughtUp({ projectId, songId, comments, lastSeenAt }))
}

/** Shows the cached list, then fetches what has changed, trying for as long as it matters. */
function * catchUp ({ projectId, songId }) {
  yield put(commentsActions.catchUpStarted({ projectId, songId }))
  yield call(restoreSong, { projectId, songId })
  for (let attempt = 0; ; attempt++) {
    try {
      return yield call(fetchChanges, { projectId, songId })
    } catch (error) {
      if (!(error instanceof BackendError)) throw error
      yield put(commentsActions.catchUpFailed({ songId, message: error.message }))
      const matters = (yield select(selectIsShown, songId)) || (yield select(selectIsLive, projectId))
      if (isRefusal(error) || !matters) return
    }
    yield delay(backoffMs(attempt))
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
      if (song) yield put(commentsActions.songShown({ projectId: song.projectId, songId: song.id }))
    })
  }

  yield takeEvery(commentsActions.songShown.type, ({ payload }) => startIfBehind(payload))
  yield takeEvery(commentsActions.eventReceived.type, ({ payload }) => startIfBehind(payload.comment))
  yield takeEvery([commentsActions.wentLive.type, commentsActions.reload.type, backendActions.foregrounded.type], restartAll)
  yield takeEvery(backendActions.accessLost.type, function * ({ payload }) {
    const lost = [...running.values()].filter(({ projectId }) => projectId === payload.projectId)
    yield cancel(lost.map(({ task }) => task))
  })
  yield fork(follow, selectPlayerSong)
  yield fork(follow, selectSheetSong)
}
