import { stat } from 'node:fs/promises'
import path from 'node:path'
import { encodeBatches } from './encode-batches.js'
import { encodeStream } from './encode-stream.js'
import { countSegments, segmentName } from './formats.js'

const PROGRESS_STEP = 0.05

/** Writes a version's segments into a folder, and returns their size in bytes. */
export async function cutSegments ({ onProgress, ...job }) {
  const { version, layout, folder } = job
  let reported = 0

  function onFrames (frames) {
    if (frames / version.frames - reported < PROGRESS_STEP) return
    reported = frames / version.frames
    onProgress(reported)
  }

  const encode = layout.marginFrames > 0 ? encodeBatches : encodeStream
  const frames = await encode({ ...job, onFrames })
  if (frames !== version.frames) throw new Error(`The original decoded to ${frames} frames, not ${version.frames}.`)

  let bytes = 0
  for (let index = 0; index < countSegments(version, layout); index++) {
    bytes += (await stat(path.join(folder, segmentName(layout, index)))).size
  }
  return bytes
}
