import { call, getContext, put, takeEvery } from 'redux-saga/effects'

import { watchSource } from '@core/backend'
import { playbackActions } from '@core/playback'
import { followState } from '@core/watch-state'

import { selectNowPlaying } from './selectors'

const ACTION_NAMES = { play: 'play', pause: 'pause', toggle: 'togglePlay', previous: 'previousSong', next: 'nextSong' }

function * obey (command) {
  yield put(playbackActions[ACTION_NAMES[command]]())
}

/** Commands go only to our player, and the controls follow only its state, so neither can echo the other. */
export function * lockScreenSaga () {
  const { lockScreen } = yield getContext('device')
  if (!lockScreen) return

  const commands = watchSource(lockScreen.onCommand)
  try {
    yield takeEvery(commands, obey)
    yield call(followState, selectNowPlaying, lockScreen.show)
  } finally {
    commands.close()
    lockScreen.show(null)
  }
}
