import { CHANNELS, PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from './audio-error.js'
import { stereoFilter } from './channels.js'
import { ffmpegOutput, inputArguments } from './ffmpeg.js'

export const FRAME_BYTES = CHANNELS * Float32Array.BYTES_PER_ELEMENT

/** Describes raw playback audio to ffmpeg, as an input or as an output. */
export const RAW_FORMAT = ['-f', 'f32le', '-ar', `${PLAYBACK_RATE}`, '-ac', `${CHANNELS}`]

const BLOCK_FRAMES = 16384
const RESAMPLE = `aresample=${PLAYBACK_RATE}:resampler=soxr:precision=28`
const STOP_AT_DAMAGE = ['-xerror', '-err_detect', 'crccheck+explode']

/** Plain samples have nothing to check, and ffmpeg takes the end of a streamed WAV for damage. */
export const damageChecks = source => source.codec.startsWith('pcm_') ? [] : STOP_AT_DAMAGE

/**
 * ffmpeg's arguments, up to the output, that read a probed file as stereo at the playback rate and at its own level.
 * `lastFilters` work on that audio.
 */
export function playbackArguments (source, lastFilters = []) {
  const { exactFrames } = source
  const filters = [
    'asetpts=N/SR/TB',
    exactFrames && `atrim=end_sample=${exactFrames}`,
    // Blocks larger than a file's own take a third less time to pass on.
    `asetnsamples=${BLOCK_FRAMES}:pad=0`,
    // In float before anything is summed or resampled, so that nothing clips.
    'aformat=sample_fmts=flt',
    stereoFilter(source),
    RESAMPLE,
    ...lastFilters
  ]
  return [...inputArguments(source), '-map', '0:a:0', '-af', filters.filter(Boolean).join(',')]
}

/** Yields a probed file as interleaved playback frames, in buffers of any size, no faster than they are taken. */
export async function * decode (source, { signal } = {}) {
  try {
    yield * ffmpegOutput([...damageChecks(source), ...playbackArguments(source), ...RAW_FORMAT, 'pipe:1'], { signal })
  } catch (cause) {
    throw cause.exitCode === undefined ? cause : new AudioError('is damaged or cut off', { cause })
  }
}
