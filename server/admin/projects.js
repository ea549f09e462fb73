import { and, eq, isNull } from 'drizzle-orm'
import { formatPosition } from '../../rules/time.js'
import { users } from '../accounts/tables.js'
import { requireUserByEmail } from '../accounts/users.js'
import { addMember, removeMember } from '../catalog/index.js'
import { memberships, projects, songs, versions } from '../catalog/tables.js'
import { groupBy } from '../database/group-by.js'
import { printTable, say } from './output.js'

export function list (store) {
  const rows = store.db.select({ id: projects.id, type: projects.type, owner: users.email, title: projects.title })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .orderBy(projects.title)
    .all()
  printTable(rows, 'No projects yet.')
}

export function show (store, projectId) {
  const project = getProject(store, projectId)
  say(`${project.title} (${project.type})`)
  const members = store.db.select({ member: users.email, role: memberships.role }).from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.projectId, projectId))
    .all()
  printTable(members)

  const rows = store.db.select().from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(and(eq(songs.projectId, projectId), isNull(versions.deletedAt)))
    .orderBy(versions.ordinal)
    .all()
  const versionsOf = groupBy(rows.map(row => row.versions), 'songId')
  for (const song of store.db.select().from(songs).where(eq(songs.projectId, projectId)).orderBy(songs.position).all()) {
    console.log()
    say(`Song ${song.position}: ${song.title} (id ${song.id})`)
    printTable(versionsOf(song.id).map(describeVersion), 'No versions.')
  }
}

export function invite (store, projectId, email) {
  const project = getProject(store, projectId)
  const user = requireUserByEmail(store, email)
  addMember(store, project.id, user.id)
  say(`${user.email} is a member of "${project.title}".`)
}

export function dismiss (store, projectId, email) {
  const project = getProject(store, projectId)
  const user = requireUserByEmail(store, email)
  removeMember(store, project.id, user.id)
  say(`Removed ${user.email} from "${project.title}".`)
}

function describeVersion ({ id, label, durationMs, verdict, sourceName }) {
  return { id, version: label, length: formatPosition(durationMs), verdict, file: sourceName }
}

function getProject (store, projectId) {
  const project = store.db.select().from(projects).where(eq(projects.id, projectId)).get()
  if (!project) throw new Error(`No project has the id "${projectId}". \`project list\` shows the ids.`)
  return project
}
