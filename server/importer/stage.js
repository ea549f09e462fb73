import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import prettyBytes from 'pretty-bytes'
import { AudioError } from '../audio/audio-error.js'
import { probe } from '../audio/probe.js'
import { createLoose } from '../storage/loose-folders.js'
import { originalPath, versionFolder } from '../storage/paths.js'
import { inspectAudio } from './inspect.js'
import { isSupported } from './scan.js'
import { joinSides } from './split-stereo.js'

const MAX_FILE_BYTES = 16_000_000_000
const READ_OPTIONS = { highWaterMark: 2 ** 18 }

/** Refuses what can be refused without reading the file. */
export async function checkFile (file) {
  if (!isSupported(file.name)) throw new AudioError('is in a format that is not imported; export it as WAV, AIFF or FLAC')
  const details = await stat(file.path).catch(rethrowAsUnreadable)
  if (!details.isFile()) throw new AudioError('is not a regular file')
  if (details.size === 0) throw new AudioError('is empty')
  if (details.size > MAX_FILE_BYTES) {
    throw new AudioError(`is ${prettyBytes(details.size)}, and the limit is ${prettyBytes(MAX_FILE_BYTES)}`)
  }
}

export async function hashFile (file) {
  const hash = createHash('sha256')
  await pipeline(createReadStream(file.path, READ_OPTIONS), hash).catch(rethrowAsUnreadable)
  return hash.digest('hex')
}

/**
 * Copies a file into a loose version folder, and inspects the copy, since that is what will be played.
 * Returns the version's own fields, with its `notices` and its probed `source`. `onProgress` also gets the version so far.
 */
export async function stageFile (data, file, id, onProgress) {
  await createLoose(data, versionFolder(id))
  const version = { id, sourceName: file.name, sourceHash: file.hash, offsetFrames: null }
  const copy = originalPath(data, version)
  await (file.sides ? joinSides(file.sides, copy) : copyWhole(file, copy))
  version.source = await probe(copy)
  return { ...version, bytes: (await stat(copy)).size, ...await inspectAudio(version.source, progress => onProgress(progress, version)) }
}

async function copyWhole (file, copy) {
  const output = createWriteStream(copy, { flush: true })
  await pipeline(createReadStream(file.path, READ_OPTIONS), output)
  if (output.bytesWritten !== file.bytes) throw new AudioError('is still being written')
}

function rethrowAsUnreadable (cause) {
  throw new AudioError(`cannot be read (${cause.code})`, { cause })
}
