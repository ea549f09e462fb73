import { BLOCK_FRAMES, currentFrame, RAMP_FRAMES } from './frames.js'
import { createFadeSignal } from './fade-signal.js'

/** Well past the time by which the audio thread has taken up a change to the graph. */
const SETTLE_FRAMES = 8 * BLOCK_FRAMES

/**
 * Hands the whole output from some gains to others: at a switch, a move, play and pause.
 *
 * The gains are not automated, because automation is set for a time and loses its beginning when it arrives late. They
 * follow one ramp that is played from a buffer, which starts whole whenever it arrives. So a handover needs no notice,
 * cannot click, and keeps the sum of the gains at 1 also when it interrupts another. The ramp is linear: near-identical
 * mixes then keep their level, where equal power would add 3 dB.
 */
export function createCrossfader (output) {
  const { context } = output
  let current = null
  let lastStart = 0
  /** Earlier signals, each with the frame at which it may take its next step: first off its gains, then away. */
  let fading = []
  let unplugged = []

  const settled = () => currentFrame(context) + SETTLE_FRAMES

  /** Fades `gains` in and all others out, from `frame` or as soon as the audio thread hears of it. Gives the frame planned. */
  function handTo (gains, frame) {
    const next = createFadeSignal(output)
    lastStart = Math.max(frame, lastStart)

    gains.forEach(next.drive)
    next.begin(lastStart, current)
    if (current) fading.push({ signal: current, due: Math.max(lastStart, settled()) + RAMP_FRAMES })
    current = next
    return lastStart
  }

  /** A browser stops a ramp at once but disconnects it a block later, so a signal goes in two steps. */
  function dropFaded () {
    const now = currentFrame(context)
    while (unplugged[0]?.due < now) unplugged.shift().signal.dispose()
    while (fading[0]?.due < now) {
      const { signal } = fading.shift()
      signal.unplug()
      unplugged.push({ signal, due: settled() })
    }
  }

  /** Only for when nothing sounds. */
  function clear () {
    for (const { signal } of [...unplugged, ...fading]) signal.dispose()
    current?.dispose()
    current = null
    fading = []
    unplugged = []
  }

  return {
    handTo,
    dropFaded,
    clear,
    /** Gives a gain that has no input yet the same level as those handed to last. */
    include: gain => current.drive(gain),
    isSounding: gain => Boolean(current?.drives(gain)) || fading.some(({ signal }) => signal.drives(gain))
  }
}
