import { distinct, isNear, PEAK_RADIUS } from './peaks.js'
import { BLOCK, blockAnalyser, SKETCH_RATE, WHITENING } from './sketch.js'
import { cross, scale, whiten } from './spectrum.js'
import { sum } from './statistics.js'

/** The least likeness of one part to its mix, and of one mix to another. */
export const LIKENESS = { part: 0.15, mix: 0.55 }

// Lags this close are one edit, played through a converter whose clock drifts.
const SAME_EDIT = 0.01 * SKETCH_RATE

/**
 * @typedef {object} Candidate
 * @property {number} lag
 * @property {Float32Array} phases How far each frequency is turned where the music matches.
 * @property {Float32Array} likeness Of each block to the reference at that lag: 1 for a copy, about 0 for other music,
 *   and 0 where there is nothing to compare.
 */

/** @returns {Candidate[]} The most alike first. */
export function rankByLikeness (reference, sketch, peaks) {
  const measured = measureLikeness(reference, sketch, peaks).sort((one, other) => sum(other.likeness) - sum(one.likeness))

  return distinct(measured, SAME_EDIT).map(({ lag, phases, likeness }) => {
    const near = measured.filter(other => isNear(other, lag, SAME_EDIT))
    return { lag, phases, likeness: likeness.map((_, block) => Math.max(...near.map(other => other.likeness[block]))) }
  })
}

/** Both are cut at the same point of the music, so that no lag has an advantage. */
function measureLikeness (reference, sketch, peaks) {
  const [own, other] = [blockAnalyser.makeBuffer(), blockAnalyser.makeBuffer()]
  const candidates = peaks.map(({ lag, shape }) => ({ lag, phases: phasesOf(shape), likeness: new Float32Array(sketch.telling.length) }))

  sketch.telling.forEach((isTelling, block) => {
    if (!isTelling) return
    whiten(sketch.readSpectrum(own, block * BLOCK), WHITENING)
    for (const { lag, phases, likeness } of candidates) {
      const position = block * BLOCK - lag
      if (position <= -BLOCK || position >= reference.length) continue
      const value = dot(phases, cross(own, whiten(reference.readSpectrum(other, position), WHITENING)))
      // A faint intro may count as silence in the louder version alone.
      if (reference.isTellingAt(position) || value >= LIKENESS.mix) likeness[block] = value
    }
  })
  return candidates
}

function phasesOf (shape) {
  const response = blockAnalyser.makeBuffer()
  response.set(shape.subarray(PEAK_RADIUS))
  response.set(shape.subarray(0, PEAK_RADIUS), BLOCK - PEAK_RADIUS)
  return scale(whiten(blockAnalyser.transform(response), WHITENING), Math.sqrt(WHITENING.bandCount))
}

function dot (one, other) {
  let sum = 0
  for (let index = 0; index < one.length; index++) sum += one[index] * other[index]
  return sum
}
