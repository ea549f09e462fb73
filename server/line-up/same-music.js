import { likenessOf, smoothLikenessOf } from './comparison.js'
import { measureContainment } from './containment.js'
import { BY_CHANCE } from './follow.js'
import { LIKENESS } from './likeness.js'
import { isNear } from './peaks.js'
import { blocksIn, SKETCH_RATE } from './sketch.js'
import { mean, sum } from './statistics.js'

// A match is this long, or else this part of the shorter version.
const COVERAGE = { blocks: blocksIn(15), part: 0.6 }
// Two songs on the same samples, in one key and tempo, stay under all three.
const CONTAINMENT = { ofLikeness: 0.88, enough: 0.52, unlessAsAlikeAs: 0.7 }
// How much of the best lag's likeness makes another its rival.
const RIVAL = { slightest: 0.25, ifAnotherLeads: 0.6, otherwise: 0.75 }

/** @param {import('./comparison.js').Comparison} comparison */
export function isSameMusic (comparison) {
  const { reference, sketch, path, leader, candidates: [best] } = comparison
  const held = comparison.spanOf(best).filter(block => path[block])
  const likeness = mean(likenessOf(best, held))
  if (likeness >= LIKENESS.mix && held.length >= COVERAGE.blocks) return sharesMoreThanBacking(comparison, held)

  const matched = comparison.matched()
  if (matched.length < COVERAGE.part * Math.min(reference.tellingCount, sketch.tellingCount)) return false
  const isAlike = mean(likenessOf(leader, matched)) >= LIKENESS.mix || (likeness >= LIKENESS.part && standsAlone(comparison))
  return isAlike && sharesMoreThanBacking(comparison, matched)
}

/** A backing repeats, so only a match that has others beside it needs the test. */
function sharesMoreThanBacking (comparison, blocks) {
  const [best, next = 0] = comparison.candidates.map(candidate => sum(candidate.likeness))
  const likeness = mean(likenessOf(comparison.leader, blocks))
  if (next < RIVAL.slightest * best || likeness >= CONTAINMENT.unlessAsAlikeAs) return true
  return measureContainment(comparison, blocks) >= Math.min(CONTAINMENT.enough, CONTAINMENT.ofLikeness * likeness)
}

/** Other songs made of the same samples can be as alike as a part is, but at many lags. At another tempo the lag creeps. */
function standsAlone (comparison) {
  const [best, ...others] = comparison.candidates
  const leading = others.filter(other => comparison.path.includes(other))
  if (leading.some(other => isNear(other, best.lag, SKETCH_RATE))) return false
  if (comparison.alignsStarts(best) && comparison.alignsEnds(best)) return true

  const blocks = comparison.comparable(best)
  const alike = smoothLikenessOf(best, blocks).flatMap((likeness, index) => likeness > BY_CHANCE ? blocks[index] : [])
  const most = (leading.length > 0 ? RIVAL.ifAnotherLeads : RIVAL.otherwise) * sum(likenessOf(best, alike))
  return others.every(other => sum(likenessOf(other, alike)) <= most)
}
