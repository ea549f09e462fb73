import { call, delay, getContext, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { backoffMs } from './backoff'
import { endpoints } from './endpoints'
import { request } from './request'
import { selectIsConnected, selectIsReachable } from './selectors'
import { backendActions } from './slice'
import { watchSource } from './watch-source'

function * noteNetwork (isConnected) {
  if (isConnected === (yield select(selectIsConnected))) return
  yield put(backendActions.networkChanged({ isConnected }))
  if (isConnected) yield put(backendActions.reconnected())
}

function * noteAppState (isActive) {
  yield put(isActive ? backendActions.foregrounded() : backendActions.backgrounded())
}

/** Runs for the life of the app. */
export function * watchDevice () {
  const { network, appState } = yield getContext('device')
  yield takeEvery(watchSource(network.onChange), noteNetwork)
  yield takeEvery(watchSource(appState.onChange), noteAppState)
}

/** The probe needs a token, so the app stays offline for as long as refreshing fails too. */
function * probeUntilReachable () {
  for (let attempt = 0; !(yield select(selectIsReachable)); attempt++) {
    yield delay(backoffMs(attempt))
    if (!(yield select(selectIsConnected))) continue
    try {
      yield call(request, endpoints.getMe())
    } catch {
      // Still away. A request that gets through ends this saga.
    }
  }
}

function * followReach ({ payload }) {
  yield payload.isReachable ? put(backendActions.reconnected()) : call(probeUntilReachable)
}

export function * backendSaga () {
  yield takeLatest(backendActions.reachChanged.type, followReach)
}
