import { FRAME_BYTES } from './decode.js'

/**
 * Regroups decoded audio into windows of `margin + frames + margin` frames whose bodies follow
 * each other; the last body may be shorter. Margins hold the neighbouring audio, and zeros past the ends.
 * One buffer is reused, so a window is valid only until the next is asked for.
 */
export async function * windows (chunks, { frames, marginFrames = 0 }) {
  const bodyBytes = frames * FRAME_BYTES
  const marginBytes = marginFrames * FRAME_BYTES
  const window = Buffer.alloc(bodyBytes + 2 * marginBytes)
  let filled = marginBytes

  for await (const chunk of followedBy(chunks, Buffer.alloc(marginBytes))) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(window, filled, taken)
      taken += copied
      filled += copied
      if (filled === window.length) {
        yield window
        filled = window.copy(window, 0, bodyBytes)
      }
    }
  }
  if (filled > 2 * marginBytes) yield window.subarray(0, filled)
}

async function * followedBy (chunks, last) {
  yield * chunks
  yield last
}
