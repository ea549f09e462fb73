import { isLater } from './server-time'

const NO_STAMP = { versionId: null, versionLabel: null, timestampMs: null }
const NO_REACTIONS = []

export const hasStamp = comment => comment.timestampMs !== null

export const pickStamp = ({ versionId, timestampMs }) => ({ versionId, timestampMs })

const compareText = (a, b) => Number(a > b) - Number(a < b)

/** Queued comments come last and stay in the order written: their time is the phone's, which may be wrong. */
function byAge (a, b) {
  if (a.id === null || b.id === null) return Number(a.id === null) - Number(b.id === null)
  return compareText(a.createdAt, b.createdAt) || compareText(a.key, b.key)
}

const sortKeyOf = comment => comment.timestampMs ?? Number.MAX_SAFE_INTEGER

export const bySongOrder = (a, b) => sortKeyOf(a) - sortKeyOf(b) || byAge(a, b)

const deliveryOf = entry => ({ delivery: entry.hasFailed ? 'failed' : 'sending', refusal: entry.refusal })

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

/** The backend's comments with the user's unsent changes laid over them. */
function rowsOf ({ byKey, outbox, lastSeenAt, user }) {
  const rows = new Map(Object.values(byKey).map(comment => [comment.key, savedRow(comment, { user, lastSeenAt })]))
  for (const entry of outbox) {
    const row = rows.get(entry.key)
    if (entry.kind === 'post' && !row) rows.set(entry.key, queuedRow(entry, user))
    if (entry.kind === 'edit' && row) Object.assign(row, deliveryOf(entry), { body: entry.body })
    if (entry.kind === 'reaction' && row) row.reactions = withReaction(row.reactions, entry, user.id)
  }
  return rows
}

/**
 * A song's threads in song order, general comments last. A thread is an array of rows: its first
 * comment, then the replies by age. Each row has its `threadKey`, and the `momentKey` of the
 * comment whose stamp a tap on it goes to, or null.
 */
export function buildThreads (sources) {
  const rows = rowsOf(sources)
  const keysById = new Map([...rows.values()].map(row => [row.id, row.key]))
  const threads = new Map()

  // The backend files a reply to a reply under the thread's first comment, and a queued one shows there already.
  function rootOf (row) {
    const parent = rows.get(row.parentId ? keysById.get(row.parentId) : row.parentKey)
    return parent ? rootOf(parent) : row
  }

  for (const row of rows.values()) {
    const root = rootOf(row)
    row.threadKey = root.key
    row.momentKey = [row, root].find(hasStamp)?.key ?? null
    if (!threads.has(root)) threads.set(root, [])
    if (row !== root) threads.get(root).push(row)
  }

  return [...threads.keys()].sort(bySongOrder).map(root => [root, ...threads.get(root).sort(byAge)])
}
