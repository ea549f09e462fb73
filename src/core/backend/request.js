import { call, getContext, put, select } from 'redux-saga/effects'

import { attempt } from './attempt'
import { signedOutError, UNAUTHORIZED } from './backend-error'
import { selectIsReachable } from './selectors'
import { send } from './send'
import { backendActions } from './slice'
import { currentAccessToken, refreshAccess } from './tokens'

/** An answer that outlives its sign-in is dropped, so it cannot reach the next user. */
function * sendInSignIn (endpoint, accessToken) {
  const tokens = yield getContext('tokens')
  const signIn = tokens.current
  const { answer, error } = yield attempt(send, endpoint, accessToken)
  if (tokens.current !== signIn) throw signedOutError()
  if (error && error.status !== UNAUTHORIZED) throw error
  return { answer, isRefused: Boolean(error) }
}

function * sendWithToken (endpoint) {
  const accessToken = yield call(currentAccessToken)
  const first = yield call(sendInSignIn, endpoint, accessToken)
  if (!first.isRefused) return first.answer

  const replay = yield call(sendInSignIn, endpoint, yield call(refreshAccess, accessToken))
  if (!replay.isRefused) return replay.answer

  yield put(backendActions.signInRefused())
  throw signedOutError()
}

function * noteReach (isReachable) {
  if (isReachable !== (yield select(selectIsReachable))) yield put(backendActions.reachChanged({ isReachable }))
}

/** Calls an entry of `endpoints` and returns its parsed body, or throws a BackendError. */
export function * request (endpoint) {
  if (endpoint.isPublic) return yield call(send, endpoint)
  const answers = yield getContext('answers')
  const countAtStart = answers.count
  const { answer, error } = yield attempt(sendWithToken, endpoint)

  // A download may only have been slow, and if another request was answered meanwhile, this one may have failed alone.
  const isInDoubt = error?.isUnreachable && (endpoint.as === 'audio' || answers.count > countAtStart)
  if (!error?.isUnreachable) answers.count += 1
  yield isInDoubt ? put(backendActions.reachDoubted()) : call(noteReach, !error?.isUnreachable)
  if (!error) return answer

  const { projectId } = endpoint
  if (error.code === 'not_a_member' && projectId) yield put(backendActions.accessLost({ projectId }))
  throw error
}
