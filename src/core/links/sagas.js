import { all, call, getContext, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { backendActions, BackendError, endpoints, request } from '@core/backend'
import { selectProject } from '@core/projects'
import { toastsActions } from '@core/toasts'

import { forgetLinks, restoreLinks, saveLinks } from './cache'
import { selectShown } from './selectors'
import { linksActions } from './slice'

const say = text => put(toastsActions.show({ text }))

/** `{ answer }` or `{ error }`. */
function * attempt (endpoint) {
  try {
    return { answer: yield call(request, endpoint) }
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    return { error }
  }
}

function * fetchLinks ({ projectId, linkId, isPulled }) {
  yield call(restoreLinks, { projectId, linkId })
  const [list, activity] = yield all([
    call(attempt, endpoints.listLinks(projectId)),
    linkId ? call(attempt, endpoints.listLinkEvents(linkId)) : {}
  ])

  const error = list.error ?? activity.error
  if (list.answer) yield put(linksActions.received({ projectId, linkId, links: list.answer, events: activity.answer }))
  yield put(linksActions.refreshEnded({ error: error?.message }))
  if (isPulled && error && !error.isUnreachable) yield say(error.message)
}

function * refresh ({ payload }) {
  const isLost = action => backendActions.accessLost.match(action) && action.payload.projectId === payload.projectId
  yield race([call(fetchLinks, payload), take(isLost)])
}

/** After a change this also cancels a refresh under way, whose answer would undo the change on screen. */
function * refreshShown () {
  const shown = yield select(selectShown)
  if (shown) yield put(linksActions.refresh(shown))
}

function * create ({ payload: { projectId, fields, formId } }) {
  const { answer: link, error } = yield call(attempt, endpoints.createLink(projectId, fields))
  // Also after a failure: the link may have been made and only the reply lost.
  yield call(refreshShown)
  if (error) {
    yield put(linksActions.createFailed({ formId, message: error.message, fields: error.fields }))
    return
  }
  yield put(linksActions.created({ formId, link }))
  yield put(linksActions.share({ link }))
  yield call(saveLinks, { projectId })
}

function * revoke ({ payload: { link } }) {
  const { answer, error } = yield call(attempt, endpoints.revokeLink(link.id))
  yield call(refreshShown)
  yield put(linksActions.revokeEnded({ link: answer ?? link }))
  yield say(error ? `Couldn't revoke the link. ${error.message}` : 'Link revoked')
  yield call(saveLinks, { projectId: link.projectId })
}

function * share ({ payload: { link } }) {
  const { sharing } = yield getContext('device')
  const project = yield select(selectProject, link.projectId)
  try {
    // The label is the owner's private note, so it is not what the guest is sent.
    yield call(sharing.share, { title: project?.title, url: link.url })
  } catch {
    yield say("Couldn't open the share sheet. Copy the link instead.")
  }
}

function * copy ({ payload: { link } }) {
  const { sharing } = yield getContext('device')
  try {
    yield call(sharing.copy, link.url)
    yield say('Link copied')
  } catch {
    yield say("Couldn't copy the link. Select its address and copy that.")
  }
}

export function * linksSaga () {
  yield takeLatest(linksActions.refresh.type, refresh)
  yield takeEvery(linksActions.received.type, ({ payload }) => saveLinks(payload))
  yield takeEvery(linksActions.create.type, create)
  yield takeEvery(linksActions.revoke.type, revoke)
  yield takeEvery(linksActions.share.type, share)
  yield takeEvery(linksActions.copy.type, copy)
  yield takeEvery(backendActions.accessLost.type, ({ payload }) => forgetLinks(payload))
  yield takeEvery([backendActions.reconnected.type, backendActions.foregrounded.type], refreshShown)
}
