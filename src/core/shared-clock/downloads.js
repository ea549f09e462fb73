import { URGENCY } from '../../../rules/media.js'
import { isWholeFile } from './segments.js'

/** A download starts only while fewer than this many are under way, so the network is never full of what can wait. */
const AT_ONCE = { [URGENCY.switching]: 4, [URGENCY.prefetch]: 2 }
/** Nor does one start while those under way take this long: on a slow network, more would only make all of them late. */
const BUSY_SECONDS = 0.7
const FIRST_REST_MS = 500
const LONGEST_REST_MS = 2000
/** A connection that has lost its traffic gives no sign, so a download this late is raced by a second one. */
const PATIENCE_MS = 2000
/** A little less than a segment lasts. */
const OUTRUN_MS = 1800

const isSameRendition = (a, b) => a.versionId === b.versionId && a.profile === b.profile

/**
 * Decides which of the missing segments have the network, and downloads them.
 *
 * @param {function} options.fetchSegment `(segment, {signal, urgency})` gives `{encoded, waitedMs}`. An error marked
 *   `isTransient` is an outage, which is waited out; any other goes to `onRefusal`.
 * @param {function} options.onOutage Gets the first error of each outage.
 * @param {function} options.onChange Called when the network has room, to ask what is missing now.
 */
export function createDownloads ({ fetchSegment, meter, readTimeMs, onAudio, onRefusal, onOutage, onChange }) {
  /** Oldest first. */
  let underWay = []
  let rest = { ms: 0, untilMs: 0 }
  /** The most wanted of the missing segments, and since when it has been that. */
  let first = null

  /** `bytesOf` is how much of a stopped download counts towards the speed. */
  function stop (matches, bytesOf = () => 0) {
    const stopped = underWay.filter(matches)
    underWay = underWay.filter(download => !stopped.includes(download))
    for (const download of stopped) {
      download.controller.abort()
      download.stopMeter(bytesOf(download))
    }
  }

  /** On a network too slow for a profile, the playhead passes each segment before it has come. Half of it is a fair guess. */
  const guessBytes = ({ segment, urgency, sinceMs }) =>
    urgency <= URGENCY.playing && readTimeMs() - sinceMs >= OUTRUN_MS ? segment.expectedBytes / 2 : 0

  function restAfter (error, segment) {
    if (readTimeMs() < rest.untilMs) return
    if (rest.ms === 0) onOutage(error, segment)
    const ms = Math.min(rest.ms * 2 || FIRST_REST_MS, LONGEST_REST_MS)
    rest = { ms, untilMs: readTimeMs() + ms }
  }

  function endRest () {
    rest = { ms: 0, untilMs: 0 }
  }

  /** When this one arrives first, those that it races are taken for dead. */
  async function download ({ segment, urgency }, raced = []) {
    const own = { key: segment.key, segment, urgency, sinceMs: readTimeMs(), controller: new AbortController(), stopMeter: meter.begin() }
    const { signal } = own.controller
    underWay.push(own)
    const { encoded, waitedMs, error } = await fetchSegment(segment, { signal, urgency }).catch(error => ({ error }))
    if (signal.aborted) return

    underWay = underWay.filter(other => other !== own)
    own.stopMeter(error ? 0 : segment.expectedBytes, waitedMs)
    stop(other => other.key === own.key || raced.includes(other))
    if (error?.isTransient) {
      restAfter(error, segment)
    } else if (error) {
      onRefusal(error, segment)
    } else {
      onAudio(segment, encoded)
      endRest()
    }
    onChange()
  }

  /** The first download of the segment goes on, in case the network is only slow. An earlier second one is given up. */
  function raceIfLate (load) {
    const { segment, urgency } = load
    const [original, second] = underWay.filter(({ key }) => key === segment.key)
    const name = `${segment.key}/${urgency <= URGENCY.playing}`
    if (!original || first?.name !== name) first = { name, sinceMs: readTimeMs() }

    const expectedMs = 1000 * segment.expectedBytes * (underWay.length - (second ? 1 : 0)) / meter.bytesPerSecond()
    if (urgency === URGENCY.prefetch || isWholeFile(segment) || readTimeMs() - first.sinceMs < Math.max(PATIENCE_MS, 2 * expectedMs)) return

    first.sinceMs = readTimeMs()
    stop(other => other === second)
    download(load, [...underWay])
  }

  /** What the sound depends on has the network to itself. Of that, what is not needed at once comes one by one. */
  function want (missing) {
    const pressing = missing.filter(({ urgency }) => urgency <= URGENCY.playing)
    const allowed = pressing.length ? pressing : missing
    const keys = new Set(allowed.map(({ segment }) => segment.key))
    stop(({ key }) => !keys.has(key), guessBytes)
    if (allowed.length) raceIfLate(allowed[0])
    else first = null
    if (readTimeMs() < rest.untilMs) return

    function hasTurn (load) {
      if (load.urgency === URGENCY.waiting) return true
      if (load.urgency === URGENCY.playing) return load === pressing.find(({ segment }) => isSameRendition(segment, load.segment))
      return underWay.length < AT_ONCE[load.urgency] && underWay.length * load.segment.expectedBytes < meter.bytesPerSecond() * BUSY_SECONDS
    }
    for (const load of allowed) if (hasTurn(load) && !underWay.some(({ key }) => key === load.segment.key)) download(load)
  }

  return { want, endRest, abort: matches => stop(({ key }) => matches(key)), isWaiting: () => first !== null }
}
