import { call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { attempt, endpoints, request } from '@core/backend'
import { lists, listsActions, selectListStatus } from '@core/lists'
import { selectProject } from '@core/projects'
import { toastsActions } from '@core/toasts'
import { waitUntil } from '@core/watch-state'
import { linkState } from '@rules/link'

import { selectLink } from './selectors'
import { linksActions } from './slice'

const say = text => put(toastsActions.show({ text }))

/** The refresh cancels an answer that would undo the change on screen, and shows a change whose reply was lost. */
function * change (endpoint) {
  const { answer: link, error } = yield attempt(request, endpoint)
  if (link) yield put(listsActions.linkSaved({ link }))
  yield put(listsActions.refresh({ list: lists.links(endpoint.projectId) }))
  return { link, error }
}

function * create ({ payload: { projectId, clientId, fields } }) {
  const send = call(change, endpoints.createLink(projectId, { ...fields, clientId }))
  const first = yield send
  // If only the reply was lost, asking again gives the link.
  const { link, error } = first.error?.isUnreachable ? yield send : first
  const message = error?.isUnreachable ? "Can't reach the server. Trying again will not make a second link." : error?.message
  yield put(linksActions.createEnded({ projectId, clientId, linkId: link?.id, message, fields: error?.fields }))
  if (link && linkState(link) === 'active') yield put(linksActions.share({ link }))
}

/** After a failure, the refreshed list says what happened. */
function selectRevokeOutcome (state, { projectId, id }, failure) {
  if (!failure || selectLink(state, projectId, id)?.revoked) return 'Link revoked'
  const { isLoading, error } = selectListStatus(state, lists.links(projectId))
  if (isLoading) return null
  return error && failure.isUnreachable ? "Can't reach the server, so the link may still work." : `Couldn't revoke the link. ${failure.message}`
}

function * revoke ({ payload: { link } }) {
  const { error } = yield call(change, endpoints.revokeLink(link))
  yield say(yield call(waitUntil, state => selectRevokeOutcome(state, link, error)))
  yield put(linksActions.revokeEnded({ link }))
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
  yield takeEvery(linksActions.create.type, create)
  yield takeEvery(linksActions.revoke.type, revoke)
  yield takeEvery(linksActions.share.type, share)
  yield takeEvery(linksActions.copy.type, copy)
}
