import { withBytes } from './read-bytes.js'

// ffmpeg finds where a file's samples start, but does not tell how many bytes of them a WAV states, or in which order.

// A tagger may have put a tag with a picture in front.
const SEARCHED_BYTES = 2 ** 24
const WAV_SIGNATURE = /(RIFF|RIFX|RF64|BW64)....WAVE/s
const SIGNATURE_BYTES = 12
const RF64_SIZE_AT = 28
const W64_HEADER_BYTES = 24
const CHUNK_HEADER_BYTES = 8
const CHUNK_OR_TAG = /^[A-Za-z_][\w ]{2}/
// A recorder that streams states the largest size. SoX, arecord and GStreamer state about 2 GiB.
const isPlaceholder = bytes => bytes === 0xFFFFFFFF || (bytes >= 0x7EFF0000 && bytes <= 0x80000000) || !Number.isSafeInteger(bytes)

const AS_STATED = { lacksEnd: false, isEmpty: false, strayBytes: 0 }

const statedByFrames = ({ statedSampleBytes }) => statedSampleBytes

const STATED_BYTES = {
  aiff: statedByFrames,
  caf: statedByFrames,
  w64: async ({ startByte }, { read }) => Number((await read(startByte - 8, 8)).readBigUInt64LE()) - W64_HEADER_BYTES,
  async wav (source, bytes) {
    const { 1: kind, index } = await findSignature(source, bytes)
    if (kind.endsWith('64')) return Number((await bytes.read(index + RF64_SIZE_AT, 8)).readBigUInt64LE())
    const size = await bytes.read(source.startByte - 4, 4)
    return kind === 'RIFX' ? size.readUInt32BE() : size.readUInt32LE()
  }
}

export const hasSampleChunk = source => source.container in STATED_BYTES

export const isBigEndianWav = input => withBytes(input.file, async bytes => (await findSignature(input, bytes))[1] === 'RIFX')

async function findSignature ({ startByte = SIGNATURE_BYTES }, { read }) {
  return (await read(0, Math.min(startByte, SEARCHED_BYTES))).toString('latin1').match(WAV_SIGNATURE) ?? { 1: 'RIFF' }
}

/**
 * How a probed file's samples lie in it. `strayBytes` follow them and are no chunk or tag,
 * as when a recorder stopped before it could update the header.
 */
export async function checkSampleChunk (source) {
  if (!hasSampleChunk(source)) return AS_STATED
  return withBytes(source.file, async bytes => {
    const length = await STATED_BYTES[source.container](source, bytes)
    if (length === null) return AS_STATED
    const after = bytes.size - source.startByte - length
    if (after < 0) return { ...AS_STATED, lacksEnd: !isPlaceholder(length) }

    const next = await bytes.read(bytes.size - after, CHUNK_HEADER_BYTES)
    // Not every writer pads a chunk to an even length.
    const isChunk = CHUNK_OR_TAG.test(next.toString('latin1').replace(/^\0/, ''))
    // With a size of 0, ffmpeg plays the rest of the file, which is right unless that is another chunk.
    if (length <= 0) return { ...AS_STATED, isEmpty: length === 0 && isChunk && next.readUInt32LE(4) <= after }
    return { ...AS_STATED, strayBytes: isChunk ? 0 : after }
  })
}
