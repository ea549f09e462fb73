import { CHANNELS, PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from './audio-error.js'
import { stereoFilter } from './channels.js'
import { ffmpegOutput, inputArguments } from './ffmpeg.js'

export const FRAME_BYTES = CHANNELS * Float32Array.BYTES_PER_ELEMENT
export const RESAMPLE = `aresample=${PLAYBACK_RATE}:resampler=soxr:precision=28`

const BLOCK_FRAMES = 16384
const STOP_AT_DAMAGE = ['-xerror', '-err_detect', 'crccheck+explode']

/** Describes raw stereo audio to ffmpeg, as an input or as an output. */
export const rawFormat = (rate = PLAYBACK_RATE) => ['-f', 'f32le', '-ar', `${rate}`, '-ac', `${CHANNELS}`]

/** Plain samples have nothing to check, and ffmpeg takes the end of a streamed WAV for damage. */
export const damageChecks = source => source.codec.startsWith('pcm_') ? [] : STOP_AT_DAMAGE

/** The filters that give a probed file, or its first `frames`, as stereo at its own rate and level. */
export function stereoFilters (source, frames = source.exactFrames) {
  return [
    'asetpts=N/SR/TB',
    ...(frames ? [`atrim=end_sample=${frames}`] : []),
    // Blocks larger than a file's own take a third less time to pass on.
    `asetnsamples=${BLOCK_FRAMES}:pad=0`,
    // In float before anything is summed or resampled, so that nothing clips.
    'aformat=sample_fmts=flt',
    stereoFilter(source)
  ]
}

/** ffmpeg's arguments, up to the output, that read a probed file as stereo: at the playback rate, unless `atOwnRate`. */
export function playbackArguments (source, { atOwnRate = false } = {}) {
  const filters = [...stereoFilters(source), ...(atOwnRate ? [] : [RESAMPLE])]
  return [...inputArguments(source), '-map', '0:a:0', '-af', filters.join(',')]
}

/** Yields a probed file as interleaved frames, in buffers of any size, no faster than they are taken. */
export async function * decode (source, { signal, atOwnRate = false } = {}) {
  const output = [...rawFormat(atOwnRate ? source.sampleRate : PLAYBACK_RATE), 'pipe:1']
  try {
    yield * ffmpegOutput([...damageChecks(source), ...playbackArguments(source, { atOwnRate }), ...output], { signal })
  } catch (cause) {
    throw cause.exitCode === undefined ? cause : new AudioError('is damaged or cut off', { cause })
  }
}

const LOSSLESS = /^(pcm_.+|flac|alac)$/

/** A lossy decoder gives other samples after a seek, and in some containers lands on another frame. */
export const seeksExactly = source => LOSSLESS.test(source.codec) && source.container !== 'ogg' && !source.misstatesByteRate && !source.exactFrames

export const seekArguments = seconds => seconds > 0 ? ['-ss', `${seconds}`] : []
