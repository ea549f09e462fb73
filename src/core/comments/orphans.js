import { clientIdOf } from './comment-key'
import { dequeue, enqueue, queuedText } from './outbox'

const REASONS = {
  post: 'The comment that this answers is gone. Retry posts this as a new one.',
  edit: 'The comment that you edited is gone. Retry posts this as a new one.'
}

function moveToNote (draft, isGone) {
  const texts = [draft.body]
  for (const key of Object.keys({ ...draft.edits, ...draft.replies }).filter(isGone)) {
    texts.push(draft.edits[key], draft.replies[key]?.body)
    delete draft.edits[key]
    delete draft.replies[key]
  }
  draft.body = texts.filter(Boolean).join('\n')
  if (draft.replyTo && isGone(draft.replyTo.key)) draft.replyTo = null
  if (draft.editing && isGone(draft.editing.key)) draft.editing = null
}

/**
 * Keeps the unsent replies to, and edits of, comments that are gone. Queued ones wait as threads of their own for the
 * writer to decide, and half-typed ones join the draft's note.
 */
export function keepOrphans (state, songId, isGone) {
  if (state.drafts[songId]) moveToNote(state.drafts[songId], isGone)

  const isOrphan = ({ kind, key, parent }) => kind === 'edit' ? isGone(key) : parent && isGone(parent.key)
  for (const entry of state.outbox.filter(entry => entry.songId === songId && isOrphan(entry))) {
    dequeue(state, entry.id)
    const post = enqueue(state, { ...entry, kind: 'post', clientId: clientIdOf(entry.key), parent: null })
    Object.assign(post, { hasFailed: true, refusal: REASONS[entry.kind] })
  }
}

/** Only once a song is caught up does a comment's absence mean that it is gone. */
export const isMissingFrom = (state, { byKey }) => key => !byKey[key] && queuedText(state, key)?.kind !== 'post'
