import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { checkFfmpeg } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { transact } from '../database/index.js'
import { createLoose, discardUnlessKept, keep, sweepAbandoned } from '../storage/loose-folders.js'
import { originalPath, versionFolder } from '../storage/paths.js'
import { cutSegments } from './cut-segments.js'
import { nextInQueue, updateRendition } from './queries.js'

/**
 * Works through the queued renditions one at a time, so that the one a listener waits for is ready soonest. Apps poll
 * while they wait, so the song asked about last goes ahead of songs that have been left.
 * The queue is in the database and outlives a restart.
 */
export function createPreparer (data, log) {
  const stopping = new AbortController()
  const { signal } = stopping
  let working = Promise.resolve()
  let isDue = false
  let awaitedSongId = null

  async function drain () {
    isDue = false
    await sweepAbandoned(data)
    for (let job; !signal.aborted && (job = nextInQueue(data, awaitedSongId));) {
      await prepare(data, job, signal).catch(error => signal.aborted || fail(job, error))
    }
  }

  async function fail ({ rendition }, error) {
    const cause = await checkFfmpeg().then(() => error, lack => lack)
    const isStillWanted = updateRendition(data, rendition.id, { state: 'failed', bytes: 0, progress: 0, hasUnreportedFailure: true })
    if (isStillWanted) log.error(cause, `Could not prepare the ${rendition.profile} rendition of version ${rendition.versionId}`)
  }

  return {
    wake (songId = null) {
      awaitedSongId = songId
      if (isDue || signal.aborted) return
      isDue = true
      working = working.then(drain).catch(error => log.error(error, 'Could not work through the rendition queue'))
    },
    stop () {
      stopping.abort()
      return working
    }
  }
}

async function prepare (data, { rendition, version }, signal) {
  // A folder per attempt: encoders that outlive a killed backend cannot write into the next one.
  const folderName = `${rendition.profile}-${randomUUID()}`
  const folder = path.join(versionFolder(version.id), folderName)
  const update = fields => {
    if (!updateRendition(data, rendition.id, fields)) throw new Error('The version was deleted.')
  }

  try {
    const bytes = await cutSegments({
      folder: await createLoose(data, folder),
      source: await probe(originalPath(data, version)),
      version,
      layout: rendition,
      signal,
      onProgress: progress => update({ progress })
    })
    transact(data, () => {
      update({ state: 'ready', progress: 1, bytes, folder: folderName })
      keep(data, folder)
    })
  } finally {
    await discardUnlessKept(data, folder)
  }
}
