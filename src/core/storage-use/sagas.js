import { call, put, takeLatest } from 'redux-saga/effects'

import { BackendError, endpoints, request } from '@core/backend'

import { storageUseActions } from './slice'

/** Without an answer, the last known figure stays. */
function * refresh () {
  try {
    yield put(storageUseActions.received(yield call(request, endpoints.getStorage())))
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
  }
}

export function * storageUseSaga () {
  yield takeLatest(storageUseActions.refresh.type, refresh)
}
