import { measure } from '../audio/measure.js'
import { probe } from '../audio/probe.js'

/** Decodes a file to its end, and returns what its version records. Throws an AudioError if it is refused. */
export async function inspectAudio (file) {
  const source = await probe(file)
  const measured = await measure(source, { onFrames: () => {} })
  return { ...measured, sampleRate: source.sampleRate, notices: [] }
}
