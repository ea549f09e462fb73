import { all, cancel, fork, take } from 'redux-saga/effects'

import { accountActions, accountSaga } from './account'
import { backendSaga, watchDevice } from './backend'
import { carDisplaySaga } from './car-display'
import { commentsSaga } from './comments'
import { linksSaga } from './links'
import { listsSaga } from './lists'
import { lockScreenSaga } from './lock-screen'
import { playbackSaga } from './playback'
import { projectsSaga } from './projects'
import { pushSaga } from './push'
import { realtimeSaga } from './realtime'
import { settingsSaga } from './settings'
import { supervise } from './supervise'
import { toastsSaga } from './toasts'
import { transitionsSaga } from './transitions'

const WHILE_SIGNED_IN = [
  backendSaga,
  toastsSaga,
  settingsSaga,
  projectsSaga,
  playbackSaga,
  transitionsSaga,
  commentsSaga,
  realtimeSaga,
  linksSaga,
  pushSaga,
  lockScreenSaga
]

function * runWhileSignedIn () {
  while (true) {
    yield take(accountActions.signedIn.type)
    const tasks = yield all(WHILE_SIGNED_IN.map(saga => fork(supervise, saga)))
    yield take(accountActions.leaving.type)
    yield cancel(tasks)
  }
}

export function * rootSaga () {
  yield fork(watchDevice)
  yield fork(supervise, listsSaga)
  yield fork(runWhileSignedIn)
  yield fork(supervise, carDisplaySaga)
  yield fork(supervise, accountSaga)
}
