import { BLOCK, blockAnalyser, WHITENING } from './sketch.js'
import { cross, energyOf } from './spectrum.js'
import { mean } from './statistics.js'

/**
 * How far one of two sketches is a part of the other along these blocks: about 1 if all its sound is in the other,
 * and about 0 if each has sound of its own, as two songs on one beat do.
 * It is their likeness at the frequencies where the part is loudest against the whole.
 */
export function measureContainment ({ reference, sketch, path }, blocks) {
  const [own, other] = [blockAnalyser.makeBuffer(), blockAnalyser.makeBuffer()]
  const ways = blocks.map(block => {
    const { lag, phases } = path[block]
    const ownLevels = levelsOf(sketch.readSpectrum(own, block * BLOCK))
    const otherLevels = levelsOf(reference.readSpectrum(other, block * BLOCK - lag))
    const both = cross(own, other)
    const agreement = ownLevels.map((level, bin) =>
      (both[2 * bin] * phases[2 * bin] + both[2 * bin + 1] * phases[2 * bin + 1]) / level / otherLevels[bin])
    return [weighted(agreement, ownLevels, otherLevels), weighted(agreement, otherLevels, ownLevels)]
  })
  return Math.max(mean(ways.map(way => way[0])), mean(ways.map(way => way[1])))
}

function levelsOf (spectrum) {
  const floor = WHITENING.floor * energyOf(spectrum)
  return new Float32Array(BLOCK / 2).map((_, bin) => Math.sqrt(energyOf(spectrum, 2 * bin, 2 * bin + 2) + floor))
}

function weighted (agreement, part, whole) {
  let [total, weights] = [0, 0]
  for (let bin = 0; bin < agreement.length; bin++) {
    total += agreement[bin] * part[bin] / whole[bin]
    weights += part[bin] / whole[bin]
  }
  return total / weights
}
