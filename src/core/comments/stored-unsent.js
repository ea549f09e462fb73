import { call, put, select } from 'redux-saga/effects'
import { readStored, writeStored } from '@core/stored'
import { toastsActions } from '@core/toasts'
import { waitForChange } from '@core/watch-state'
import { selectUnsent } from './selectors'
import { commentsActions } from './slice'

const UNSENT = 'unsent-comments'

/** In release 0.1 a reply's text is the draft's `body`, and its stamp is in `replyTo`. */
function migrateDraft (draft) {
  if (draft.replies || !draft.replyTo) return { replies: {}, ...draft }
  const { stamp, ...replyTo } = draft.replyTo
  return { ...draft, body: '', replyTo, replies: { [replyTo.key]: { body: draft.body, stamp } } }
}

/** In release 0.1 an edit has no `clientId`. */
const migrateEntry = entry => entry.kind === 'edit' ? { clientId: entry.commentId, ...entry } : entry

function * restoreUnsent () {
  const { outbox = [], drafts = {} } = (yield call(readStored, UNSENT)) ?? {}
  yield put(commentsActions.unsentRestored({ outbox: outbox.map(migrateEntry), drafts: Object.values(drafts).map(migrateDraft) }))
}

function * tryToStore ({ outbox, drafts }) {
  try {
    yield call(writeStored, UNSENT, { outbox, drafts }, { lasting: true })
    return true
  } catch {
    return false
  }
}

/** Drafts and outbox are one record, so a restart finds a text in one of them and never in both. */
export function * keepUnsent () {
  if (!(yield select(state => state.comments.isUnsentRestored))) yield call(restoreUnsent)
  for (let wasStored = true; ;) {
    const unsent = yield select(selectUnsent)
    const isStored = yield call(tryToStore, unsent)
    if (wasStored && !isStored) {
      yield put(toastsActions.show({ text: 'This phone has no room to keep unsent comments. Leave the app open until they are sent.' }))
    }
    wasStored = isStored
    // Even on a full phone: the backend is then the only place where the text can be safe.
    yield put(commentsActions.unsentStored({ lastEntryId: unsent.lastEntryId }))
    yield call(waitForChange, selectUnsent, unsent)
  }
}
