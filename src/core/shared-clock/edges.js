import { RAMP_FRAMES, toSeconds } from './frames.js'

/** The gain of a whole span, which fades it in at `fadeInAt` and out by `fadeOutBy` where those frames are given. */
export function createEdges (context, { fadeInAt, fadeOutBy }) {
  const node = context.createGain()

  function ramp (from, to, frame) {
    node.gain.setValueAtTime(from, toSeconds(frame))
    node.gain.linearRampToValueAtTime(to, toSeconds(frame + RAMP_FRAMES))
  }

  if (fadeInAt) {
    node.gain.value = 0
    ramp(0, 1, fadeInAt)
  }
  if (fadeOutBy) ramp(1, 0, fadeOutBy - RAMP_FRAMES)
  node.connect(context.destination)
  return node
}
