import { decodedFrames, isWholeFile } from './segments.js'

/** The phone decodes straight from the bytes without holding on to them, so they are kept from the collector here. */
const inUse = new Set()

/**
 * Decodes with the context's own method, and refuses audio that is too short: a cut-off FLAC decodes without error.
 * Padding that a Vorbis decoder leaves at the end is never played.
 */
export async function decodeSegment (context, segment, bytes) {
  // Browsers take away the buffer that they decode.
  const copy = bytes.slice(0)
  inUse.add(copy)

  try {
    const buffer = await context.decodeAudioData(copy)
    if (!isWholeFile(segment) && buffer.length < decodedFrames(segment)) {
      throw new Error(`Segment ${segment.key} has ${buffer.length} frames, not ${decodedFrames(segment)}`)
    }
    return buffer
  } finally {
    inUse.delete(copy)
  }
}
