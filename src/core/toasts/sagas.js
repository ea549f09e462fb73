import { delay, put, takeLatest } from 'redux-saga/effects'

import { toastsActions } from './slice'

const SHOWN_MS = 5000
const SHOWN_WITH_ACTION_MS = 10_000

function * dismissLater ({ payload }) {
  yield delay(payload.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS)
  yield put(toastsActions.dismiss())
}

export function * toastsSaga () {
  yield takeLatest(toastsActions.show.type, dismissLater)
}
