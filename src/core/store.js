import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { createTokens } from './backend'
import { rootReducer } from './reducers'
import { rootSaga } from './sagas'
import { createUserStorage } from './stored'

/**
 * The app's state and sagas on a device (see ./device). Beyond Redux's own, the store has `runTask(saga, ...args)`
 * and `stop()`. `onError` hears of faults in sagas, and `onAudioError` of each download, decode or output that failed.
 */
export function createStore (device, { onError = console.error, onAudioError = console.warn } = {}) {
  const tokens = createTokens()
  const runTask = (saga, ...args) => sagas.run(saga, ...args)
  /** Holds the shared clock from sign-in to sign-out. */
  const clock = { current: null }
  const sagas = createSagaMiddleware({
    context: { device, runTask, onError, onAudioError, tokens, clock, answers: { count: 0 }, userStorage: createUserStorage(device.storage) },
    onError
  })
  // The default checks walk every waveform on each action, and DevTools would log passwords.
  const store = configureStore({ reducer: rootReducer, middleware: () => [sagas], devTools: false })
  const rootTask = runTask(rootSaga)

  function stop () {
    rootTask.cancel()
    tokens.current?.refreshing?.cancel()
  }

  return { ...store, runTask, stop }
}
