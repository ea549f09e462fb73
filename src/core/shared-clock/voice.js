import { createFader } from './fader.js'
import { currentFrame, decodedBytes, toSeconds } from './frames.js'

function release (source) {
  source.disconnect()
  // On the phone each source holds its own copy of the buffer, which outlives the connection.
  source.buffer = null
}

/**
 * One version sounding within one span: a chain of sources, one a segment, into the version's own gain.
 * `shift` turns a frame of the song into a frame of the context.
 */
export function createVoice ({ output, destination, span, shift, level }) {
  const { context, leadFrames, frameBias } = output
  const fader = createFader(context, destination, level)
  let links = []
  // The context frames for which the chain is unbroken.
  let since = Infinity
  let until = -Infinity

  /** Chains a segment on at its own time, or joins it in the middle when that time is too near. */
  function append (segment, buffer) {
    const source = context.createBufferSource()
    source.buffer = buffer

    const start = Math.max(Math.max(segment.start, span.from) + shift, currentFrame(context) + leadFrames)
    const end = Math.min(segment.end, span.to) + shift
    if (start >= end) return release(source)

    const offset = start - shift - segment.start + segment.marginFrames
    source.connect(fader.node)
    source.start(toSeconds(start + frameBias), toSeconds(offset + frameBias), toSeconds(end - start))

    // A start that the clock overtook would play late for good.
    if (currentFrame(context) > start) {
      source.stop()
      return release(source)
    }

    if (start !== until) since = start
    until = end
    links.push({ source, end, key: segment.key, bytes: decodedBytes(buffer.length) })
  }

  function releasePlayed (now) {
    for (const link of links) if (link.end < now) release(link.source)
    links = links.filter(link => link.end >= now)
  }

  function dispose () {
    for (const { source } of links) {
      source.stop()
      release(source)
    }
    links = []
    fader.node.disconnect()
  }

  return {
    fader,
    append,
    releasePlayed,
    dispose,
    isEmpty: () => links.length === 0,
    isPast: segment => segment.start + shift < until,
    holds: segment => links.some(link => link.key === segment.key),
    /** The context frame up to which it sounds without a break from `frame`. */
    reachFrom: frame => since <= frame ? Math.max(frame, until) : frame,
    heldBytes: () => links.reduce((sum, link) => sum + link.bytes, 0)
  }
}
