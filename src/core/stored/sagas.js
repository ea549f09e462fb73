import { call, getContext } from 'redux-saga/effects'

/** The signed-in user's value of that name, or null. */
export function * readStored (name) {
  const shelf = yield getContext('shelf')
  return yield call(shelf.read, name)
}

/**
 * Keeps a value as a cache, which never throws. What is `lasting` outlives an expired sign-in, and throws if the device
 * cannot keep it.
 */
export function * writeStored (name, value, { lasting = false } = {}) {
  const shelf = yield getContext('shelf')
  yield call(lasting ? shelf.writeLasting : shelf.writeCache, name, value)
}

/** Names are paths: removing `a/b` removes `a/b/c` too. */
export function * removeStored (name) {
  const shelf = yield getContext('shelf')
  yield call(shelf.remove, name)
}
