import { call, delay, fork, put, select, takeEvery } from 'redux-saga/effects'
import { backendActions } from '@core/backend'
import { readStored, removeStored, writeStored } from '@core/stored'
import { toastsActions } from '@core/toasts'
import { waitForChange } from '@core/watch-state'
import { selectHeldSong, selectHeldSongs, selectUnsent } from './selectors'
import { commentsActions } from './slice'

const UNSENT = 'unsent-comments'
const CACHE_PAUSE_MS = 500

const folderOf = projectId => `projects/${projectId}/comments`
const nameOf = ({ projectId, songId }) => `${folderOf(projectId)}/${songId}`

export function * restoreSong ({ projectId, songId }) {
  if ((yield select(selectHeldSong, songId)).isRestored) return
  const cached = yield call(readStored, nameOf({ projectId, songId }))
  yield put(commentsActions.restored({ ...cached, projectId, songId }))
}

/** A list and its cursor are one record, so a cursor never outlives the comments that it vouches for. */
function * keepCaches () {
  const written = new Map()
  while (true) {
    const songs = yield select(selectHeldSongs)
    for (const songId of Object.keys(songs)) {
      const song = yield select(selectHeldSong, songId)
      if (!song?.isRestored) continue
      const { byKey, cursor, lastSeenAt } = song
      const last = written.get(songId)
      if (last?.byKey === byKey && last.cursor === cursor && last.lastSeenAt === lastSeenAt) continue
      written.set(songId, song)
      yield call(writeStored, nameOf(song), { comments: Object.values(byKey), cursor, lastSeenAt })
    }
    yield call(waitForChange, selectHeldSongs, songs)
    yield delay(CACHE_PAUSE_MS)
  }
}

function * tryToStore ({ outbox, drafts }) {
  try {
    yield call(writeStored, UNSENT, { outbox, drafts }, { lasting: true })
    return true
  } catch {
    return false
  }
}

/** Drafts and outbox are one record, so a restart finds a text in one of them and never in both. */
function * keepUnsent () {
  if (!(yield select(state => state.comments.isUnsentRestored))) {
    yield put(commentsActions.unsentRestored({ ...yield call(readStored, UNSENT) }))
  }
  for (let wasStored = true; ;) {
    const unsent = yield select(selectUnsent)
    const isStored = yield call(tryToStore, unsent)
    if (wasStored && !isStored) {
      yield put(toastsActions.show({ text: 'This phone has no room to keep unsent comments. Leave the app open until they are sent.' }))
    }
    wasStored = isStored
    // Even on a full phone: the backend is then the only place where the text can be safe.
    yield put(commentsActions.unsentStored({ lastEntryId: unsent.lastEntryId }))
    yield call(waitForChange, selectUnsent, unsent)
  }
}

export function * keepStored () {
  yield takeEvery(backendActions.accessLost.type, function * ({ payload }) {
    yield call(removeStored, folderOf(payload.projectId))
  })
  yield fork(keepUnsent)
  yield fork(keepCaches)
}
