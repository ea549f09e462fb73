import { RAMP_FRAMES, toSeconds } from './frames.js'

/**
 * A gain node whose level is known at every frame, so that a new ramp continues from wherever the last one has got to.
 * Ramps are linear: near-identical mixes then keep their level through a switch, where equal power would add 3 dB.
 */
export function createFader (context, destination, level) {
  const node = context.createGain()
  let ramp = { frame: -Infinity, from: level, to: level }

  node.gain.value = level
  node.connect(destination)

  function levelAt (frame) {
    const progress = Math.min(Math.max((frame - ramp.frame) / RAMP_FRAMES, 0), 1)
    return progress === 1 ? ramp.to : ramp.from + (ramp.to - ramp.from) * progress
  }

  const restsAt = (target, frame) => ramp.to === target && levelAt(frame) === target

  function rampTo (target, frame) {
    if (restsAt(target, frame)) return

    ramp = { frame, from: levelAt(frame), to: target }
    node.gain.cancelAndHoldAtTime(toSeconds(frame))
    // The phone engine clicks when a ramp follows the hold directly.
    node.gain.setValueAtTime(ramp.from, toSeconds(frame))
    node.gain.linearRampToValueAtTime(target, toSeconds(frame + RAMP_FRAMES))
  }

  return { node, rampTo, restsAt }
}
