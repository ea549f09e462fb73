import { sha256 } from '@noble/hashes/sha2'
import { base64urlnopad } from '@scure/base'
import { call, getContext, put } from 'redux-saga/effects'

import { endpoints, request } from '@core/backend'

import { accountActions } from './slice'

// The app may be closed while the provider's page is open, and the preview always is.
const VERIFIER_KEY = 'mix-review-provider-verifier'
const IDS_IN_A_VERIFIER = 3

/** The code that comes back is of use only with the verifier, which stays on this device. */
export function * startProviderLogin () {
  const { backendUrl, browser, randomId, storage } = yield getContext('device')
  const verifier = Array.from({ length: IDS_IN_A_VERIFIER }, () => randomId()).join('')
  const challenge = base64urlnopad.encode(sha256(verifier))
  const { path } = endpoints.startProviderLogin({ returnTo: browser.returnTo, challenge })
  try {
    yield storage.setMany({ [VERIFIER_KEY]: verifier })
    yield call(browser.open, backendUrl + path)
  } catch {
    yield put(accountActions.attemptFailed({ message: "Can't open the provider's sign-in page" }))
  }
}

/** The `{ code, error }` of the provider's return link, or null for any other link. */
export function readReturnLink (url) {
  const [, query = ''] = url.split(/[?#]/)
  try {
    const fields = new URLSearchParams(query)
    const [code, error] = [fields.get('code'), fields.get('error')]
    return code || error ? { code, error } : null
  } catch {
    // React Native's URLSearchParams throws on a broken escape.
    return null
  }
}

/** Returns the backend's answer, as for a login. */
export function * finishProviderLogin ({ code, error }) {
  const { storage } = yield getContext('device')
  const verifier = yield storage.getItem(VERIFIER_KEY)
  if (!verifier) throw new Error('That sign-in was not started here. Try again.')

  yield storage.removeMany([VERIFIER_KEY])
  if (error) throw new Error(error)
  return yield call(request, endpoints.exchangeProviderCode({ code, verifier }))
}
