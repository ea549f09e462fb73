import { and, eq } from 'drizzle-orm'
import { notFound, Refusal } from '../http/refusal.js'
import { memberships, projects, songs, versions } from './tables.js'

export const membershipOf = (userId, projectId) => and(eq(memberships.userId, userId), eq(memberships.projectId, projectId))

function findProject (data, userId, projectId) {
  return data.db.select({ project: projects, role: memberships.role })
    .from(memberships)
    .innerJoin(projects, eq(projects.id, memberships.projectId))
    .where(membershipOf(userId, projectId))
    .get()
}

export const isMember = (data, userId, projectId) => Boolean(findProject(data, userId, projectId))

/** The project with the user's `role`. One that does not exist is refused alike, so that apps drop it too. */
export function requireProject (data, userId, projectId, { ownerOnly = false } = {}) {
  const found = findProject(data, userId, projectId)
  if (!found) throw new Refusal(403, 'You are not a member of this project.', { code: 'not_a_member' })
  if (ownerOnly && found.role !== 'owner') {
    throw new Refusal(403, "Only the project's owner can do this.", { code: 'owner_only' })
  }
  return { ...found.project, role: found.role }
}

/** The song, whoever asks. */
export function getSong (data, songId) {
  const song = data.db.select().from(songs).where(eq(songs.id, songId)).get()
  if (!song) throw notFound('This song does not exist.')
  return song
}

export function requireSong (data, userId, songId) {
  const song = getSong(data, songId)
  requireProject(data, userId, song.projectId)
  return song
}

/** The version with its `projectId`, whoever asks, deleted or not. */
export function getVersion (data, versionId) {
  const found = data.db.select({ version: versions, projectId: songs.projectId })
    .from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(eq(versions.id, versionId))
    .get()
  if (!found) throw notFound('This version does not exist.')
  return { ...found.version, projectId: found.projectId }
}

export function refuseIfDeleted (version) {
  if (version.deletedAt) throw notFound(`Version ${version.label} has been deleted.`)
}

export function requireVersion (data, userId, versionId) {
  const version = getVersion(data, versionId)
  requireProject(data, userId, version.projectId)
  refuseIfDeleted(version)
  return version
}
