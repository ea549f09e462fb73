import path from 'node:path'
import { text } from 'node:stream/consumers'
import { AudioError } from '../audio/audio-error.js'
import { ffmpegOutput, inputArguments } from '../audio/ffmpeg.js'
import { probe } from '../audio/probe.js'
import { flushFile } from '../storage/flush.js'
import { inspectAudio } from './inspect.js'
import { fileOrder } from './scan.js'

// "Mix 1.L.wav", "Mix 1_R.aif", "Mix 1 (Left).wav".
const SIDE = /^(?<stem>.+?)[\s._(-]+(?:(?<left>l|left)|r|right)\)?(?<extension>\.\w+)$/i
const PLAIN_SAMPLES = /^pcm_(s16|s24|s32|f64)/

/**
 * Puts one stereo file in place of each pair of mono files that are named as its left and right.
 * A pair whose sides are both stored as versions of their own stays that way.
 * @param {import('./scan.js').DeliveredFile[]} files
 */
export async function pairSides (files, storedHashes) {
  const named = files.map(file => ({ file, ...file.name.match(SIDE)?.groups }))
  const paired = new Set(files)
  for (const { file: left, stem, extension } of named.filter(({ left }) => left)) {
    const right = named.find(other => !other.left && other.stem === stem && other.extension === extension)?.file
    const sides = [left, right]
    if (!paired.has(right) || sides.every(side => storedHashes.has(side.hash)) || await hasMoreChannels(sides)) continue

    for (const side of sides) paired.delete(side)
    const shownAs = `${left.shownAs} + ${path.basename(right.shownAs)}`
    paired.add({ name: `${stem}.wav`, shownAs, bytes: left.bytes + right.bytes, hash: `${left.hash}+${right.hash}`, sides })
  }
  return [...paired].sort(fileOrder)
}

/** A side that cannot be probed is refused later, along with every other fault. */
async function hasMoreChannels (sides) {
  const results = await Promise.allSettled(sides.map(side => probe(side.path)))
  return results.some(({ value }) => value?.channels > 1)
}

/** Writes both sides' samples, unchanged, into one WAV file. */
export async function joinSides (sides, file) {
  const sources = await Promise.all(sides.map(side => probe(side.path)))
  const [left, right] = await Promise.all(sources.map(source => inspectAudio(source)))
  if (left.frames !== right.frames || left.sampleRate !== right.sampleRate || sources[0].codec !== sources[1].codec) {
    throw new AudioError('has sides that differ in length or format; export both again')
  }

  const codec = `pcm_${sources[0].codec.match(PLAIN_SAMPLES)?.[1] ?? 'f32'}le`
  const output = ['-filter_complex', 'join=channel_layout=stereo:map=0.0-FL|1.0-FR', '-c:a', codec, '-rf64', 'auto', `file:${file}`]
  await text(ffmpegOutput(['-progress', 'pipe:1', ...sources.flatMap(inputArguments), ...output]))
  await flushFile(file)
}
