// Songs whose samples are functions, cut into segments as the backend cuts them.

import { songExtent } from '../../../rules/song-time.js'
import { LSB, RATE, RULER_PERIOD, rulerMark, toFrames } from '../../support/recording-samples.js'

export const SEGMENT_FRAMES = 2 * RATE
export const RAMP = toFrames(0.01)
const FRAME_BYTES = 2 * Float32Array.BYTES_PER_ELEMENT
const MARGINS = { high: 0, standard: 4096 }

// A sound is `{ left, right }`, two functions of the frame.
export const ruler = label => ({ left: frame => (frame % RULER_PERIOD) * LSB, right: () => rulerMark(label) })

export const steady = (left, right = left) => ({ left: () => left, right: () => right })

export function sine (hertz, level, firstFrame = 0) {
  const wave = frame => level * Math.sin(2 * Math.PI * hertz * (firstFrame + frame) / RATE)
  return { left: wave, right: wave }
}

/** Starts and ends at zero, so that any step in the output is the player's. */
export function tapered ({ left, right }, seconds) {
  const level = frame => Math.min(1, frame / (4 * RAMP), (toFrames(seconds) - 1 - frame) / (4 * RAMP))
  return { left: frame => left(frame) * level(frame), right: frame => right(frame) * level(frame) }
}

export const rendition = (profile, frames) => ({
  profile,
  bytes: frames * (profile === 'high' ? 4 : 1),
  segments: { frames: SEGMENT_FRAMES, marginFrames: MARGINS[profile] }
})

/**
 * A whole song as a span. Version ids are the song's id and the label, as in `songB`.
 * @param {Object<string, {seconds?: number, offsetFrames?: number, left?: function, right?: function}>} versions By label; rulers by default.
 */
export function song (versions, { id = 'song', seconds = 60, profile = 'high' } = {}) {
  const lanes = Object.entries(versions).map(([label, version]) => {
    const { offsetFrames = 0 } = version
    const frames = toFrames(version.seconds ?? seconds)
    return { id: id + label, label, frames, offsetFrames, rendition: rendition(profile, frames), sound: { ...ruler(label), ...version } }
  })
  return { id, songId: id, ...songExtent(lanes), lanes }
}

/** A song with a ruler for each letter. */
export const rulers = (labels, options) => song(Object.fromEntries([...labels].map(label => [label, {}])), options)

export const moment = (seconds, label, spanId = 'song') => ({ spanId, ms: Math.round(seconds * 1000), versionId: label ? spanId + label : null })

/** What `clock.now()` gives there, in a version with no offset. */
export const heardAt = (seconds, label) => ({ ...moment(seconds, label), songId: 'song', songMs: seconds * 1000 })

function floatWavHeader (frames) {
  const header = Buffer.alloc(44)
  header.write('RIFF    WAVEfmt ')
  header.writeUInt32LE(header.length - 8 + frames * FRAME_BYTES, 4)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(3, 20)
  header.writeUInt16LE(2, 22)
  header.writeUInt32LE(RATE, 24)
  header.writeUInt32LE(RATE * FRAME_BYTES, 28)
  header.writeUInt16LE(FRAME_BYTES, 32)
  header.writeUInt16LE(32, 34)
  header.write('data', 36)
  header.writeUInt32LE(frames * FRAME_BYTES, 40)
  return header
}

/** A segment of a lane, margins included, as a float WAV file. */
export function cutSegment ({ frames, sound: { left, right } }, { start, end, marginFrames }) {
  const first = start - marginFrames
  const length = end + marginFrames - first
  const header = floatWavHeader(length)
  const file = new ArrayBuffer(header.length + length * FRAME_BYTES)
  const samples = new Float32Array(file, header.length)
  header.copy(new Uint8Array(file))

  for (let frame = Math.max(first, 0); frame < Math.min(first + length, frames); frame++) {
    samples[2 * (frame - first)] = left(frame)
    samples[2 * (frame - first) + 1] = right(frame)
  }
  return file
}
