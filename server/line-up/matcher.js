import { PLAYBACK_RATE } from '../../rules/media.js'
import { AudioError } from '../audio/audio-error.js'
import { inJobSlot } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { originalPath } from '../storage/paths.js'
import { compare, LEAST_SECONDS } from './comparison.js'
import { refine } from './refine.js'
import { Sketch } from './sketch.js'

/**
 * Calls `work(matcher)`. A matcher compares versions whose originals are in the data folder, and decodes each only once.
 * A version may bring its probed `source`. One that is very short, or cannot be read, matches nothing.
 */
export async function withMatcher (data, work) {
  const opened = new Map()

  async function open (version) {
    if (version.frames < LEAST_SECONDS * PLAYBACK_RATE) return null
    try {
      const source = version.source ?? await probe(originalPath(data, version))
      return { source, sketch: await Sketch.make(source, data.dataDir), matches: new Map() }
    } catch (error) {
      if (error instanceof AudioError) return null
      throw error
    }
  }

  const matcher = {
    /** Decodes versions side by side. */
    open: versions => Promise.all(versions.map(version => remember(opened, version.id, () => inJobSlot(open, version)))),

    /** @returns {Promise<import('./comparison.js').Match | null>} */
    async match (reference, version) {
      const [earlier, later] = await matcher.open([reference, version])
      return earlier && later && remember(later.matches, reference.id, () => compare(earlier.sketch, later.sketch))
    },

    /** A match's lag, to the frame. */
    async lagFrames (reference, version, match) {
      const [earlier, later] = await matcher.open([reference, version])
      return refine(earlier.source, later.source, match)
    },

    async closeAll () {
      const results = await Promise.allSettled(opened.values())
      opened.clear()
      await Promise.all(results.map(({ value }) => value?.sketch.close()))
    }
  }
  return work(matcher).finally(matcher.closeAll)
}

function remember (map, key, make) {
  if (!map.has(key)) map.set(key, make())
  return map.get(key)
}
