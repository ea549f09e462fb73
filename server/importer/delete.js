import { eq } from 'drizzle-orm'
import { getVersion, refuseIfDeleted } from '../catalog/access.js'
import { touchProject } from '../catalog/changes.js'
import { readSongs } from '../catalog/queries.js'
import { memberships, projects, versions } from '../catalog/tables.js'
import { now } from '../database/columns.js'
import { publishAccessChange } from '../realtime/events.js'
import { renditions } from '../renditions/tables.js'
import { deleteWithFolders } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'

/** Removes a version's audio and frees its space. Its comments stay, and its label is not given out again. */
export async function deleteVersion (data, versionId) {
  const version = getVersion(data, versionId)
  refuseIfDeleted(version)
  await deleteWithFolders(data, [versionFolder(version.id)], () => {
    data.db.update(versions).set({ deletedAt: now() }).where(eq(versions.id, version.id)).run()
    data.db.delete(renditions).where(eq(renditions.versionId, version.id)).run()
    touchProject(data, version.projectId)
  })
}

/** Removes a project with its audio, comments and links, and takes it from its members' apps. */
export async function deleteProject (data, projectId) {
  const listFolders = () => readSongs(data, projectId).flatMap(song => song.versions.map(version => versionFolder(version.id)))
  const folders = listFolders()
  await deleteWithFolders(data, folders, () => {
    if (listFolders().length !== folders.length) throw new Error('An import has just added to the project, so it was not deleted.')
    const members = data.db.select().from(memberships).where(eq(memberships.projectId, projectId)).all()
    data.db.delete(projects).where(eq(projects.id, projectId)).run()
    for (const { userId } of members) publishAccessChange(data, userId)
  })
}
