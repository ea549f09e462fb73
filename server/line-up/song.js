import { PLAYBACK_RATE } from '../../rules/media.js'
import { toOwnMs, toSongMs } from '../../rules/song-time.js'

// Filters move the music by less than this.
const TOGETHER_FRAMES = PLAYBACK_RATE / 1000
const MOST_PIVOTS = 3

/**
 * @typedef {object} Place Where a version lies in its song.
 * @property {number} offsetFrames
 * @property {number | null} editFromMs
 * @property {boolean} [matchesNone] There were other versions to compare it with.
 */

/**
 * Places each of a song's versions, given oldest first, whose `offsetFrames` is null.
 * @returns {Promise<Map<string, Place>>} By version id.
 */
export async function lineUp (matcher, versions) {
  const placed = versions.filter(version => version.offsetFrames !== null)
  const waiting = new Set(versions.filter(version => version.offsetFrames === null))
  const places = new Map()
  if (versions.length > 1 && waiting.size > 0) await matcher.open([...placed.slice(0, 1), ...waiting])

  while (waiting.size > 0) {
    const [version, place] = await placeNext(matcher, waiting, placed)
    waiting.delete(version)
    placed.push({ ...version, ...place })
    places.set(version.id, place)
  }
  return places
}

/** One that matches nothing waits for the rest, as an a cappella after an instrumental must wait for the full mix. */
async function placeNext (matcher, waiting, placed) {
  const uneditedFirst = placed.toSorted((one, other) => (one.editFromMs !== null) - (other.editFromMs !== null))
  for (const version of waiting) {
    for (const reference of uneditedFirst) {
      const match = await matcher.match(reference, version)
      if (match) return [version, placeBy(reference, await matcher.lagFrames(reference, version, match), match.editSeconds)]
    }
  }
  return [[...waiting][0], { offsetFrames: 0, editFromMs: null, matchesNone: placed.length > 0 }]
}

function placeBy (reference, lagFrames, editSeconds) {
  const unlessTogether = frames => Math.abs(frames) < TOGETHER_FRAMES ? 0 : frames
  const offsetFrames = unlessTogether(reference.offsetFrames + unlessTogether(lagFrames))
  const edits = []
  if (editSeconds !== null) edits.push(1000 * editSeconds)
  if (reference.editFromMs !== null) edits.push(toOwnMs({ offsetFrames }, toSongMs(reference, reference.editFromMs)))
  return { offsetFrames, editFromMs: edits.length > 0 ? Math.max(0, Math.round(Math.min(...edits))) : null }
}

/** Whether more than half of these versions hold the same music. */
export async function areMostlyOneSong (matcher, versions) {
  await matcher.open(versions)
  for (const [index, pivot] of versions.slice(0, MOST_PIVOTS).entries()) {
    let otherCount = index
    for (const version of versions.slice(index + 1)) {
      if (2 * otherCount >= versions.length) break
      if (version.sourceHash !== pivot.sourceHash && !await matcher.match(pivot, version)) otherCount++
    }
    if (2 * otherCount < versions.length) return true
  }
  return false
}
