// Puts the fakes beneath React Native, wired to each other as a phone's parts are.

import { Platform } from 'react-native'

import { createAndroidAuto } from './android-auto'
import { createAudioApi } from './audio-api'
import { createCarPlay } from './carplay'
import { createInAppBrowser } from './in-app-browser'
import { createKeychainModule } from './keychain'
import { createBlobModules } from './network'
import { createSystemModules } from './system'
import { createTrackPlayer } from './track-player'

export const PLATFORM = Platform.OS

const EMITTER = { addListener () {}, removeListeners () {} }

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

/** Returns what a test can press, hear and make happen. `wake` starts Android's headless task. */
export async function installNativeSide (native, phone, wake) {
  const { DeviceEventEmitter, Image, Linking, NativeModules } = native
  const emit = (name, body) => setImmediate(() => DeviceEventEmitter.emit(name, body))
  Linking.addEventListener = (name, listener) => DeviceEventEmitter.addListener(name, listener)

  const carPlay = createCarPlay({ emit })
  const auto = createAndroidAuto({ emit, wake })
  const audio = await createAudioApi()
  const player = createTrackPlayer(PLATFORM, { emit, wake, onSetUp: auto.onSetUp, deactivateSession: audio.speaker.interrupt })
  const browser = createInAppBrowser(PLATFORM, { openLink: url => emit('url', { url }) })
  const modules = {
    ...createSystemModules(phone),
    ...createBlobModules(phone),
    AudioAPIModule: audio.module,
    RNInAppBrowser: browser.module,
    RNKeychainManager: createKeychainModule(PLATFORM, phone),
    TrackPlayer: { ...player.module, setBrowseChildren: player.afterSetUp(auto.setBrowseChildren) },
    ...(PLATFORM === 'ios' && { RNCarPlay: carPlay.module })
  }
  for (const [name, module] of Object.entries(modules)) NativeModules[name] = { ...EMITTER, ...module }

  const constants = NativeModules.PlatformConstants.getConstants()
  NativeModules.PlatformConstants.getConstants = () => ({ ...constants, Version: phone.apiLevel, osVersion: '18.0' })
  Image.resolveAssetSource = ({ testUri }) => ({ uri: testUri })

  const { car } = PLATFORM === 'ios' ? carPlay : auto
  const hardware = { emit, car, lockScreen: player.controls, speaker: audio.speaker, signInPage: browser.page }
  return { ...hardware, ...createEvents(hardware) }
}
