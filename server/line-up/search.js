import { distinct, findPeaks, isNear, PEAK_RADIUS, strongestFirst } from './peaks.js'
import { BLOCK, SKETCH_RATE, WHITENING } from './sketch.js'
import { addTo, Analyser, cross, energyOf, whiten } from './spectrum.js'

// A section with the reach on both sides fills an FFT of 128 seconds.
const REACH = 34 * SKETCH_RATE
const SECTION = 60 * SKETCH_RATE
// Short ones find the lag at the start, however early an edit comes.
const FIRST_SECTIONS = [5, 20].map(seconds => seconds * SKETCH_RATE)
const ENDING = 30 * SKETCH_RATE
const RIVALS = 4
const MOST_CANDIDATES = 12

/**
 * Correlates each section of a sketch with the reference round it, and returns the few lags worth a closer look:
 * the best for the whole, its rivals in music that repeats, and the best for each part in case of an edit.
 * @returns {import('./peaks.js').Peak[]}
 */
export function searchLags (reference, sketch) {
  const reach = Math.min(REACH, Math.max(reference.length, sketch.length))
  const correlate = makeCorrelator(reference, sketch, reach)
  const sum = new Float32Array(2 * reach)
  const [bestSoFar, bestOfSections] = [[], []]
  let whole = []

  for (const section of sectionsOf(sketch)) {
    const correlation = correlate(section, 0)
    bestOfSections.push(...findPeaks(correlation, -reach).slice(0, 1))
    whole = findPeaks(addTo(sum, correlation), -reach)
    bestSoFar.push(...whole.slice(0, 1))
    if (bestOfSections.length === 0 && section.length === SECTION) return []
  }

  // An edit may take out more than the reach, but it keeps the ending.
  const endLag = sketch.lastTelling - reference.lastTelling
  const ending = { from: sketch.lastTelling - ENDING, length: ENDING }
  const bestAtEnd = Math.abs(endLag) > REACH / 2 ? findPeaks(correlate(ending, endLag), endLag - reach).slice(0, 2) : []

  const expected = expectedLags(reference, sketch).flatMap(isExpected => [...whole, ...bestSoFar].find(isExpected) ?? [])
  const candidates = [...whole.slice(0, RIVALS), ...expected, ...bestSoFar, ...bestAtEnd, ...strongestFirst(bestOfSections)]
  const clearest = peak => strongestFirst(candidates).find(other => isNear(other, peak.lag, 1))
  return distinct(candidates, 1).slice(0, MOST_CANDIDATES).map(clearest)
}

/** Tests for the lags that need no edit to explain them, the likeliest first: none, the first sounds' and the last sounds'. */
export const expectedLags = (reference, sketch) => [
  peak => isNear(peak, 0, PEAK_RADIUS),
  peak => isNear(peak, sketch.firstTelling - reference.firstTelling, BLOCK),
  peak => isNear(peak, sketch.lastTelling - reference.lastTelling, BLOCK)
]

function * sectionsOf (sketch) {
  for (let index = 0, from = sketch.firstTelling; from <= sketch.lastTelling; index++) {
    const length = Math.min(FIRST_SECTIONS[index] ?? SECTION, sketch.length - from)
    yield { from, length }
    from += length
  }
}

// Kept between searches, since it takes as long to set up as to use.
let workspace

/** Makes `correlate(section, centreLag)`, for the lags within reach of the centre. Each result replaces the last. */
function makeCorrelator (reference, sketch, reach) {
  const size = 2 ** Math.ceil(Math.log2(Math.min(SECTION, reach) + 2 * reach))
  if (workspace?.analyser.size !== size) workspace = { analyser: new Analyser(size), part: new Float32Array(size), context: new Float32Array(size) }
  const { analyser, part, context } = workspace
  const spectrumOf = samples => whiten(analyser.transform(samples), WHITENING)

  return ({ from, length }, centreLag) => {
    readLevelled(sketch, part.fill(0).subarray(2 * reach, 2 * reach + length), from)
    readLevelled(reference, context.fill(0).subarray(0, 2 * reach + length), from - centreLag - reach)
    return analyser.correlate(cross(spectrumOf(part), spectrumOf(context))).subarray(0, 2 * reach)
  }
}

/** Reads samples and evens out their level, so that a quiet intro counts as much as a loud chorus. */
function readLevelled (sketch, samples, from) {
  sketch.read(samples, from)
  const powerAt = start => energyOf(samples, start, Math.min(start + BLOCK, samples.length)) / BLOCK + sketch.silentPower
  let power = powerAt(0)
  let gain = 1 / Math.sqrt(2 * power)
  for (let start = 0; start < samples.length; start += BLOCK) {
    const nextPower = powerAt(start + BLOCK)
    const step = (1 / Math.sqrt(power + nextPower) - gain) / BLOCK
    for (let index = start; index < Math.min(start + BLOCK, samples.length); index++) samples[index] *= gain += step
    power = nextPower
  }
}
