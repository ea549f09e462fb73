import path from 'node:path'
import pLimit from 'p-limit'
import { decode, FRAME_BYTES, RAW_FORMAT } from '../audio/decode.js'
import { MAX_JOBS, runFfmpeg } from '../audio/ffmpeg.js'
import { windows } from '../audio/windows.js'
import { countSegments, FORMATS, segmentName } from './formats.js'

const SMALLEST_BATCH = 4
const LARGEST_BATCH = 10

/**
 * Writes segments that overlap, each with an encoder of its own, and returns the frames that they cover.
 * One decoder runs from start to end, so the resampler never restarts and no frame can slip at a
 * join. Its output is dealt in batches to an encoder per core.
 */
export async function encodeBatches ({ source, version, layout, folder, signal, onSegment }) {
  const { segmentFrames, marginFrames } = layout
  const batchSize = chooseBatchSize(countSegments(version, layout))
  const batches = windows(decode(source, { signal }), { frames: batchSize * segmentFrames, marginFrames })
  const failure = new AbortController()
  const inTurn = pLimit(1)
  let dealt = 0
  let framesDone = 0

  // Asking for the next window overwrites this one, so encoders take turns to copy theirs out.
  const takeBatch = spare => inTurn(async () => {
    const { value: window } = await batches.next()
    if (!window) return null
    const buffer = spare ?? Buffer.allocUnsafe(window.length)
    return { first: batchSize * dealt++, audio: buffer.subarray(0, window.copy(buffer)) }
  })

  async function encodeUntilEmpty () {
    for (let batch; !failure.signal.aborted && (batch = await takeBatch(batch?.audio));) {
      const frames = await encodeBatch({ ...batch, layout, folder, signal, onSegment })
      framesDone += frames
    }
  }

  await Promise.all(Array.from({ length: MAX_JOBS }, () => encodeUntilEmpty().catch(error => failure.abort(error))))
  await batches.return()
  failure.signal.throwIfAborted()
  return framesDone
}

/** Starting ffmpeg costs as much as a few segments, and the largest batch sets the memory that any length needs. */
const chooseBatchSize = count => Math.min(Math.max(SMALLEST_BATCH, Math.ceil(count / MAX_JOBS)), LARGEST_BATCH)

async function encodeBatch ({ audio, first, layout, folder, signal, onSegment }) {
  const { segmentFrames, marginFrames, extension } = layout
  const frames = audio.length / FRAME_BYTES - 2 * marginFrames
  const offsets = Array.from({ length: countSegments({ frames }, layout) }, (_, offset) => offset)
  const files = offsets.map(offset => path.join(folder, segmentName(layout, first + offset)))

  const split = `asplit=${offsets.length}${offsets.map(offset => `[in${offset}]`).join('')}`
  const trims = offsets.map(offset => {
    const start = offset * segmentFrames
    const end = start + segmentFrames + 2 * marginFrames
    return `[in${offset}]atrim=start_sample=${start}:end_sample=${end},asetpts=N/SR/TB[out${offset}]`
  })
  const outputs = offsets.flatMap(offset => ['-map', `[out${offset}]`, ...FORMATS[extension].encoder, `file:${files[offset]}`])

  const graph = ['-filter_complex_threads', '1', '-filter_complex', [split, ...trims].join(';')]
  await runFfmpeg([...RAW_FORMAT, '-i', 'pipe:0', ...graph, ...outputs], { input: audio, cancelSignal: signal })
  for (const offset of offsets) await onSegment(first + offset)
  return frames
}
