import { call, race, select, take, takeEvery } from 'redux-saga/effects'

import { backendActions, selectIsForeground } from '@core/backend'
import { selectSong } from '@core/projects'
import { waitForChange } from '@core/watch-state'

import { destinationOf, stampMoment } from './destinations'
import { selectListening } from './selectors'
import { playbackActions } from './slice'
import { replayMoment } from './stamps'

/** Where a tap on each stamp would lead. Without a `songId` they are in the current song. */
function * momentsOf ({ songId, stamps = [] }) {
  const listening = yield select(selectListening)
  const isCurrent = !songId || songId === listening.song?.id
  const song = isCurrent ? listening.song : yield select(selectSong, songId)
  return song ? stamps.map(stamp => destinationOf(song, stamp, isCurrent ? listening : {}).moment) : []
}

/** Tells the clock where the next tap may lead, so that it loads those moments ahead. */
export function * expectStamps (clock) {
  yield takeEvery(playbackActions.stampsListed.type, function * ({ payload }) {
    clock.expect({ listed: yield call(momentsOf, payload) })
  })

  const shownIn = { sheet: {}, player: {} }
  while (true) {
    const listening = yield select(selectListening)
    const { song, pinned, backTo } = listening
    const replayAndBack = song ? [pinned && replayMoment(song, pinned), backTo && stampMoment(song, backTo)].filter(Boolean) : []
    clock.expect({ shown: [...yield call(momentsOf, shownIn.sheet), ...replayAndBack, ...yield call(momentsOf, shownIn.player)] })

    const [action] = yield race([take(playbackActions.stampsShown.type), call(waitForChange, selectListening, listening)])
    if (action) shownIn[action.payload.place] = action.payload
  }
}

/** The muted versions are streamed only while a switch is possible: version buttons on screen, and the app in front. */
export function * streamForComparing (clock) {
  const { versionButtonsShown } = playbackActions
  const isShownIn = {}

  while (true) {
    clock.setComparing(Object.values(isShownIn).includes(true) && (yield select(selectIsForeground)))
    const action = yield take([versionButtonsShown.type, backendActions.foregrounded.type, backendActions.backgrounded.type])
    if (versionButtonsShown.match(action)) isShownIn[action.payload.place] = action.payload.isShown
  }
}
