import { commentKey } from './comment-key'
import { editOf, enqueue, queuedText } from './outbox'

/**
 * One per song. Its own `body` and `stamp` are the note: the comment that will start a thread. A stamp is
 * `{ versionId, versionLabel, timestampMs }`. The box shows one text at a time, and the others wait.
 * - `replyTo`: `{ key, id, authorName }`. The reply's `{ body, stamp }` is in `replies`, by that key.
 * - `editing`: `{ key, id, body }`. What is typed over that body is in `edits`, by that key.
 */
export const EMPTY_DRAFT = { body: '', stamp: null, replyTo: null, replies: {}, editing: null, edits: {} }

const writingOf = draft => draft.replyTo ? draft.replies[draft.replyTo.key] : draft

export const hasText = draft => [draft, ...Object.values(draft.replies)].some(({ body }) => body) || Object.keys(draft.edits).length > 0

export const textOf = draft => draft.editing ? draft.edits[draft.editing.key] ?? draft.editing.body : writingOf(draft).body

export const stampOf = draft => writingOf(draft).stamp

function endEdit (draft) {
  delete draft.edits[draft.editing?.key]
  draft.editing = null
}

function endReply (draft) {
  delete draft.replies[draft.replyTo?.key]
  draft.replyTo = null
}

/** Hands a reducer the draft of the song in the sheet. */
const onDraft = reduce => (state, { payload }) => {
  const draft = state.drafts[state.sheet.songId]
  if (draft) reduce(draft, payload, state)
}

export const draftReducers = {
  draftOpened (state, { payload: { projectId, songId, stamp } }) {
    state.drafts[songId] ??= { ...EMPTY_DRAFT, projectId, songId }
    const draft = state.drafts[songId]
    if (!(draft.editing?.key in draft.edits)) endEdit(draft)
    if (!writingOf(draft).body) endReply(draft)
    if (!draft.body) draft.stamp = stamp
  },

  typed: onDraft((draft, { text }) => {
    if (draft.editing) draft.edits[draft.editing.key] = text
    else writingOf(draft).body = text
  }),

  stampSet: onDraft((draft, { stamp }) => {
    writingOf(draft).stamp = stamp
  }),

  stampFollowed: onDraft((draft, { stamp }) => {
    draft.stamp = stamp
  }),

  replyStarted: onDraft((draft, { comment: { key, id, authorName } }) => {
    draft.editing = null
    draft.replyTo = { key, id, authorName }
    if (!draft.replies[key]?.body) draft.replies[key] = { body: '', stamp: null }
  }),

  /** What was typed becomes the note. If there is one already, it waits for the next Reply to that comment. */
  replyCancelled: onDraft(draft => {
    if (!draft.body) {
      const { body, stamp } = writingOf(draft)
      Object.assign(draft, { body, stamp: stamp ?? draft.stamp })
      endReply(draft)
    }
    draft.replyTo = null
  }),

  editStarted: onDraft((draft, { comment: { key, id, body } }) => {
    draft.editing = { key, id, body }
  }),

  editCancelled: onDraft(endEdit),

  editQueued: onDraft((draft, { clientId, body }, state) => {
    const { projectId, songId, editing } = draft
    const queued = queuedText(state, editing.key)
    const saved = { projectId, songId, ...editing, ...state.songs[songId]?.byKey[editing.key] }
    enqueue(state, queued ? { ...queued, body, isRewritten: true } : { ...editOf(saved), clientId, body })
    endEdit(draft)
  }),

  /** The text leaves the draft and enters the outbox in one step, so it is always in exactly one. */
  postQueued: onDraft((draft, { clientId, body, writtenAt }, state) => {
    const { projectId, songId, replyTo } = draft
    const key = commentKey({ songId, clientId })
    const parent = replyTo && { key: replyTo.key, id: replyTo.id }
    enqueue(state, { kind: 'post', projectId, songId, key, clientId, body, writtenAt, stamp: stampOf(draft), parent })
    writingOf(draft).body = ''
    endReply(draft)
    state.sheet.atKey = key
  })
}
