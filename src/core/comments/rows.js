import { isLater } from './server-time'

/**
 * A comment as the app shows it: the backend's copy, with the user's unsent changes laid over it.
 * @typedef {object} CommentRow
 * @property {string} key Names it from the moment it is written
 * @property {string|null} id The backend's, or null while it is queued
 * @property {string} projectId
 * @property {string} songId
 * @property {string} threadKey The key of its thread's first comment
 * @property {string|null} momentKey The key of the comment whose stamp a tap goes to: its own, or else its thread's
 * @property {string|null} versionId
 * @property {string|null} versionLabel
 * @property {string|null} subjectVersionId The version that its text speaks of: its own, or else its thread's
 * @property {number|null} timestampMs The stamp, in its version's own time
 * @property {number|null} songMs The stamp in song time, with the versions lined up
 * @property {string} authorName
 * @property {string} body
 * @property {string} createdAt By the phone's clock while it is queued
 * @property {string|null} editedAt
 * @property {boolean} deleted
 * @property {{ userId: string, emoji: string }[]} reactions
 * @property {boolean} isMine
 * @property {boolean} isGuest
 * @property {boolean} isNew
 * @property {'sending'|'failed'|null} delivery Null once the backend has this text
 * @property {boolean} [hasLeft] An attempt to send this text may have reached the backend
 * @property {string|null} [refusal] Why it failed, if trying again would not help
 */

const NO_STAMP = { versionId: null, versionLabel: null, timestampMs: null }
const NO_REACTIONS = []

const deliveryOf = entry => ({ delivery: entry.hasFailed ? 'failed' : 'sending', refusal: entry.refusal, hasLeft: entry.hasLeft })

function savedRow (comment, { user, lastSeenAt }) {
  const isMine = comment.authorId === user.id
  return {
    ...comment,
    isMine,
    isGuest: comment.authorId === null,
    isNew: !isMine && !comment.deleted && isLater(comment.createdAt, lastSeenAt),
    delivery: null
  }
}

const queuedRow = (post, user) => ({
  ...(post.stamp ?? NO_STAMP),
  ...deliveryOf(post),
  key: post.key,
  id: null,
  projectId: post.projectId,
  songId: post.songId,
  parentKey: post.parent?.key,
  authorName: user.displayName,
  body: post.body,
  createdAt: post.writtenAt,
  editedAt: null,
  deleted: false,
  reactions: NO_REACTIONS,
  isMine: true,
  isGuest: false,
  isNew: false
})

function withReaction (reactions, { emoji, on }, userId) {
  const others = reactions.filter(reaction => reaction.userId !== userId || reaction.emoji !== emoji)
  return on ? [...others, { userId, emoji }] : others
}

const withdrawn = ({ undoes, earlierBody }) => undoes === 'post' ? { deleted: true, body: '' } : { body: earlierBody }

/** A song's rows by key, without the fields that depend on their threads. */
export function rowsOf ({ byKey, outbox, lastSeenAt, user }) {
  const rows = new Map(Object.values(byKey).map(comment => [comment.key, savedRow(comment, { user, lastSeenAt })]))
  for (const entry of outbox) {
    const row = rows.get(entry.key)
    if (entry.kind === 'post' && !row) rows.set(entry.key, queuedRow(entry, user))
    if (entry.kind === 'edit' && row) Object.assign(row, deliveryOf(entry), { body: entry.body })
    if (entry.kind === 'withdrawal' && row?.deleted === false) Object.assign(row, withdrawn(entry))
    if (entry.kind === 'reaction' && row) row.reactions = withReaction(row.reactions, entry, user.id)
  }
  return rows
}
