import assert from 'node:assert/strict'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import { execa } from 'execa'
import { makeFolder, writeAudio } from '../../test/support/audio-files.js'
import { largestDifference, LSB, RATE } from '../../test/support/recording-samples.js'
import { splitChannels } from '../../test/support/renditions.js'
import { decode } from '../audio/decode.js'
import { probe } from '../audio/probe.js'
import { cutSegments } from './cut-segments.js'
import { SEGMENT_FRAMES } from './formats.js'
import { openOriginal } from './original.js'

const FLOAT_WAV = { extension: 'wav', segmentFrames: SEGMENT_FRAMES, marginFrames: 0 }
// A slip of one frame would differ by about 0.5.
const NOISE = ['0.5*random(0)-0.25', 'st(1,ld(1)+7);0.5*random(1)-0.25']
const folder = await makeFolder()

/** Cuts runs, given as `[first, count]`, and compares them with one decode of the whole file. Its ends are not mirrored. */
async function assertSameAsStraight (t, file, { runs = [[2, 1], [0, 1], [1, 2]], tolerance = LSB } = {}) {
  const straight = splitChannels(await buffer(decode(await probe(file))))
  const version = { frames: straight.left.length }
  const original = await openOriginal(file, t.signal)
  const edge = original.sampleRate === RATE ? 0 : RATE / 20

  for (const [first, count] of runs) {
    const segments = await cutSegments({ original, version, layout: FLOAT_WAV, first, count })
    const cut = splitChannels(Buffer.concat(segments.map(wav => wav.subarray(wav.indexOf('data') + 8))))
    const start = first * SEGMENT_FRAMES
    const [from, to] = [Math.max(start, edge), Math.min(start + count * SEGMENT_FRAMES, version.frames - edge)]
    assert.equal(cut.left.length, Math.min(count * SEGMENT_FRAMES, version.frames - start))
    for (const side of ['left', 'right']) {
      const difference = largestDifference(cut[side].subarray(from - start, to - start), straight[side].subarray(from, to))
      assert.ok(difference <= tolerance, `Segment ${first} differs by ${difference}`)
    }
  }
}

const FILES = {
  '48 kHz.wav': { rate: 48000, tolerance: 0 },
  '8 kHz mono.wav': { rate: 8000, channels: NOISE.slice(1) },
  'surround.wav': { rate: 22050, channels: [...NOISE, ...NOISE, ...NOISE] },
  '192 kHz.w64': { rate: 192000, channels: NOISE.slice(1) },
  // At a rate with no simple ratio to 48 kHz, the straight decode drifts by millionths of a frame.
  'pulled down.aiff': { rate: 44056, tolerance: 1e-4 },
  'samples.caf': {},
  '96 kHz.flac': { rate: 96000 },
  'alac.m4a': { args: ['-c:a', 'alac'] },
  'alac.caf': { args: ['-c:a', 'alac'] },
  'aac.m4a': { args: ['-aac_coder', 'fast'] },
  'variable.mp3': { args: ['-q:a', '4'] },
  'vorbis.ogg': {},
  'flac.oga': { args: ['-c:a', 'flac'] },
  'mix.opus': { rate: 48000, tolerance: 0 }
}

for (const [name, { tolerance, ...sound }] of Object.entries(FILES)) {
  test(`segments of "${name}" that are made out of order hold the samples of a straight decode`, async t => {
    const file = await writeAudio(path.join(folder, name), { channels: NOISE, seconds: 4.7, rate: 44100, ...sound })
    await assertSameAsStraight(t, file, { tolerance })
  })
}

test('so do those of a WAV whose header misstates its byte rate', async t => {
  const file = await writeAudio(path.join(folder, 'odd.wav'), { channels: NOISE, seconds: 4.7 })
  const wav = await readFile(file)
  wav.writeUInt32LE(176_400, 28)
  await writeFile(file, wav)
  await assertSameAsStraight(t, file)
})

test('so do those of a big-endian WAV', async t => {
  const file = path.join(folder, 'big-endian.wav')
  await execa('sndfile-convert', ['-endian=big', '-pcm24', await writeAudio(path.join(folder, 'little-endian.wav'), { channels: NOISE, seconds: 4.7 }), file])
  await assertSameAsStraight(t, file)
})

test('a lossy file is read far ahead, back to its start, and onwards', async t => {
  const file = await writeAudio(path.join(folder, 'long.mp3'), { channels: NOISE.slice(1), seconds: 61, rate: 8000 })
  await assertSameAsStraight(t, file, { runs: [[25, 1], [0, 1], [1, 10], [11, 10], [30, 1]] })
})
