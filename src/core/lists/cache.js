import { call, debounce, fork, put, select, takeEvery } from 'redux-saga/effects'

import { backendActions } from '@core/backend'
import { readStored, removeStored, writeStored } from '@core/stored'

import { projectFolder } from './lists'
import { selectAllLists, selectList } from './selectors'
import { listsActions } from './slice'

const COUNTS_SETTLE_MS = 500

export function * restoreList (list) {
  if (yield select(selectList, list)) return
  const data = yield call(readStored, list.name)
  if (data) yield put(listsActions.restored({ list, data }))
}

export function * keepListsStored () {
  const stored = new WeakSet()

  function * saveChanged () {
    for (const [name, data] of Object.entries(yield select(selectAllLists))) {
      if (!stored.has(data)) yield fork(writeStored, name, data)
      stored.add(data)
    }
  }

  yield takeEvery(listsActions.restored.type, ({ payload }) => stored.add(payload.data))
  yield takeEvery([listsActions.received.type, listsActions.linkSaved.type, backendActions.accessLost.type], saveChanged)
  yield debounce(COUNTS_SETTLE_MS, listsActions.newCountChanged.type, saveChanged)
  yield takeEvery(backendActions.accessLost.type, ({ payload }) => removeStored(projectFolder(payload.projectId)))
}
