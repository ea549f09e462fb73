/**
 * An outbox entry is `{ id, kind, projectId, songId, attempts, hasFailed, refusal, wasUnanswered }` and, by kind:
 * - `post`: `key, clientId, body, stamp, writtenAt, parent: { key, id } | null, isRewritten`
 * - `edit`: `key, clientId, body, commentId`, and the comment's `stamp, writtenAt, earlierBody`
 * - `withdrawal`: `key, clientId, undoes: 'post' | 'edit', earlierBody`
 * - `reaction`: `key, commentId, emoji, on`
 * - `marker`: `lastSeenAt`
 * Each states what is wanted, so sending it twice does no harm. Once it `hasLeft`, the backend may have it or yet get it.
 */
export const UNTRIED = { attempts: 0, hasFailed: false, refusal: null, wasUnanswered: false }

const subjectOf = ({ kind, songId, key, clientId, emoji }) => [kind, songId, key, clientId, emoji].join()

export const holdsText = entry => entry.kind === 'post' || entry.kind === 'edit'

/** It has failed, but not in a way that the user has to decide on. */
export const awaitsServer = entry => entry.hasFailed && (entry.wasUnanswered || !holdsText(entry))

export const queuedText = (state, key) => state.outbox.find(entry => holdsText(entry) && entry.key === key)

export const queuedMarker = (state, songId) => state.outbox.find(entry => entry.kind === 'marker' && entry.songId === songId)

/** A newer wish takes an older one's place under a new id, so a late reply to the older cannot clear it. */
export function enqueue (state, fields) {
  state.lastEntryId += 1
  const entry = { ...fields, ...UNTRIED, id: state.lastEntryId }
  const index = state.outbox.findIndex(queued => subjectOf(queued) === subjectOf(entry))
  if (index >= 0) state.outbox[index] = entry
  // A withdrawal is racing the text that it takes back.
  else if (entry.kind === 'withdrawal') state.outbox.unshift(entry)
  else state.outbox.push(entry)
  return entry
}

export function dequeue (state, entryId) {
  state.outbox = state.outbox.filter(entry => entry.id !== entryId)
}

/** What an edit has to know of its comment, to be withdrawn or to outlive it. */
export function editOf ({ projectId, songId, key, id, body, createdAt, versionId = null, versionLabel = null, timestampMs = null }) {
  const stamp = { versionId, versionLabel, timestampMs }
  return { kind: 'edit', projectId, songId, key, commentId: id, earlierBody: body, writtenAt: createdAt, stamp }
}

/** Clears the posts that the backend turns out to have, and gives their ids to whatever waits for them. */
export function settleOutbox (state, { songId, byKey }) {
  const draft = state.drafts[songId]
  for (const reference of [...state.outbox.map(entry => entry.parent), draft?.replyTo, draft?.editing]) {
    if (reference) reference.id ??= byKey[reference.key]?.id ?? null
  }

  for (const { id, key, clientId, body, isRewritten } of state.outbox.filter(entry => entry.kind === 'post' && byKey[entry.key])) {
    dequeue(state, id)
    // An earlier attempt got through after all, with the text as it was then.
    if (isRewritten && body !== byKey[key].body) enqueue(state, { ...editOf(byKey[key]), clientId: `${clientId}-edit`, body })
  }
}
