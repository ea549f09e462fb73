import { buffer } from 'node:stream/consumers'
import { PLAYBACK_RATE } from '../../rules/media.js'
import { seeksExactly } from '../audio/decode.js'
import { inJobSlot } from '../audio/ffmpeg.js'
import { decodeMono } from './mono.js'
import { SKETCH_RATE } from './sketch.js'
import { addTo, Analyser, cross, energyOf, scale, whiten } from './spectrum.js'
import { indexOfLargest } from './statistics.js'

const WINDOW = 4096
const STRETCH = 64 * WINDOW
const REACH = 0.005 * PLAYBACK_RATE
// One sample of a sketch, which is too little to count as an offset.
const TOGETHER = PLAYBACK_RATE / SKETCH_RATE
const WHITENING = { floor: 1e-9 }

const analyser = new Analyser(WINDOW)
const toFrames = seconds => Math.round(seconds * PLAYBACK_RATE)

/** Turns the lag that two sketches gave into frames, on a few seconds of both probed files at their full bandwidth. */
export async function refine (reference, source, { lagSeconds, clearSeconds }) {
  const lag = toFrames(lagSeconds)
  if (Math.abs(lag) < TOGETHER) return 0
  const from = Math.max(0, lag, toFrames(clearSeconds) - STRETCH / 2)
  const stretches = await Promise.all([readStretch(source, from), readStretch(reference, from - lag)])

  const sum = analyser.makeBuffer()
  for (let start = 0; start < STRETCH; start += WINDOW) {
    const spectra = stretches.map(samples => whiten(analyser.transform(analyser.taper(samples.subarray(start, start + WINDOW))), WHITENING))
    addTo(sum, cross(...spectra))
  }
  // Frequencies at which the windows agree count more.
  for (let index = 0; index < WINDOW; index += 2) scale(sum, Math.sqrt(energyOf(sum, index, index + 2)), index, index + 2)

  const correlation = analyser.correlate(sum)
  const heights = Array.from({ length: 2 * REACH + 1 }, (_, index) => Math.abs(correlation.at(index - REACH)))
  return lag + indexOfLargest(heights) - REACH
}

/** A resampler that starts on a whole second is in step with one that ran from the beginning. It gets a second to settle. */
async function readStretch (source, from) {
  const fromSeconds = seeksExactly(source) ? Math.max(0, Math.floor(from / PLAYBACK_RATE) - 1) : 0
  const start = from - toFrames(fromSeconds)
  const trim = `atrim=start_sample=${start}:end_sample=${start + STRETCH}`
  const bytes = await inJobSlot(() => buffer(decodeMono(source, PLAYBACK_RATE, trim, fromSeconds)))
  const samples = new Float32Array(STRETCH)
  bytes.copy(Buffer.from(samples.buffer))
  return samples
}
