import { BLOCK_FRAMES, currentFrame, decodedBytes, toSeconds } from './frames.js'
import { cancelSource, releaseSource } from './release-source.js'

/**
 * One version sounding within one stretch: a chain of sources, one a segment, into the version's own gain, which
 * rests at zero until the crossfader drives it.
 * `shift` turns a frame of the version's own time into a frame of the context.
 */
export function createVoice ({ output, destination, shift, profile }) {
  const { context, frameBias } = output
  const node = output.createGain({ gain: 0 })
  let sources = []
  // The context frames for which the chain is unbroken.
  let since = Infinity
  let until = -Infinity

  node.connect(destination)

  /**
   * Chains on the part of a segment between two context frames. It starts no sooner than `leadFrames` from now, and
   * so may join in the middle.
   */
  function append (segment, buffer, { from, to, leadFrames }) {
    const source = context.createBufferSource()
    source.buffer = buffer

    const start = Math.max(segment.start + shift, from, currentFrame(context) + leadFrames)
    const end = Math.min(segment.end + shift, to)
    if (start >= end) return releaseSource(source)

    const offset = start - shift - segment.start + segment.marginFrames
    source.connect(node)
    source.start(toSeconds(start + frameBias), toSeconds(offset + frameBias), toSeconds(end - start))

    // The audio thread may be rendering the block after the clock's time. A source that it has passed would play late for good.
    if (currentFrame(context) + BLOCK_FRAMES > start) return cancelSource(source)

    if (start !== until) since = start
    until = end
    sources.push({ source, end, key: segment.key, bytes: decodedBytes(buffer.length) })
  }

  function releasePlayed (now) {
    for (const { source, end } of sources) if (end < now) releaseSource(source)
    sources = sources.filter(({ end }) => end >= now)
  }

  function dispose () {
    for (const { source } of sources) cancelSource(source)
    sources = []
    node.disconnect()
  }

  return {
    gain: node.gain,
    profile,
    append,
    releasePlayed,
    dispose,
    isEmpty: () => sources.length === 0,
    isPast: segment => segment.start + shift < until,
    holds: segment => sources.some(({ key }) => key === segment.key),
    until: () => until,
    /** The context frame up to which it sounds without a break from `frame`. */
    reachFrom: frame => since <= frame ? Math.max(frame, until) : frame,
    heldBytes: () => sources.reduce((sum, { bytes }) => sum + bytes, 0)
  }
}
