import { call, getContext, put, select } from 'redux-saga/effects'

import { signedOutError, UNAUTHORIZED } from './backend-error'
import { selectIsReachable } from './selectors'
import { send } from './send'
import { backendActions } from './slice'
import { currentAccessToken, refreshAccess } from './tokens'

/** An answer that outlives its sign-in is dropped, so it cannot reach the next user. */
function * sendInSignIn (endpoint, accessToken) {
  const tokens = yield getContext('tokens')
  const signIn = tokens.current
  let answer, failure
  try {
    answer = yield call(send, endpoint, accessToken)
  } catch (error) {
    failure = error
  }
  if (tokens.current !== signIn) throw signedOutError()
  if (failure && failure.status !== UNAUTHORIZED) throw failure
  return { answer, isRefused: Boolean(failure) }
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
  try {
    const answer = yield call(sendWithToken, endpoint)
    yield call(noteReach, true)
    return answer
  } catch (error) {
    const { projectId } = endpoint
    if (error.isUnreachable) yield call(noteReach, false)
    if (error.code === 'not_a_member' && projectId) yield put(backendActions.accessLost({ projectId }))
    throw error
  }
}
