import { eq } from 'drizzle-orm'
import { getVersion, refuseIfDeleted } from '../catalog/access.js'
import { touchProject } from '../catalog/changes.js'
import { versions } from '../catalog/tables.js'
import { now } from '../database/columns.js'
import { transact } from '../database/index.js'
import { renditions } from '../renditions/tables.js'
import { discardUnlessKept, markLoose } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'

/** Removes a version's audio and frees its space. Its comments stay, and its label is not given out again. */
export async function deleteVersion (store, versionId) {
  const folder = versionFolder(versionId)
  transact(store, () => {
    const version = getVersion(store, versionId)
    refuseIfDeleted(version)
    store.db.update(versions).set({ deletedAt: now() }).where(eq(versions.id, versionId)).run()
    store.db.delete(renditions).where(eq(renditions.versionId, versionId)).run()
    markLoose(store, folder)
    touchProject(store, version.projectId)
  })
  await discardUnlessKept(store, folder)
}
