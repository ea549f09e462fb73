import { and, count, desc, eq, getTableColumns, max, sql } from 'drizzle-orm'
import { hashPassword, randomSecret } from '../accounts/index.js'
import { songs } from '../catalog/tables.js'
import { invalidField, notFound } from '../http/refusal.js'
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

/** Takes fields that have passed the `newLink` rule. */
export async function createLink (data, projectId, fields) {
  const { label, songId, canComment, canApprove, canDownload, expiresAt, password } = fields
  if (songId) checkSong(data, projectId, songId)
  const passwordHash = password ? await hashPassword(password) : null

  const { id } = data.db.insert(links).values({
    projectId,
    songId,
    label,
    token: randomSecret(TOKEN_BYTES),
    canComment,
    canApprove,
    canDownload,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    passwordHash
  }).returning().get()
  return getLink(data, id)
}

export function revokeLink (data, id) {
  data.db.update(links).set({ revoked: true }).where(eq(links.id, id)).run()
  return getLink(data, id)
}
