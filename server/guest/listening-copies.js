import { randomUUID } from 'node:crypto'
import { setMaxListeners } from 'node:events'
import { statSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import path from 'node:path'
import pLimit from 'p-limit'
import { PLAYBACK_RATE, URGENCY } from '../../rules/media.js'
import { decode, rawFormat } from '../audio/decode.js'
import { inTurn, MAX_JOBS, startFfmpeg, unlessHung } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { windows } from '../audio/windows.js'
import { flushFile } from '../storage/flush.js'
import { createLoose, discardUnlessKept } from '../storage/loose-folders.js'
import { originalPath, versionDir, versionFolder } from '../storage/paths.js'

const FILE_NAME = 'guest.mp3'
const TURN_FRAMES = 5 * PLAYBACK_RATE

// Every browser plays MP3 and seeks a constant bit rate exactly. At lower rates LAME turns the level down.
const BYTES_PER_SECOND = 40_000
const ENCODER = ['-c:a', 'libmp3lame', '-b:a', `${8 * BYTES_PER_SECOND}`, '-compression_level', '5']

/** At a constant bit rate, the size tells. */
const isWhole = (file, version) => statSync(file, { throwIfNoEntry: false })?.size >= BYTES_PER_SECOND * version.frames / PLAYBACK_RATE

/** The encoder is fed a few seconds in each turn, and idles between them. */
async function encodeInTurns (source, file, claim) {
  const { signal } = claim
  const audio = windows(decode(source, { signal }), { frames: TURN_FRAMES })
  // Without -xerror, ffmpeg reports success on a full disk.
  const encoder = startFfmpeg(['-xerror', ...rawFormat(), '-i', 'pipe:0', ...ENCODER, `file:${file}`], { cancelSignal: signal, reject: false })

  /** Resolves to whether there is more to do. */
  async function feed () {
    const { done, value } = await audio.next()
    return !done && unlessHung(encoder, new Promise(resolve => encoder.stdin.write(value, error => resolve(!error))))
  }

  try {
    while (await inTurn(claim, feed));
    encoder.stdin.end()
    const result = await unlessHung(encoder)
    if (result.failed) throw result
  } finally {
    encoder.kill()
    await audio.return()
  }
}

async function makeCopy (data, version, file, claim) {
  const source = await inTurn(claim, () => probe(originalPath(data, version)))
  const folder = path.join(versionFolder(version.id), `guest-${randomUUID()}`)
  try {
    const unfinished = path.join(await createLoose(data, folder), FILE_NAME)
    await encodeInTurns(source, unfinished, claim)
    await flushFile(unfinished)
    if (!isWhole(unfinished, version)) throw new Error(`The guests' copy of version ${version.id} came out short.`)
    await rename(unfinished, file)
  } finally {
    await discardUnlessKept(data, folder)
  }
}

/** What guests hear: one file for each version, made when it is first played and deleted with it. */
export function createListeningCopies (data) {
  const stopping = new AbortController()
  const { signal } = stopping
  setMaxListeners(Infinity, signal)
  const underWay = new Map()
  /** Bounds the processes that each link keeps open. */
  const limits = new Map()

  function make (version, file, linkId) {
    if (!limits.has(linkId)) limits.set(linkId, pLimit(MAX_JOBS))
    const claim = { requester: linkId, urgency: URGENCY.waiting, signal }
    return limits.get(linkId)(makeCopy, data, version, file, claim).finally(() => underWay.delete(file))
  }

  return {
    /** The work is done in the link's turn. */
    async fileFor (version, linkId) {
      const file = path.join(versionDir(data, version.id), FILE_NAME)
      if (!underWay.has(file) && !isWhole(file, version)) underWay.set(file, make(version, file, linkId))
      await underWay.get(file)
      return file
    },
    async stop () {
      stopping.abort()
      await Promise.allSettled(underWay.values())
    }
  }
}
