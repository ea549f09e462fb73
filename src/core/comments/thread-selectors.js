import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectUser } from '@core/account'
import { selectPlayback, selectPositionMs } from '@core/playback'
import { selectSong } from '@core/projects'
import { songExtentMs, stampSongMs } from '@rules/song-time'
import { isPlayable } from '@rules/songs'
import { songIdOf } from './comment-key'
import { selectHeldSong, selectOutbox, selectPinnedKey, selectPlayerSongId, selectSheet } from './selectors'
import { buildThreads, bySongOrder, pickStamp, stampedIn } from './threads'

const HEARD_FOR_MS = 8000
/** Replay starts ahead of the pinned comment, which is already the one being listened for. */
const PINNED_LEAD_MS = 3500
/** The position is in whole milliseconds, and an offset is not. */
const ROUNDING_MS = 1
const NOTHING = {}
const NO_VERSIONS = []

// Read markers and other songs' entries leave this song's threads as they are.
const selectSongOutbox = createSelector(
  [selectOutbox, (state, songId) => songId],
  (outbox, songId) => outbox.filter(entry => entry.songId === songId && entry.kind !== 'marker'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

export const selectThreads = createSelector(
  [
    (state, songId) => selectHeldSong(state, songId)?.byKey ?? NOTHING,
    (state, songId) => selectHeldSong(state, songId)?.lastSeenAt,
    selectSongOutbox,
    selectUser,
    (state, songId) => selectSong(state, songId)?.versions ?? NO_VERSIONS,
    (state, songId) => selectSong(state, songId)?.deletedVersions
  ],
  (byKey, lastSeenAt, outbox, user, versions, deletedVersions) =>
    user ? buildThreads({ versions, deletedVersions }, { byKey, lastSeenAt, outbox, user }) : []
)

const selectAllRows = createSelector([selectThreads], threads => threads.flat())

/** The song's stamped comments in the order of the music, each with its `replies`, oldest first. */
export const selectStampedThreads = createSelector([selectThreads], threads => threads.flatMap(stampedIn).sort(bySongOrder))

export const selectNewCount = createSelector([selectAllRows], rows => rows.filter(row => row.isNew).length)

const isSameListing = (a, b) => a.songId === b.songId &&
  a.stamps.length === b.stamps.length && a.stamps.every((stamp, index) => shallowEqual(stamp, b.stamps[index]))

export const selectPlayerStamps = createSelector(
  [selectPlayerSongId, state => selectStampedThreads(state, selectPlayerSongId(state))],
  (songId, rows) => ({ songId, stamps: rows.map(pickStamp) }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isSameListing } }
)

const FILTERS = {
  all: () => true,
  version: (row, versionId) => row.versionId === versionId,
  new: row => row.isNew
}

/** The sheet's list: every thread in which some comment passes the filter, whole. */
export const selectRows = createSelector(
  [selectThreads, (state, songId, filter) => filter, (state, songId, filter, versionId) => filter === 'version' && versionId],
  (threads, filter, versionId) => threads.filter(thread => thread.some(row => FILTERS[filter](row, versionId))).flat()
)

const selectRowsByKey = createSelector([selectAllRows], rows => new Map(rows.map(row => [row.key, row])))

export const selectComment = (state, key) => selectRowsByKey(state, songIdOf(key)).get(key)

/** The comment whose menu is up. The question whether to discard one goes once it has been sent. */
export function selectMenuComment (state) {
  const { menu } = selectSheet(state)
  const comment = menu && selectComment(state, menu.key)
  return menu?.page === 'discard' && !comment?.delivery ? null : comment
}

/** The new comments that have come since the sheet opened, and have not been in view. */
export const selectUnseenRows = createSelector(
  [state => selectRowsByKey(state, selectSheet(state).songId), state => selectSheet(state).unseen],
  (rowsByKey, unseen) => Object.keys(unseen).map(key => rowsByKey.get(key)).filter(row => row?.isNew)
)

/** Where the song ends in a version's own time, or in the audible one's if none is named. Null if it cannot be played. */
export function selectSongEndMs (state, songId, versionId) {
  const song = selectSong(state, songId)
  if (!song || !isPlayable(song)) return null
  const start = { versionId: versionId ?? selectPlayback(state).versionId, timestampMs: 0 }
  return songExtentMs(song.versions).toMs - stampSongMs(song, start)
}

/** By the true offsets, so that it names the bar being heard also while the song plays as delivered. */
function selectHeardSongMs (state, songId) {
  const playback = selectPlayback(state)
  const song = playback.songId === songId && selectSong(state, songId)
  return song ? stampSongMs(song, { versionId: playback.versionId, timestampMs: selectPositionMs(state) }) : null
}

/** The key of the thread whose moment is playing: the pinned one while near it, else the last one passed. */
export const selectHeardThreadKey = createSelector(
  [selectStampedThreads, selectRowsByKey, selectPinnedKey, selectHeardSongMs],
  (stamped, rowsByKey, pinnedKey, heardMs) => {
    if (heardMs === null) return null
    const isHeard = ({ songMs }, leadMs) => heardMs >= songMs - leadMs && heardMs < songMs + HEARD_FOR_MS
    const passed = stamped.findLast(row => isHeard(row, ROUNDING_MS))
    const pinned = rowsByKey.get(pinnedKey)
    const holdsPinned = pinned && isHeard(pinned, PINNED_LEAD_MS) && !(passed?.songMs > pinned.songMs)
    return (holdsPinned ? pinned : passed)?.threadKey ?? null
  },
  // Every position is a new input, so remembering more than the last would only fill memory.
  { memoize: lruMemoize }
)
