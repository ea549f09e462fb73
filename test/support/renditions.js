import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import { execa } from 'execa'
import { makeFolder } from './audio-files.js'

const POLL_MS = 20

/** Resolves to the first truthy result of `check`. */
export async function until (check, pollMs = POLL_MS) {
  for (;;) {
    const result = await check()
    if (result) return result
    await pause(pollMs)
  }
}

export async function askFor (backend, user, version, profile, options) {
  const { status, body } = await backend.request(user, 'POST', `/versions/${version.id}/renditions`, { profile, ...options })
  if (status !== 200) throw new Error(body.message)
  return body
}

export function getSegment (backend, user, version, profile, index, urgency = 0) {
  return backend.request(user, 'GET', `/versions/${version.id}/audio?profile=${profile}&segment=${index}&urgency=${urgency}`)
}

/** Polls until the rendition is no longer being prepared. */
export function prepared (backend, user, version, profile, pollMs) {
  return until(async () => {
    const rendition = await askFor(backend, user, version, profile)
    return rendition.state !== 'preparing' && rendition
  }, pollMs)
}

/** Decodes a stereo file at its own rate, as `{ left, right }`. */
export async function decodeFile (file) {
  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', file, '-f', 'f32le', '-'], { encoding: 'buffer', stripFinalNewline: false })
  return splitChannels(stdout)
}

export function splitChannels (bytes) {
  const samples = new Float32Array(new Uint8Array(bytes).buffer)
  const channel = offset => new Float32Array(samples.length / 2).map((_, frame) => samples[2 * frame + offset])
  return { left: channel(0), right: channel(1) }
}

/** Prepares a rendition, and fetches and decodes it: `{ rendition, segments }`, and the joined `left` and `right`. */
export async function hear (backend, user, version, profile) {
  const rendition = await prepared(backend, user, version, profile)
  const { count, marginFrames } = rendition.segments
  const folder = await makeFolder()
  const segments = await Promise.all(Array.from({ length: count }, async (_, index) => {
    const { body } = await getSegment(backend, user, version, profile, index)
    const file = path.join(folder, `${index}`)
    await writeFile(file, body)
    return { bytes: body, ...await decodeFile(file) }
  }))
  const bodyOf = samples => samples.subarray(marginFrames, samples.length - marginFrames)
  const join = side => Float32Array.from(segments.flatMap(segment => [...bodyOf(segment[side])]))
  return { rendition, segments, left: join('left'), right: join('right') }
}
