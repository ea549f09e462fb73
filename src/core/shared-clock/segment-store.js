import { decodeSegment } from './decode-segment.js'
import { decodedBytes } from './frames.js'
import { isOfVersion } from './segments.js'
import { AHEAD, FETCHED_BUDGET_BYTES, NEAR, URGENT } from './wishlist.js'

/** A download starts only while fewer than this many are under way, so the line is never full of what can wait. */
const DOWNLOADS = { [URGENT]: Infinity, [NEAR]: 4, [AHEAD]: 2 }
const DECODES = { [URGENT]: Infinity, [NEAR]: 2, [AHEAD]: 1 }
const FIRST_REST_MS = 500
const LONGEST_REST_MS = 4000

/**
 * Fetches, decodes and forgets segments to match a wishlist.
 *
 * @param {function} options.fetchSegment `(segment, {signal, fresh})` gives an ArrayBuffer. An error marked
 *   `isTransient` is tried again by itself; any other fails the segment until `retry`.
 * @param {function} options.onChange Called when a segment has arrived or failed, to ask for a new wishlist.
 */
export function createSegmentStore ({ context, fetchSegment, onChange }) {
  const downloads = new Map()
  const fetched = new Map()
  const decodes = new Set()
  const decoded = new Map()
  const failures = new Set()
  // Versions of which the HTTP cache may hold a bad copy.
  const suspects = new Set()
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

  function fail ({ key }) {
    fetched.delete(key)
    failures.add(key)
  }

  async function download (segment) {
    const controller = new AbortController()
    const { signal } = controller
    downloads.set(segment.key, controller)

    try {
      const bytes = await fetchSegment(segment, { signal, fresh: suspects.has(segment.versionId) })
      if (signal.aborted) return
      fetched.set(segment.key, bytes)
      endRest()
    } catch (error) {
      if (signal.aborted) return
      if (error.isTransient) restAfterOutage()
      else fail(segment)
    }
    downloads.delete(segment.key)
    onChange()
  }

  async function decode (segment) {
    decodes.add(segment.key)
    try {
      decoded.set(segment.key, await decodeSegment(context, segment, fetched.get(segment.key)))
    } catch {
      fail(segment)
    }
    decodes.delete(segment.key)
    onChange()
  }

  function abortDownloads (isUnwanted) {
    for (const [key, controller] of downloads) {
      if (!isUnwanted(key)) continue
      controller.abort()
      downloads.delete(key)
    }
  }

  /** What has been fetched stays, oldest out first, until the budget is needed: people go back to what they just heard. */
  function forgetUnwanted (wishes) {
    abortDownloads(key => !wishes.has(key))
    for (const key of decoded.keys()) {
      if ((wishes.get(key)?.need ?? 'fetch') === 'fetch') decoded.delete(key)
    }
    for (const key of failures.keys()) if (!wishes.has(key)) failures.delete(key)

    let excess = [...fetched.values()].reduce((sum, bytes) => sum + bytes.byteLength, -FETCHED_BUDGET_BYTES)
    for (const [key, bytes] of fetched) {
      if (excess <= 0) break
      if (wishes.has(key)) continue
      fetched.delete(key)
      excess -= bytes.byteLength
    }
  }

  function want (wishes) {
    forgetUnwanted(wishes)
    const isResting = Date.now() < rest.until
    let isUserWaiting = false

    for (const [key, { segment, urgency, need }] of wishes) {
      if (need === 'keep' || decoded.has(key) || decodes.has(key) || failures.has(key)) continue

      if (fetched.has(key)) {
        if (need === 'decode' && decodes.size < DECODES[urgency]) decode(segment)
        continue
      }

      const hasTurn = urgency === URGENT || !isUserWaiting
      if (hasTurn && !isResting && !downloads.has(key) && downloads.size < DOWNLOADS[urgency]) download(segment)
      if (urgency === URGENT) isUserWaiting = true
    }
  }

  /** What was fetched ahead of a bad segment may be bad as well, so the whole version is fetched afresh. */
  function retry (versionId) {
    suspects.add(versionId)
    abortDownloads(key => isOfVersion(key, versionId))
    for (const held of [failures, fetched]) {
      for (const key of held.keys()) if (isOfVersion(key, versionId)) held.delete(key)
    }
    endRest()
  }

  function close () {
    want(new Map())
    fetched.clear()
    endRest()
  }

  return {
    want,
    retry,
    endRest,
    close,
    bufferOf: segment => decoded.get(segment.key),
    hasFailed: versionId => [...failures].some(key => isOfVersion(key, versionId)),
    heldBytes: () => [...decoded.values()].reduce((sum, buffer) => sum + decodedBytes(buffer.length), 0)
  }
}
