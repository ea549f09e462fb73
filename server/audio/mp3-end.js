import { withBytes } from './read-bytes.js'

// ffmpeg takes padding and most kinds of tag after an MP3's last frame for damage, and counts them into its length.

const SEARCHED_BYTES = [2 ** 14, 2 ** 24]
const HEADER_BYTES = 4
// A tag's picture may hold what looks like a frame or two.
const FRAMES_IN_A_ROW = 3
const LOW_RATE_KBITS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160]

/** Layer III, by a header's second byte without its checksum bit. */
const MPEG_VERSIONS = {
  0xFA: { frames: 1152, rates: [44100, 48000, 32000], kbits: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320] },
  0xF2: { frames: 576, rates: [22050, 24000, 16000], kbits: LOW_RATE_KBITS },
  0xE2: { frames: 576, rates: [11025, 12000, 8000], kbits: LOW_RATE_KBITS }
}

/** Where an MP3's last frame ends, or null if nothing follows it. */
export function findMp3End ({ file, sampleRate }) {
  return withBytes(file, async ({ size, readLast }) => {
    for (const length of SEARCHED_BYTES) {
      const tail = await readLast(length)
      const end = lastRunEnd(tail, sampleRate)
      if (end !== null) return end < tail.length ? size - tail.length + end : null
    }
    return null
  })
}

function lastRunEnd (bytes, sampleRate) {
  for (let start = bytes.length - HEADER_BYTES; start >= 0; start--) {
    let end = start
    let count = 0
    for (let length; (length = frameBytes(bytes, end, sampleRate)); count++) end += length
    if (count >= FRAMES_IN_A_ROW) return end
  }
  return null
}

/** The length of the frame that starts here, or 0 if none does. */
function frameBytes (bytes, start, sampleRate) {
  const version = bytes[start] === 0xFF && MPEG_VERSIONS[bytes[start + 1] & 0xFE]
  if (!version) return 0
  const fields = bytes[start + 2]
  const [kbits, rate, padding] = [version.kbits[fields >> 4], version.rates[fields >> 2 & 3], fields >> 1 & 1]
  return kbits && rate === sampleRate ? Math.floor(version.frames * kbits * 1000 / 8 / rate) + padding : 0
}
