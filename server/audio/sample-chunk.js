import { withBytes } from './read-bytes.js'

// ffmpeg plays whatever lies where a WAV or AIFF says its samples are, so the file's own records are read here.

const FILE_HEADER_BYTES = 12
const CHUNK_HEADER_BYTES = 8
const ID3 = { headerBytes: 10, sizeAt: 6 }
const DS64_DATA_SIZE_AT = 16
const MOST_CHUNKS = 1000
const CHUNK_OR_TAG = /^[A-Za-z_][\w ]{2}/
// What recorders write when they stream, and RF64 when the size is in its ds64 chunk.
const UNKNOWN_SIZE = 0xFFFFFFFF
// SoX, arecord and GStreamer write a size of about 2 GiB instead.
const isPlaceholder = bytes => bytes >= 0x7FFF0000 && bytes <= 0x80000000

const AS_STATED = { lacksEnd: false, isEmpty: false, strayBytes: 0 }

export const hasChunks = source => ['wav', 'aiff'].includes(source.container)

/**
 * How a probed WAV's or AIFF's samples lie in the file. `strayBytes` follow them and are no chunk or tag,
 * as when a recorder stopped before it could update the header.
 */
export async function checkSampleChunk (source) {
  if (!hasChunks(source)) return AS_STATED
  return withBytes(source.file, async bytes => {
    const chunks = await readChunks(bytes)
    const samples = chunks.find(({ name }) => name === 'data' || name === 'SSND')
    if (!samples) return AS_STATED

    const length = samples.length === UNKNOWN_SIZE ? chunks.find(({ name }) => name === 'ds64')?.longLength : samples.length
    if (!length) return { ...AS_STATED, isEmpty: length === 0 && chunks.at(-1).end === bytes.size }
    const end = samples.start + length
    if (end > bytes.size) return { ...AS_STATED, lacksEnd: !isPlaceholder(length) }
    // Not every writer pads a chunk to an even length.
    const next = (await bytes.read(end, CHUNK_HEADER_BYTES)).toString('latin1').replace(/^\0/, '')
    return { ...AS_STATED, strayBytes: CHUNK_OR_TAG.test(next) ? 0 : bytes.size - end }
  })
}

async function readChunks ({ size, read }) {
  const fileStart = id3Bytes(await read(0, ID3.headerBytes))
  const isBigEndian = ['FORM', 'RIFX'].includes(String(await read(fileStart, 4)))
  const chunks = []
  for (let position = fileStart + FILE_HEADER_BYTES; chunks.length < MOST_CHUNKS && position < size; position = chunks.at(-1).end) {
    const header = await read(position, DS64_DATA_SIZE_AT + BigUint64Array.BYTES_PER_ELEMENT)
    const name = header.toString('latin1', 0, 4)
    const length = isBigEndian ? header.readUInt32BE(4) : header.readUInt32LE(4)
    const start = position + CHUNK_HEADER_BYTES
    chunks.push({ name, start, length, end: start + length + length % 2, longLength: Number(header.readBigUInt64LE(DS64_DATA_SIZE_AT)) })
  }
  return chunks
}

/** Some taggers put an ID3v2 tag in front of any file. Its size has seven bits to a byte. */
function id3Bytes (header) {
  if (header.toString('latin1', 0, 3) !== 'ID3') return 0
  return ID3.headerBytes + header.subarray(ID3.sizeAt).reduce((size, byte) => size * 128 + byte, 0)
}
