import { createCrossfader } from './crossfader.js'
import { toFrames } from './frames.js'
import { RESERVE, START } from './horizons.js'
import { createRun } from './run.js'
import { segmentsBetween } from './segments.js'
import { audibleLane, stretchesFrom } from './timeline.js'

/** A start is given up when the clock overtakes it; after this many tries it waits for the next pulse. */
const START_TRIES = 3

/** Keeps the output running while there is sound, and hands over from one run to the next with a crossfade. */
export function createDeck ({ output, cache, meter, onPulse, onError }) {
  const crossfader = createCrossfader(output)
  let run = null
  let fading = []
  /** @type {'off'|'starting'|'on'} */
  let power = 'off'

  const isRunning = () => output.context.state === 'running'

  /** A fade that an interruption has frozen goes too: it would sound when the output came back. */
  function dropSilent () {
    if (!run && !isRunning()) crossfader.clear()
    crossfader.dropFaded()
    dropFading(fading.filter(old => !old.lingers()))
  }

  function dropFading (done) {
    fading = fading.filter(old => !done.includes(old))
    for (const old of done) old.dispose()
  }

  /** Only ever at the listener's request: an output that the system has stopped might come back on the speaker. */
  async function powerOn () {
    if (power === 'starting' || (power === 'on' && isRunning())) return

    dropSilent()
    power = 'starting'
    try {
      await output.start(onPulse)
      power = 'on'
      onPulse()
    } catch (error) {
      power = 'off'
      onError(error)
    }
  }

  function powerOffIfSilent () {
    if (power !== 'on' || run || fading.length) return
    power = 'off'
    crossfader.clear()
    output.stop()
  }

  /** Whether enough of the chosen version is decoded to start at a cue. */
  function isLoaded ({ spans, place, choice }, length = START) {
    return stretchesFrom(spans, place, length).every(({ span, from, to }) => {
      const lane = audibleLane(span, choice)
      if (!lane || from >= lane.frames) return true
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

  /** Starts a run in place of the one playing, if any, and says whether it did. */
  function start ({ spans, choice, startPlace }) {
    if (power !== 'on') return false

    for (let failedStarts = 0; failedStarts < START_TRIES; failedStarts++) {
      const next = createRun({ output, cache, crossfader, spans, startPlace, failedStarts })
      if (next.begin(choice)) {
        replaceRun(next)
        return true
      }
      next.dispose()
    }
    return false
  }

  /** Fades out, and gives the place to resume from. */
  function stop () {
    const frame = run.playhead()
    const place = run.placeAt(frame)
    crossfader.handTo([], frame)
    replaceRun(null)
    return place
  }

  function close () {
    if (run) stop()
    dropFading(fading)
    powerOffIfSilent()
  }

  return {
    get run () { return run },
    powerOn,
    powerOffIfSilent,
    isLoaded,
    wouldLast,
    start,
    stop,
    close,
    dropSilent,
    heldBytes: () => fading.reduce((sum, old) => sum + old.heldBytes(), run?.heldBytes() ?? 0)
  }
}
