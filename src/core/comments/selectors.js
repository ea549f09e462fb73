import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectPlayback } from '@core/playback'
import { EMPTY_DRAFT, hasText } from './draft-reducers'
import { holdsText } from './outbox'

export const selectHeldSongs = state => state.comments.songs
export const selectHeldSong = (state, songId) => state.comments.songs[songId]
export const selectIsLive = (state, projectId) => Boolean(state.comments.liveProjects[projectId])
export const selectOutbox = state => state.comments.outbox
export const selectPlayerSongId = state => selectPlayback(state).songId
export const selectPinnedKey = state => selectPlayback(state).pinned?.commentKey
export const selectSheet = state => state.comments.sheet
export const selectSheetSongId = state => selectSheet(state).songId
export const selectDraft = (state, songId) => state.comments.drafts[songId] ?? EMPTY_DRAFT
export const selectSheetDraft = state => selectDraft(state, selectSheetSongId(state))

/** The comments and edits that are on their way or have failed: of one song, or of all if none is named. */
export const selectUnsentCount = (state, songId) =>
  selectOutbox(state).filter(entry => holdsText(entry) && (!songId || entry.songId === songId)).length

/** Why the song's comments could not be fetched, or null. */
export const selectLoadError = (state, songId) => selectHeldSong(state, songId)?.error ?? null

/** A list has come at some time, in this run or an earlier one. */
export const selectHasList = (state, songId) => (selectHeldSong(state, songId)?.cursor ?? null) !== null

// An empty draft's stamp changes as the song plays, which is nothing to store.
const selectWrittenDrafts = createSelector(
  [state => state.comments.drafts],
  drafts => Object.fromEntries(Object.entries(drafts).filter(([, draft]) => hasText(draft))),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
)

export const selectUnsent = createSelector(
  [selectOutbox, selectWrittenDrafts, state => state.comments.lastEntryId],
  (outbox, drafts, lastEntryId) => ({ outbox, drafts, lastEntryId })
)

/** The oldest entry that is safely stored, has attempts left, and is not a reply to an unsaved comment. */
export const selectNextToSend = state => selectOutbox(state).find(entry =>
  entry.id <= state.comments.storedEntryId && !entry.hasFailed && entry.parent?.id !== null)
