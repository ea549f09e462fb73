import { AudioError } from './audio-error.js'

// ffmpeg 5.1 takes some layouts of plain samples for others, and decodes them as loud noise.

const PADDED_BITS = [24, 32]

export const oddLayout = options =>
  new AudioError('lays out its samples in a way that ffmpeg cannot read; export it as an ordinary WAV or as FLAC', options)

/** The fields of a source that depend on how its samples are laid out, from ffprobe's stream. */
export function readSampleLayout (stream, { isBigEndian, mayBePadded }) {
  const { codec_name: codec, bits_per_sample: bits, channels } = stream
  const isPlain = Boolean(codec?.startsWith('pcm_'))
  if (!codec || (isBigEndian && !isPlain) || (codec === 'pcm_f24le' && !mayBePadded)) throw oddLayout()
  if (!isPlain) return { statedSampleBytes: null, misstatesByteRate: false }

  const bitsByRate = stream.bit_rate / stream.sample_rate / channels
  const isPadded = mayBePadded && codec.startsWith('pcm_s') && bitsByRate > bits && PADDED_BITS.includes(bitsByRate)
  const storedBits = isPadded ? bitsByRate : bits
  const widened = codec.replace(/s\d+|f24/, `s${storedBits}`)
  const decoder = isBigEndian ? widened.replace(/le$/, 'be') : widened
  return {
    decoder: decoder === codec ? undefined : decoder,
    statedSampleBytes: stream.nb_frames * channels * storedBits / 8 || null,
    misstatesByteRate: bitsByRate !== storedBits
  }
}
