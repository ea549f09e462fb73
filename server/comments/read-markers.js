import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { songs } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { nextSongTime } from './song-time.js'
import { readMarkers } from './tables.js'

/** Moves a marker forward only, and never past the server's time, whatever a phone's clock says. */
export function advanceReadMarker (store, { userId, songId, lastSeenAt }) {
  return transact(store, () => {
    const seenMs = Math.min(Date.parse(lastSeenAt), Date.parse(nextSongTime(store, songId)))
    const seenAt = new Date(seenMs).toISOString()
    return store.db.insert(readMarkers)
      .values({ userId, songId, lastSeenAt: seenAt })
      .onConflictDoUpdate({
        target: [readMarkers.userId, readMarkers.songId],
        set: { lastSeenAt: sql`max(${readMarkers.lastSeenAt}, ${seenAt})` }
      })
      .returning()
      .get()
  })
}

export function listReadMarkers (store, userId, projectId) {
  return store.db.select(getTableColumns(readMarkers))
    .from(readMarkers)
    .innerJoin(songs, eq(songs.id, readMarkers.songId))
    .where(and(eq(readMarkers.userId, userId), eq(songs.projectId, projectId)))
    .all()
}
