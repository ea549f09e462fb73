import { AudioError } from './audio-error.js'
import { inputArguments, runFfprobe } from './ffmpeg.js'

const FIELDS = 'format=format_name:format_tags:stream=codec_name,sample_rate,channels,channel_layout,duration,start_pts'

/**
 * What a file's headers say about its first audio stream.
 * `exactFrames`, at the file's own rate, is set where the decoder gives padding after the end.
 */
export async function probe (file) {
  const { streams, format } = await describe(file, ['-show_entries', FIELDS])
  const [stream] = streams
  if (!stream?.channels) throw new AudioError('holds no audio')
  return {
    file,
    container: format.format_name.split(',')[0],
    codec: stream.codec_name,
    sampleRate: Number(stream.sample_rate),
    channels: stream.channels,
    layout: stream.channel_layout ?? null,
    statedSeconds: Number(stream.duration) || null,
    exactFrames: null
  }
}

async function describe (file, args) {
  try {
    return await runFfprobe(['-select_streams', 'a:0', ...args, ...inputArguments(file)])
  } catch (cause) {
    if (cause.exitCode === undefined) throw cause
    throw new AudioError('is damaged, cut off or not audio', { cause })
  }
}
