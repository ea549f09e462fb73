import { call, getContext } from 'redux-saga/effects'

/** The signed-in user's value of that name, or null. */
export function * readStored (name) {
  const userStorage = yield getContext('userStorage')
  return yield call(userStorage.read, name)
}

/**
 * Keeps a value as a cache, which never throws. What is `lasting` outlives an expired sign-in, and throws if the device
 * cannot keep it.
 */
export function * writeStored (name, value, { lasting = false } = {}) {
  const userStorage = yield getContext('userStorage')
  yield call(lasting ? userStorage.writeLasting : userStorage.writeCache, name, value)
}

/** Names are paths: removing `a/b` removes `a/b/c` too. */
export function * removeStored (name) {
  const userStorage = yield getContext('userStorage')
  yield call(userStorage.remove, name)
}
