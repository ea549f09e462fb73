import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rename } from 'node:fs/promises'
import path from 'node:path'
import { playbackArguments } from '../audio/decode.js'
import { runFfmpeg } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { flushFile } from '../storage/flush.js'
import { createLoose, discardUnlessKept } from '../storage/loose-folders.js'
import { originalPath, versionDir, versionFolder } from '../storage/paths.js'

const FILE_NAME = 'guest.mp3'

// Every browser plays MP3 and seeks a constant bit rate exactly. At lower rates LAME turns the level down.
const ENCODER = ['-c:a', 'libmp3lame', '-b:a', '320k', '-compression_level', '5', '-map_metadata', '-1']

async function encode (data, version, file, signal) {
  const folder = path.join(versionFolder(version.id), `guest-${randomUUID()}`)
  try {
    const unfinished = path.join(await createLoose(data, folder), FILE_NAME)
    const source = await probe(originalPath(data, version))
    await runFfmpeg([...playbackArguments(source), ...ENCODER, `file:${unfinished}`], { cancelSignal: signal })
    await flushFile(unfinished)
    await rename(unfinished, file)
  } finally {
    await discardUnlessKept(data, folder)
  }
}

/** What guests hear: one file for each version, made when it is first played and deleted with it. */
export function createListeningCopies (data) {
  const stopping = new AbortController()
  const underWay = new Map()

  return {
    async fileFor (version) {
      const file = path.join(versionDir(data, version.id), FILE_NAME)
      if (!underWay.has(file) && !existsSync(file)) {
        underWay.set(file, encode(data, version, file, stopping.signal).finally(() => underWay.delete(file)))
      }
      await underWay.get(file)
      return file
    },
    async stop () {
      stopping.abort()
      await Promise.allSettled(underWay.values())
    }
  }
}
