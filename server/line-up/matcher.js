import { AudioError } from '../audio/audio-error.js'
import { inJobSlot } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { originalPath } from '../storage/paths.js'
import { findMatch, LEAST_SECONDS } from './match.js'
import { refine } from './refine.js'
import { Sketch } from './sketch.js'

/**
 * Calls `work(matcher)`. A matcher compares versions whose originals are in the data folder, and decodes each only once.
 * A version may bring its probed `source`. One that is very short, or cannot be read, matches nothing.
 */
export async function withMatcher (data, work) {
  const opened = new Map()

  async function open (version) {
    try {
      const source = version.source ?? await probe(originalPath(data, version))
      if (source.statedFrames && source.statedFrames < LEAST_SECONDS * source.sampleRate) return null
      return { source, sketch: await Sketch.make(source, data.dataDir), matches: new Map() }
    } catch (error) {
      if (error instanceof AudioError || error.exitCode === 1) return null
      throw error
    }
  }

  async function close (ids) {
    const results = await Promise.allSettled(ids.map(id => opened.get(id)))
    for (const id of ids) opened.delete(id)
    await Promise.all(results.map(({ value }) => value?.sketch.close()))
  }

  const matcher = {
    /** Decodes versions side by side. */
    open: versions => Promise.all(versions.map(version => remember(opened, version.id, () => inJobSlot(open, version)))),

    /** The same, unawaited. A failure is met by whoever then needs that version. */
    openAhead: versions => { matcher.open(versions).catch(() => {}) },

    /** @returns {Promise<import('./match.js').Match | null>} */
    async match (reference, version) {
      const [earlier, later] = await matcher.open([reference, version])
      return earlier && later && remember(later.matches, reference.id, () => findMatch(earlier.sketch, later.sketch))
    },

    /** A match's lag, to the frame. */
    async lagFrames (reference, version, match) {
      const [earlier, later] = await matcher.open([reference, version])
      return refine(earlier.source, later.source, match)
    },

    close: versions => close(versions.map(version => version.id))
  }
  return work(matcher).finally(() => close([...opened.keys()]))
}

function remember (map, key, make) {
  if (!map.has(key)) map.set(key, make())
  return map.get(key)
}
