import { URGENCY } from '../../../rules/media.js'
import { decodeSegment } from './decode-segment.js'
import { createDownloads } from './downloads.js'
import { createFailures } from './failures.js'
import { decodedBytes } from './frames.js'
import { FETCHED_BUDGET_BYTES } from './load-plan.js'
import { isOfVersion } from './segments.js'

/** A decode starts only while fewer than this many are under way. */
const DECODES = { [URGENCY.waiting]: Infinity, [URGENCY.playing]: Infinity, [URGENCY.switching]: 2, [URGENCY.prefetch]: 1 }

/** People go back to what they just heard, and no HTTP cache keeps it, so it has room beyond what is planned. */
const HELD_BUDGET_BYTES = FETCHED_BUDGET_BYTES + 16_000_000

/**
 * Fetches, decodes and forgets segments to match a load plan. It holds them in memory only.
 *
 * @param {function} options.fetchSegment See downloads.js.
 * @param {function} options.onChange Called when a segment has arrived or failed, to ask for a new plan.
 * @param {function(Error, import('./segments.js').Segment)} options.onError Gets the cause of each failure.
 */
export function createSegmentCache ({ output, fetchSegment, meter, readTimeMs, onChange, onError }) {
  /** The segment wanted longest ago comes first. */
  const fetched = new Map()
  const decodes = new Set()
  const decoded = new Map()
  const failures = createFailures(readTimeMs)
  const downloads = createDownloads({
    fetchSegment, meter, readTimeMs, onChange, onAudio: ({ key }, encoded) => fetched.set(key, encoded), onRefusal: fail, onOutage: onError
  })

  function fail (error, segment) {
    fetched.delete(segment.key)
    failures.add(segment, error)
    onError(error, segment)
  }

  async function decode (segment) {
    decodes.add(segment.key)
    try {
      decoded.set(segment.key, await decodeSegment(output, segment, fetched.get(segment.key)))
      failures.forget(key => key === segment.key)
    } catch (error) {
      fail(error, segment)
    }
    decodes.delete(segment.key)
    onChange()
  }

  function touch ({ key }) {
    const encoded = fetched.get(key)
    if (fetched.delete(key)) fetched.set(key, encoded)
  }

  function forgetUnwanted (plan) {
    for (const key of decoded.keys()) {
      if ((plan.get(key)?.need ?? 'fetch') === 'fetch') decoded.delete(key)
    }
    failures.forget(key => !plan.has(key) || (plan.get(key).need === 'fetch' && fetched.has(key)))

    let excess = [...fetched.values()].reduce((sum, { byteLength }) => sum + byteLength, -HELD_BUDGET_BYTES)
    for (const [key, { byteLength }] of fetched) {
      if (excess <= 0) break
      if (plan.has(key)) continue
      fetched.delete(key)
      excess -= byteLength
    }
  }

  function want (plan) {
    forgetUnwanted(plan)
    const missing = []

    for (const [key, load] of plan) {
      const { segment, urgency, need } = load
      if (need !== 'fetch') touch(segment)
      if (need === 'keep' || decoded.has(key) || decodes.has(key) || !failures.mayTry(load)) continue

      if (!fetched.has(key)) missing.push(load)
      else if (need === 'decode' && decodes.size < DECODES[urgency]) decode(segment)
    }
    downloads.want(missing)
  }

  function forget (matches = () => true) {
    downloads.abort(matches)
    failures.forget(matches)
    for (const key of fetched.keys()) if (matches(key)) fetched.delete(key)
  }

  function retryAll () {
    failures.forget(() => true)
    downloads.endRest()
  }

  return {
    want,
    retryAll,
    clear: () => forget(),
    /** What was fetched ahead of a bad segment may be bad as well, so the whole version is fetched afresh. */
    retry (versionId) {
      forget(key => isOfVersion(key, versionId))
      downloads.endRest()
    },
    /** Makes segments the last to be forgotten, if they are held. */
    touch: segments => segments.forEach(touch),
    isFetched: segment => fetched.has(segment.key),
    bufferOf: segment => decoded.get(segment.key),
    failureOf: failures.lastingError,
    /** Whether anything may have to be tried again as time passes. */
    isWaiting: () => downloads.isWaiting() || failures.isRetrying(),
    heldBytes: () => [...decoded.values()].reduce((sum, buffer) => sum + decodedBytes(buffer.length), 0)
  }
}
