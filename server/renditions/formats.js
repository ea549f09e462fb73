import { PLAYBACK_RATE } from '../../rules/media.js'

export const SEGMENT_FRAMES = 2 * PLAYBACK_RATE

/**
 * `bytesPerSecond` and `headerBytes` (per segment) are upper estimates: what full-scale noise needs.
 * A dense mix needs `usualShare` of that.
 */
export const FORMATS = {
  ogg: {
    // A short last segment needs more than one page: ffmpeg, and so Chromium, loses 128 frames of a single one.
    encoder: ['-c:a', 'libvorbis', '-q:a', '8', '-page_duration', '100000'],
    marginFrames: 4096,
    bytesPerSecond: 62_000,
    headerBytes: 4500,
    usualShare: 0.55
  },
  flac: {
    encoder: ['-c:a', 'flac', '-sample_fmt', 's32', '-bits_per_raw_sample', '24'],
    marginFrames: 0,
    bytesPerSecond: 294_000,
    headerBytes: 1000,
    usualShare: 0.75
  },
  wav: {
    encoder: ['-c:a', 'pcm_f32le'],
    marginFrames: 0,
    bytesPerSecond: 384_000,
    headerBytes: 200,
    usualShare: 1
  }
}

/** FLAC would clip a version that passes full scale, so its High profile is float WAV. */
function extensionFor (version, profile) {
  if (profile === 'standard') return 'ogg'
  return version.peak > 1 ? 'wav' : 'flac'
}

export const countSegments = (version, { segmentFrames }) => Math.ceil(version.frames / segmentFrames)

export function layoutFor (version, profile) {
  const extension = extensionFor(version, profile)
  return { extension, segmentFrames: SEGMENT_FRAMES, marginFrames: FORMATS[extension].marginFrames }
}

export function estimateBytes (version, layout) {
  const { bytesPerSecond, headerBytes } = FORMATS[layout.extension]
  const count = countSegments(version, layout)
  const seconds = (version.frames + 2 * layout.marginFrames * count) / PLAYBACK_RATE
  return Math.ceil(seconds * bytesPerSecond + count * headerBytes)
}

export const usualBytes = (version, layout) => Math.round(estimateBytes(version, layout) * FORMATS[layout.extension].usualShare)
