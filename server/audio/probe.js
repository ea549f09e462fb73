import { AudioError } from './audio-error.js'
import { inputArguments, runFfprobe } from './ffmpeg.js'
import { findMp3End } from './mp3-end.js'

const FIRST_PACKET = ['-read_intervals', '%+#1']
const FIELDS = [
  'format=format_name',
  'format_tags=iTunSMPB',
  'stream=codec_name,sample_rate,channels,channel_layout,duration',
  'packet=pts',
  'packet_side_data'
].join(':')
const NO_LAYOUT = /^(unknown|\d+ channels)$/
// Edit lists count in steps as coarse as this.
const EDIT_LIST_STEP_SECONDS = 1 / 600

/**
 * @typedef {object} Source What a file's headers say about its first audio stream, at its own rate.
 * @property {string} file
 * @property {number | null} endByte Set where tags or padding after the audio must be kept from the decoder.
 * @property {string} container
 * @property {string} codec
 * @property {number} sampleRate
 * @property {number} channels
 * @property {string | null} layout Null if the file does not name its channels.
 * @property {number | null} statedFrames
 * @property {number} primingFrames The encoder's delay, which the decoder drops. 0 if it is not stated.
 * @property {number | null} exactFrames Set where the decoder would run on into the encoder's padding.
 */

/** @returns {Promise<Source>} */
export async function probe (file) {
  const source = await readHeaders({ file, endByte: null })
  const endByte = source.container === 'mp3' && await findMp3End(source)
  return endByte ? readHeaders({ file, endByte }) : source
}

async function readHeaders (input) {
  const { streams, format, packets } = await describe(input, [...FIRST_PACKET, '-show_entries', FIELDS])
  const [stream] = streams
  if (!stream?.channels) throw new AudioError('holds no audio')

  const sampleRate = Number(stream.sample_rate)
  const source = {
    ...input,
    container: format.format_name.split(',')[0],
    codec: stream.codec_name,
    sampleRate,
    channels: stream.channels,
    layout: NO_LAYOUT.test(stream.channel_layout ?? 'unknown') ? null : stream.channel_layout,
    statedFrames: Math.round(stream.duration * sampleRate) || null,
    primingFrames: packets[0]?.side_data_list?.find(data => data.skip_samples)?.skip_samples ?? 0,
    exactFrames: null
  }
  if (source.container !== 'mov' || source.codec !== 'aac') return source
  const exactFrames = readGaplessTag(format.tags?.iTunSMPB) ?? await readEditedLength(source)
  return { ...source, statedFrames: exactFrames, exactFrames }
}

/** Apple's encoders write hexadecimal fields: zero, priming, padding, and the real length. */
function readGaplessTag (tag = '') {
  const [, , , length] = tag.trim().split(/\s+/)
  return parseInt(length, 16) || null
}

/** The edit list's length is rounded. Where the track's own length agrees with it, that one is exact. */
async function readEditedLength (source) {
  const { sampleRate, statedFrames, primingFrames } = source
  const { streams: [track] } = await describe(source, ['-ignore_editlist', '1', '-show_entries', 'stream=duration'])
  const trackFrames = Math.round(track.duration * sampleRate) - primingFrames
  const agrees = Math.abs(trackFrames - statedFrames) <= sampleRate * EDIT_LIST_STEP_SECONDS
  return agrees ? trackFrames : statedFrames
}

async function describe (input, args) {
  try {
    return await runFfprobe(['-select_streams', 'a:0', ...args, ...inputArguments(input)])
  } catch (cause) {
    if (cause.exitCode === undefined) throw cause
    throw new AudioError('is damaged, cut off or not audio', { cause })
  }
}
