import { all, call, delay, put, race, select, take } from 'redux-saga/effects'

import { attempt, backendActions, backoffMs, endpoints, request } from '@core/backend'

import { canPlay, isFailed, isPreparing, selectRenditions } from './selectors'
import { renditionsActions } from './slice'

const POLL_MS = { whileSilent: 200, whilePlayable: 1000 }
/** A request that fails is made this often before anyone is told. */
const TRIES = 3
/** The backend answers at once, so a request this late has probably lost its connection. Each repeat waits longer. */
const PATIENCE_MS = 2000

/** @typedef {{projectId: string, versionId: string, profile: string, atMs?: number}} Wanted `atMs` is where the listener is. */

const selectKnown = (state, { versionId, profile }) => selectRenditions(state, profile)[versionId]

/** Waits out an outage, however long. */
function * post (wanted) {
  const { versionId, profile } = wanted
  // Versions are compared in one profile, so High is of no use unless the whole song has it.
  const endpoint = endpoints.requestRendition({ ...wanted, wholeSong: profile === 'high' })

  for (let outages = 0; ; outages++) {
    const [outcome] = yield race([attempt(request, endpoint), delay(PATIENCE_MS * (outages + 1))])
    if (!outcome) continue

    const { answer, error } = outcome
    if (!error?.isUnreachable) return answer ?? { versionId, profile, state: 'failed', message: error.message }
    yield race([delay(backoffMs(outages)), take(backendActions.reconnected.type)])
  }
}

function * ask (wanted, tries = 1) {
  const rendition = yield call(post, wanted)
  if (rendition.state === 'failed' && tries > 1) return yield call(ask, wanted, tries - 1)
  yield put(renditionsActions.received({ projectId: wanted.projectId, rendition }))
}

/** Polls one at a time, for as long as `isPending`. A poll does not claim that the listener is still at `atMs`. */
function * poll (list, isPending, everyMs) {
  for (const { atMs, ...wanted } of list) {
    while (isPending(yield select(selectKnown, wanted))) {
      yield delay(everyMs)
      yield call(ask, wanted)
    }
  }
}

/**
 * Asks for renditions, and returns when each can be played or has failed. Gives the first failure, if any.
 * The first goes ahead alone, so that its audio is not queued behind the other requests.
 *
 * @param {Wanted[]} list
 */
export function * requestRenditions (list) {
  const [first, ...others] = yield select(state => list.filter(wanted => !canPlay(selectKnown(state, wanted))))
  if (first) yield call(ask, first, TRIES)
  yield all(others.map(wanted => call(ask, wanted, TRIES)))
  yield call(poll, list, rendition => !canPlay(rendition) && !isFailed(rendition), POLL_MS.whileSilent)
  return yield select(state => list.map(wanted => selectKnown(state, wanted)).find(isFailed))
}

/** Learns when renditions are whole, so that a later wait for the network is not put down to preparing. */
export function * followRenditions (list) {
  yield call(poll, list, isPreparing, POLL_MS.whilePlayable)
}
