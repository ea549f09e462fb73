import { call } from 'redux-saga/effects'

import { BackendError } from './backend-error'

function * settle (saga, args) {
  try {
    return { answer: yield call(saga, ...args) }
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    return { error }
  }
}

/** An effect like `call` that gives `{ answer }`, or `{ error }` for a BackendError. Any other error is a fault, and is thrown. */
export const attempt = (saga, ...args) => call(settle, saga, args)
