const MAX_ATTEMPTS = 3

/**
 * An outbox entry is `{ id, kind, projectId, songId, attempts, hasFailed, refusal }` and, by kind:
 * - `post`: `key, clientId, body, stamp, writtenAt, parent: { key, id } | null, isRewritten`
 * - `edit`: `key, commentId, body`
 * - `reaction`: `key, commentId, emoji, on`
 * - `marker`: `lastSeenAt`
 * Each states what is wanted, so sending it twice does no harm.
 */
const UNTRIED = { attempts: 0, hasFailed: false, refusal: null }

const subjectOf = ({ kind, songId, key, emoji }) => [kind, songId, key, emoji].join()

export const holdsText = entry => entry.kind === 'post' || entry.kind === 'edit'

/** A newer wish takes an older one's place under a new id, so a late reply to the older cannot clear it. */
export function enqueue (state, fields) {
  state.lastEntryId += 1
  const entry = { ...fields, ...UNTRIED, id: state.lastEntryId }
  const index = state.outbox.findIndex(queued => subjectOf(queued) === subjectOf(entry))
  state.outbox[index < 0 ? state.outbox.length : index] = entry
}

export const queuedPost = (state, key) => state.outbox.find(entry => entry.kind === 'post' && entry.key === key)

export const queuedMarker = (state, songId) => state.outbox.find(entry => entry.kind === 'marker' && entry.songId === songId)

/** Clears the posts that the backend turns out to have, and gives their ids to whatever waits for them. */
export function settleOutbox (state, { projectId, songId, byKey }) {
  const draft = state.drafts[songId]
  const references = [...state.outbox.map(entry => entry.parent), draft?.replyTo, draft?.editing]
  for (const reference of references) {
    if (reference) reference.id ??= byKey[reference.key]?.id ?? null
  }

  for (const post of state.outbox.filter(entry => entry.kind === 'post' && byKey[entry.key])) {
    const { key, body } = post
    const saved = byKey[key]
    state.outbox = state.outbox.filter(entry => entry.id !== post.id)
    // An earlier attempt got through after all, with the text as it was then.
    if (post.isRewritten && body !== saved.body) {
      enqueue(state, { kind: 'edit', projectId, songId, key, commentId: saved.id, body })
    }
  }
}

function detachFromDiscarded (state, { songId, key }) {
  // Its replies keep their text and wait, as threads of their own, for the writer to decide.
  for (const entry of state.outbox) {
    if (entry.parent?.key === key) Object.assign(entry, { parent: null, hasFailed: true })
  }
  const draft = state.drafts[songId]
  if (!draft) return
  if (draft.replyTo?.key === key) draft.replyTo = null
  if (draft.editing?.key === key) draft.editing = null
  delete draft.edits[key]
}

export const outboxReducers = {
  /** Runs before anything is sent, so entries made in the meantime can move behind the stored ones. */
  unsentRestored (state, { payload: { outbox = [], drafts = {} } }) {
    state.outbox = [...outbox, ...state.outbox].map((entry, index) => ({ ...entry, id: index + 1 }))
    state.lastEntryId = state.outbox.length
    state.isUnsentRestored = true
    for (const [songId, draft] of Object.entries(drafts)) {
      if (!state.drafts[songId]?.body) state.drafts[songId] = draft
    }
  },

  unsentStored (state, { payload }) {
    state.storedEntryId = payload.lastEntryId
  },

  reacted (state, { payload: { comment, emoji, on } }) {
    const { projectId, songId, key, id } = comment
    enqueue(state, { kind: 'reaction', projectId, songId, key, commentId: id, emoji, on })
  },

  /** `refusal` is the backend's reason, when it gave one that trying again would not change. */
  attemptFailed (state, { payload: { entryId, refusal } }) {
    const entry = state.outbox.find(({ id }) => id === entryId)
    if (!entry) return
    entry.attempts += 1
    entry.refusal = refusal
    entry.hasFailed = refusal !== null || entry.attempts >= MAX_ATTEMPTS
  },

  abandoned (state, { payload: { entryId } }) {
    state.outbox = state.outbox.filter(entry => entry.id !== entryId)
  },

  retried (state, { payload: { key } }) {
    const entry = state.outbox.find(entry => holdsText(entry) && entry.key === key)
    if (entry) Object.assign(entry, UNTRIED)
  },

  discarded (state, { payload: { key } }) {
    const entry = state.outbox.find(entry => holdsText(entry) && entry.key === key)
    if (!entry) return
    if (entry.kind === 'post') detachFromDiscarded(state, entry)
    state.outbox = state.outbox.filter(({ id }) => id !== entry.id)
  },

  markersResumed (state) {
    for (const entry of state.outbox) {
      if (entry.kind === 'marker') Object.assign(entry, UNTRIED)
    }
  }
}
