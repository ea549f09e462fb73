import { isOfVersion } from './segments.js'
import { AHEAD, NEAR, URGENT, VITAL } from './load-plan.js'

/** A download starts only while fewer than this many are under way, so the network is never full of what can wait. */
const AT_ONCE = { [NEAR]: 4, [AHEAD]: 2 }
/** Nor does one start while those under way take this long: on a slow network, more would only make all of them late. */
const BUSY_SECONDS = 0.7
const FIRST_REST_MS = 500
const LONGEST_REST_MS = 4000

/**
 * Decides which of the missing segments have the network, and downloads them.
 *
 * @param {function} options.fetchSegment `(segment, {signal})` gives `{encoded}`, for `onBytes`. An error
 *   marked `isTransient` is tried again by itself; any other goes to `onRefusal`.
 * @param {function} options.onChange Called when the network has room, to ask what is missing now.
 */
export function createDownloads ({ fetchSegment, meter, onBytes, onRefusal, onChange }) {
  const underWay = new Map()
  let rest = { ms: 0, until: 0 }

  function restAfterOutage () {
    if (Date.now() < rest.until) return
    const ms = Math.min(rest.ms * 2 || FIRST_REST_MS, LONGEST_REST_MS)
    clearTimeout(rest.timer)
    rest = { ms, until: Date.now() + ms, timer: setTimeout(() => { rest.until = 0; onChange() }, ms) }
  }

  function endRest () {
    clearTimeout(rest.timer)
    rest = { ms: 0, until: 0 }
  }

  async function download (segment) {
    const controller = new AbortController()
    const { signal } = controller
    const stopMeter = meter.begin()
    underWay.set(segment.key, { controller, stopMeter })

    try {
      const { encoded } = await fetchSegment(segment, { signal })
      if (signal.aborted) return
      stopMeter(segment.expectedBytes)
      onBytes(segment, encoded)
      endRest()
    } catch (error) {
      if (signal.aborted) return
      stopMeter()
      if (error.isTransient) restAfterOutage()
      else onRefusal(segment)
    }
    underWay.delete(segment.key)
    onChange()
  }

  function abort (isUnwanted) {
    for (const [key, { controller, stopMeter }] of underWay) {
      if (!isUnwanted(key)) continue
      controller.abort()
      stopMeter()
      underWay.delete(key)
    }
  }

  /** What the sound depends on has the network to itself. Of that, what is not needed at once comes one by one. */
  function want (missing) {
    const pressing = missing.filter(({ urgency }) => urgency <= VITAL)
    const allowed = pressing.length ? pressing : missing
    const keys = new Set(allowed.map(({ segment }) => segment.key))
    abort(key => !keys.has(key))
    if (Date.now() < rest.until) return

    function hasTurn (load) {
      if (load.urgency === URGENT) return true
      if (load.urgency === VITAL) return load === pressing.find(({ segment }) => segment.versionId === load.segment.versionId)
      return underWay.size < AT_ONCE[load.urgency] && underWay.size * load.segment.expectedBytes < meter.bytesPerSecond() * BUSY_SECONDS
    }
    for (const load of allowed) if (!underWay.has(load.segment.key) && hasTurn(load)) download(load.segment)
  }

  function distrust (versionId) {
    abort(key => isOfVersion(key, versionId))
    endRest()
  }

  return { want, distrust, endRest }
}
