import { BLOCK_FRAMES, currentFrame, decodedBytes, toSeconds } from './frames.js'
import { releaseSource } from './release-source.js'

/**
 * One version sounding within one span: a chain of sources, one a segment, into the version's own gain, which
 * rests at zero until the crossfader drives it.
 * `shift` turns a frame of the song into a frame of the context.
 */
export function createVoice ({ output, destination, span, shift }) {
  const { context, leadFrames, frameBias } = output
  const node = output.createGain({ gain: 0 })
  let sources = []
  // The context frames for which the chain is unbroken.
  let since = Infinity
  let until = -Infinity

  node.connect(destination)

  /** Chains a segment on at its own time, or joins it in the middle when that time is too near. */
  function append (segment, buffer) {
    const source = context.createBufferSource()
    source.buffer = buffer

    const start = Math.max(Math.max(segment.start, span.from) + shift, currentFrame(context) + leadFrames)
    const end = Math.min(segment.end, span.to) + shift
    if (start >= end) return releaseSource(source)

    const offset = start - shift - segment.start + segment.marginFrames
    source.connect(node)
    source.start(toSeconds(start + frameBias), toSeconds(offset + frameBias), toSeconds(end - start))

    // A start that the audio thread has reached, in the block it may be rendering now, would play late for good.
    if (currentFrame(context) + BLOCK_FRAMES > start) {
      source.stop()
      return releaseSource(source)
    }

    if (start !== until) since = start
    until = end
    sources.push({ source, end, key: segment.key, bytes: decodedBytes(buffer.length) })
  }

  function releasePlayed (now) {
    for (const chained of sources) if (chained.end < now) releaseSource(chained.source)
    sources = sources.filter(chained => chained.end >= now)
  }

  function dispose () {
    for (const { source } of sources) {
      source.stop()
      releaseSource(source)
    }
    sources = []
    node.disconnect()
  }

  return {
    gain: node.gain,
    append,
    releasePlayed,
    dispose,
    isEmpty: () => sources.length === 0,
    isPast: segment => segment.start + shift < until,
    holds: segment => sources.some(chained => chained.key === segment.key),
    /** The context frame up to which it sounds without a break from `frame`. */
    reachFrom: frame => since <= frame ? Math.max(frame, until) : frame,
    heldBytes: () => sources.reduce((sum, chained) => sum + chained.bytes, 0)
  }
}
