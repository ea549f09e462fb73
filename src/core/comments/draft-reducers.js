import { commentKey } from './comment-key'
import { enqueue, queuedPost } from './outbox-reducers'

/**
 * One per song. A stamp is `{ versionId, versionLabel, timestampMs }`.
 * - `replyTo`: `{ key, id, authorName, stamp }`. A reply has a stamp of its own, so the draft's waits.
 * - `editing`: `{ key, id, body }`. What is typed over that body is in `edits`, by key, so the draft's own waits too.
 */
export const EMPTY_DRAFT = { body: '', stamp: null, replyTo: null, editing: null, edits: {} }

export const hasText = draft => draft.body !== '' || Object.keys(draft.edits).length > 0

export const textOf = draft => draft.editing ? draft.edits[draft.editing.key] ?? draft.editing.body : draft.body

export const stampOf = draft => (draft.replyTo ?? draft).stamp

function endEdit (draft) {
  delete draft.edits[draft.editing.key]
  draft.editing = null
}

/** Hands a reducer the draft of the song in the sheet. */
const onDraft = reduce => (state, { payload }) => {
  const draft = state.drafts[state.sheet?.songId]
  if (draft) reduce(draft, payload, state)
}

export const draftReducers = {
  draftOpened (state, { payload: { projectId, songId, stamp } }) {
    const draft = state.drafts[songId]
    if (!draft || !hasText(draft)) state.drafts[songId] = { ...EMPTY_DRAFT, projectId, songId, stamp }
    else if (!draft.body) draft.stamp = stamp
  },

  typed: onDraft((draft, { text }) => {
    if (draft.editing) draft.edits[draft.editing.key] = text
    else draft.body = text
  }),

  stampSet: onDraft((draft, { stamp }) => {
    const holder = draft.replyTo ?? draft
    holder.stamp = stamp
  }),

  replyStarted: onDraft((draft, { comment: { key, id, authorName } }) => {
    draft.editing = null
    draft.replyTo = { key, id, authorName, stamp: null }
  }),

  replyCancelled: onDraft(draft => {
    draft.replyTo = null
  }),

  editStarted: onDraft((draft, { comment: { key, id, body } }) => {
    draft.editing = { key, id, body }
  }),

  editCancelled: onDraft(endEdit),

  editQueued: onDraft((draft, { body }, state) => {
    const { projectId, songId, editing: { key, id } } = draft
    const post = queuedPost(state, key)
    if (post) enqueue(state, { ...post, body, isRewritten: true })
    else enqueue(state, { kind: 'edit', projectId, songId, key, commentId: id, body })
    endEdit(draft)
  }),

  /** The text leaves the draft and enters the outbox in one step, so it is always in exactly one. */
  postQueued: onDraft((draft, { clientId, body, writtenAt, nextStamp }, state) => {
    const { projectId, songId, replyTo } = draft
    enqueue(state, {
      kind: 'post',
      projectId,
      songId,
      key: commentKey({ songId, clientId }),
      clientId,
      body,
      writtenAt,
      stamp: stampOf(draft),
      parent: replyTo && { key: replyTo.key, id: replyTo.id },
      isRewritten: false
    })
    if (!replyTo) state.sheet.filter = 'all'
    Object.assign(draft, { body: '', replyTo: null, stamp: nextStamp })
  })
}
