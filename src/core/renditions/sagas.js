import { all, call, delay, put, race, select, take } from 'redux-saga/effects'

import { backendActions, BackendError, backoffMs, endpoints, request } from '@core/backend'

import { isFailed, isReady, selectRenditions } from './selectors'
import { renditionsActions } from './slice'

const POLL_MS = 200

function * fetchRendition ({ projectId, versionId, profile }) {
  for (let attempt = 0; ; attempt++) {
    try {
      return yield call(request, endpoints.requestRendition({ projectId, versionId, profile }))
    } catch (error) {
      if (!(error instanceof BackendError)) throw error
      if (!error.isUnreachable) return { versionId, profile, state: 'failed' }
      yield race([delay(backoffMs(attempt)), take(backendActions.reconnected.type)])
    }
  }
}

/** Asks for a rendition, and says whether it has settled. */
function * ask (wanted) {
  const rendition = yield call(fetchRendition, wanted)
  yield put(renditionsActions.received({ projectId: wanted.projectId, rendition }))
  return isReady(rendition) || isFailed(rendition)
}

/**
 * Has the backend prepare one profile of some versions, and returns when each is ready or has failed.
 * The backend takes a song's versions in the order asked, so the first goes ahead alone and only the one in turn is polled.
 */
export function * prepareRenditions ({ projectId, versionIds, profile }) {
  const known = yield select(selectRenditions, profile)
  const missing = versionIds.filter(id => !isReady(known[id])).map(versionId => ({ projectId, versionId, profile }))
  if (!missing.length) return

  const [first, ...others] = missing
  const settled = [yield call(ask, first), ...yield all(others.map(wanted => call(ask, wanted)))]

  for (const wanted of missing.filter((_, index) => !settled[index])) {
    while (!(yield call(ask, wanted))) yield delay(POLL_MS)
  }
}
