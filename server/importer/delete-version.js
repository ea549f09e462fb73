import { and, eq, isNull } from 'drizzle-orm'
import { songs, versions } from '../catalog/tables.js'
import { now } from '../database/columns.js'
import { renditions } from '../renditions/tables.js'
import { discardUnlessKept, markLoose } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'
import { announceChange } from './commit.js'

/** Removes a version's audio and frees its space. Its comments stay, and its label is not given out again. */
export async function deleteVersion (store, versionId) {
  const folder = versionFolder(versionId)
  store.db.transaction(() => {
    const version = store.db.update(versions).set({ deletedAt: now() })
      .where(and(eq(versions.id, versionId), isNull(versions.deletedAt)))
      .returning().get()
    if (!version) throw new Error(`There is no version with the id ${versionId}.`)
    store.db.delete(renditions).where(eq(renditions.versionId, versionId)).run()
    markLoose(store, folder)
    announceChange(store, store.db.select().from(songs).where(eq(songs.id, version.songId)).get().projectId)
  }, { behavior: 'immediate' })
  await discardUnlessKept(store, folder)
}
