// Measures of rendered or recorded sound, which is `{ left, right }`.
//
// A ruler file names its own position and version: its left channel counts frames and its right holds a
// constant mark. Only the High profile carries one exactly.

export const RATE = 48_000
export const LSB = 2 ** -23
/** A ruler starts again from zero after this many frames, about 87 seconds. */
export const RULER_PERIOD = 2 ** 22
const MARK_STEP = 1 / 32

export const toFrames = seconds => Math.round(seconds * RATE)

/** The right channel of a ruler, for versions A to Z. */
export const rulerMark = label => (label.charCodeAt(0) - 'A'.charCodeAt(0) + 1) * MARK_STEP

/** The two channels of a ruler, as ffmpeg `aevalsrc` expressions. */
export const rulerChannels = label => [`mod(n,${RULER_PERIOD})/${1 / LSB}`, `${rulerMark(label)}`]

/** What a ruler reads at this many seconds into its file. */
export const rulerPosition = seconds => toFrames(seconds) % RULER_PERIOD

/** One frame of a ruler as `{ label, position }`. Null for silence and for most frames of a fade. */
export function readRuler (left, right) {
  const step = Math.round(right / MARK_STEP)
  if (step < 1 || Math.abs(right - step * MARK_STEP) > LSB) return null
  return { label: String.fromCharCode('A'.charCodeAt(0) + step - 1), position: Math.round(left / LSB) }
}

/**
 * The stretches in which one ruler plays unbroken at full level, as `{ label, at, position, frames }`:
 * `at` is the first frame on the audio clock and `position` what the ruler read there.
 */
export function rulerRuns ({ left, right, from = 0 }) {
  const runs = []
  let run = null
  left.forEach((sample, index) => {
    const reading = readRuler(sample, right[index])
    if (reading && run?.label === reading.label && (run.position + run.frames) % RULER_PERIOD === reading.position) {
      run.frames += 1
    } else {
      run = reading && { ...reading, at: from + index, frames: 1 }
      if (run) runs.push(run)
    }
  })
  // A fade passes through other versions' marks for a single frame.
  return runs.filter(({ frames }) => frames > 1)
}

export const peak = samples => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)

export const largestStep = samples => peak(samples.subarray(1).map((sample, index) => sample - samples[index]))

export const largestDifference = (samples, others) => peak(samples.map((sample, index) => sample - others[index]))

export function levelDb (samples) {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length
  return 10 * Math.log10(power)
}
