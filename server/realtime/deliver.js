import { eq } from 'drizzle-orm'
import { CHANGED } from '../../rules/socket.js'
import { memberships } from '../catalog/tables.js'
import { ACCESS_CHANGED } from './events.js'

/** What can change a project's row in its members' lists. */
const LISTED_CHANGES = [CHANGED.project, 'comment.created', 'comment.deleted']
const PROJECTS_CHANGED = { type: CHANGED.projects }

const membersOf = ({ db }, projectId) => db.select().from(memberships).where(eq(memberships.projectId, projectId)).all()
const idsOf = members => members.map(({ userId }) => userId)

/** Sends an event from the outbox to the sockets that it concerns. */
export function deliver (data, audience, projectId, event) {
  if (projectId) {
    audience.tellProject(projectId, event)
    if (LISTED_CHANGES.includes(event.type)) audience.tellAccounts(idsOf(membersOf(data, projectId)), PROJECTS_CHANGED)
  } else if (event.type === CHANGED.links) {
    audience.tellAccounts(idsOf(membersOf(data, event.projectId).filter(({ role }) => role === 'owner')), event)
  } else {
    if (event.type === ACCESS_CHANGED) audience.recheck(event.userId)
    audience.tellAccounts([event.userId], PROJECTS_CHANGED)
  }
}
