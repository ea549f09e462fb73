import { RAMP_FRAMES, PLAYBACK_RATE, toSeconds } from './frames.js'
import { releaseSource } from './release-source.js'

const HOLD_FRAMES = 1024

/** A straight line from 0 to 1, and then a stretch of 1 to loop. */
export function createRampBuffer (context) {
  const samples = Float32Array.from({ length: RAMP_FRAMES + HOLD_FRAMES }, (_, frame) => Math.min(frame / RAMP_FRAMES, 1))
  const buffer = context.createBuffer(1, samples.length, PLAYBACK_RATE)
  buffer.getChannelData(0).set(samples)
  return buffer
}

/**
 * The part of the output that one choice has, as a signal for gains to follow: its own ramp, less that of the next signal.
 *
 * ```
 * ramp ─► rise ─┬─► level ─► the gains
 *               └─► inverse ─► the level of the signal before
 * ```
 */
export function createFadeSignal ({ output, rampBuffer }) {
  const { context, frameBias } = output
  // The phone's engine otherwise works in its input's own buffer, which spoils it for a second reader.
  const createStage = gain => output.createGain({ gain, channelCount: 1, channelCountMode: 'explicit' })
  const [rise, inverse, level, silence] = [1, -1, 1, 0].map(createStage)
  const ramp = context.createBufferSource()
  const gains = new Set()

  ramp.buffer = rampBuffer
  ramp.loop = true
  ramp.loopStart = toSeconds(RAMP_FRAMES + HOLD_FRAMES / 2)
  ramp.loopEnd = rampBuffer.duration
  rise.connect(level)
  rise.connect(inverse)
  // A ramp moves only while it is rendered, and the gain of a version that has ended is not.
  level.connect(silence)
  silence.connect(context.destination)

  function drive (gain) {
    gains.add(gain)
    level.connect(gain)
  }

  /** The ramp is connected last, so the audio thread finds it feeding both signals or neither. */
  function begin (frame, previous) {
    if (previous) inverse.connect(previous.level)
    ramp.connect(rise)
    ramp.start(toSeconds(frame + frameBias))
  }

  /** One by one: on the phone a plain `disconnect()` leaves gains pointing at the node. */
  function unplug () {
    for (const gain of gains) level.disconnect(gain)
    gains.clear()
  }

  function dispose () {
    unplug()
    ramp.stop()
    releaseSource(ramp)
    for (const stage of [rise, inverse, level, silence]) stage.disconnect()
  }

  return { level, drive, begin, unplug, dispose, drives: gain => gains.has(gain) }
}
