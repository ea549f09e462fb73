import { CHANNELS, PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from './audio-error.js'
import { decode } from './decode.js'
import { windows } from './windows.js'

const WAVEFORM_PEAKS = 200
const PEAK_STEPS = 1000
const MOST_BLOCKS = 2 ** 15

/** Decodes a probed file to the end. `onFrames` gets the count so far, and may throw to stop. */
export async function measure (source, onFrames) {
  const envelope = new Envelope()
  for await (const window of windows(decode(source), { frames: PLAYBACK_RATE })) {
    envelope.add(new Float32Array(window.buffer, window.byteOffset, window.length / Float32Array.BYTES_PER_ELEMENT))
    onFrames(envelope.sampleCount / CHANNELS)
  }
  if (envelope.sampleCount === 0) throw new AudioError('holds no audio')

  const peaks = envelope.peaks(WAVEFORM_PEAKS)
  const peak = Math.max(...peaks)
  if (!Number.isFinite(peak)) throw new AudioError('holds samples that are not numbers')
  const frames = envelope.sampleCount / CHANNELS
  return {
    frames,
    durationMs: Math.round(frames * 1000 / PLAYBACK_RATE),
    peak,
    waveformPeaks: peaks.map(value => Math.round(Math.min(value, 1) * PEAK_STEPS) / PEAK_STEPS)
  }
}

/** The peaks of a stream of unknown length in fixed memory: when the blocks run out, pairs of them merge. */
class Envelope {
  sampleCount = 0
  #blockSize = CHANNELS
  #blocks = new Float32Array(MOST_BLOCKS)

  add (samples) {
    for (let index = 0; index < samples.length;) {
      if (this.sampleCount === MOST_BLOCKS * this.#blockSize) this.#mergePairs()
      const block = Math.floor(this.sampleCount / this.#blockSize)
      const count = Math.min(samples.length - index, (block + 1) * this.#blockSize - this.sampleCount)
      this.#blocks[block] = Math.max(this.#blocks[block], peakOf(samples, index, index + count))
      index += count
      this.sampleCount += count
    }
  }

  peaks (count) {
    const blocksPerPeak = Math.ceil(this.sampleCount / this.#blockSize) / count
    return Array.from({ length: count }, (_, index) => {
      const from = Math.floor(index * blocksPerPeak)
      return peakOf(this.#blocks, from, Math.max(from + 1, Math.round((index + 1) * blocksPerPeak)))
    })
  }

  #mergePairs () {
    for (let block = 0; block < MOST_BLOCKS / 2; block++) {
      this.#blocks[block] = peakOf(this.#blocks, 2 * block, 2 * block + 2)
    }
    this.#blocks.fill(0, MOST_BLOCKS / 2)
    this.#blockSize *= 2
  }
}

export function peakOf (samples, from, to) {
  let peak = 0
  for (let index = from; index < to; index++) peak = Math.max(peak, Math.abs(samples[index]))
  return peak
}
