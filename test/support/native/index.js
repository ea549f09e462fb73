// Runs the app from its real entry file, as iOS or as Android. Only what lies beneath the libraries' JavaScript is fake.

import '@shopify/flash-list/jestSetup'

import { installNativeSide } from './hardware'
import { createLifeCycle } from './life-cycle'
import { installNetwork } from './network'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
// Jest would take the library's prebuilt copy, which is not the one that Metro bundles and we patch.
jest.mock('react-native-audio-api', () => require('react-native-audio-api/src'))

export { PLATFORM } from './hardware'

const PATIENCE_MS = 30_000

let stopApp = async () => {}
let faults

// Sagas and the media session report their faults here.
beforeEach(() => { faults = jest.spyOn(console, 'error') })
afterEach(async () => {
  await stopApp()
  const reported = faults.mock.calls
  faults.mockRestore()
  expect(reported).toEqual([])
})

/** What outlives a run of the app, and what a test may change or look at. */
export const createPhone = overrides => ({
  keychain: new Map(),
  stored: new Map(),
  blobs: new Map(),
  apiLevel: 36,
  hasPasscode: true,
  hasBiometrics: false,
  keychainWritesLeft: Infinity,
  isLocked: false,
  isInTunnel: false,
  isRecognised: true,
  prompts: 0,
  hasHeadlessTask: false,
  requests: [],
  shared: [],
  copied: [],
  permissionRequests: [],
  ...overrides
})

/**
 * Kills any running app and loads the bundle afresh, with no screen until `show()`. `byCar` has the car connect
 * first, and `link` is the URL that opened the app.
 */
export async function launch (backend, phone, { byCar = false, link = null } = {}) {
  await stopApp()
  jest.resetModules()
  delete global.crypto
  // Without it, react-native-get-random-values takes this for a remote debugger and never asks the phone.
  global.nativeCallSyncHook = () => {}

  const native = require('react-native')
  const testing = require('@testing-library/react-native/pure')
  // The app runs on its own time here, as on a phone, and tests wait for what it does.
  global.IS_REACT_ACT_ENVIRONMENT = false
  testing.configure({ asyncUtilTimeout: PATIENCE_MS })
  require('@testing-library/react-native/build/matchers/extend-expect')
  let noteBundleRun
  const lifeCycle = createLifeCycle(native, phone, new Promise(resolve => { noteBundleRun = resolve }))
  const hardware = await installNativeSide(native, phone, lifeCycle.startHeadlessTask)
  await installNetwork(backend, phone, lifeCycle.whenTimersRun)
  native.Linking.getInitialURL.mockResolvedValue(link)
  if (byCar) {
    hardware.car.connect()
    // What the car says before the bundle has run is heard by nobody.
    await new Promise(resolve => setImmediate(resolve))
  }

  const register = jest.spyOn(native.AppRegistry, 'registerComponent')
  require('../../../index')
  noteBundleRun()
  const [[, provideApp]] = register.mock.calls
  const root = provideApp()()

  stopApp = async () => {
    stopApp = async () => {}
    testing.cleanup()
    root.props.store.stop()
    hardware.speaker.unplug()
    lifeCycle.dropTimers()
  }

  const tap = async testID => testing.fireEvent.press(await testing.screen.findByTestId(testID))

  return {
    ...hardware,
    native,
    device: require('@core/device/index.native').device,
    get screen () { return testing.screen },
    show () {
      lifeCycle.setAppState('active')
      testing.render(root)
    },
    putAway: () => lifeCycle.setAppState('background'),
    passMinutes: lifeCycle.passMinutes,
    select: selector => selector(root.props.store.getState()),
    /** The next fault that is reported, which then does not fail the test. */
    nextFault: () => new Promise(resolve => faults.mockImplementationOnce(() => resolve(faults.mock.calls.pop()))),
    /** Retries an assertion until it holds. */
    eventually: testing.waitFor,
    act: testing.act,
    /** Lets the native events that are on their way arrive. */
    settle: () => testing.act(() => new Promise(resolve => setImmediate(resolve))),
    signOut: () => testing.act(async () => root.props.store.dispatch(require('@core/account').accountActions.signOutRequested())),
    tap,
    async signIn ({ email, password }) {
      testing.fireEvent.changeText(await testing.screen.findByTestId('email'), email)
      testing.fireEvent.changeText(testing.screen.getByTestId('password'), password)
      await tap('sign-in')
    }
  }
}
