import { PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from '../audio/audio-error.js'
import { FRAME_BYTES } from '../audio/decode.js'
import { collectOutputs, FIRST_OUTPUT } from '../audio/ffmpeg.js'
import { FORMATS } from './formats.js'
import { planBatch } from './batch-graph.js'

// Files can only be cut between blocks, so this divides a segment. FLAC's streamable subset allows 4608 at most.
const BLOCK_FRAMES = 4000
// Timed by counting frames, since the resampler's own times are rounded.
const RETIME = `asettb=1/${PLAYBACK_RATE},asetpts=N`
const NO_TAGS = ['-map_metadata', '-1', '-map_chapters', '-1']
const FLAC_PIECES = ['-frame_size', `${BLOCK_FRAMES}`, '-segment_format_options', 'metadata_header_padding=0']
// It comes only if the original held all the frames before it.
const LAST_FRAME = ['-map', '[last]', '-f', 'f32le', `pipe:${FIRST_OUTPUT}`]
const FIRST_SEGMENT = FIRST_OUTPUT + 1

/** Segments that overlap each need an encoder of their own. */
function encodeEach ({ extension, segmentFrames, marginFrames }, count) {
  const offsets = Array.from({ length: count }, (_, offset) => offset)
  const trims = offsets.map(offset => {
    const start = offset * segmentFrames
    return `[in${offset}]atrim=start_sample=${start}:end_sample=${start + segmentFrames + 2 * marginFrames},${RETIME}[out${offset}]`
  })
  return {
    graph: [`asplit=${count}${offsets.map(offset => `[in${offset}]`).join('')}`, ...trims].join(';'),
    outputs: offsets.flatMap(offset =>
      ['-map', `[out${offset}]`, ...NO_TAGS, ...FORMATS[extension].encoder, '-f', extension, `pipe:${FIRST_SEGMENT + offset}`])
  }
}

/** One encoder's output is cut up, since setting up a FLAC encoder takes 7 MB, and longer than encoding a segment does. */
function encodeOnce ({ extension, segmentFrames }) {
  return {
    graph: `asetnsamples=${BLOCK_FRAMES}:pad=0,${RETIME}[out]`,
    outputs: [
      '-map', '[out]', ...NO_TAGS, ...FORMATS[extension].encoder, ...(extension === 'flac' ? FLAC_PIECES : []),
      '-f', 'segment', '-segment_format', extension, '-segment_time', `${segmentFrames / PLAYBACK_RATE}`,
      '-segment_start_number', `${FIRST_SEGMENT}`, 'pipe:%d'
    ]
  }
}

/** In a pipe, ffmpeg cannot go back to state the sizes of a WAV and of its samples. Each stands just before what it counts. */
function stateWavSizes (wav, frames) {
  for (const size of [wav.length - 8, frames * FRAME_BYTES]) wav.writeUInt32LE(size, wav.length - size - 4)
}

/**
 * Encodes `count` segments from the `first` with one ffmpeg process, and returns their bytes.
 * They come through pipes, because ffmpeg reports success for files that a full disk has cut short.
 */
export async function cutSegments ({ original, version, layout, first, count, ...options }) {
  const { segmentFrames, marginFrames } = layout
  const from = first * segmentFrames - marginFrames
  const to = Math.min((first + count) * segmentFrames, version.frames) + marginFrames
  const { args, input, graph, frames } = await planBatch(original, version, { from, to })
  const encoding = (marginFrames > 0 ? encodeEach : encodeOnce)(layout, count)

  const wholeGraph = `${graph},${RETIME},asplit[all][batch];[all]atrim=start_sample=${frames - 1}[last];[batch]atrim=end_sample=${to - from},${encoding.graph}`
  const filters = ['-filter_complex_threads', '1', '-filter_complex', wholeGraph]
  // One pipe is spare: FLAC ends with an empty packet, which after a whole segment begins another.
  const [lastFrame, ...outputs] = await collectOutputs([...args, ...filters, ...LAST_FRAME, ...encoding.outputs], { ...options, input, count: count + 2 })
  const segments = outputs.slice(0, count)
  if (lastFrame.length === 0) throw new AudioError('is shorter than when it was imported')

  if (layout.extension === 'wav') segments.forEach((wav, offset) => stateWavSizes(wav, Math.min(segmentFrames, to - from - offset * segmentFrames)))
  return segments
}
