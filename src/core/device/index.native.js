import 'react-native-get-random-values'

import AsyncStorage from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import { nanoid } from 'nanoid'
import { AppState, Platform, Share } from 'react-native'
import { requestNotifications, RESULTS } from 'react-native-permissions'

import { backendUrl as addresses } from '../../../app.json'
import { openAudioOutput } from './audio-output'
import { readBackendUrl } from './backend-url'
import { browser } from './browser'
import { carDisplay } from './car-display'
import { keychain } from './keychain'
import { lockScreen } from './lock-screen'
import { startMediaSession } from './media-session'
import { readAudio } from './read-audio'
import { withStallWatch } from './stall-watch'
import { unsubscribeFrom } from './subscriptions'

const backendUrl = readBackendUrl(addresses, __DEV__ ? 'debug' : 'release')

// Core probes the backend itself. Left alone, the library would poll an address of Google's.
NetInfo.configure({ reachabilityUrl: `${backendUrl}/health`, reachabilityShouldRun: () => false })

startMediaSession()

async function requestPermission () {
  const { status } = await requestNotifications(['alert'])
  return status === RESULTS.GRANTED
}

/** A car can start the app with no screen, and CarPlay leaves it 'inactive' for as long as the phone's is off. */
function onAppState (listener) {
  const report = state => listener(state === 'active')
  report(AppState.currentState)
  return unsubscribeFrom(AppState.addEventListener('change', report))
}

/** @type {import('./device').Device} An iPhone or an Android phone. */
export const device = {
  backendUrl,
  fetch: (url, init) => fetch(url, init),
  readAudio,
  WebSocket,
  randomId: () => nanoid(),
  storage: AsyncStorage,
  keychain,
  browser,
  network: {
    // Null means not known yet.
    onChange: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  },
  appState: { onChange: onAppState },
  sharing: {
    // Android's sheet ignores `url`.
    share: ({ title, url }) => Share.share(Platform.select({ ios: { url }, android: { title, message: url } }), { subject: title }),
    copy: async text => Clipboard.setString(text)
  },
  notifications: { requestPermission },
  openAudioOutput: () => withStallWatch(openAudioOutput()),
  lockScreen,
  carDisplay
}
