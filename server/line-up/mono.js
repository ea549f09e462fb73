import { seekArguments, stereoFilters } from '../audio/decode.js'
import { ffmpegOutput, inputArguments } from '../audio/ffmpeg.js'

// Unequal, so that nothing cancels when one side is inverted or the middle is taken out.
const DOWNMIX = 'pan=mono|c0=0.7*c0+0.3*c1'

/** Yields a probed file as mono floats at a sample rate, in buffers of any size. `lastFilter` works on that audio. */
export function decodeMono (source, rate, lastFilter, fromSeconds = 0) {
  const filters = [...stereoFilters(source), DOWNMIX, `aresample=${rate}:resampler=soxr`, lastFilter]
  return ffmpegOutput([...seekArguments(fromSeconds), ...inputArguments(source), '-map', '0:a:0', '-af', filters.join(), '-flush_packets', '0', '-f', 'f32le', 'pipe:1'])
}
