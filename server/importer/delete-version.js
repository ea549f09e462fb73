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
export async function deleteVersion (data, versionId) {
  const folder = versionFolder(versionId)
  transact(data, () => {
    const version = getVersion(data, versionId)
    refuseIfDeleted(version)
    data.db.update(versions).set({ deletedAt: now() }).where(eq(versions.id, versionId)).run()
    data.db.delete(renditions).where(eq(renditions.versionId, versionId)).run()
    markLoose(data, folder)
    touchProject(data, version.projectId)
  })
  await discardUnlessKept(data, folder)
}
