import { FRAME_BYTES } from './decode.js'

/**
 * Regroups decoded audio into windows of so many frames; the last may be shorter.
 * One buffer is reused, so a window is valid only until the next is asked for.
 */
export async function * windows (chunks, { frames }) {
  const window = Buffer.alloc(frames * FRAME_BYTES)
  let filled = 0

  for await (const chunk of chunks) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(window, filled, taken)
      taken += copied
      filled += copied
      if (filled === window.length) {
        yield window
        filled = 0
      }
    }
  }
  if (filled > 0) yield window.subarray(0, filled)
}
