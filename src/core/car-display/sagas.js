import { call, cancel, fork, getContext, put, select, take } from 'redux-saga/effects'

import { selectAccountStatus } from '@core/account'
import { watchSource } from '@core/backend'
import { playbackActions } from '@core/playback'
import { projectsActions } from '@core/projects'
import { followState } from '@core/watch-state'

import { makeSelectCarItems, readId, TOP_LIST } from './browse-tree'

const selectIsSignedIn = state => selectAccountStatus(state) === 'signedIn'

/** Keeps one of the car's lists true, through signing in and out too. */
function * serveList (carDisplay, id) {
  yield fork(followState, makeSelectCarItems(id), items => carDisplay.show({ id, items }))
  yield call(followState, selectIsSignedIn, function * (isSignedIn) {
    if (isSignedIn) yield put(projectsActions.refresh({ projectId: readId(id).projectId }))
  })
}

/** Runs for the life of the app, with or without a screen. */
export function * carDisplaySaga () {
  const { carDisplay } = yield getContext('device')
  if (!carDisplay) return

  const events = watchSource(listener => carDisplay.onEvent(TOP_LIST, listener))
  const lists = new Map()
  try {
    while (true) {
      const { type, id } = yield take(events)
      if (type === 'browse') {
        if (lists.has(id)) yield cancel(lists.get(id))
        lists.set(id, yield fork(serveList, carDisplay, id))
      } else if (yield select(selectIsSignedIn)) {
        yield put(playbackActions.playFrom(readId(id)))
      }
    }
  } finally {
    events.close()
  }
}
