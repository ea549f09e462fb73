import { call, put, select, takeEvery } from 'redux-saga/effects'

import { readStored, writeStored } from '@core/stored'
import { toastsActions } from '@core/toasts'

import { selectSettings } from './selectors'
import { settingsActions } from './slice'

const STORED_AS = 'settings'

function * save () {
  try {
    yield call(writeStored, STORED_AS, yield select(selectSettings), { lasting: true })
  } catch {
    yield put(toastsActions.show({ text: 'This device is full, so the setting lasts only until the app closes.' }))
  }
}

export function * settingsSaga () {
  yield takeEvery(settingsActions.change.type, save)
  yield put(settingsActions.restored(yield call(readStored, STORED_AS)))
}
