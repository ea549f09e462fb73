import { and, eq } from 'drizzle-orm'
import { commentBody } from '../../rules/comment.js'
import { getSong } from '../catalog/access.js'
import { versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { invalidField, parseOrRefuse, Refusal } from '../http/refusal.js'
import { publish } from '../realtime/events.js'
import { findByClientId, findComment, getComment, isWithdrawn } from './queries.js'
import { nextChangeTime } from './change-time.js'
import { comments, lastEdits, reactions } from './tables.js'

export const MAX_REACTIONS_PER_USER = 20

function announce (data, type, id) {
  const comment = getComment(data, id)
  publish(data, comment.projectId, { type, comment })
  return comment
}

/** Saves the next revision of a comment; `changesAt` gives its changed columns from the time of the change. */
function revise (data, comment, type, changesAt = () => ({})) {
  const updatedAt = nextChangeTime(data, comment.songId)
  data.db.update(comments)
    .set({ ...changesAt(updatedAt), updatedAt, revision: comment.revision + 1 })
    .where(eq(comments.id, comment.id))
    .run()
  return announce(data, type, comment.id)
}

function refuseIfRemoved (comment) {
  if (comment.deleted) throw new Refusal(409, 'This comment has been removed.', { code: 'comment_removed' })
}

function refuseIfWithdrawn (data, sent) {
  if (isWithdrawn(data, sent)) throw new Refusal(409, 'This text has been withdrawn.', { code: 'withdrawn' })
}

/** A deleted version passes, since the comment may have been written offline before it went. */
function checkVersion (data, songId, versionId) {
  const version = data.db.select({ songId: versions.songId }).from(versions).where(eq(versions.id, versionId)).get()
  if (version?.songId !== songId) throw invalidField('versionId', 'This version does not belong to the song.')
}

function threadOf (data, songId, parentId) {
  const parent = findComment(data, parentId)
  if (parent?.songId !== songId) throw invalidField('parentId', 'The comment to reply to is not on this song.')
  return parent.parentId ?? parent.id
}

/** Saves a comment by a member (`authorId`) or a guest (`guestName`). Repeating a `clientId` gives the saved one. */
export function createComment (data, fields) {
  const { clientId, songId, versionId, timestampMs, parentId, authorId = null, guestName = null } = fields
  const body = parseOrRefuse(commentBody, fields.body)

  return transact(data, () => {
    const saved = findByClientId(data, songId, clientId)
    if (saved?.authorId === authorId && saved.guestName === guestName) return saved
    if (saved) throw new Refusal(409, "This clientId belongs to someone else's comment.", { code: 'client_id_taken' })
    refuseIfWithdrawn(data, { songId, userId: authorId, clientId })

    const { projectId } = getSong(data, songId)
    if (versionId) checkVersion(data, songId, versionId)
    const createdAt = nextChangeTime(data, songId)
    const { id } = data.db.insert(comments).values({
      clientId,
      projectId,
      songId,
      versionId,
      timestampMs,
      parentId: parentId ? threadOf(data, songId, parentId) : null,
      authorId,
      guestName,
      body,
      createdAt,
      updatedAt: createdAt
    }).returning({ id: comments.id }).get()
    return announce(data, 'comment.created', id)
  })
}

export function editComment (data, { id, userId, body, clientId = null }) {
  return transact(data, () => {
    const comment = getComment(data, id)
    if (comment.authorId !== userId) throw new Refusal(403, 'Only its author can edit a comment.', { code: 'not_the_author' })
    refuseIfRemoved(comment)
    refuseIfWithdrawn(data, { songId: comment.songId, userId, clientId })
    data.db.insert(lastEdits).values({ commentId: id, clientId }).onConflictDoUpdate({ target: lastEdits.commentId, set: { clientId } }).run()
    if (comment.body === body) return comment
    return revise(data, comment, 'comment.updated', editedAt => ({ body, editedAt }))
  })
}

/** Erases a comment's text and reactions. The row stays, to hold its replies. */
export function deleteComment (data, id) {
  return transact(data, () => {
    const comment = getComment(data, id)
    if (comment.deleted) return comment
    data.db.delete(reactions).where(eq(reactions.commentId, id)).run()
    return revise(data, comment, 'comment.deleted', () => ({ body: '', deleted: true }))
  })
}

/** Turns a user's reaction on or off. Asking for the state that it already has changes nothing. */
export function setReaction (data, { id, userId, emoji, on }) {
  return transact(data, () => {
    const comment = getComment(data, id)
    const own = comment.reactions.filter(reaction => reaction.userId === userId)
    if (own.some(reaction => reaction.emoji === emoji) === on) return comment

    refuseIfRemoved(comment)
    if (on && own.length >= MAX_REACTIONS_PER_USER) {
      throw invalidField('emoji', `You can add at most ${MAX_REACTIONS_PER_USER} reactions to a comment.`)
    }
    const isThis = and(eq(reactions.commentId, id), eq(reactions.userId, userId), eq(reactions.emoji, emoji))
    if (on) data.db.insert(reactions).values({ commentId: id, userId, emoji }).run()
    else data.db.delete(reactions).where(isThis).run()
    return revise(data, comment, 'reaction.changed')
  })
}
