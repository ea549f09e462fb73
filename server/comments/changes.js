import { and, eq } from 'drizzle-orm'
import { commentBody } from '../../rules/comment.js'
import { getSong } from '../catalog/access.js'
import { versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { invalidField, parseOrRefuse, Refusal } from '../http/refusal.js'
import { publish } from '../realtime/events.js'
import { findByClientId, findComment, getComment } from './queries.js'
import { nextSongTime } from './song-time.js'
import { comments, reactions } from './tables.js'

export const MAX_REACTIONS_PER_USER = 20

function announce (store, type, id) {
  const comment = getComment(store, id)
  publish(store, comment.projectId, { type, comment })
  return comment
}

/** Saves the next revision of a comment; `changesAt` gives its changed columns from the time of the change. */
function revise (store, comment, type, changesAt = () => ({})) {
  const updatedAt = nextSongTime(store, comment.songId)
  store.db.update(comments)
    .set({ ...changesAt(updatedAt), updatedAt, revision: comment.revision + 1 })
    .where(eq(comments.id, comment.id))
    .run()
  return announce(store, type, comment.id)
}

function refuseIfRemoved (comment) {
  if (comment.deleted) throw new Refusal(409, 'This comment has been removed.', { code: 'comment_removed' })
}

/** A deleted version passes, since the comment may have been written offline before it went. */
function checkVersion (store, songId, versionId) {
  const version = store.db.select({ songId: versions.songId }).from(versions).where(eq(versions.id, versionId)).get()
  if (version?.songId !== songId) throw invalidField('versionId', 'This version does not belong to the song.')
}

function threadOf (store, songId, parentId) {
  const parent = findComment(store, parentId)
  if (parent?.songId !== songId) throw invalidField('parentId', 'The comment to reply to is not on this song.')
  return parent.parentId ?? parent.id
}

/** Saves a comment by a member (`authorId`) or a guest (`guestName`). Repeating a `clientId` gives the saved one. */
export function createComment (store, fields) {
  const { clientId, songId, versionId, timestampMs, parentId, authorId = null, guestName = null } = fields
  const body = parseOrRefuse(commentBody, fields.body)

  return transact(store, () => {
    const saved = findByClientId(store, songId, clientId)
    if (saved?.authorId === authorId && saved.guestName === guestName) return saved
    if (saved) throw new Refusal(409, "This clientId belongs to someone else's comment.", { code: 'client_id_taken' })

    const { projectId } = getSong(store, songId)
    if (versionId) checkVersion(store, songId, versionId)
    const createdAt = nextSongTime(store, songId)
    const { id } = store.db.insert(comments).values({
      clientId,
      projectId,
      songId,
      versionId,
      timestampMs,
      parentId: parentId ? threadOf(store, songId, parentId) : null,
      authorId,
      guestName,
      body,
      createdAt,
      updatedAt: createdAt
    }).returning({ id: comments.id }).get()
    return announce(store, 'comment.created', id)
  })
}

export function editComment (store, { id, userId, body }) {
  return transact(store, () => {
    const comment = getComment(store, id)
    if (comment.authorId !== userId) throw new Refusal(403, 'Only its author can edit a comment.', { code: 'not_the_author' })
    refuseIfRemoved(comment)
    if (comment.body === body) return comment
    return revise(store, comment, 'comment.updated', editedAt => ({ body, editedAt }))
  })
}

/** Erases a comment's text and reactions. The row stays, to hold its replies. */
export function deleteComment (store, id) {
  return transact(store, () => {
    const comment = getComment(store, id)
    if (comment.deleted) return comment
    store.db.delete(reactions).where(eq(reactions.commentId, id)).run()
    return revise(store, comment, 'comment.deleted', () => ({ body: '', deleted: true }))
  })
}

/** Turns a user's reaction on or off. Asking for the state that it already has changes nothing. */
export function setReaction (store, { id, userId, emoji, on }) {
  return transact(store, () => {
    const comment = getComment(store, id)
    const own = comment.reactions.filter(reaction => reaction.userId === userId)
    if (own.some(reaction => reaction.emoji === emoji) === on) return comment

    refuseIfRemoved(comment)
    if (on && own.length >= MAX_REACTIONS_PER_USER) {
      throw invalidField('emoji', `You can add at most ${MAX_REACTIONS_PER_USER} reactions to a comment.`)
    }
    const isThis = and(eq(reactions.commentId, id), eq(reactions.userId, userId), eq(reactions.emoji, emoji))
    if (on) store.db.insert(reactions).values({ commentId: id, userId, emoji }).run()
    else store.db.delete(reactions).where(isThis).run()
    return revise(store, comment, 'reaction.changed')
  })
}
