import { call, delay, fork, getContext, put, select, takeEvery, takeLatest, takeLeading } from 'redux-saga/effects'

import { attempt } from './attempt'
import { backoffMs } from './backoff'
import { endpoints } from './endpoints'
import { request } from './request'
import { selectIsConnected, selectIsForeground, selectIsOffline, selectIsReachable } from './selectors'
import { backendActions } from './slice'
import { watchSource } from './watch-source'

const PROBE_EVERY_MS = 1000
const PROBE_TIMEOUT_MS = 3000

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

/** `request` notes the outcome. The probe needs a token, so the app stays offline for as long as refreshing fails too. */
function * probe (timeoutMs) {
  yield attempt(request, { ...endpoints.getMe(), timeoutMs })
}

function * settleDoubt () {
  if (!(yield select(selectIsOffline))) yield call(probe)
}

/** Probes overlap, because one that was sent into the outage may hang. */
function * probeUntilReachable () {
  for (let tries = 0; ; tries++) {
    yield delay((yield select(selectIsForeground)) ? backoffMs(tries, PROBE_EVERY_MS) : backoffMs(tries))
    if (yield select(selectIsConnected)) yield fork(probe, PROBE_TIMEOUT_MS)
  }
}

function * followReach (action) {
  if (!(yield select(selectIsReachable))) yield call(probeUntilReachable)
  else if (backendActions.reachChanged.match(action)) yield put(backendActions.reconnected())
}

export function * backendSaga () {
  yield takeLeading(backendActions.reachDoubted.type, settleDoubt)
  yield takeLatest([backendActions.reachChanged.type, backendActions.foregrounded.type], followReach)
}
