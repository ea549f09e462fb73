// From a delivered file, through the backend's segments and each engine's decoder, to the output.

import assert from 'node:assert/strict'
import path from 'node:path'
import { after, before, it } from 'node:test'

import { songSpans } from '../../src/core/playback/spans.js'
import { makeDelivery } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { LSB, RATE, largestDifference, levelDb, peak, toFrames } from '../support/recording-samples.js'
import { decodeFile, prepared } from '../support/renditions.js'
import { assertAtMost, assertNear } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { SEGMENT_FRAMES } from './support/songs.js'

const SECONDS = 7
const CLICK_SECONDS = 134
// Tones, and a noise that is drawn from the frame number. It begins after a silence, which hides the fade-in.
const mix = hertz => `0.3*sin(2*PI*${hertz}*t)+0.2*sin(2*PI*3100*t)+0.1*sin(2*PI*15000*t)+0.1*sin(n*n)`
const LEAD_IN_SECONDS = 0.1
const afterLeadIn = expression => `gte(t,${LEAD_IN_SECONDS})*(${expression})`
const master = (drive, seconds = SECONDS) => ({ channels: [110, 165].map(hertz => afterLeadIn(`clip(${drive}*(${mix(hertz)}),-0.999,0.999)`)), seconds })
// A bump 1 ms wide, which every sample rate and codec here can carry.
const CLICK = `0.5*exp(-pow((t-${CLICK_SECONDS})*4000,2))`

let backend, user, masters, clicks

async function deliver (title, files, profiles) {
  const folder = await makeDelivery(title, files)
  const project = await backend.importFolder(folder, user)
  const spans = {}
  for (const profile of profiles) {
    const renditions = await Promise.all(project.songs[0].versions.map(version => prepared(backend, user, version, profile)))
    spans[profile] = songSpans(project.songs, id => renditions.find(rendition => rendition.versionId === id))
  }
  return { folder, spans }
}

const readFile = file => decodeFile(path.join(masters.folder, file))

async function fetchSegment ({ versionId, profile, index }) {
  const { body } = await backend.request(user, 'GET', `/versions/${versionId}/audio?profile=${profile}&segment=${index}`)
  return Uint8Array.from(body).buffer
}

/** Plays one version, and gives the output from the frame on which `fromSeconds` sounded. */
async function play (engine, [span], label, { fromSeconds = 0, seconds = SECONDS } = {}) {
  const rig = await openRig(engine, { seconds: seconds + 1, stepBlocks: 32 })
  rig.network.answer = fetchSegment
  const { id: versionId, rendition } = span.lanes.find(lane => lane.label === label)
  rig.clock.load([span], { spanId: span.id, ms: fromSeconds * 1000, versionId })
  rig.clock.play()
  await rig.wait(seconds + 0.5)
  assert.notEqual(rig.status.versionStates[versionId], 'failed')

  const [{ when, offset }] = rig.starts
  const segmentStart = Math.round((when - offset) * RATE) + rendition.segments.marginFrames
  const start = segmentStart + toFrames(fromSeconds) % SEGMENT_FRAMES
  return (await rig.finish()).between(start, start + toFrames(seconds))
}

before(async () => {
  backend = await startBackend()
  user = await backend.addUser()
  ;[masters, clicks] = await Promise.all([
    deliver('Masters', { 'A.wav': master(1), 'B.wav': master(6) }, ['standard', 'high']),
    deliver('Clicks', {
      // At a constant bit rate, LAME itself would lower the file by 5%.
      'A.mp3': { channels: [CLICK], seconds: CLICK_SECONDS + 1, rate: 44_100, args: ['-q:a', '0'] },
      'B.wav': { channels: [CLICK, CLICK], seconds: CLICK_SECONDS + 1, rate: 96_000 }
    }, ['high'])
  ])
})

after(() => backend.stop())

onBothEngines('what is heard', engine => {
  for (const [label, name] of [['A', 'a mix'], ['B', 'a loud master']]) {
    it(`equals ${name} within 1 LSB on High`, async () => {
      const [heard, file] = await Promise.all([play(engine, masters.spans.high, label), readFile(`${label}.wav`)])
      assert.equal(heard.left.length, file.left.length)
      for (const side of ['left', 'right']) assertAtMost(largestDifference(heard[side], file[side]), LSB, `the error on the ${side}`)
    })

    it(`has the level and timing of ${name} on Standard, joins included`, async () => {
      const [heard, file] = await Promise.all([play(engine, masters.spans.standard, label), readFile(`${label}.wav`)])
      for (const side of ['left', 'right']) assertNear(levelDb(heard[side]), levelDb(file[side]), 0.1, `the level on the ${side}`)

      const error = heard.left.map((sample, index) => sample - file.left[index])
      const errorDb = levelDb(error)
      const errorOneFrameLateDb = levelDb(heard.left.subarray(1).map((sample, index) => sample - file.left[index]))
      assertAtMost(errorDb, errorOneFrameLateDb - 6, 'the error in dB')
      for (const join of [2, 4, 6].map(toFrames)) assertAtMost(levelDb(error.subarray(join - 256, join + 256)), errorDb + 3, 'the error at a join')
    })
  }

  it('keeps the level around decoded peaks that pass full scale', async () => {
    const [heard, file] = await Promise.all([play(engine, masters.spans.standard, 'B'), readFile('B.wav')])
    const highest = peak(heard.left)
    assert.ok(highest > 1.05)
    const loudest = heard.left.findIndex(sample => Math.abs(sample) === highest)
    const around = samples => levelDb(samples.subarray(loudest - 512, loudest + 512))
    assertNear(around(heard.left), around(file.left), 0.2, 'the level around the highest peak')
  })

  it('puts a click in a mono 44.1 kHz MP3 and in a 96 kHz WAV on the same frame, at unity in both ears', async () => {
    for (const label of 'AB') {
      const { left, right } = await play(engine, clicks.spans.high, label, { fromSeconds: CLICK_SECONDS - 0.5, seconds: 1 })
      assertNear(left.indexOf(peak(left)), toFrames(0.5), 1, `the frame of ${label}'s click`)
      assertNear(peak(left), 0.5, 0.005, `the height of ${label}'s click`)
      assert.equal(largestDifference(left, right), 0)
    }
  })
})
