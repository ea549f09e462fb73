// react-native-audio-api's native module: its own C++ core, with a timer in place of the sound driver.

import { rulerRuns } from '../recording-samples'

const BLOCK = 128
const BLOCKS_PER_TICK = 4
const TICK_MS = 10

async function loadCore () {
  const { createRequire } = await global.importNative('node:module')
  const { binaryPath } = await global.importNative('test/engine/phone-core/paths.js')
  const { hostContext, hostFactories } = await global.importNative('test/engine/phone-core/host-objects.js')
  const binary = binaryPath('patched')
  return { core: createRequire(binary)(binary), hostContext, hostFactories }
}

/** Returns the `module`, and the `speaker`, which keeps all that was played. */
export async function createAudioApi () {
  const { core, hostContext, hostFactories } = await loadCore()
  const listeners = new Map()
  const [left, right] = [[], []]
  const drivers = new Set()
  let lastListenerId = 0
  let managesSession = true
  let restartsByItself = true
  let interrupted = []

  const emit = (name, event) => listeners.forEach(listener => listener.name === name && listener.callback(event))

  function createAudioContext (sampleRate) {
    if (managesSession) throw new Error('Two libraries would own the audio session')
    const host = hostContext(core, sampleRate, () => {})

    function tick () {
      if (host.state !== 'running') return
      for (let count = 0; count < BLOCKS_PER_TICK; count++) {
        const block = [new Float32Array(BLOCK), new Float32Array(BLOCK)]
        host.render(...block)
        left.push(...block[0])
        right.push(...block[1])
      }
      // The binding carries no events, so each tick stands for a lap of the app's silent loop.
      emit('loopEnded')
    }

    drivers.add({ host, timer: setInterval(tick, TICK_MS) })
    return host
  }

  const AudioEventEmitter = {
    addAudioEventListener (name, callback) {
      const id = String(++lastListenerId)
      listeners.set(id, { name, callback })
      return id
    },
    removeAudioEventListener: (name, id) => listeners.delete(id)
  }

  const module = {
    install: () => Object.assign(global, hostFactories(core), { AudioEventEmitter, createAudioContext }),
    disableSessionManagement: () => { managesSession = false },
    observeAudioInterruptions: (focusType, isObserved) => { restartsByItself = !isObserved }
  }

  const running = () => [...drivers].filter(({ host }) => host.state === 'running')

  const speaker = {
    emit,
    isOn: () => running().length > 0,
    /** The number of frames played so far. */
    now: () => left.length,
    hasSounded: (from = 0) => left.slice(from).some(Boolean),
    /** The unbroken stretches of ruler that were played from a frame on. */
    runs: (from = 0) => rulerRuns({ left: left.slice(from), right: right.slice(from), from }),
    setDelay: seconds => drivers.forEach(({ host }) => { host.outputLatency = seconds }),
    /** What an interruption, a lost session or a failed stream does to the engine: the clock freezes, and nothing says so. */
    interrupt () {
      interrupted = running()
      interrupted.forEach(({ host }) => host.suspend())
    },
    endInterruption () {
      if (restartsByItself) interrupted.forEach(({ host }) => host.resume())
    },
    unplug: () => drivers.forEach(({ timer }) => clearInterval(timer))
  }

  return { module, speaker }
}
