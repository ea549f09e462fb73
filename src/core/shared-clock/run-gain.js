import { currentFrame, RAMP_FRAMES, toSeconds } from './frames.js'
import { DRY } from './horizons.js'
import { createRamp, FALLING } from './ramp.js'
import { cancelSource } from './release-source.js'

/**
 * The gain of a whole run. A fade always waits at the end of the scheduled audio, and is put off as more is scheduled.
 * So the sound never stops with a cut, however long JavaScript is away.
 */
export function createRunGain (output) {
  const { context, frameBias } = output
  const node = context.createGain()
  let fade = null
  let end = Infinity

  node.connect(context.destination)

  const isEnding = () => end < currentFrame(context) + DRY

  function cancelFade () {
    if (!fade) return
    fade.disconnect(node.gain)
    cancelSource(fade)
    fade = null
  }

  /** Infinity is for audio that is scheduled to its own end. */
  function endAt (frame) {
    if (frame === end || isEnding()) return
    cancelFade()
    end = frame
    if (end === Infinity) return

    fade = createRamp(context, FALLING)
    fade.connect(node.gain)
    fade.start(toSeconds(end - RAMP_FRAMES + frameBias))
  }

  function dispose () {
    node.disconnect()
    cancelFade()
  }

  return { node, endAt, isEnding, dispose, fadeFrame: () => end - RAMP_FRAMES }
}
