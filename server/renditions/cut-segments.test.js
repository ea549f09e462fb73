import assert from 'node:assert/strict'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { largestDifference, levelDb, LSB, peak, RATE } from '../../test/support/recording-samples.js'
import { decodeFile, hear } from '../../test/support/renditions.js'
import { estimateBytes, layoutFor, SEGMENT_FRAMES } from './formats.js'

const backend = await startBackend()
after(() => backend.stop())
const owner = await backend.addUser()
let deliveries = 0

const NOISE = ['2*random(0)-1', 'st(1,ld(1)+7);2*random(1)-1']
const sine = (hertz, frames) => Float32Array.from({ length: frames }, (_, frame) => 0.5 * Math.sin(2 * Math.PI * hertz * frame / RATE))
const inner = samples => samples.subarray(RATE / 10, -RATE / 10)

async function importOne (name, sound) {
  const folder = await makeDelivery(`Song ${++deliveries}`, { [name]: sound })
  const { songs: [{ versions: [version] }] } = await backend.importFolder(folder, owner)
  return { version, file: path.join(folder, name), heard: profile => hear(backend, owner, version, profile) }
}

test('High equals a 48 kHz, 24-bit source within one step, across segments', async () => {
  const { version, file, heard } = await importOne('noise.wav', { channels: NOISE, frames: 5 * SEGMENT_FRAMES + 777 })
  const [source, high] = await Promise.all([decodeFile(file), heard('high')])

  assert.deepEqual(high.rendition.segments, { count: 6, frames: SEGMENT_FRAMES, marginFrames: 0 })
  assert.equal(high.segments[0].bytes.toString('latin1', 0, 4), 'fLaC')
  const streamInfos = high.segments.map(({ bytes }) => bytes.toString('hex', 0, 42))
  assert.equal(new Set(streamInfos).size, 1, 'no segment states the length or checksum of the whole version')
  assert.equal(high.left.length, source.left.length)
  assert.ok(largestDifference(high.left, source.left) <= LSB)
  assert.ok(largestDifference(high.right, source.right) <= LSB)

  const standard = await heard('standard')
  for (const { profile, bytes } of [high.rendition, standard.rendition]) {
    const estimate = estimateBytes(version, layoutFor(version, profile))
    assert.ok(bytes <= estimate && bytes > estimate * 0.7, `${profile}: ${bytes} bytes of full-scale noise, ${estimate} estimated`)
  }
})

for (const rate of [22050, 44100, 96000]) {
  test(`no frame slips at any join of a ${rate} Hz source`, async () => {
    const { heard } = await importOne('tone.wav', tone(9, { hertz: 997.3, rate }))
    const { left, segments } = await heard('high')
    assert.deepEqual(segments.map(segment => segment.left.length), [...Array(4).fill(SEGMENT_FRAMES), RATE])
    // A slip of one frame would differ by 0.06.
    assert.ok(largestDifference(inner(left), inner(sine(997.3, left.length))) < 1e-4)
  })
}

test('Standard segments have exact lengths, with the neighbouring audio in their margins and its mirror image past the ends', async () => {
  const frames = 5 * SEGMENT_FRAMES + 100
  const { rendition, segments, left } = await (await importOne('tone.wav', tone(0, { hertz: 997.3, frames }))).heard('standard')
  const { marginFrames } = rendition.segments
  const expected = sine(997.3, frames)

  assert.deepEqual(segments.map(segment => segment.left.length - 2 * marginFrames), [...Array(5).fill(SEGMENT_FRAMES), 100])
  assert.ok(largestDifference(inner(left), inner(expected)) < 0.01)
  const lateMargin = segments[4].left.subarray(marginFrames / 2, marginFrames)
  assert.ok(largestDifference(lateMargin, expected.subarray(4 * SEGMENT_FRAMES - marginFrames / 2)) < 0.01)
  const mirrored = samples => samples.subarray(0, marginFrames / 2).map(sample => 2 * samples[0] - sample)
  const outwards = samples => samples.subarray(0, marginFrames + 1).toReversed().subarray(0, marginFrames / 2)
  assert.ok(largestDifference(outwards(segments[0].left), mirrored(expected)) < 0.02)
  assert.ok(largestDifference(outwards(segments[5].left.toReversed()), mirrored(expected.toReversed())) < 0.02)
})

