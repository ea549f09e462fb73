import { all, call, delay, fork, put, race, select, takeEvery } from 'redux-saga/effects'
import { readStored, removeStored, writeStored } from '@core/stored'
import { waitUntil } from '@core/watch-state'
import { selectHeldSong, selectHeldSongs } from './selectors'
import { commentsActions } from './slice'

// A song's comments are stored in pages, in the order they came, so that a change writes one page and not all of them.
// The song's own record is `{ pageCount, comments, cursor, lastSeenAt }`, with the comments that do not fill a page.
const PAGE_LENGTH = 100
const PAUSE_MS = 500
const CACHED_FIELDS = ['byKey', 'cursor', 'lastSeenAt']

// What is under a project's name is removed with the project.
const nameOf = ({ projectId, songId }) => `projects/${projectId}/comments/${songId}`
const pageNameOf = (song, index) => `${nameOf(song)}/${index}`

const isSameCopy = (a, b) => a.updatedAt === b?.updatedAt && a.key === b.key

/** A cursor vouches for every page, so a song with a page missing is not cached at all. */
function * readSong (song) {
  const { pageCount = 0, comments = [], ...rest } = (yield call(readStored, nameOf(song))) ?? {}
  const pages = yield all(Array.from({ length: pageCount }, (_, index) => call(readStored, pageNameOf(song, index))))
  return pages.every(Boolean) ? { ...rest, comments: [...pages.flat(), ...comments] } : { comments: [] }
}

export function * restoreSong ({ projectId, songId }) {
  if ((yield select(selectHeldSong, songId)).isRestored) return
  yield put(commentsActions.restored({ ...yield call(readSong, { projectId, songId }), projectId, songId }))
}

/** Writes what differs from `stored`, the comments on the device, and returns what is there afterwards. */
function * writeSong (song, stored) {
  const comments = Object.values(song.byKey)
  const pageCount = Math.floor(comments.length / PAGE_LENGTH)
  const isAfresh = stored.length === 0 || comments.length < stored.length
  if (isAfresh) yield call(removeStored, nameOf(song))

  for (let index = 0; index < pageCount; index++) {
    const start = index * PAGE_LENGTH
    const page = comments.slice(start, start + PAGE_LENGTH)
    const isStored = !isAfresh && page.every((comment, offset) => isSameCopy(comment, stored[start + offset]))
    if (!isStored) yield call(writeStored, pageNameOf(song, index), page)
  }
  const { cursor, lastSeenAt } = song
  yield call(writeStored, nameOf(song), { pageCount, comments: comments.slice(pageCount * PAGE_LENGTH), cursor, lastSeenAt })
  return comments
}

function * keepWritten (songId, stored) {
  while (true) {
    const song = yield select(selectHeldSong, songId)
    stored = yield call(writeSong, song, stored)
    yield call(waitUntil, state => CACHED_FIELDS.some(field => selectHeldSong(state, songId)?.[field] !== song[field]))
    yield delay(PAUSE_MS)
  }
}

function * cacheWhileHeld ({ songId, comments = [] }) {
  yield race([call(waitUntil, state => !selectHeldSong(state, songId)), call(keepWritten, songId, comments)])
}

export function * keepCached () {
  yield takeEvery(commentsActions.restored.type, ({ payload }) => cacheWhileHeld(payload))
  // This saga starts again after a fault, with its songs already restored.
  for (const song of Object.values(yield select(selectHeldSongs))) {
    if (song.isRestored) yield fork(cacheWhileHeld, song)
  }
}
