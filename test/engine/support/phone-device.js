import { register } from 'node:module'

import { RATE } from '../../support/recording-samples.js'
import { hostContext } from '../phone-core/host-objects.js'
import { listeners, loadCore } from '../phone-core/library.js'

register('../phone-core/resolve-hook.js', import.meta.url)
const { openAudioOutput } = await import('../../../src/core/device/audio-output.native.js')

/**
 * The app's own audio output for phones, on the library's core.
 *
 * @param {'patched' | 'published'} [options.variant]
 * @param {number} [options.copyBlocks] How many blocks the audio thread renders while a source copies its buffer.
 * @param {function(): number} [options.overtake] How many it renders before each call that the app makes into the core.
 * @param {boolean} [options.isMidBlock] The app always finds it inside a block, which the clock does not count yet.
 */
export function openPhoneDevice ({ frames, block, stepBlocks, variant = 'patched', copyBlocks = 0, overtake = () => 0, isMidBlock = false }) {
  const left = new Float32Array(frames)
  const right = new Float32Array(frames)
  const due = []
  let frame = 0
  let host

  function render (blocks) {
    for (const end = frame + blocks * block; frame < end; frame += block) {
      if (frame + block > frames) throw new Error('The test has run past the end of its recording.')
      if (host.state === 'running') due.push(...host.render(left.subarray(frame), right.subarray(frame)))
    }
  }

  function racing (core) {
    const overtaken = call => (...args) => {
      if (host) render(overtake())
      return call(...args)
    }
    const currentTime = context => Math.max(0, core.currentTime(context) - (isMidBlock ? block / RATE : 0))
    const calls = Object.entries({ ...core, currentTime }).map(([name, call]) => [name, overtaken(call)])
    return { ...Object.fromEntries(calls), render: core.render }
  }

  globalThis.createAudioContext = sampleRate => {
    host = hostContext(racing(loadCore(variant)), sampleRate, () => render(copyBlocks))
    return host
  }

  return {
    output: openAudioOutput(),
    toEncoded: bytes => ({ dataUrl: `data:audio/wav;base64,${Buffer.from(bytes).toString('base64')}`, byteLength: bytes.byteLength }),
    frame: () => frame,
    held: () => host.held(),
    setDelay: seconds => { host.outputLatency = seconds },
    step: async () => render(stepBlocks),
    sendPulses: () => due.splice(0).forEach(id => listeners[id]()),
    finish: async () => ({ left: left.subarray(0, frame), right: right.subarray(0, frame) })
  }
}
