import { RATE, toFrames } from '../../support/recording-samples.js'
import { decode, mendSource } from './web-mends.js'

// One worker, so that drainWorker has only one queue to wait for.
process.env.TOKIO_WORKER_THREADS = '1'
const { GainNode, OfflineAudioContext } = await import('node-web-audio-api')

const LEAD_FRAMES = 256
const PULSE_FRAMES = toFrames(0.1)
const DRAIN_ROUNDS = 16

/**
 * Suspensions are registered on the library's worker, must all be in before rendering starts, and give no sign when
 * they are. A new task can overtake a few waiting ones, so it takes several round trips to be behind them all.
 */
async function drainWorker () {
  for (let round = 0; round < DRAIN_ROUNDS; round++) await new OfflineAudioContext(1, 1, RATE).startRendering()
}

/** An offline context, shown as a live one. Its clock cannot stop, so it renders on while "suspended". */
export async function openWebDevice ({ frames, block, stepBlocks }) {
  const stepFrames = stepBlocks * block
  const offline = new OfflineAudioContext(2, frames, RATE)
  // A suspension's time is rounded up to a whole block.
  const stops = Array.from({ length: Math.ceil(frames / stepFrames) }, (_, index) => offline.suspend(Math.max(0, index * stepFrames - 1) / RATE))
  await drainWorker()
  const rendered = offline.startRendering()
  let index = 0
  let pulse = null
  await stops[index]

  const frame = () => index * stepFrames
  const context = {
    sampleRate: RATE,
    destination: offline.destination,
    get state () { return pulse ? 'running' : 'suspended' },
    get currentTime () { return offline.currentTime },
    createGain: () => offline.createGain(),
    createBuffer: (...args) => offline.createBuffer(...args),
    createBufferSource: () => mendSource(offline.createBufferSource())
  }
  const output = {
    context,
    leadFrames: LEAD_FRAMES,
    frameBias: 0,
    createGain: options => new GainNode(offline, options),
    decode: bytes => decode(offline, bytes.slice(0)),
    delayFrames: () => 0,
    start: async send => { pulse = { send, frame: frame() } },
    stop: () => { pulse = null }
  }

  async function step () {
    if (index + 1 === stops.length) throw new Error('The test has run past the end of its recording.')
    await Promise.all([offline.resume(), stops[++index]])
  }

  function sendPulses () {
    if (!pulse || frame() - pulse.frame < PULSE_FRAMES) return
    pulse.frame = frame()
    pulse.send()
  }

  async function finish () {
    const end = frame()
    while (index + 1 < stops.length) await step()
    await offline.resume()
    const buffer = await rendered
    return { left: buffer.getChannelData(0).slice(0, end), right: buffer.getChannelData(1).slice(0, end) }
  }

  return { output, toEncoded: bytes => bytes, frame, step, sendPulses, finish }
}
