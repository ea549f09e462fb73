import { PLAYBACK_RATE } from '../../rules/media.js'
import { withBytes } from './read-bytes.js'
import { checkSampleChunk, hasSampleChunk } from './sample-chunk.js'

const OGG = { longestPage: 65307, headerBytes: 27, flagsAt: 5, segmentCountAt: 26, lastPageFlag: 4 }

// An MP3's stated length includes its encoder's delay and padding.
const MP3_SLACK_FRAMES = 3 * 1152
const SLACK_SECONDS = 0.001

/** Whether a probed file, which decoded to `frames` at the playback rate, ends before its headers say it should. */
export async function isCutOff (source, frames) {
  // ffmpeg reads a shortened file of these kinds as a shorter whole one.
  if (hasSampleChunk(source)) return (await checkSampleChunk(source)).lacksEnd
  if (source.container === 'ogg') return withBytes(source.file, lacksLastPage)
  return isShorterThanStated(source, frames)
}

/** Without the encoder's header, an MP3's start is unknown and its length is only a guess from its size. */
export const isBareMp3 = source => source.container === 'mp3' && source.primingFrames === 0

function isShorterThanStated (source, frames) {
  if (source.statedFrames === null || isBareMp3(source)) return false
  const slackFrames = source.container === 'mp3' ? MP3_SLACK_FRAMES : 0
  return frames / PLAYBACK_RATE < (source.statedFrames - slackFrames) / source.sampleRate - SLACK_SECONDS
}

async function lacksLastPage ({ readLast }) {
  const tail = await readLast(OGG.longestPage)
  for (let page = tail.indexOf('OggS'); page >= 0; page = tail.indexOf('OggS', page + 1)) {
    const sizesAt = page + OGG.headerBytes
    const sizes = tail.subarray(sizesAt, sizesAt + tail[page + OGG.segmentCountAt])
    const end = sizes.reduce((sum, size) => sum + size, sizesAt + tail[page + OGG.segmentCountAt])
    if (tail[page + OGG.flagsAt] & OGG.lastPageFlag && end <= tail.length) return false
  }
  return true
}