for (const rate of [44100, 48000, 96000]) {
  test(`a tone at ${rate} Hz that is split into two songs on a CD frame joins without a tick`, async () => {
    const frames = 37 * rate / 75
    const half = start => ({ channels: [`0.5*sin(2*PI*220*(n+${start})/${rate})`], frames, rate })
    const songs = await Promise.all([importOne('one.wav', half(0)), importOne('two.wav', half(frames))])
    for (const [profile, limit] of [['high', 0.002], ['standard', 0.02]]) {
      const [one, two] = await Promise.all(songs.map(song => song.heard(profile)))
      const join = [...one.left.subarray(-2000), ...two.left.subarray(0, 2000)]
      // This is zero all along an unbroken tone.
      const tick = peak(join.slice(2).map((sample, at) => sample - 2 * Math.cos(2 * Math.PI * 220 / RATE) * join[at + 1] + join[at]))
      assert.ok(tick < limit, `${profile} ticks by ${tick}`)
    }
  })
}

test('a version that is shorter than a margin keeps its length, and segments carry none of its tags', async () => {
  const { version, heard } = await importOne('blip.flac', tone(0, { frames: 147, rate: 44100, args: ['-metadata', 'title=Secret'] }))
  for (const profile of ['standard', 'high']) {
    const { left, segments } = await heard(profile)
    assert.equal(left.length, version.frames)
    assert.ok(!segments[0].bytes.includes('Secret'))
  }
})

test('a length of whole segments leaves no empty one at the end', async () => {
  const { heard } = await importOne('tone.wav', tone(0, { frames: 4 * SEGMENT_FRAMES }))
  for (const [profile, marginFrames] of [['standard', 4096], ['high', 0]]) {
    const { segments } = await heard(profile)
    assert.deepEqual(segments.map(segment => segment.left.length), Array(4).fill(SEGMENT_FRAMES + 2 * marginFrames))
  }
})

test('High keeps a last segment of one frame', async () => {
  const { segments } = await (await importOne('level.wav', { channels: ['0.25'], frames: SEGMENT_FRAMES + 1 })).heard('high')
  assert.deepEqual([...segments[1].left], [0.25])
})

test('Standard keeps the level of a loud, clipped master within 0.1 dB, and its peaks above full scale', async () => {
  const chord = root => `clip(0.9*sin(2*PI*${root}*t)+0.6*sin(2*PI*${root * 5.04}*t)+0.3*sin(2*PI*${root * 31}*t),-1,1)`
  const { file, heard } = await importOne('loud.wav', { channels: [chord(55), chord(82)], seconds: 3 })
  const [source, standard] = await Promise.all([decodeFile(file), heard('standard')])
  for (const side of ['left', 'right']) assert.ok(Math.abs(levelDb(standard[side]) - levelDb(source[side])) < 0.1)
  assert.ok(peak(standard.left) > 1)
})

test('a click in a 44.1 kHz mono MP3 and in a 96 kHz stereo WAV sounds on the same frame, mono at unity in both ears', async () => {
  const click = '0.5*exp(-pow((t-2.5)*4000,2))'
  const mp3 = await importOne('a.mp3', { channels: [click], seconds: 3, rate: 44100, args: ['-b:a', '320k'] })
  const wav = await importOne('b.wav', { channels: [click, click], seconds: 3, rate: 96000 })
  for (const profile of ['standard', 'high']) {
    for (const { left, right } of await Promise.all([mp3.heard(profile), wav.heard(profile)])) {
      for (const samples of [left, right]) {
        assert.ok(Math.abs(samples.indexOf(peak(samples)) - 2.5 * RATE) <= 1)
        assert.ok(Math.abs(peak(samples) - 0.5) < 0.01)
      }
    }
  }
})

test('High does not clip a float file above full scale', async () => {
  const { file, heard } = await importOne('hot.wav', tone(4.1, { level: 2, args: ['-c:a', 'pcm_f32le'] }))
  const [source, high] = await Promise.all([decodeFile(file), heard('high')])
  assert.ok(peak(source.left) > 1.99)
  assert.deepEqual(high.segments.map(segment => segment.left.length), [SEGMENT_FRAMES, SEGMENT_FRAMES, 0.1 * RATE])
  assert.deepEqual(high.left, source.left)
  for (const { bytes, left } of high.segments) {
    assert.deepEqual([bytes.readUInt32LE(4), bytes.readUInt32LE(bytes.indexOf('data') + 4)], [bytes.length - 8, left.length * 8])
  }
})

test('High does not clip peaks that resampling uncovers between a master\'s samples', async () => {
  const wave = '1.4*sin(PI/2*n+PI/4)'
  const { left } = await (await importOne('master.wav', { channels: [wave, wave], seconds: 1, rate: 44100 })).heard('high')
  assert.ok(Math.abs(peak(inner(left)) - 1.4) < 0.001)
})
