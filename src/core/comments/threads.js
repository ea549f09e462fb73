import { stampSongMs } from '@rules/song-time'
import { rowsOf } from './rows'

const hasStamp = comment => comment.timestampMs !== null

export const pickStamp = ({ versionId, timestampMs }) => ({ versionId, timestampMs })

const compareText = (a, b) => Number(a > b) - Number(a < b)

/** Queued comments come last and stay in the order written: their time is the phone's, which may be wrong. */
function byAge (a, b) {
  if (a.id === null || b.id === null) return Number(a.id === null) - Number(b.id === null)
  return compareText(a.createdAt, b.createdAt) || compareText(a.key, b.key)
}

const sortKeyOf = comment => comment.songMs ?? Number.MAX_SAFE_INTEGER

export const bySongOrder = (a, b) => sortKeyOf(a) - sortKeyOf(b) || byAge(a, b)

/**
 * A song's threads in the order of the music, general comments last.
 * @returns {import('./rows').CommentRow[][]} each thread's first comment, then its replies by age
 */
export function buildThreads (song, sources) {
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
    row.subjectVersionId = row.versionId ?? root.versionId
    row.songMs = stampSongMs(song, row)
    if (!threads.has(root)) threads.set(root, [])
    if (row !== root) threads.get(root).push(row)
  }

  return [...threads.keys()].sort(bySongOrder).map(root => [root, ...threads.get(root).sort(byAge)])
}

/** Each stamped comment of a thread that still stands, with those that follow it as its `replies`. */
export function stampedIn (thread) {
  const standing = thread.filter(row => !row.deleted)
  return standing.flatMap((row, index) => hasStamp(row) ? { ...row, replies: standing.slice(index + 1) } : [])
}
