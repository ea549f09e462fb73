import { eq, max } from 'drizzle-orm'
import { comments, readMarkers } from './tables.js'

/**
 * The time to give the next change to a song's conversation: now, but after every change and read
 * marker so far. Cursors and markers then hold within one millisecond, and if the clock is set back.
 */
export function nextChangeTime ({ db }, songId) {
  const changed = db.select({ at: max(comments.updatedAt) }).from(comments).where(eq(comments.songId, songId)).get()
  const seen = db.select({ at: max(readMarkers.lastSeenAt) }).from(readMarkers).where(eq(readMarkers.songId, songId)).get()
  const justAfter = ({ at }) => at ? Date.parse(at) + 1 : 0
  return new Date(Math.max(Date.now(), justAfter(changed), justAfter(seen))).toISOString()
}
