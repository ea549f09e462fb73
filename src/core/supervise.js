import { call, delay, getContext } from 'redux-saga/effects'

import { backoffMs } from './backend'

/** Runs a saga and says whether it ended well. A fault goes to the store's `onError` instead of to the caller. */
export function * contain (saga, ...args) {
  try {
    yield call(saga, ...args)
    return true
  } catch (error) {
    const onError = yield getContext('onError')
    onError(error)
    return false
  }
}

/** Starts a saga again after each fault, so that it cannot stop the sagas beside it. */
export function * supervise (saga, ...args) {
  for (let attempt = 0; !(yield call(contain, saga, ...args)); attempt++) yield delay(backoffMs(attempt))
}
