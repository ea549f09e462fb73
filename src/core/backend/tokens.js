import { call, cancel, getContext, join, put, spawn } from 'redux-saga/effects'

import { BackendError, signedOutError, UNAUTHORIZED } from './backend-error'
import { endpoints } from './endpoints'
import { send } from './send'
import { backendActions } from './slice'

const BAD_REQUEST = 400
const REFUSALS = [BAD_REQUEST, UNAUTHORIZED]

/**
 * Tokens live in saga context, never in state. `current` is `{ accessToken, refreshToken, refreshing }`, a new object
 * for each sign-in. The keychain is read once, at the start, so a refresh never asks for a face or a finger.
 */
export const createTokens = () => ({ current: null })

/** Returns whether it worked. The keychain makes changes in the order asked, so a save cannot undo a later clear. */
function * changeKeychain (change) {
  const { keychain } = yield getContext('device')
  return yield change(keychain).then(() => true, () => false)
}

const saveToken = ({ user, refreshToken }) =>
  call(changeKeychain, keychain => keychain.save({ userId: user.id, refreshToken }))

/** Goes on with a sign-in whose refresh token came from the keychain. */
export function * resumeTokens ({ accessToken = null, refreshToken }) {
  const tokens = yield getContext('tokens')
  tokens.current = { accessToken, refreshToken, refreshing: null }
}

/** Starts a sign-in from the backend's answer to a login. */
export function * keepTokens (answer) {
  yield call(changeKeychain, keychain => keychain.clear())
  yield saveToken(answer)
  yield call(resumeTokens, answer)
}

/** Ends the sign-in on this device, and returns its refresh token so that the backend can be told. */
export function * dropTokens () {
  const tokens = yield getContext('tokens')
  const { refreshToken, refreshing } = tokens.current
  tokens.current = null
  if (refreshing) yield cancel(refreshing)
  yield call(changeKeychain, keychain => keychain.clear())
  return refreshToken
}

/** Returns the failure, if any: it belongs to the sagas that wait for this one. */
function * rotate (signIn) {
  try {
    const answer = yield call(send, endpoints.refresh(signIn.refreshToken))
    // Using the new token retires the old one, so it is used only once the next start can find it.
    if (yield saveToken(answer)) signIn.refreshToken = answer.refreshToken
    signIn.accessToken = answer.accessToken
    yield put(backendActions.userConfirmed({ user: answer.user }))
    return null
  } catch (error) {
    return REFUSALS.includes(error.status) ? signedOutError() : new BackendError()
  }
}

function * currentSignIn () {
  const { current } = yield getContext('tokens')
  if (!current) throw signedOutError()
  return current
}

/** An access token newer than `staleToken`. Everyone who asks meanwhile shares one refresh. */
export function * refreshAccess (staleToken) {
  const signIn = yield call(currentSignIn)
  if (staleToken && signIn.accessToken !== staleToken) return signIn.accessToken

  if (!signIn.refreshing?.isRunning()) signIn.refreshing = yield spawn(rotate, signIn)
  const failure = yield join(signIn.refreshing)
  if (!failure) return signIn.accessToken

  if (failure.status === UNAUTHORIZED) yield put(backendActions.signInRefused())
  throw failure
}

export function * currentAccessToken () {
  const { accessToken } = yield call(currentSignIn)
  return accessToken ?? (yield call(refreshAccess))
}
