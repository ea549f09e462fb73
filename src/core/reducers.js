import { combineReducers } from '@reduxjs/toolkit'

import { accountActions, accountReducer } from './account'
import { backendReducer } from './backend'
import { carDisplayReducer } from './car-display'
import { commentsReducer } from './comments'
import { linksReducer } from './links'
import { lockScreenReducer } from './lock-screen'
import { playbackReducer } from './playback'
import { projectsReducer } from './projects'
import { realtimeReducer } from './realtime'
import { renditionsReducer } from './renditions'
import { settingsReducer } from './settings'
import { toastsReducer } from './toasts'
import { transitionsReducer } from './transitions'

const combined = combineReducers({
  account: accountReducer,
  backend: backendReducer,
  carDisplay: carDisplayReducer,
  comments: commentsReducer,
  links: linksReducer,
  lockScreen: lockScreenReducer,
  playback: playbackReducer,
  projects: projectsReducer,
  realtime: realtimeReducer,
  renditions: renditionsReducer,
  settings: settingsReducer,
  toasts: toastsReducer,
  transitions: transitionsReducer
})

/** Signing out resets everything but the account itself and whether the device has a network. */
export function rootReducer (state, action) {
  if (!accountActions.signedOut.match(action)) return combined(state, action)
  return combined({ account: state.account, backend: { ...state.backend, isReachable: true } }, action)
}
