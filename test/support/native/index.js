// Runs the app from its real entry file, as iOS or as Android. Only what lies beneath the libraries' JavaScript is fake.

import '@shopify/flash-list/jestSetup'

import { Platform } from 'react-native'

import { createAndroidAuto } from './android-auto'
import { createAudioApi } from './audio-api'
import { createCarPlay } from './carplay'
import { createKeychainModule } from './keychain'
import { createSystemModules } from './system'
import { createTrackPlayer } from './track-player'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

export const PLATFORM = Platform.OS

const ANDROID_API_LEVEL = 36
const PATIENCE_MS = 30_000
const EMITTER = { addListener () {}, removeListeners () {} }
const nodeFetch = global.fetch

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
  hasPasscode: true,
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

async function installNativeSide (native, phone, bundleHasRun) {
  const { AppRegistry, DeviceEventEmitter, Image, NativeModules } = native
  const emit = (name, body) => setImmediate(() => DeviceEventEmitter.emit(name, body))

  function startHeadlessTask () {
    if (PLATFORM !== 'android' || phone.hasHeadlessTask) return
    phone.hasHeadlessTask = true
    bundleHasRun.then(() => AppRegistry.startHeadlessTask(1, 'TrackPlayer', {}))
  }

  const carPlay = createCarPlay({ emit })
  const auto = createAndroidAuto({ emit, onConnect: startHeadlessTask })
  const player = createTrackPlayer(PLATFORM, { emit, onSetUp: auto.onSetUp, onNotification: startHeadlessTask })
  const audio = await createAudioApi()
  const modules = {
    ...createSystemModules(phone),
    AudioAPIModule: audio.module,
    RNKeychainManager: createKeychainModule(PLATFORM, phone),
    TrackPlayer: { ...player.module, setBrowseChildren: player.afterSetUp(auto.setBrowseChildren) },
    ...(PLATFORM === 'ios' && { RNCarPlay: carPlay.module })
  }
  for (const [name, module] of Object.entries(modules)) NativeModules[name] = { ...EMITTER, ...module }

  const constants = NativeModules.PlatformConstants.getConstants()
  NativeModules.PlatformConstants.getConstants = () => ({ ...constants, Version: ANDROID_API_LEVEL })
  Image.resolveAssetSource = ({ testUri }) => ({ uri: testUri })

  return { emit, lockScreen: player.controls, speaker: audio.speaker, car: (PLATFORM === 'ios' ? carPlay : auto).car }
}

async function installNetwork (backend, phone) {
  jest.doMock('../../../app.json', () => ({ ...jest.requireActual('../../../app.json'), backendUrl: { debug: backend.url } }))
  // React Native brings its own, which do less than Node's.
  const { URL, URLSearchParams } = require('react-native/Libraries/Blob/URL')
  Object.assign(global, { URL, URLSearchParams })
  global.WebSocket = (await global.importNative('ws')).WebSocket
  global.fetch = async (url, init) => {
    phone.requests.push(url)
    if (phone.isInTunnel) throw new TypeError('Network request failed')
    return nodeFetch(url, init)
  }
}

/** The things that happen to a phone. */
const createEvents = ({ lockScreen, speaker }) => ({
  beginCall () {
    if (PLATFORM === 'ios') speaker.interrupt()
    lockScreen.beginCall()
  },
  endCall () {
    speaker.endInterruption()
    lockScreen.endCall()
  },
  pullHeadphones () {
    if (PLATFORM === 'android') return lockScreen.pauseFromOutside()
    speaker.emit('routeChange', { reason: 'OldDeviceUnavailable' })
    speaker.interrupt()
  }
})

/**
 * Kills any running app and loads the bundle afresh, with no screen until `show()`. `byCar` has the car connect
 * first, and `link` is the URL that opened the app.
 */
export async function launch (backend, phone, { byCar = false, link = null } = {}) {
  await stopApp()
  jest.resetModules()
  phone.hasHeadlessTask = false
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
  const hardware = await installNativeSide(native, phone, new Promise(resolve => { noteBundleRun = resolve }))
  await installNetwork(backend, phone)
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
  }

  const tap = async testID => testing.fireEvent.press(await testing.screen.findByTestId(testID))

  return {
    ...hardware,
    ...createEvents(hardware),
    native,
    device: require('@core/device/index.native').device,
    get screen () { return testing.screen },
    show: () => testing.render(root),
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
