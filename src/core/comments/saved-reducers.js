import { commentKey } from './comment-key'
import { isMissingFrom, keepOrphans } from './orphans'
import { dequeue, enqueue, queuedMarker, settleOutbox } from './outbox'
import { isLater, latestTime } from './server-time'

/**
 * What is known of one song's comments.
 * - `cursor`: every change before this time is held. Null until a list has come, and '' if that was empty.
 * - `lastEventAt`: the newest change heard on the socket, which may lie beyond a gap.
 * - `isCurrent`: caught up while the socket was open, and it has stayed open, so there is no gap.
 */
function songIn (state, { projectId, songId }) {
  state.songs[songId] ??= {
    projectId,
    songId,
    byKey: {},
    lastSeenAt: null,
    cursor: null,
    lastEventAt: null,
    isCurrent: false,
    isRestored: false,
    isLoading: false,
    error: null
  }
  return state.songs[songId]
}

function keep (state, song, comments) {
  const isBeingRead = state.sheet.songId === song.songId && song.cursor !== null
  for (const comment of comments) {
    const key = commentKey(comment)
    const held = song.byKey[key]
    if (isLater(comment.updatedAt, held?.updatedAt)) song.byKey[key] = { ...comment, key }
    if (!held && isBeingRead) state.sheet.unseen[key] = true
  }
  settleOutbox(state, song)
}

const queueMarker = (state, { projectId, songId, lastSeenAt }) => enqueue(state, { kind: 'marker', projectId, songId, lastSeenAt })

function setLive (state, projectId, isLive) {
  state.liveProjects[projectId] = isLive
  for (const song of Object.values(state.songs)) {
    if (song.projectId === projectId) song.isCurrent = false
  }
}

/** The backend's copies of comments, from lists, socket events and replies to our own requests. */
export const savedReducers = {
  wentLive (state, { payload }) {
    setLive(state, payload.projectId, true)
  },

  wentSilent (state, { payload }) {
    setLive(state, payload.projectId, false)
  },

  catchUpStarted (state, { payload }) {
    Object.assign(songIn(state, payload), { isLoading: true, error: null })
  },

  restored (state, { payload }) {
    const song = songIn(state, payload)
    // The cached comments go first, so that their pages stay as they are.
    const early = Object.values(song.byKey)
    song.byKey = {}
    keep(state, song, [...payload.comments, ...early])
    song.cursor = payload.cursor ?? null
    // The outbox is stored at once and the cache a little later, so the outbox may have the newer marker.
    song.lastSeenAt = latestTime([song.lastSeenAt, payload.lastSeenAt, queuedMarker(state, song.songId)?.lastSeenAt])
    song.isRestored = true
  },

  /** `undone` are copies that the backend has lost, as when a backup is restored. One that has changed since stays. */
  caughtUp (state, { payload }) {
    const song = songIn(state, payload)
    for (const { key, updatedAt } of payload.undone) {
      if (song.byKey[key]?.updatedAt === updatedAt) delete song.byKey[key]
    }
    keep(state, song, payload.comments)
    keepOrphans(state, song.songId, isMissingFrom(state, song))
    if (isLater(song.lastSeenAt, payload.lastSeenAt) && !queuedMarker(state, song.songId)) queueMarker(state, song)
    const changes = payload.comments.map(comment => comment.updatedAt)
    song.cursor = latestTime([song.cursor, song.lastEventAt, ...changes]) ?? ''
    song.lastSeenAt = latestTime([song.lastSeenAt, payload.lastSeenAt])
    song.isCurrent = Boolean(state.liveProjects[song.projectId])
    song.isLoading = false
    song.error = null
  },

  markersReceived (state, { payload }) {
    for (const { songId, lastSeenAt } of payload.markers) {
      const song = state.songs[songId]
      if (song) song.lastSeenAt = latestTime([song.lastSeenAt, lastSeenAt])
    }
  },

  catchUpFailed (state, { payload: { songId, message } }) {
    const song = state.songs[songId]
    if (song) Object.assign(song, { isLoading: false, error: message })
  },

  eventReceived (state, { payload: { comment } }) {
    const song = songIn(state, comment)
    keep(state, song, [comment])
    song.lastEventAt = latestTime([song.lastEventAt, comment.updatedAt])
    if (song.isCurrent) song.cursor = latestTime([song.cursor, comment.updatedAt])
  },

  acknowledged (state, { payload: { entryId, comment } }) {
    if (comment) keep(state, songIn(state, comment), [comment])
    dequeue(state, entryId)
  },

  /** Stops at the cursor: beyond it there may be comments that this phone has yet to show. */
  markedRead (state, { payload: { songId } }) {
    const song = state.songs[songId]
    if (!song) return
    const times = Object.values(song.byKey).map(comment => comment.createdAt)
    const lastSeenAt = latestTime(times.filter(time => !isLater(time, song.cursor)))
    if (!isLater(lastSeenAt, song.lastSeenAt)) return
    song.lastSeenAt = lastSeenAt
    queueMarker(state, song)
  }
}
