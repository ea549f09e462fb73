import { and, eq, getTableColumns } from 'drizzle-orm'
import { songs } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { publishMarkerMove } from '../realtime/events.js'
import { nextChangeTime } from './change-time.js'
import { readMarkers } from './tables.js'

/** Moves a marker forward only, and never past the server's time, whatever a phone's clock says. */
export function advanceReadMarker (data, { userId, songId, lastSeenAt }) {
  return transact(data, () => {
    const seenMs = Math.min(Date.parse(lastSeenAt), Date.parse(nextChangeTime(data, songId)))
    const seenAt = new Date(seenMs).toISOString()
    const marker = data.db.select().from(readMarkers).where(and(eq(readMarkers.userId, userId), eq(readMarkers.songId, songId))).get()
    if (marker?.lastSeenAt >= seenAt) return marker

    publishMarkerMove(data, userId)
    return data.db.insert(readMarkers)
      .values({ userId, songId, lastSeenAt: seenAt })
      .onConflictDoUpdate({ target: [readMarkers.userId, readMarkers.songId], set: { lastSeenAt: seenAt } })
      .returning()
      .get()
  })
}

export function listReadMarkers (data, userId, projectId) {
  return data.db.select(getTableColumns(readMarkers))
    .from(readMarkers)
    .innerJoin(songs, eq(songs.id, readMarkers.songId))
    .where(and(eq(readMarkers.userId, userId), eq(songs.projectId, projectId)))
    .all()
}
