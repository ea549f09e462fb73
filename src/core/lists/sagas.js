import { all, call, delay, fork, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { attempt, backendActions, backoffMs, request, selectIsForeground, selectIsOffline } from '@core/backend'
import { waitUntil } from '@core/watch-state'

import { keepListsStored, restoreList } from './cache'
import { selectAllStatuses, selectIsKeptFresh } from './selectors'
import { listsActions } from './slice'

const LEAST_GAP_MS = 300
const LONGEST_WAIT_MS = 5000

/** Tries until the backend answers or refuses. An app that is offline or in the background waits to come back instead. */
function * fetchList (list) {
  for (let failures = 0; ; failures++) {
    const { answer, error } = yield attempt(request, list.endpoint)
    if (!error) return yield put(listsActions.received({ list, data: answer }))

    const { status, message, isUnreachable, isRefusal } = error
    yield put(listsActions.failed({ list, error: { status, message, isUnreachable } }))
    if (isRefusal) return
    yield delay(backoffMs(failures, LONGEST_WAIT_MS))
    if (yield select(state => selectIsOffline(state) || !selectIsForeground(state))) return
  }
}

const outdates = ({ changedBy, endpoint: { projectId } }) => action =>
  listsActions.changeAnnounced.match(action) && action.payload.type === changedBy && (action.payload.projectId ?? projectId) === projectId

/** Changes announced during a fetch cost one more after it, so a stream of them neither floods nor starves the list. */
function * keepFresh (list) {
  yield call(restoreList, list)
  while (true) {
    yield race([
      all([call(fetchList, list), take(outdates(list)), delay(LEAST_GAP_MS)]),
      take([backendActions.reconnected.type, backendActions.foregrounded.type])
    ])
  }
}

/** A later refresh takes over, so an older answer never lands on top of a newer one. */
function * serve ({ list }) {
  yield race([
    call(keepFresh, list),
    take(action => listsActions.refresh.match(action) && action.payload.list === list),
    call(waitUntil, state => !selectIsKeptFresh(state, list))
  ])
}

/** Runs for the life of the app, since Sign-in has a list too. Signing out releases them all. */
export function * listsSaga () {
  yield fork(keepListsStored)
  yield takeEvery(listsActions.refresh.type, ({ payload }) => serve(payload))
  // There are some only when this saga is started again after a fault.
  for (const status of Object.values(yield select(selectAllStatuses))) yield fork(serve, status)
}
