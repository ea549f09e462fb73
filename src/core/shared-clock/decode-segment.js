import { decodedFrames, isWholeFile } from './segments.js'

/** Refuses audio that is too short: a cut-off FLAC decodes without error. Padding that a Vorbis decoder adds is never played. */
export async function decodeSegment (output, segment, encoded) {
  const buffer = await output.decode(encoded)
  if (!isWholeFile(segment) && buffer.length < decodedFrames(segment)) {
    throw new Error(`Segment ${segment.key} has ${buffer.length} frames, not ${decodedFrames(segment)}`)
  }
  return buffer
}
