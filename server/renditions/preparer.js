import { URGENCY } from '../../rules/media.js'
import { notFound, Refusal } from '../http/refusal.js'
import { removeFolder, sweepAbandoned } from '../storage/loose-folders.js'
import { explainFailure, logFailure, preparingFailed } from './failures.js'
import { createPreparation } from './preparation.js'
import { dropUnreportedFailures, findRendition, listQueue, recordFailure } from './queries.js'
import { findMissing, isIntact, renditionFolder } from './segment-files.js'

const MOST_ATTEMPTS = 3

/** A failure that no poll has come for by then is not reported, since its cause may have passed. */
export const FAILURE_KEPT_MS = 15_000

/**
 * Keeps a preparation for each rendition that lacks segments. The queue is in the database and outlives a restart.
 * `work` is `{ rendition, version }` throughout.
 */
export function createPreparer (data, log) {
  const underWay = new Map()
  /** The song that each user asked about last. The rest of it goes ahead of the songs that they have left. */
  const currentSongs = new Map()
  let isStopping = false
  let resuming

  /** The preparation, with an `outcome` that resolves once all is cleared up: to a refusal, if it failed. */
  function preparationFor (work, requester) {
    const { rendition: { id }, version: { songId } } = work
    if (isStopping) throw new Refusal(503, 'The server is stopping.')
    if (!underWay.has(id)) {
      const preparation = createPreparation(data, work, { requester, isCurrent: () => currentSongs.get(preparation.lastAsker) === songId })
      preparation.outcome = preparation.ended.then(error => error && fail(work, error)).finally(() => underWay.delete(id))
      underWay.set(id, preparation)
    }
    return Object.assign(underWay.get(id), { lastAsker: requester })
  }

  /** A rendition that was ready keeps what it has. One that never was gives its space back. */
  async function fail ({ rendition, version }, error) {
    const message = explainFailure(data, version, error)
    try {
      const current = findRendition(data, version.id, rendition.profile)
      if (!current) return notFound(`Version ${version.label} has been deleted.`)
      await logFailure(log, error, `the ${rendition.profile} rendition of version ${version.id}`)
      if (current.state === 'preparing') {
        await removeFolder(data, renditionFolder(rendition))
        recordFailure(data, rendition, message)
        setTimeout(() => forgetFailures(rendition), FAILURE_KEPT_MS).unref()
      }
    } catch (fault) {
      log.error(fault, 'Could not record a failed rendition')
    }
    return preparingFailed(message)
  }

  function forgetFailures (rendition) {
    try {
      if (!isStopping) dropUnreportedFailures(data, rendition)
    } catch (error) {
      log.error(error, 'Could not forget a failed rendition')
    }
  }

  const takeOnQueue = requester => listQueue(data).filter(work => !underWay.has(work.rendition.id)).map(work => preparationFor(work, requester))

  return {
    /** Clears up after a backend that was killed, and goes on with its queue. */
    resume () {
      forgetFailures()
      resuming = sweepAbandoned(data)
        .then(() => isStopping || takeOnQueue(null).forEach(preparation => preparation.makeRest()))
        .catch(error => log.error(error, 'Could not work through the rendition queue'))
    },

    /** Starts on what a rendition lacks, at the segment `index` if there is one, and then on those queued with it. */
    begin (work, { requester, index }) {
      const { rendition, version } = work
      // Apps ask for the audible version first.
      const urgency = currentSongs.get(requester) === version.songId ? URGENCY.switching : URGENCY.waiting
      currentSongs.set(requester, version.songId)
      const isNew = !underWay.has(rendition.id)
      if (isNew && rendition.state === 'ready' && findMissing(data, work).size === 0) return

      const begun = [preparationFor(work, requester), ...(isNew ? takeOnQueue(requester) : [])]
      const first = index === undefined ? Promise.resolve() : begun[0].make(index, { requester, urgency })
      first.then(() => begun.forEach(preparation => preparation.makeRest()))
    },

    /**
     * Resolves once a segment is on the disk and intact, or is no longer wanted, to the milliseconds that it waited.
     * @param {{ requester: string, urgency: number, isWanted: () => boolean }} claim
     */
    async awaitSegment (work, index, claim) {
      const start = performance.now()
      let attempts = 0
      currentSongs.set(claim.requester, work.version.songId)
      while (claim.isWanted() && !await isIntact(data, work.rendition, index)) {
        if (++attempts > MOST_ATTEMPTS) throw new Error('A segment did not read back as it was written.')
        const preparation = preparationFor(work, claim.requester)
        preparation.markMissing(index)
        const isMade = await preparation.make(index, claim)
        preparation.makeRest()
        const refusal = !isMade && claim.isWanted() && await preparation.outcome
        if (refusal) throw refusal
      }
      return attempts > 0 ? performance.now() - start : 0
    },

    async stop () {
      isStopping = true
      for (const preparation of underWay.values()) preparation.stop()
      await Promise.all([resuming, ...[...underWay.values()].map(preparation => preparation.outcome)])
    }
  }
}
