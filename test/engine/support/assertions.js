import assert from 'node:assert/strict'

import { RULER_PERIOD, largestStep, peak, rulerRuns, toFrames } from '../../support/recording-samples.js'
import { RAMP } from './songs.js'

/** Rounding in 32-bit floats, through three gains. */
export const ROUNDING = 1e-6

/** Equal for two stretches of a ruler that are on the same clock. */
export const shiftOf = ({ at, position }) => (position - at % RULER_PERIOD + RULER_PERIOD) % RULER_PERIOD

export const endOf = ({ position, frames }) => position + frames

export function assertNear (actual, expected, tolerance, what = 'value') {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${what} is ${actual}, not within ${tolerance} of ${expected}`)
}

export function assertAtMost (actual, limit, what) {
  assert.ok(actual <= limit, `${what} is ${actual}, over ${limit}`)
}

/** The sound is exactly these rulers in turn, each unbroken. Gives their runs. */
export function assertHeard (sound, labels) {
  const runs = rulerRuns(sound)
  assert.equal(runs.map(run => run.label).join(''), labels, `heard ${JSON.stringify(runs.slice(0, 12))}`)
  return runs
}

/** The run is at full level one ramp after `seconds` into its file: it began on that very frame. */
export function assertStartsAt (run, seconds) {
  assert.equal(run.position, (toFrames(seconds) + RAMP) % RULER_PERIOD)
}

/** For steady signals within ±`level`: never louder than that, and no step that a ramp across `swing` would not make. */
export function assertSmooth (samples, { level, swing = level }) {
  assertAtMost(peak(samples), level + ROUNDING, 'the peak')
  assertAtMost(largestStep(samples), swing / RAMP + ROUNDING, 'the largest step')
}
