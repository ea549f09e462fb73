import { randomUUID } from 'node:crypto'

import { createTestNetwork } from './test-network'

const PULSE_MS = 100

/** AsyncStorage's API over a Map. */
export const createTestStorage = entries => ({
  getItem: async key => entries.get(key) ?? null,
  getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
  setMany: async pairs => Object.entries(pairs).forEach(([key, text]) => entries.set(key, text)),
  removeMany: async keys => keys.forEach(key => entries.delete(key)),
  getAllKeys: async () => [...entries.keys()]
})

function createSource () {
  const listeners = new Set()
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

/** A real audio clock that plays to nowhere. */
function openSilentOutput ({ AudioContext, GainNode }, mendSource) {
  const context = new AudioContext({ sampleRate: 48_000, sinkId: { type: 'none' } })
  const createBufferSource = context.createBufferSource.bind(context)
  context.createBufferSource = () => mendSource(createBufferSource())
  let timer
  const stop = () => clearInterval(timer)
  return {
    context,
    leadFrames: 256,
    frameBias: 0,
    createGain: options => new GainNode(context, options),
    decode: bytes => context.decodeAudioData(bytes.slice(0)),
    delayFrames: () => 0,
    async start (pulse) {
      stop()
      timer = setInterval(pulse, PULSE_MS)
    },
    stop,
    close () {
      stop()
      return context.close()
    }
  }
}

/**
 * A phone for the app to run on. What is on it outlives the app: `stored` (a Map), `signIn` (the keychain's item) and
 * `network`. With `hasBiometrics`, reading the keychain counts in `prompts` and fails unless `isRecognised`.
 */
export async function createTestPhone (backendUrl, { hasBiometrics = false } = {}) {
  const { WebSocket } = await global.importNative('ws')
  const webAudio = await global.importNative('node-web-audio-api')
  const { mendSource } = await global.importNative('test/engine/support/web-mends.js')
  const [appState, links] = [createSource(), createSource()]

  const phone = {
    stored: new Map(),
    holds: text => [...phone.stored.values()].some(entry => entry.includes(text)),
    signIn: null,
    network: createTestNetwork(WebSocket),
    isRecognised: true,
    prompts: 0,
    permissionRequests: 0,
    opened: [],
    shared: [],
    copied: [],
    setActive: appState.emit,
    openLink: links.emit
  }

  const keychain = () => ({
    async status () {
      if (!phone.signIn) return 'empty'
      return hasBiometrics ? 'locked' : 'open'
    },
    async read () {
      if (hasBiometrics) phone.prompts++
      if (!phone.isRecognised) throw new Error('Cancelled')
      return phone.signIn
    },
    async save (signIn) { phone.signIn = signIn },
    async clear () { phone.signIn = null }
  })

  /** The `device` for one run of the app. */
  phone.createDevice = () => ({
    backendUrl,
    fetch: phone.network.fetch,
    readAudio: response => response.arrayBuffer(),
    WebSocket: phone.network.WebSocket,
    randomId: randomUUID,
    storage: createTestStorage(phone.stored),
    keychain: keychain(),
    network: { onChange: phone.network.onChange },
    appState: { onChange: appState.subscribe },
    browser: { returnTo: 'app', open: async url => phone.opened.push(url), onReturn: links.subscribe },
    sharing: { share: async link => phone.shared.push(link), copy: async text => phone.copied.push(text) },
    notifications: {
      async requestPermission () {
        phone.permissionRequests++
        return false
      }
    },
    openAudioOutput: () => openSilentOutput(webAudio, mendSource),
    lockScreen: null,
    carDisplay: null
  })

  return phone
}
