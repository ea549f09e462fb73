import { keepOrphans } from './orphans'
import { awaitsServer, dequeue, enqueue, queuedText, UNTRIED } from './outbox'

const MAX_ATTEMPTS = 3

const findEntry = (state, entryId) => state.outbox.find(({ id }) => id === entryId)

/** Their attempts stay counted, so each gets one more. */
function resumed (state) {
  for (const entry of state.outbox.filter(awaitsServer)) entry.hasFailed = false
}

export const outboxReducers = {
  resumed,

  /** Runs before anything is sent, so entries made in the meantime can move behind the stored ones. */
  unsentRestored (state, { payload: { outbox, drafts } }) {
    // The app may have been killed between sending an entry and storing that it had.
    const stored = outbox.map(entry => ({ ...entry, hasLeft: true }))
    state.outbox = [...stored, ...state.outbox].map((entry, index) => ({ ...entry, id: index + 1 }))
    state.lastEntryId = state.outbox.length
    state.isUnsentRestored = true
    resumed(state)
    for (const draft of drafts) {
      if (!state.drafts[draft.songId]?.body) state.drafts[draft.songId] = draft
    }
  },

  unsentStored (state, { payload }) {
    state.storedEntryId = payload.lastEntryId
  },

  reacted (state, { payload: { comment, emoji, on } }) {
    const { projectId, songId, key, id } = comment
    enqueue(state, { kind: 'reaction', projectId, songId, key, commentId: id, emoji, on })
  },

  attemptStarted (state, { payload: { entryId } }) {
    const entry = findEntry(state, entryId)
    if (entry) entry.hasLeft = true
  },

  /** `refusal` is the backend's reason, when it gave one that trying again would not change. */
  attemptFailed (state, { payload: { entryId, refusal, wasUnanswered } }) {
    const entry = findEntry(state, entryId)
    if (!entry) return
    const attempts = entry.attempts + 1
    Object.assign(entry, { attempts, refusal, wasUnanswered, hasFailed: refusal !== null || attempts >= MAX_ATTEMPTS })
  },

  abandoned (state, { payload: { entryId } }) {
    dequeue(state, entryId)
  },

  retried (state, { payload: { key } }) {
    const entry = queuedText(state, key)
    if (entry) Object.assign(entry, UNTRIED)
  },

  discarded (state, { payload: { key } }) {
    const entry = queuedText(state, key)
    if (!entry) return
    const { id, kind, projectId, songId, clientId, hasLeft, earlierBody = state.songs[songId]?.byKey[key]?.body } = entry
    dequeue(state, id)
    if (hasLeft) enqueue(state, { kind: 'withdrawal', projectId, songId, key, clientId, undoes: kind, earlierBody })
    if (kind === 'edit') return

    delete state.drafts[songId]?.edits[key]
    keepOrphans(state, songId, other => other === key)
  }
}
