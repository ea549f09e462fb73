import { call, cancel, fork, select, take } from 'redux-saga/effects'

/** Waits until the selector gives something truthy, and returns that. */
export function * waitUntil (selector) {
  while (true) {
    const value = yield select(selector)
    if (value) return value
    yield take('*')
  }
}

export function * waitForChange (selector, from) {
  yield call(waitUntil, state => selector(state) !== from)
}

/** Runs the saga with the selector's value, and afresh whenever that changes. */
export function * followState (selector, saga) {
  while (true) {
    const value = yield select(selector)
    const task = yield fork(saga, value)
    yield call(waitForChange, selector, value)
    yield cancel(task)
  }
}
