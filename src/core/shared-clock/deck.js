import { createCrossfader } from './crossfader.js'
import { BLOCK_FRAMES, toFrames } from './frames.js'
import { JOIN, RESERVE, START } from './horizons.js'
import { createRun } from './run.js'
import { segmentsBetween, soundsBetween } from './segments.js'
import { framesAhead } from './stretches.js'
import { audibleLane } from './timeline.js'

/** A start is given up when the clock overtakes it; after this many tries it waits for the next pulse. */
const START_TRIES = 5

/** A run is allowed several times what recent ones took to build, within these limits, and double that at each new try. */
const SETUP = { times: 6, leastFrames: BLOCK_FRAMES, mostFrames: 4 * BLOCK_FRAMES }
/** A build that takes longer than this shows a busy processor. */
const BUSY_MS = 2
/** How much a slow build still counts at the next one. */
const MEMORY = 0.7

/** Keeps the output running while there is sound, and hands over from one run to the next with a crossfade. */
export function createDeck ({ output, cache, meter, readTimeMs, onPulse, onStop, onFailure }) {
  let crossfader = createCrossfader(output)
  let run = null
  let fading = []
  /** @type {'off'|'starting'|'on'} */
  let power = 'off'
  let buildMs = BUSY_MS

  const isRunning = () => output.context.state === 'running'

  /** A fade that an interruption has frozen goes too: it would sound when the output came back. */
  function dropSilent () {
    if (!run && !isRunning()) crossfader.clear()
    crossfader.dropFaded()
    const silent = fading.filter(old => !old.lingers())
    fading = fading.filter(old => !silent.includes(old))
    for (const old of silent) old.dispose()
  }

  /** Only ever at the listener's request: an output that the system has stopped might come back on the speaker. */
  async function powerOn () {
    if (power === 'starting' || (power === 'on' && isRunning())) return

    power = 'starting'
    try {
      dropSilent()
      await output.start(onPulse, onStop)
      power = 'on'
    } catch (error) {
      power = 'off'
      return onFailure(error)
    }
    onPulse()
  }

  async function powerOffIfSilent () {
    if (power !== 'on' || run || fading.length) return

    power = 'off'
    try {
      crossfader.clear()
      await output.stop()
    } catch (error) {
      onFailure(error)
    }
  }

  /** Whether enough of the chosen version is decoded to start at a cue. */
  function isLoaded (cue, length = START) {
    return framesAhead(cue, length).every(({ span, from, to }) => {
      const lane = audibleLane(span, cue.choice)
      if (!lane || !soundsBetween(lane, from, to)) return true
      return lane.rendition && segmentsBetween(lane, from, to).every(cache.bufferOf)
    })
  }

  /** Whether that would also last until the next segment has come. On a slow network, a start with less only stutters. */
  const wouldLast = cue => isLoaded(cue, Math.min(START + toFrames(meter.lastDownloadMs()), RESERVE))

  function replaceRun (next) {
    if (run) fading.push(run)
    run = next
    dropSilent()
  }

  /** Starts a run in place of the one playing, if any, and says whether it did. `cueAt` is as for `createRun`. */
  function start (cueAt) {
    if (power !== 'on') return false

    const usualFrames = Math.min(Math.max(toFrames(SETUP.times * buildMs), SETUP.leastFrames), SETUP.mostFrames)
    const setupFrames = output.canPutOffChanges && buildMs > BUSY_MS ? JOIN : usualFrames
    const startMs = readTimeMs()
    for (let tries = 0; tries < START_TRIES; tries++) {
      const next = createRun({ output, cache, crossfader, cueAt, setupFrames: setupFrames * 2 ** tries })
      // Until it has begun it counts as fading, so that it is dropped if it fails or throws.
      fading.push(next)
      if (next.begin()) {
        buildMs = Math.max(readTimeMs() - startMs, buildMs * MEMORY)
        replaceRun(fading.pop())
        return true
      }
      dropSilent()
    }
    return false
  }

  /** Fades out, and gives the place to resume from. */
  function stop () {
    const place = run.placeAt(crossfader.handTo([], run.playhead()))
    replaceRun(null)
    return place
  }

  /** Drops every node with no fade, for an output that has failed or is closing. Gives the errors met on the way. */
  function abandon () {
    const steps = [run, ...fading].filter(Boolean).map(each => each.dispose).concat(crossfader.clear)
    run = null
    fading = []
    crossfader = createCrossfader(output)

    return steps.flatMap(step => {
      try {
        step()
        return []
      } catch (error) {
        return [error]
      }
    })
  }

  return {
    get run () { return run },
    powerOn,
    powerOffIfSilent,
    isLoaded,
    wouldLast,
    start,
    stop,
    abandon,
    dropSilent,
    heldBytes: () => fading.reduce((sum, old) => sum + old.heldBytes(), run?.heldBytes() ?? 0)
  }
}
