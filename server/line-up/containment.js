import { BLOCK, blockAnalyser, WHITENING } from './sketch.js'
import { cross, energyOf, levelsOf } from './spectrum.js'
import { mean } from './statistics.js'

// Moves each block by another amount, or at 120 beats a minute all would miss the attacks.
const STAGGER = 197

/**
 * How far one of two sketches is a part of the other along these blocks: near 1 if all its sound is in the other,
 * and near 0 if each has sound of its own, as two songs on one beat do.
 */
export function measureContainment ({ reference, sketch, path }, blocks) {
  const [own, other] = [blockAnalyser.makeBuffer(), blockAnalyser.makeBuffer()]
  const ways = blocks.map(block => {
    const { lag, phases } = path[block]
    const position = (block - 0.5) * BLOCK + block * STAGGER % BLOCK
    const ownLevels = levelsOf(sketch.readSpectrum(own, position))
    const otherLevels = levelsOf(reference.readSpectrum(other, position - lag))
    const both = cross(own, other)
    const shared = ownLevels.map((_, bin) => both[2 * bin] * phases[2 * bin] + both[2 * bin + 1] * phases[2 * bin + 1])
    return [agreement(shared, ownLevels, otherLevels), agreement(shared, otherLevels, ownLevels)]
  })
  return Math.max(mean(ways.map(way => way[0])), mean(ways.map(way => way[1])))
}

/** How well the phases agree, weighted to the frequencies at which the part is loudest against the whole. */
function agreement (shared, part, whole) {
  const floor = WHITENING.floor * energyOf(whole)
  let [total, weights] = [0, 0]
  for (let bin = 0; bin < shared.length; bin++) {
    const energy = whole[bin] ** 2 + floor
    total += shared[bin] / energy
    weights += part[bin] / Math.sqrt(energy)
  }
  return total / weights || 0
}
