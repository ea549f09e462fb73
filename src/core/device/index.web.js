import AsyncStorage from '@react-native-async-storage/async-storage'
import { nanoid } from 'nanoid'

import { openAudioOutput } from './audio-output'
import { browser } from './browser'
import { keychain } from './keychain'

/** Calls `report` on each of a target's events, until the returned function is called. */
function listen (target, events, report) {
  const controller = new AbortController()
  for (const event of events) target.addEventListener(event, report, { signal: controller.signal })
  return () => controller.abort()
}

async function share (link) {
  try {
    await navigator.share(link)
  } catch (error) {
    // Closing the share sheet is not a failure.
    if (error.name !== 'AbortError') throw error
  }
}

/** @type {import('./device').Device} The browser preview, which the backend serves from its own origin. */
export const device = {
  backendUrl: window.location.origin,
  fetch: (url, init) => window.fetch(url, init),
  readAudio: response => response.arrayBuffer(),
  WebSocket: window.WebSocket,
  randomId: () => nanoid(),
  storage: AsyncStorage,
  keychain,
  browser,
  network: {
    onChange (listener) {
      listener(navigator.onLine)
      return listen(window, ['online', 'offline'], () => listener(navigator.onLine))
    }
  },
  appState: {
    onChange: listener => listen(document, ['visibilitychange'], () => listener(!document.hidden))
  },
  sharing: {
    share,
    copy: async text => navigator.clipboard.writeText(text)
  },
  // The preview's alerts are all inside the page, which takes no permission.
  notifications: { requestPermission: async () => false },
  openAudioOutput,
  lockScreen: null,
  carDisplay: null
}
