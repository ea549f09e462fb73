import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectUser } from '@core/account'
import { selectPlayback, selectPositionMs } from '@core/playback'
import { selectSong } from '@core/projects'
import { songIdOf } from './comment-key'
import { EMPTY_DRAFT, hasText } from './draft-reducers'
import { holdsText, queuedMarker } from './outbox-reducers'
import { buildThreads, bySongOrder, hasStamp, pickStamp } from './threads'

const HEARD_FOR_MS = 8000
/** Replay starts ahead of the pinned comment, which is already the one being listened for. */
const PINNED_LEAD_MS = 3500
const NOTHING = {}

export const selectHeldSongs = state => state.comments.songs
export const selectHeldSong = (state, songId) => state.comments.songs[songId]
export const selectIsLive = (state, projectId) => Boolean(state.comments.liveProjects[projectId])
export const selectOutbox = state => state.comments.outbox
export const selectPlayerSongId = state => selectPlayback(state).songId
export const selectSheetSongId = state => state.comments.sheet?.songId ?? null
export const selectSheetFilter = state => state.comments.sheet?.filter ?? 'all'
export const selectDraft = (state, songId) => state.comments.drafts[songId] ?? EMPTY_DRAFT
export const selectUnsentCount = state => selectOutbox(state).filter(holdsText).length

/** Why the song's comments could not be fetched, or null. */
export const selectLoadError = (state, songId) => selectHeldSong(state, songId)?.error ?? null

/** A list has come at some time, in this run or an earlier one. */
export const selectHasList = (state, songId) => (selectHeldSong(state, songId)?.cursor ?? null) !== null

export const selectUnsent = createSelector(
  [selectOutbox, state => state.comments.drafts, state => state.comments.lastEntryId],
  (outbox, drafts, lastEntryId) => ({
    outbox,
    drafts: Object.fromEntries(Object.entries(drafts).filter(([, draft]) => hasText(draft))),
    lastEntryId
  })
)

/** The oldest entry that is safely stored, has attempts left, and is not a reply to an unsaved comment. */
export const selectNextToSend = state => selectOutbox(state).find(entry =>
  entry.id <= state.comments.storedEntryId && !entry.hasFailed && entry.parent?.id !== null)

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
    selectUser
  ],
  (byKey, lastSeenAt, outbox, user) => user ? buildThreads({ byKey, lastSeenAt, outbox, user }) : []
)

const selectAllRows = createSelector([selectThreads], threads => threads.flat())

export const selectStampedThreads = createSelector(
  [selectAllRows],
  rows => rows.filter(row => hasStamp(row) && !row.deleted).sort(bySongOrder)
)

export const selectNewCount = createSelector([selectAllRows], rows => rows.filter(row => row.isNew).length)

const isSameListing = (a, b) => a.songId === b.songId &&
  a.stamps.length === b.stamps.length && a.stamps.every((stamp, index) => shallowEqual(stamp, b.stamps[index]))

export const selectPlayerStamps = createSelector(
  [selectPlayerSongId, state => selectStampedThreads(state, selectPlayerSongId(state))],
  (songId, rows) => ({ songId, stamps: rows.map(pickStamp) }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isSameListing } }
)

/** A song whose count of new comments is better known here than in its project: it is current, or was just read. */
export function selectCountToCorrect (state) {
  for (const { projectId, songId, isCurrent } of Object.values(selectHeldSongs(state))) {
    const isKnown = isCurrent || queuedMarker(state.comments, songId)
    const song = selectSong(state, songId)
    if (!isKnown || !song || !selectHasList(state, songId)) continue
    const count = selectNewCount(state, songId)
    if (count !== song.newCommentCount) return { projectId, songId, count }
  }
  return null
}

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

/** The key of the thread whose moment is playing: the pinned one while near it, else the last one passed. */
export const selectHeardThreadKey = createSelector(
  [selectStampedThreads, selectRowsByKey, selectPlayback, selectPositionMs, (state, songId) => songId],
  (stamped, rowsByKey, playback, positionMs, songId) => {
    if (playback.songId !== songId) return null
    const isHeard = (stamp, leadMs) =>
      positionMs >= stamp.timestampMs - leadMs && positionMs < stamp.timestampMs + HEARD_FOR_MS
    const passed = stamped.findLast(row => isHeard(row, 0))
    const { pinned } = playback
    const holdsPinned = pinned && isHeard(pinned, PINNED_LEAD_MS) && !(passed?.timestampMs > pinned.timestampMs)
    return ((holdsPinned && rowsByKey.get(pinned.commentKey)) || passed)?.threadKey ?? null
  },
  // Every position is a new input, so remembering more than the last would only fill memory.
  { memoize: lruMemoize }
)
