import { eq } from 'drizzle-orm'
import { CHANGED } from '../../rules/socket.js'
import { now } from '../database/columns.js'
import { transact } from '../database/index.js'
import { notFound, parseOrRefuse, Refusal } from '../http/refusal.js'
import { publish, publishAccessChange } from '../realtime/events.js'
import { getVersion, membershipOf, refuseIfDeleted } from './access.js'
import { verdictSchema } from './schemas.js'
import { memberships, projects, versions } from './tables.js'

/** Tells a project's sockets that it has changed. */
export const announceProject = (data, projectId) => publish(data, projectId, { type: CHANGED.project })

/** Announces a change, and moves the project to the top of its lists. */
export function touchProject (data, projectId) {
  transact(data, () => {
    const { changes } = data.db.update(projects).set({ updatedAt: now() }).where(eq(projects.id, projectId)).run()
    if (changes === 0) throw notFound('This project does not exist.')
    announceProject(data, projectId)
  })
}

/** Makes a user a collaborator. One who is already a member keeps their role. */
export function addMember (data, projectId, userId) {
  transact(data, () => {
    touchProject(data, projectId)
    data.db.insert(memberships).values({ projectId, userId, role: 'collaborator' }).onConflictDoNothing().run()
  })
}

export function removeMember (data, projectId, userId) {
  transact(data, () => {
    const removed = data.db.delete(memberships).where(membershipOf(userId, projectId)).returning().get()
    if (!removed) throw notFound('This user is not a member of the project.')
    if (removed.role === 'owner') throw new Refusal(409, 'The owner cannot be removed from their project.')
    publishAccessChange(data, userId)
    touchProject(data, projectId)
  })
}

export function setVerdict (data, versionId, verdict) {
  parseOrRefuse(verdictSchema, verdict)
  transact(data, () => {
    const version = getVersion(data, versionId)
    refuseIfDeleted(version)
    if (version.verdict === verdict) return

    const verdictAt = verdict === 'open' ? null : now()
    data.db.update(versions).set({ verdict, verdictAt }).where(eq(versions.id, versionId)).run()
    touchProject(data, version.projectId)
  })
}
