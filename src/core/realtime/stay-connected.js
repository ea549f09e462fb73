import { call, delay, put, race, take } from 'redux-saga/effects'
import { attempt, backendActions, backoffMs, currentAccessToken, refreshAccess } from '@core/backend'
import { CLOSE } from '@rules/socket'
import { awaitAnswer, connect } from './connection'

/** Lasts as long as one connection does, and returns whether the backend accepted it. */
function * connectOnce ({ path, projectId }, listen) {
  const accessToken = yield call(currentAccessToken)
  const connection = yield call(connect, path, accessToken)
  try {
    const answer = yield call(awaitAnswer, connection)
    const wasAccepted = answer.type === 'ready'
    const code = wasAccepted ? yield call(listen, connection, projectId) : answer.code

    if (code === CLOSE.notAMember) yield put(backendActions.accessLost({ projectId }))
    else if (code === CLOSE.notSignedIn) yield call(refreshAccess, accessToken)
    else yield put(backendActions.reachDoubted())
    return wasAccepted
  } finally {
    connection.close()
  }
}

/** Keeps a socket open. `listen(connection, projectId)` runs each time that it is ready, and returns its close code. */
export function * stayConnected (endpoint, listen) {
  for (let failures = 0; ;) {
    const { answer: wasAccepted } = yield attempt(connectOnce, endpoint, listen)
    failures = wasAccepted ? 0 : failures + 1
    yield race([delay(backoffMs(failures)), take([backendActions.reconnected.type, backendActions.foregrounded.type])])
  }
}
