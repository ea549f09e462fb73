import { open } from 'node:fs/promises'
import { PLAYBACK_RATE } from '../../rules/media.js'

// ffmpeg reads a shortened WAV, AIFF or Ogg file as a shorter whole one, so their own records are read here.

const FILE_HEADER_BYTES = 12
const CHUNK_HEADER_BYTES = 8
const DS64_DATA_SIZE_AT = 16
const MOST_CHUNKS = 1000
// What recorders write when they stream, and RF64 when the size is in its ds64 chunk.
const UNKNOWN_SIZE = 0xFFFFFFFF

const OGG = { longestPage: 65307, headerBytes: 27, flagsAt: 5, segmentCountAt: 26, lastPageFlag: 4 }

// An MP3's stated length includes its encoder's delay and padding.
const MP3_SLACK_FRAMES = 3 * 1152
const SLACK_SECONDS = 0.001

const STRUCTURE_CHECKS = { wav: lacksSampleData, aiff: lacksSampleData, ogg: lacksLastPage }

/** Whether a probed file, which decoded to `frames` at the playback rate, ends before its headers say it should. */
export async function isCutOff (source, frames) {
  const check = STRUCTURE_CHECKS[source.container]
  if (!check) return isShorterThanStated(source, frames)
  const handle = await open(source.file)
  try {
    const { size } = await handle.stat()
    const read = async (position, length) => (await handle.read(Buffer.alloc(length), 0, length, position)).buffer
    return await check(read, size)
  } finally {
    await handle.close()
  }
}

/** Without the encoder's header, an MP3's start is unknown and its length is only a guess from its size. */
export const isBareMp3 = source => source.container === 'mp3' && source.primingFrames === 0

function isShorterThanStated (source, frames) {
  if (source.statedFrames === null || isBareMp3(source)) return false
  const slackFrames = source.container === 'mp3' ? MP3_SLACK_FRAMES : 0
  return frames / PLAYBACK_RATE < (source.statedFrames - slackFrames) / source.sampleRate - SLACK_SECONDS
}

async function lacksSampleData (read, fileBytes) {
  const isBigEndian = ['FORM', 'RIFX'].includes(String(await read(0, 4)))
  let position = FILE_HEADER_BYTES
  let longDataBytes = 0
  for (let count = 0; count < MOST_CHUNKS && position < fileBytes; count++) {
    const chunk = await read(position, DS64_DATA_SIZE_AT + BigUint64Array.BYTES_PER_ELEMENT)
    const name = chunk.toString('latin1', 0, 4)
    const bytes = isBigEndian ? chunk.readUInt32BE(4) : chunk.readUInt32LE(4)
    position += CHUNK_HEADER_BYTES
    if (name === 'ds64') longDataBytes = Number(chunk.readBigUInt64LE(DS64_DATA_SIZE_AT))
    if (name === 'data' || name === 'SSND') return position + (bytes === UNKNOWN_SIZE ? longDataBytes : bytes) > fileBytes
    position += bytes + bytes % 2
  }
  return false
}

async function lacksLastPage (read, fileBytes) {
  const length = Math.min(fileBytes, OGG.longestPage)
  const tail = await read(fileBytes - length, length)
  for (let page = tail.indexOf('OggS'); page >= 0; page = tail.indexOf('OggS', page + 1)) {
    const sizesAt = page + OGG.headerBytes
    const sizes = tail.subarray(sizesAt, sizesAt + tail[page + OGG.segmentCountAt])
    const end = sizes.reduce((sum, size) => sum + size, sizesAt + tail[page + OGG.segmentCountAt])
    if (tail[page + OGG.flagsAt] & OGG.lastPageFlag && end <= length) return false
  }
  return true
}
