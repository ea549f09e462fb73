import { call, fork, getContext, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects'

import { backendActions, dropTokens, endpoints, keepTokens, request, resumeTokens, watchSource } from '@core/backend'
import { readStored, writeStored } from '@core/stored'
import { waitUntil } from '@core/watch-state'

import { finishProviderLogin, readReturnLink, startProviderLogin } from './provider'
import { selectAccountStatus, selectUser } from './selectors'
import { accountActions } from './slice'

const STORED_AS = 'user'
const EXPIRED = 'Your sign-in has ended. Sign in again to go on.'
const STILL_LOCKED = 'Not unlocked. Try again, or sign in with your password.'

function * openUserStorage (userId) {
  const userStorage = yield getContext('userStorage')
  yield call(userStorage.open, userId)
}

function * enter (answer) {
  yield call(openUserStorage, answer.user.id)
  yield call(keepTokens, answer)
  yield call(writeStored, STORED_AS, answer.user)
  return answer.user
}

/** Needs no network: the first request fetches an access token, and the user's details with it. */
function * resume () {
  const { keychain } = yield getContext('device')
  const saved = yield keychain.read().catch(() => { throw new Error(STILL_LOCKED) })
  if (!saved) {
    yield put(accountActions.signedOut({ message: EXPIRED }))
    return null
  }
  yield call(openUserStorage, saved.userId)
  yield call(resumeTokens, saved)
  return (yield call(readStored, STORED_AS)) ?? { id: saved.userId, email: '', displayName: '' }
}

/** Each way in returns the user, or throws an error whose message is fit to show. */
const WAYS_IN = {
  [accountActions.unlockRequested.type]: resume,
  * [accountActions.signInRequested.type] (credentials) {
    return yield call(enter, yield call(request, endpoints.login(credentials)))
  },
  * [accountActions.providerReturned.type] (fields) {
    return yield call(enter, yield call(finishProviderLogin, fields))
  }
}

function * attempt ({ type, payload }) {
  try {
    return yield call(WAYS_IN[type], payload)
  } catch (error) {
    yield put(accountActions.attemptFailed({ message: error.message }))
    return null
  }
}

/** Never prompts, since a car may have started the app with no screen. The Sign-in page asks for the unlock. */
function * start () {
  const { keychain } = yield getContext('device')
  const status = yield keychain.status().catch(() => 'locked')
  if (status === 'empty') {
    yield put(accountActions.signedOut())
    return null
  }
  const user = status === 'open' ? yield call(attempt, accountActions.unlockRequested()) : null
  if (!user) yield put(accountActions.foundLocked())
  return user
}

/** The link may be what started the app, so it waits until the keychain has been looked at. */
function * noteReturnLink (url) {
  const fields = readReturnLink(url)
  if (!fields) return
  yield call(waitUntil, state => selectAccountStatus(state) !== 'starting')
  if (!(yield select(selectUser))) yield put(accountActions.providerReturned(fields))
}

function * waitForUser () {
  let user = null
  while (!user) user = yield call(attempt, yield take(Object.keys(WAYS_IN)))
  return user
}

function * revoke (refreshToken) {
  try {
    yield call(request, endpoints.logout(refreshToken))
  } catch {
    // Signing out works offline too. The token is gone from the device, and the backend lets it expire.
  }
}

function * leave ({ isExpired }) {
  const userStorage = yield getContext('userStorage')
  yield put(accountActions.leaving())
  const refreshToken = yield call(dropTokens)
  try {
    yield call(userStorage.close, { keepLasting: isExpired })
  } finally {
    yield put(accountActions.signedOut({ message: isExpired ? EXPIRED : null }))
  }
  return refreshToken
}

function * rememberUser ({ payload }) {
  yield call(writeStored, STORED_AS, payload.user)
}

export function * accountSaga () {
  const { browser } = yield getContext('device')
  yield takeEvery(watchSource(browser.onReturn), noteReturnLink)
  // A second tap would replace the verifier of the page that is opening.
  yield takeLeading(accountActions.providerLoginRequested.type, startProviderLogin)
  yield takeEvery(backendActions.userConfirmed.type, rememberUser)

  let user = yield call(start)
  while (true) {
    user ??= yield call(waitForUser)
    yield put(accountActions.signedIn({ user }))
    const [refusal] = yield race([take(backendActions.signInRefused.type), take(accountActions.signOutRequested.type)])
    const refreshToken = yield call(leave, { isExpired: Boolean(refusal) })
    if (!refusal) yield fork(revoke, refreshToken)
    user = null
  }
}
