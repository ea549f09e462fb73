import { combineReducers } from '@reduxjs/toolkit'

import { accountActions, accountReducer } from './account'
import { backendReducer } from './backend'
import { commentsReducer } from './comments'
import { linksReducer } from './links'
import { listsReducer } from './lists'
import { playbackReducer } from './playback'
import { projectsReducer } from './projects'
import { renditionsReducer } from './renditions'
import { settingsReducer } from './settings'
import { toastsReducer } from './toasts'
import { transitionsReducer } from './transitions'

const combined = combineReducers({
  account: accountReducer,
  backend: backendReducer,
  comments: commentsReducer,
  links: linksReducer,
  lists: listsReducer,
  playback: playbackReducer,
  projects: projectsReducer,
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
