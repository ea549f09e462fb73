import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { describe, test } from 'node:test'
import { execa } from 'execa'
import { makeFolder, writeAudio } from '../../test/support/audio-files.js'
import { largestDifference, peak } from '../../test/support/recording-samples.js'
import { splitChannels } from '../../test/support/renditions.js'
import { inspectAudio } from '../importer/inspect.js'
import { decode } from './decode.js'
import { probe } from './probe.js'

// libsndfile writes each layout, and is the second decoder.

const SIDE_BY_SIDE = { concurrency: 4 }
const FRAMES = 4801
const mix = await writeAudio(path.join(await makeFolder(), 'mix.wav'), { channels: ['0.08*sin(n*n/9999)', '0.04*sin(n/7)'], frames: FRAMES })

/** `alter` changes the file's bytes in place, or returns others. */
async function convert (layout, alter = () => {}) {
  const [format, ...options] = layout.split(' ')
  const file = path.join(await makeFolder(), `mix.${format}`)
  await execa('sndfile-convert', [...options, mix, file])
  const bytes = await readFile(file)
  await writeFile(file, alter(bytes) ?? bytes)
  return file
}

async function assertAgrees (file) {
  const raw = `${file}.raw`
  const source = await probe(file)
  const [ours] = await Promise.all([buffer(decode(source)), execa('sndfile-convert', ['-endian=little', '-pcm32', file, raw])])
  const bytes = await readFile(raw)
  const theirs = Float32Array.from({ length: bytes.length / 4 }, (_, index) => bytes.readInt32LE(4 * index) / 2 ** 31)
  const [one, other] = [splitChannels(ours), splitChannels(theirs.buffer)]
  assert.deepEqual([one.left.length, other.left.length], [FRAMES, FRAMES])
  assert.ok(peak(one.right) > 0.03)
  assert.ok(Math.max(largestDifference(one.left, other.left), largestDifference(one.right, other.right)) < 1e-6)
}

const setInFormat = (place, value) => bytes => { bytes.writeUInt16LE(value, bytes.indexOf('fmt ') + 8 + place) }
const [BITS_AT, VALID_BITS_AT] = [14, 18]

describe('every layout decodes as a second decoder reads it', SIDE_BY_SIDE, () => {
  const USUAL = ['pcm16', 'pcm24', 'pcm32', 'float32', 'float64']
  const layouts = {
    wav: [...USUAL, 'pcmu8', 'ulaw', 'alaw'],
    'wav -endian=big': [...USUAL, 'pcmu8'],
    wavex: ['pcm24', 'float32'],
    rf64: ['pcm24', 'float32'],
    w64: USUAL,
    aif: [...USUAL, 'pcms8'],
    'aif -endian=little': ['pcm16'],
    caf: [...USUAL, 'pcms8', 'alac16', 'alac24'],
    'caf -endian=little': USUAL,
    flac: ['pcm16', 'pcm24']
  }
  for (const [container, encodings] of Object.entries(layouts)) {
    for (const encoding of encodings) test(`${container} -${encoding}`, async () => assertAgrees(await convert(`${container} -${encoding}`)))
  }

  for (const [validBits, bits] of [[24, 32], [20, 32], [16, 32], [20, 24], [16, 24]]) {
    test(`${validBits} bits in ${bits}`, async () => assertAgrees(await convert(`wavex -pcm${bits}`, setInFormat(VALID_BITS_AT, validBits))))
  }
})

describe('a layout that ffmpeg would misread is refused', SIDE_BY_SIDE, () => {
  const FORMAT = { sizeAt: 16, end: 36, extendedSize: 18 }
  function extendFormat (bytes) {
    bytes.writeUInt32BE(FORMAT.extendedSize, FORMAT.sizeAt)
    return [bytes.subarray(0, FORMAT.end), Buffer.alloc(2), bytes.subarray(FORMAT.end)]
  }
  const files = {
    'a big-endian WAV with an extended header': ['wav -endian=big -pcm24', extendFormat],
    '24 bits somewhere in 32': ['wav -pcm32', setInFormat(BITS_AT, 24)],
    'a 24-bit little-endian AIFF': ['aif -endian=little -pcm24', bytes => { bytes.write('sowt', bytes.indexOf('42n1')) }]
  }
  for (const [what, [layout, alter]] of Object.entries(files)) {
    test(what, () => assert.rejects(convert(layout, alter).then(probe).then(inspectAudio), /lays out its samples/))
  }
})
