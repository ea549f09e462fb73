import { AudioError } from './audio-error.js'
import { inputArguments, runFfprobe } from './ffmpeg.js'
import { findMp3End } from './mp3-end.js'
import { isBigEndianWav } from './sample-chunk.js'
import { oddLayout, readSampleLayout } from './sample-layout.js'

const FIRST_PACKET = ['-read_intervals', '%+#1']
const FIELDS = [
  'format=format_name',
  'format_tags=iTunSMPB',
  'stream=codec_name,sample_rate,channels,channel_layout,duration,nb_frames,bit_rate,bits_per_sample',
  'packet=pos',
  'packet_side_data'
].join(':')
const NO_LAYOUT = /^(unknown|\d+ channels)$/
// Edit lists count in steps as coarse as this.
const EDIT_LIST_STEP_SECONDS = 1 / 600

/**
 * @typedef {object} Source What a file's headers say about its first audio stream, at its own rate.
 * @property {string} file
 * @property {number} startByte Where the audio starts.
 * @property {number | null} endByte Set where tags or padding after the audio must be kept from the decoder.
 * @property {string} container
 * @property {string} codec
 * @property {string} [decoder] Set where ffmpeg would choose the wrong one.
 * @property {number} sampleRate
 * @property {number} channels
 * @property {string | null} layout Null if the file does not name its channels.
 * @property {number | null} statedFrames
 * @property {number | null} statedSampleBytes Where the header counts plain samples.
 * @property {boolean} misstatesByteRate Whether plain samples come faster or slower than the header says, which misleads a seek.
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
  if (!stream?.channels || packets.length === 0) throw new AudioError('holds no audio')

  const sampleRate = Number(stream.sample_rate)
  const source = {
    ...input,
    startByte: Number(packets[0].pos),
    container: format.format_name.split(',')[0],
    codec: stream.codec_name,
    sampleRate,
    channels: stream.channels,
    layout: NO_LAYOUT.test(stream.channel_layout ?? 'unknown') ? null : stream.channel_layout,
    statedFrames: Math.round(stream.duration * sampleRate) || null,
    primingFrames: packets[0].side_data_list?.find(data => data.skip_samples)?.skip_samples ?? 0,
    exactFrames: null
  }
  // Only a WAV's extensible header, which also names the channels, can state padded samples.
  const mayBePadded = source.container !== 'wav' || source.layout !== null
  Object.assign(source, readSampleLayout(stream, { isBigEndian: source.container === 'wav' && await isBigEndianWav(source), mayBePadded }))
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
    if (await isBigEndianWav(input).catch(() => false)) throw oddLayout({ cause })
    throw new AudioError('is damaged, cut off or not audio', { cause })
  }
}
