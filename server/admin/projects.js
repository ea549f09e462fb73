import { eq } from 'drizzle-orm'
import { formatPosition } from '../../rules/time.js'
import { users } from '../accounts/tables.js'
import { findUser, requireUserByEmail } from '../accounts/users.js'
import { addMember, removeMember } from '../catalog/index.js'
import { readSongs } from '../catalog/queries.js'
import { memberships, projects } from '../catalog/tables.js'
import { deleteProject } from '../importer/delete.js'
import { confirm, printTable, say } from './output.js'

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

  for (const song of readSongs(data, projectId)) {
    console.log()
    say(`Song ${song.position}: ${song.title} (id ${song.id})`)
    printTable(song.versions.filter(version => !version.deletedAt).map(describeVersion), 'No versions.')
  }
}

export async function remove (data, projectId, { yes }) {
  const { title, type, ownerId } = getProject(data, projectId)
  const { email } = findUser(data, ownerId)
  if (!yes && !await confirm(`Delete the ${type} "${title}" of ${email} for good, with all its audio, comments and links?`)) {
    throw new Error('Nothing was deleted. Answer "yes", or add --yes.')
  }
  await deleteProject(data, projectId)
  say(`Deleted "${title}".`)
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
