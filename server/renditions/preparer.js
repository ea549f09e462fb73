import { URGENCY } from '../../rules/media.js'
import { notFound, Refusal } from '../http/refusal.js'
import { removeFolder, sweepAbandoned } from '../storage/loose-folders.js'
import { explainFailure, logFailure, preparingFailed } from './failures.js'
import { createJob } from './job.js'
import { findRendition, listQueue, recordFailure } from './queries.js'
import { findMissing, isIntact, renditionFolder } from './segment-files.js'

const MOST_ATTEMPTS = 3

/**
 * Keeps a job for each rendition that lacks segments. The queue is in the database and outlives a restart.
 * `work` is `{ rendition, version }` throughout.
 */
export function createPreparer (data, log) {
  const jobs = new Map()
  /** The song that each user asked about last. The rest of it goes ahead of the songs that they have left. */
  const currentSongs = new Map()
  let isStopping = false
  let resuming

  /** The job, with an `outcome` that resolves once all is cleared up: to a refusal, if it failed. */
  function jobFor (work, requester) {
    const { rendition: { id }, version: { songId } } = work
    if (isStopping) throw new Refusal(503, 'The server is stopping.')
    if (!jobs.has(id)) {
      const job = createJob(data, work, { requester, isCurrent: () => currentSongs.get(job.lastAsker) === songId })
      job.outcome = job.ended.then(error => error && fail(work, error)).finally(() => jobs.delete(id))
      jobs.set(id, job)
    }
    return Object.assign(jobs.get(id), { lastAsker: requester })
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
      }
    } catch (fault) {
      log.error(fault, 'Could not record a failed rendition')
    }
    return preparingFailed(message)
  }

  const takeOnQueue = requester => listQueue(data).filter(work => !jobs.has(work.rendition.id)).map(work => jobFor(work, requester))

  return {
    /** Clears up after a backend that was killed, and goes on with its queue. */
    resume () {
      resuming = sweepAbandoned(data)
        .then(() => isStopping || takeOnQueue(null).forEach(job => job.makeRest()))
        .catch(error => log.error(error, 'Could not work through the rendition queue'))
    },

    /** Starts on what a rendition lacks, at the segment `index` if there is one, and then on those queued with it. */
    begin (work, { requester, index }) {
      const { rendition, version } = work
      currentSongs.set(requester, version.songId)
      const isNew = !jobs.has(rendition.id)
      if (isNew && rendition.state === 'ready' && findMissing(data, work).size === 0) return

      const begun = [jobFor(work, requester), ...(isNew ? takeOnQueue(requester) : [])]
      const first = index === undefined ? Promise.resolve() : begun[0].make(index, { requester, urgency: URGENCY.switching })
      first.then(() => begun.forEach(job => job.makeRest()))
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
        const job = jobFor(work, claim.requester)
        job.markMissing(index)
        const isMade = await job.make(index, claim)
        job.makeRest()
        const refusal = !isMade && claim.isWanted() && await job.outcome
        if (refusal) throw refusal
      }
      return attempts > 0 ? performance.now() - start : 0
    },

    async stop () {
      isStopping = true
      for (const job of jobs.values()) job.stop()
      await Promise.all([resuming, ...[...jobs.values()].map(job => job.outcome)])
    }
  }
}
