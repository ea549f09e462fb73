import { and, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm'
import { commentChecksum } from '../../rules/comment.js'
import { users } from '../accounts/tables.js'
import { versions } from '../catalog/tables.js'
import { groupBy } from '../database/group-by.js'
import { notFound } from '../http/refusal.js'
import { comments, reactions, withdrawals } from './tables.js'

const columns = {
  ...getTableColumns(comments),
  authorName: sql`coalesce(${users.displayName}, ${comments.guestName})`,
  versionLabel: versions.label
}

/** The comments that match a filter, oldest first, in two queries however many there are. */
export function selectComments ({ db }, filter) {
  const rows = db.select(columns)
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .leftJoin(versions, eq(versions.id, comments.versionId))
    .where(filter)
    .orderBy(comments.createdAt)
    .all()
  const reactionRows = db.select(getTableColumns(reactions))
    .from(reactions)
    .innerJoin(comments, eq(comments.id, reactions.commentId))
    .where(filter)
    .all()

  const reactionsOf = groupBy(reactionRows, 'commentId')
  for (const row of rows) row.reactions = reactionsOf(row.id).map(({ userId, emoji }) => ({ userId, emoji }))
  return rows
}

/** A song's comments, oldest first. With `since`, only those created or changed at or after that time. */
export function listComments (data, songId, since) {
  return selectComments(data, and(eq(comments.songId, songId), since ? gte(comments.updatedAt, since) : undefined))
}

/** The checksum of a song's comments that have not changed since a time. */
export function checksumBefore ({ db }, songId, time) {
  const isUnchanged = and(eq(comments.songId, songId), lt(comments.updatedAt, time))
  return commentChecksum(db.select({ updatedAt: comments.updatedAt }).from(comments).where(isUnchanged).all())
}

export function findComment (data, id) {
  return selectComments(data, eq(comments.id, id))[0] ?? null
}

export function getComment (data, id) {
  const comment = findComment(data, id)
  if (!comment) throw notFound('This comment does not exist.')
  return comment
}

export function findByClientId (data, songId, clientId) {
  return selectComments(data, and(eq(comments.songId, songId), eq(comments.clientId, clientId)))[0] ?? null
}

export function isWithdrawn ({ db }, { songId, userId, clientId }) {
  const isThis = and(eq(withdrawals.songId, songId), eq(withdrawals.userId, userId), eq(withdrawals.clientId, clientId))
  return Boolean(db.select().from(withdrawals).where(isThis).get())
}
