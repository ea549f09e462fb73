import { and, eq, isNull, sql } from 'drizzle-orm'
import { users } from '../accounts/tables.js'
import { projects, songs, versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { renditions } from '../renditions/tables.js'

/** What the user's own projects hold: originals, renditions, and the space reserved for those being prepared. */
export function readStorage (data, userId) {
  const renditionBytes = data.db
    .select({ bytes: sql`total(${renditions.bytes})` })
    .from(renditions)
    .where(eq(renditions.versionId, versions.id))
  const { usedBytes } = data.db
    .select({ usedBytes: sql`total(${versions.bytes} + (${renditionBytes}))`.mapWith(Number) })
    .from(projects)
    .innerJoin(songs, eq(songs.projectId, projects.id))
    .innerJoin(versions, eq(versions.songId, songs.id))
    .where(and(eq(projects.ownerId, userId), isNull(versions.deletedAt)))
    .get()
  const { limitBytes } = data.db.select({ limitBytes: users.limitBytes }).from(users).where(eq(users.id, userId)).get()
  return { userId, usedBytes, limitBytes }
}

export function freeBytes (data, userId) {
  const { usedBytes, limitBytes } = readStorage(data, userId)
  return limitBytes - usedBytes
}

export function setStorageLimit (data, userId, limitBytes) {
  transact(data, () => data.db.update(users).set({ limitBytes }).where(eq(users.id, userId)).run())
}
