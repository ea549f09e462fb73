import pLimit from 'p-limit'
import { damageChecks, decode, rawFormat, seekArguments, seeksExactly, stereoFilters } from '../audio/decode.js'
import { inputArguments } from '../audio/ffmpeg.js'
import { windows } from '../audio/windows.js'
import { takeSource } from './probe-ahead.js'

// Batches overlap, and neighbours are not always asked for in order.
const HELD_SECONDS = 24
const IDLE_MS = 5000

/**
 * @typedef {object} Excerpt How ffmpeg reads some whole seconds of an original, as stereo at its own rate.
 * @property {string[]} args
 * @property {string[]} filters
 * @property {Buffer[]} [input] For its standard input.
 *
 * @typedef {object} Original
 * @property {number} sampleRate
 * @property {boolean} canSeek Whether every excerpt is as quick to reach as the next one.
 * @property {(start: number, end: number) => Promise<Excerpt>} excerpt
 */

/**
 * Opens a delivered file for reading in any order, until `signal` aborts.
 * @returns {Promise<Original>}
 */
export async function openOriginal (file, signal) {
  const source = await takeSource(file)
  const canSeek = seeksExactly(source)
  return { sampleRate: source.sampleRate, canSeek, excerpt: canSeek ? bySeeking(source) : byCounting(source, signal) }
}

const bySeeking = source => async (start, end) => ({
  args: [...damageChecks(source), '-threads', '1', ...seekArguments(start), ...inputArguments(source)],
  filters: stereoFilters(source, (end - start) * source.sampleRate)
})

/** Counts frames from the file's start. The decoder waits a while for the next excerpt, so going forward decodes each second once. */
function byCounting (source, signal) {
  const oneAtATime = pLimit(1)
  let reading = null
  let idleTimer

  function close () {
    clearTimeout(idleTimer)
    reading?.seconds.return()
    reading = null
  }

  async function read (start, end) {
    clearTimeout(idleTimer)
    if (start < reading?.firstHeld) close()
    reading ??= { seconds: windows(decode(source, { signal, atOwnRate: true }), { frames: source.sampleRate }), held: [], firstHeld: 0 }
    const current = reading
    for (let second; current.firstHeld + current.held.length < end && !(second = await current.seconds.next()).done;) {
      if (current.held.push(Buffer.from(second.value)) <= HELD_SECONDS) continue
      current.held.shift()
      current.firstHeld += 1
    }
    idleTimer = setTimeout(close, IDLE_MS).unref()
    return current.held.slice(start - current.firstHeld, end - current.firstHeld)
  }

  signal.addEventListener('abort', close)
  return async (start, end) => ({
    args: [...rawFormat(source.sampleRate), '-i', 'pipe:0'],
    filters: [],
    input: await oneAtATime(read, start, end)
  })
}
