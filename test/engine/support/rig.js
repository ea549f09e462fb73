import { describe } from 'node:test'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { createSharedClock } from '../../../src/core/shared-clock/index.js'
import { RATE, toFrames } from '../../support/recording-samples.js'
import { BLOCK, ENGINES } from './engines.js'
import { createNetwork } from './network.js'

export function onBothEngines (name, define) {
  for (const engine of ENGINES) describe(`${name}, on ${engine.name}`, () => define(engine))
}

function watch (object, method, onCall) {
  const original = object[method].bind(object)
  object[method] = (...args) => {
    const result = original(...args)
    onCall(result, args)
    return result
  }
}

/**
 * The real shared clock on an engine whose time passes only in `wait`. Decoding takes none of that time.
 *
 * @param {number} options.seconds The most that the test will wait in all.
 * @param {number} [options.stepBlocks] Blocks rendered between turns of JavaScript. Long tests run faster with more.
 */
export async function openRig (engine, { seconds, stepBlocks = 1, frameBias, ...deviceOptions }) {
  const device = await engine.open({ frames: toFrames(seconds) + stepBlocks * BLOCK, block: BLOCK, stepBlocks, ...deviceOptions })
  const output = { ...device.output, frameBias: frameBias ?? device.output.frameBias }
  const { context } = output
  const lanes = new Map()
  const network = createNetwork(device, lanes)
  const decodes = []

  const rig = { device, network, output, errors: [], statuses: [], status: null, starts: [], decoded: [], mostHeldBytes: 0, isBusy: false }

  watch(context, 'createBufferSource', source => watch(source, 'start', (_, [when, offset]) => !source.loop && rig.starts.push({ when, offset })))
  watch(output, 'decode', decode => decodes.push(decode.then(buffer => { rig.decoded.push(new WeakRef(buffer)) }, () => {})))

  const clock = createSharedClock({
    output,
    fetchSegment: network.fetchSegment,
    readTimeMs: () => 1000 * device.frame() / RATE,
    onStatus: status => rig.statuses.push(rig.status = status),
    onPosition: () => {},
    onError: error => rig.errors.push(error)
  })

  async function settle () {
    let work
    do {
      await nextTurn()
      rig.mostHeldBytes = Math.max(rig.mostHeldBytes, clock.heldBytes())
      work = [...network.deliver(), ...decodes.splice(0)]
      await Promise.allSettled(work)
    } while (work.length > 0)
  }

  /** While `rig.isBusy`, the audio thread runs but JavaScript hears nothing from it. */
  async function wait (duration) {
    const end = device.frame() + toFrames(duration)
    await settle()
    while (device.frame() < end) {
      await device.step()
      if (rig.isBusy) continue
      device.sendPulses()
      await settle()
    }
  }

  /** Makes the songs' audio available, and gives them back. */
  function serve (spans) {
    for (const lane of spans.flatMap(span => span.lanes)) lanes.set(`${lane.id}/${lane.rendition?.profile}`, lane)
    return spans
  }

  /** Opens a timeline at a moment and plays until its sound is at full level. */
  async function play (spans, moment) {
    clock.load(serve(spans), moment)
    clock.play()
    await wait(0.1)
  }

  /** All that was rendered. Its `between(from, to)` takes the rig's frames. It throws an output's error that is left in `rig.errors`. */
  async function finish () {
    clock.close()
    const outputError = rig.errors.find(({ kind }) => kind === 'output')
    if (outputError) throw outputError
    const { left, right } = await device.finish()
    const between = (from, to) => ({ from, left: left.subarray(from, to), right: right.subarray(from, to) })
    return { ...between(0), between }
  }

  return Object.assign(rig, { clock, wait, serve, play, finish, frame: device.frame })
}
