import { PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from './audio-error.js'
import { inputArguments, startFfmpeg } from './ffmpeg.js'

export const CHANNELS = 2
export const FRAME_BYTES = CHANNELS * Float32Array.BYTES_PER_ELEMENT

/** Describes raw playback audio to ffmpeg, as an input or as an output. */
export const RAW_FORMAT = ['-f', 'f32le', '-ar', `${PLAYBACK_RATE}`, '-ac', `${CHANNELS}`]

const RESAMPLE = `aresample=${PLAYBACK_RATE}:resampler=soxr:precision=28`

/** ITU-R BS.775: front left and right at unity, the others at -3 dB on their side, no LFE. */
function foldDown (side) {
  const others = ['FC', `F${side}C`, `S${side}`, `B${side}`, 'BC', 'TC', 'TFC', `TF${side}`, 'TBC', `TB${side}`]
  return [`F${side}=F${side}`, ...others.map(channel => `${Math.SQRT1_2}*${channel}`)].join('+')
}

function toStereo (channels) {
  // ffmpeg's own conversion would lower mono by 3 dB.
  if (channels === 1) return 'pan=stereo|c0=c0|c1=c0'
  if (channels === CHANNELS) return 'pan=stereo|c0=c0|c1=c1'
  return `pan=stereo|${foldDown('L')}|${foldDown('R')}`
}

/** ffmpeg's arguments, up to the output, that read a probed file as stereo at the playback rate and at its own level. */
export function playbackArguments ({ file, channels, exactFrames }) {
  const filters = [
    'asetpts=N/SR/TB',
    exactFrames && `atrim=end_sample=${exactFrames}`,
    // In float before anything is summed or resampled, so that nothing clips.
    'aformat=sample_fmts=flt',
    toStereo(channels),
    RESAMPLE
  ]
  return [...inputArguments(file), '-map', '0:a:0', '-af', filters.filter(Boolean).join(',')]
}

/** Yields a probed file as interleaved playback frames, in buffers of any size, no faster than they are taken. */
export async function * decode (source, { signal } = {}) {
  const strict = ['-xerror', '-err_detect', 'crccheck+explode']
  const args = [...strict, ...playbackArguments(source), ...RAW_FORMAT, 'pipe:1']
  const decoder = startFfmpeg(args, { cancelSignal: signal, reject: false })
  try {
    yield * decoder.stdout
    const result = await decoder
    if (result.exitCode === undefined) throw result
    if (result.failed) throw new AudioError('is damaged or cut off', { cause: result })
  } finally {
    decoder.kill()
  }
}
