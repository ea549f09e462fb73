import { once, setMaxListeners } from 'node:events'
import pLimit from 'p-limit'
import { URGENCY } from '../../rules/media.js'
import { inTurn, MAX_JOBS } from '../audio/ffmpeg.js'
import { UNAWAITED } from '../jobs/turns.js'
import { originalPath } from '../storage/paths.js'
import { cutSegments } from './cut-segments.js'
import { countSegments } from './formats.js'
import { openOriginal } from './original.js'
import { recordSegments } from './queries.js'
import { findMissing, writeSegments } from './segment-files.js'

/** Segments in a batch. Starting ffmpeg costs as much as encoding two, and the longest batch sets the memory that is needed. */
const BATCH_LENGTHS = { [URGENCY.waiting]: 1, [URGENCY.playing]: 2, [URGENCY.switching]: 2, [URGENCY.prefetch]: 4, [UNAWAITED]: 10 }

/**
 * Makes the segments that a rendition lacks, in batches: those that are asked for in their asker's turn, and the rest,
 * from where the listener is, in the `requester`'s. It ends when none is lacking, at the first failure, or on `stop`.
 * `isCurrent` says whether the listener is still on this song.
 */
export function createPreparation (data, { rendition, version }, { requester, isCurrent }) {
  const total = countSegments(version, rendition)
  const missing = findMissing(data, { rendition, version })
  const batches = new Set()
  const oneAtATime = pLimit(1)
  const ending = new AbortController()
  const { signal } = ending
  setMaxListeners(Infinity, signal)
  let opening, original, workers, failure
  let place = 0

  function end (error) {
    if (!signal.aborted) failure = error
    ending.abort()
  }

  const batchesWith = index => [...batches].filter(({ first, count }) => index >= first && index < first + count)
  const isUnclaimed = index => missing.has(index) && batchesWith(index).length === 0

  async function keep (segments) {
    if (signal.aborted) return
    const made = segments.filter(({ index }) => missing.has(index))
    const rows = await writeSegments(data, rendition, made)
    recordSegments(data, rendition, rows, 1 - (missing.size - made.length) / total)
    for (const { index } of made) missing.delete(index)
    if (missing.size === 0) end()
  }

  async function cut (batch, urgency) {
    original = await (opening ??= openOriginal(originalPath(data, version), signal))
    const encoded = await cutSegments({ ...batch, original, version, layout: rendition, signal, isPressing: urgency <= URGENCY.playing })
    await oneAtATime(keep, encoded.map((audio, offset) => ({ index: batch.first + offset, audio })))
  }

  function startBatch (first, urgency) {
    let count = 1
    while (count < BATCH_LENGTHS[urgency] && isUnclaimed(first + count)) count += 1
    const batch = { first, count, urgency, done: cut({ first, count }, urgency).catch(end).finally(() => batches.delete(batch)) }
    batches.add(batch)
    return batch.done
  }

  /** A batch that is worth waiting for. Making a segment again is quicker than a long batch is, if it can be reached quickly. */
  function batchToAwait (index, urgency) {
    return batchesWith(index).find(batch => batch.urgency < UNAWAITED || urgency === URGENCY.prefetch || original?.canSeek === false)
  }

  function nextUnclaimed () {
    for (let step = 0; step < total; step++) {
      if (isUnclaimed((place + step) % total)) return (place + step) % total
    }
  }

  async function workOnRest () {
    const claim = { requester, signal, order: rendition.id, get urgency () { return isCurrent() ? UNAWAITED : UNAWAITED + 1 } }
    while (nextUnclaimed() !== undefined) {
      await inTurn(claim, () => nextUnclaimed() !== undefined && startBatch(nextUnclaimed(), UNAWAITED))
    }
  }

  return {
    /** Resolves to the failure, if there was one, once nothing more is being written. */
    ended: once(signal, 'abort').then(() => oneAtATime(() => failure)),

    /** Resolves to whether the segment has been made. `isWanted` is asked when its turn comes. */
    async make (index, { requester, urgency, isWanted = () => true }) {
      const needsBatch = () => missing.has(index) && !batchToAwait(index, urgency) && isWanted()
      if (urgency < URGENCY.prefetch) place = index
      if (needsBatch()) await inTurn({ requester, urgency, signal }, () => needsBatch() && startBatch(index, urgency)).catch(end)
      if (missing.has(index)) await batchToAwait(index, urgency)?.done
      return !missing.has(index)
    },

    makeRest () {
      // A backend that was killed may have left all the segments, but not the state.
      if (missing.size === 0) oneAtATime(keep, []).catch(end)
      workers ??= Promise.all(Array.from({ length: MAX_JOBS }, workOnRest)).catch(end).finally(() => { workers = null })
    },

    markMissing: index => missing.add(index),
    stop: () => end()
  }
}
