import path from 'node:path'
import { flushFile } from '../storage/flush.js'
import { encodeBatches } from './encode-batches.js'
import { encodeStream } from './encode-stream.js'
import { countSegments, segmentName } from './formats.js'

const PROGRESS_STEPS = 20

/** Writes a version's segments into a folder, and returns their size in bytes. */
export async function cutSegments ({ onProgress, ...job }) {
  const { version, layout, folder } = job
  const count = countSegments(version, layout)
  const done = { count: 0, bytes: 0 }

  // A ready rendition is never made again, so it must outlast a power cut.
  async function onSegment (index) {
    const { size } = await flushFile(path.join(folder, segmentName(layout, index)))
    done.bytes += size
    done.count += 1
    if (done.count % Math.ceil(count / PROGRESS_STEPS) === 0) onProgress(done.count / count)
  }

  const encode = layout.marginFrames > 0 ? encodeBatches : encodeStream
  const frames = await encode({ ...job, onSegment })
  if (frames !== version.frames) throw new Error(`The original decoded to ${frames} frames, not ${version.frames}.`)
  return done.bytes
}
