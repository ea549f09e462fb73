import { and, eq, isNull } from 'drizzle-orm'
import { formatPosition } from '../../rules/time.js'
import { users } from '../accounts/tables.js'
import { requireUserByEmail } from '../accounts/users.js'
import { addMember, removeMember } from '../catalog/index.js'
import { memberships, projects, songs, versions } from '../catalog/tables.js'
import { groupBy } from '../database/group-by.js'
import { printTable, say } from './output.js'

export function list (data) {
  const rows = data.db.select({ id: projects.id, type: projects.type, owner: users.email, title: projects.title })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .orderBy(projects.title)
    .all()
  printTable(rows, 'No projects yet.')
}

export function show (data, projectId) {
  const project = getProject(data, projectId)
  say(`${project.title} (${project.type})`)
  const members = data.db.select({ member: users.email, role: memberships.role }).from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.projectId, projectId))
    .all()
  printTable(members)

  const rows = data.db.select().from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .where(and(eq(songs.projectId, projectId), isNull(versions.deletedAt)))
    .orderBy(versions.ordinal)
    .all()
  const versionsOf = groupBy(rows.map(row => row.versions), 'songId')
  for (const song of data.db.select().from(songs).where(eq(songs.projectId, projectId)).orderBy(songs.position).all()) {
    console.log()
    say(`Song ${song.position}: ${song.title} (id ${song.id})`)
    printTable(versionsOf(song.id).map(describeVersion), 'No versions.')
  }
}

export function invite (data, projectId, email) {
  const project = getProject(data, projectId)
  const user = requireUserByEmail(data, email)
  addMember(data, project.id, user.id)
  say(`${user.email} is a member of "${project.title}".`)
}

export function dismiss (data, projectId, email) {
  const project = getProject(data, projectId)
  const user = requireUserByEmail(data, email)
  removeMember(data, project.id, user.id)
  say(`Removed ${user.email} from "${project.title}".`)
}

function describeVersion ({ id, label, durationMs, verdict, sourceName }) {
  return { id, version: label, length: formatPosition(durationMs), verdict, file: sourceName }
}

function getProject (data, projectId) {
  const project = data.db.select().from(projects).where(eq(projects.id, projectId)).get()
  if (!project) throw new Error(`No project has the id "${projectId}". \`project list\` shows the ids.`)
  return project
}
