import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { PLAYBACK_RATE } from '../../rules/media.js'
import { damageChecks, playbackArguments } from '../audio/decode.js'
import { inJobSlot, startFfmpeg } from '../audio/ffmpeg.js'
import { FORMATS, segmentName } from './formats.js'

// Files can only be cut between blocks, so this divides a segment. FLAC's streamable subset allows 4608 at most.
const BLOCK_FRAMES = 4000
// Timed by counting frames, since the resampler's own times are rounded.
const WHOLE_BLOCKS = ['aformat=sample_fmts=flt', `asetnsamples=${BLOCK_FRAMES}:pad=0`, `asettb=1/${PLAYBACK_RATE}`, 'asetpts=N']
const LIST_SEGMENTS = ['-segment_list', 'pipe:1', '-segment_list_type', 'csv']
const FLAC_PIECES = ['-frame_size', `${BLOCK_FRAMES}`, '-segment_format_options', 'metadata_header_padding=0']
const FLAC_STREAM_INFO_END = 42

/**
 * Writes lossless segments with one encoder, whose output is cut into files, and returns the frames that they cover.
 * Setting up a FLAC encoder takes 7 MB, and longer than encoding a segment does.
 */
export async function encodeStream ({ source, layout, folder, signal, onSegment }) {
  const isFlac = layout.extension === 'flac'
  const args = [
    ...damageChecks(source), ...playbackArguments(source, WHOLE_BLOCKS), '-map_metadata', '-1',
    ...FORMATS[layout.extension].encoder, ...(isFlac ? FLAC_PIECES : []),
    '-f', 'segment', '-segment_time', `${layout.segmentFrames / PLAYBACK_RATE}`, ...LIST_SEGMENTS, segmentName(layout, '%d')
  ]
  let count = 0
  let frames = 0

  await inJobSlot(async () => {
    const encoder = startFfmpeg(args, { cwd: folder, cancelSignal: signal, reject: false })
    try {
      for await (const line of createInterface(encoder.stdout)) {
        if (frames !== count * layout.segmentFrames) throw new Error(`Segment ${count} starts at frame ${frames}.`)
        const [, , endSeconds] = line.split(',')
        frames = Math.round(endSeconds * PLAYBACK_RATE)
        await onSegment(count++)
      }
      const result = await encoder
      if (result.failed) throw result
    } finally {
      encoder.kill()
    }
  })
  if (isFlac) await copyStreamInfo(...[0, count - 1].map(index => path.join(folder, segmentName(layout, index))))
  return frames
}

/** The encoder ends by stating the whole stream's length and checksum in the last file. The first states neither. */
async function copyStreamInfo (first, last) {
  await writeFile(last, (await readFile(first)).subarray(0, FLAC_STREAM_INFO_END), { flag: 'r+', flush: true })
}
