import { and, count, desc, eq, getTableColumns, max, sql } from 'drizzle-orm'
import { hashPassword, hashSecret, randomSecret } from '../accounts/index.js'
import { songs } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { invalidField, notFound } from '../http/refusal.js'
import { publishLinksChange } from '../realtime/events.js'
import { linkEvents, links } from './tables.js'

const TOKEN_BYTES = 24

function selectWithViews ({ db }, filter) {
  return db.select({ ...getTableColumns(links), viewCount: count(linkEvents.at), lastViewedAt: max(linkEvents.at) })
    .from(links)
    .leftJoin(linkEvents, and(eq(linkEvents.linkId, links.id), eq(linkEvents.kind, 'opened')))
    .where(filter)
    .groupBy(links.id)
    .orderBy(desc(sql`${links}.rowid`))
}

/** A project's links with their views, newest first. */
export const listLinks = (data, projectId) => selectWithViews(data, eq(links.projectId, projectId)).all()

export function getLink (data, id) {
  const link = selectWithViews(data, eq(links.id, id)).get()
  if (!link) throw notFound('This link does not exist.')
  return link
}

export const findLinkByToken = (data, token) => data.db.select().from(links).where(eq(links.token, token)).get()

function checkSong (data, projectId, songId) {
  const song = data.db.select().from(songs).where(eq(songs.id, songId)).get()
  if (song?.projectId !== projectId) throw invalidField('songId', 'Choose a song from this project.')
}

async function columnsOf (projectId, { clientId = null, label, songId = null, canComment, canApprove, canDownload, expiresAt, password }) {
  // A repeat gets the same salt, so that its password compares like any other column.
  const salt = clientId ? Buffer.from(hashSecret(projectId + clientId), 'base64url') : undefined
  return {
    projectId,
    clientId,
    songId,
    label,
    canComment,
    canApprove,
    canDownload,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    passwordHash: password ? await hashPassword(password, salt) : null
  }
}

/**
 * Takes fields that have passed the `newLink` rule. Repeating a `clientId` gives the link that it made.
 * A link is never edited, so a repeat with other fields revokes that one and makes another.
 */
export async function createLink (data, projectId, fields) {
  if (fields.songId) checkSong(data, projectId, fields.songId)
  const columns = await columnsOf(projectId, fields)
  const isEarlierTry = and(eq(links.projectId, projectId), eq(links.clientId, columns.clientId))
  const isSame = link => Object.entries(columns).every(([name, value]) => link[name] === value)

  return transact(data, () => {
    const made = selectWithViews(data, isEarlierTry).all().find(isSame)
    if (made) return made

    data.db.update(links).set({ revoked: true }).where(isEarlierTry).run()
    const { id } = data.db.insert(links).values({ ...columns, token: randomSecret(TOKEN_BYTES) }).returning().get()
    publishLinksChange(data, projectId)
    return getLink(data, id)
  })
}

export function revokeLink (data, id) {
  return transact(data, () => {
    const ended = data.db.update(links).set({ revoked: true }).where(and(eq(links.id, id), eq(links.revoked, false))).returning().get()
    if (ended) publishLinksChange(data, ended.projectId)
    return getLink(data, id)
  })
}
