import { toSeconds } from './frames.js'
import { createRamp, RISING } from './ramp.js'
import { cancelSource } from './release-source.js'

/**
 * The level for one choice's gains to follow: its own ramp, less the ramp of the signal that takes over from it.
 *
 * ```
 * ramp ─► rise ─┬─► level ─► the gains
 *               └─► inverse ─► the level of the signal before
 * ```
 */
export function createFadeSignal (output) {
  const { context, frameBias } = output
  // The phone's engine otherwise works in its input's own buffer, which spoils it for a second reader.
  const createStage = gain => output.createGain({ gain, channelCount: 1, channelCountMode: 'explicit' })
  const [rise, inverse, level, silence] = [1, -1, 1, 0].map(createStage)
  const ramp = createRamp(context, RISING)
  const gains = new Set()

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
    cancelSource(ramp)
    for (const stage of [rise, inverse, level, silence]) stage.disconnect()
  }

  return { level, drive, begin, unplug, dispose, drives: gain => gains.has(gain) }
}
