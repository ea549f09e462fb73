import { take } from 'redux-saga/effects'

import { accountActions, selectAccountStatus, selectSignInState } from '@core/account'
import { projectsActions, selectProject, selectProjectsStatus } from '@core/projects'
import { createStore } from '@core/store'

import { createTestPhone } from './test-device'

const PATIENCE_MS = 30_000
const POLL_MS = 5

const running = new Set()

afterEach(() => {
  const faults = [...running].flatMap(app => app.faults)
  running.forEach(app => app.stop())
  if (faults.length > 0) throw faults[0]
})

/** Resolves with the first truthy result of `check`. */
export async function until (check) {
  const deadline = Date.now() + PATIENCE_MS
  while (true) {
    const result = await check()
    if (result) return result
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${check}`)
    await new Promise(resolve => setTimeout(resolve, POLL_MS))
  }
}

/** A killed app writes nothing more, whatever its sagas do on the way out. */
function cutOff ({ storage, keychain }) {
  const never = () => new Promise(() => {})
  for (const part of [storage, keychain]) Object.keys(part).forEach(name => { part[name] = never })
}

/**
 * Starts the real store on a test phone, against `backend`, and signs `user` in if one is given. `device` replaces
 * parts of the device. The app is stopped after the test, which fails if one of its sagas threw.
 */
export async function startApp ({ backend, user, phone, hasBiometrics, device: overrides }) {
  phone ??= await createTestPhone(backend.url, { hasBiometrics })
  const parts = { ...phone.createDevice(), ...overrides }
  const device = { ...parts, storage: { ...parts.storage }, keychain: { ...parts.keychain } }
  const faults = []
  const audioErrors = []
  const actions = []
  const store = createStore(device, { onError: error => faults.push(error), onAudioError: error => audioErrors.push(error) })
  const recorder = store.runTask(function * () {
    while (true) actions.push(yield take('*'))
  })

  const app = {
    store,
    device,
    phone,
    network: phone.network,
    actions,
    faults,
    audioErrors,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    run: (saga, ...args) => store.runTask(saga, ...args).toPromise(),

    /** Resolves with the selector's first truthy result. */
    until: (selector, ...args) => until(Object.assign(() => {
      if (faults.length > 0) throw faults[0]
      return app.select(selector, ...args)
    }, { toString: () => String(selector) })),

    untilStatus: status => app.until(state => selectAccountStatus(state) === status),

    async signIn ({ email, password }) {
      app.dispatch(accountActions.signInRequested({ email, password }))
      const { message } = await app.until(state => !selectSignInState(state).isBusy && selectSignInState(state))
      if (message) throw new Error(message)
      await app.until(state => selectProjectsStatus(state) !== 'loading')
    },

    async signOut () {
      app.dispatch(accountActions.signOutRequested())
      await app.untilStatus('signedOut')
    },

    async openProject ({ id }) {
      app.dispatch(projectsActions.opened({ projectId: id }))
      await app.until(state => selectProject(state, id)?.songs)
    },

    stop () {
      running.delete(app)
      cutOff(device)
      recorder.cancel()
      store.stop()
      phone.network.dropSockets()
    },

    /** Kills this app and starts another on the same phone. */
    restart () {
      app.stop()
      if (faults.length > 0) throw faults[0]
      return startApp({ backend, phone, device: overrides })
    }
  }

  running.add(app)
  await app.until(state => selectAccountStatus(state) !== 'starting')
  if (user) await app.signIn(user)
  return app
}
