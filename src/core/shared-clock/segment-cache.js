import { decodeSegment } from './decode-segment.js'
import { createDownloads } from './downloads.js'
import { decodedBytes } from './frames.js'
import { isOfVersion } from './segments.js'
import { AHEAD, FETCHED_BUDGET_BYTES, NEAR, URGENT, VITAL } from './load-plan.js'

/** A decode starts only while fewer than this many are under way. */
const DECODES = { [URGENT]: Infinity, [VITAL]: Infinity, [NEAR]: 2, [AHEAD]: 1 }

/**
 * Fetches, decodes and forgets segments to match a load plan.
 *
 * @param {function} options.fetchSegment See downloads.js. A segment that it refuses stays failed until `retry`.
 * @param {function} options.onChange Called when a segment has arrived or failed, to ask for a new load plan.
 */
export function createSegmentCache ({ output, fetchSegment, meter, onChange }) {
  const fetched = new Map()
  const decodes = new Set()
  const decoded = new Map()
  const failures = new Set()
  const downloads = createDownloads({ fetchSegment, meter, onChange, onBytes: ({ key }, bytes) => fetched.set(key, bytes), onRefusal: fail })

  function fail ({ key }) {
    fetched.delete(key)
    failures.add(key)
  }

  async function decode (segment) {
    decodes.add(segment.key)
    try {
      decoded.set(segment.key, await decodeSegment(output, segment, fetched.get(segment.key)))
    } catch {
      fail(segment)
    }
    decodes.delete(segment.key)
    onChange()
  }

  /** What has been fetched stays, oldest out first, until the budget is needed: people go back to what they just heard. */
  function forgetUnwanted (plan) {
    for (const key of decoded.keys()) {
      if ((plan.get(key)?.need ?? 'fetch') === 'fetch') decoded.delete(key)
    }
    for (const key of failures.keys()) if (!plan.has(key)) failures.delete(key)

    let excess = [...fetched.values()].reduce((sum, bytes) => sum + bytes.byteLength, -FETCHED_BUDGET_BYTES)
    for (const [key, bytes] of fetched) {
      if (excess <= 0) break
      if (plan.has(key)) continue
      fetched.delete(key)
      excess -= bytes.byteLength
    }
  }

  function want (plan) {
    forgetUnwanted(plan)
    const missing = []

    for (const [key, load] of plan) {
      const { segment, urgency, need } = load
      if (need === 'keep' || decoded.has(key) || decodes.has(key) || failures.has(key)) continue

      if (!fetched.has(key)) missing.push(load)
      else if (need === 'decode' && decodes.size < DECODES[urgency]) decode(segment)
    }
    downloads.want(missing)
  }

  /** What was fetched ahead of a bad segment may be bad as well, so the whole version is fetched afresh. */
  function retry (versionId) {
    downloads.distrust(versionId)
    for (const held of [failures, fetched]) {
      for (const key of held.keys()) if (isOfVersion(key, versionId)) held.delete(key)
    }
  }

  function close () {
    want(new Map())
    fetched.clear()
    downloads.endRest()
  }

  return {
    want,
    retry,
    close,
    endRest: downloads.endRest,
    bufferOf: segment => decoded.get(segment.key),
    hasFailed: versionId => [...failures].some(key => isOfVersion(key, versionId)),
    heldBytes: () => [...decoded.values()].reduce((sum, buffer) => sum + decodedBytes(buffer.length), 0)
  }
}
