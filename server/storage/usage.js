import { and, eq, isNull, sql } from 'drizzle-orm'
import { users } from '../accounts/tables.js'
import { projects, songs, versions } from '../catalog/tables.js'
import { renditions } from '../renditions/tables.js'

/** What the user's own projects hold: originals, renditions, and the space reserved for those being prepared. */
export function readStorage (store, userId) {
  const renditionBytes = store.db
    .select({ bytes: sql`total(${renditions.bytes})` })
    .from(renditions)
    .where(eq(renditions.versionId, versions.id))
  const { usedBytes } = store.db
    .select({ usedBytes: sql`total(${versions.bytes} + (${renditionBytes}))`.mapWith(Number) })
    .from(projects)
    .innerJoin(songs, eq(songs.projectId, projects.id))
    .innerJoin(versions, eq(versions.songId, songs.id))
    .where(and(eq(projects.ownerId, userId), isNull(versions.deletedAt)))
    .get()
  const { limitBytes } = store.db.select({ limitBytes: users.limitBytes }).from(users).where(eq(users.id, userId)).get()
  return { userId, usedBytes, limitBytes }
}

export function freeBytes (store, userId) {
  const { usedBytes, limitBytes } = readStorage(store, userId)
  return limitBytes - usedBytes
}

export function setStorageLimit (store, userId, limitBytes) {
  store.db.update(users).set({ limitBytes }).where(eq(users.id, userId)).run()
}
