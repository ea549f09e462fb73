import { and, eq, isNull } from 'drizzle-orm'
import { versions } from '../catalog/tables.js'
import { hasOriginal } from '../storage/paths.js'
import { lineUp } from './song.js'

export const isUnplaced = and(isNull(versions.offsetFrames), isNull(versions.deletedAt))

/** Lines up a song's new versions, and any stored ones that have no offset yet. One that lacks its original is left for later. */
export function lineUpSong (data, matcher, stored, added = []) {
  const all = [...stored.filter(version => hasOriginal(data, version)), ...added]
  return lineUp(matcher, all).finally(() => matcher.close(all))
}

/** An offset is written once, whichever process finds it first. Returns how many were written. */
export function savePlaces (data, places) {
  return [...places].filter(([id, { offsetFrames, editFromMs }]) =>
    data.db.update(versions).set({ offsetFrames, editFromMs }).where(and(eq(versions.id, id), isUnplaced)).run().changes > 0).length
}
