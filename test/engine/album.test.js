import assert from 'node:assert/strict'
import { it } from 'node:test'

import { excerptSpans, songSpans } from '../../src/core/playback/spans.js'
import { seamExcerpts } from '../../src/core/transitions/seams.js'
import { largestDifference, toFrames } from '../support/recording-samples.js'
import { assertHeard, assertSmooth, endOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, heardAt, moment, rulers, sine, song, steady, tapered } from './support/songs.js'

const GAP_MS = 1500

/** Test songs as the backend would list them. */
function asCatalog (spans) {
  const lanes = spans.flatMap(span => span.lanes)
  const asVersion = ({ id, label, frames, offsetFrames }) => ({ id, label, frames, offsetFrames })
  return {
    songs: spans.map(({ id, lanes }, index) => ({ id, position: index + 1, gapAfterMs: GAP_MS, versions: lanes.map(asVersion) })),
    renditionOf: versionId => lanes.find(lane => lane.id === versionId).rendition
  }
}

onBothEngines('an album', engine => {
  for (const [name, extraFrames] of [['a long', 12_345], ['a tiny', 30]]) {
    it(`plays a sine split mid-cycle through the join unbroken, after ${name} last segment`, async () => {
      const split = toFrames(2) + extraFrames
      const first = song({ A: sine(441, 0.5) }, { id: 'one', seconds: split / toFrames(1), profile: 'standard' })
      const second = song({ A: sine(441, 0.5, split) }, { id: 'two', profile: 'standard' })
      const rig = await openRig(engine, { seconds: 2, stepBlocks: 4 })
      await rig.play([first, second], moment(1.5, null, 'one'))
      await rig.wait(1.5)
      assert.equal(rig.status.spanId, 'two')

      const sound = await rig.finish()
      const start = sound.left.findIndex(sample => Math.abs(sample) > 1e-6) - 1
      const { left } = sound.between(start + RAMP)
      const whole = left.map((_, index) => sine(441, 0.5).left(toFrames(1.5) + RAMP + index))
      assert.ok(largestDifference(left, whole) < 1e-6, `differs by ${largestDifference(left, whole)}`)
    })
  }

  it('carries the chosen label over a song that lacks it, and skips one with no versions', async () => {
    const album = [['one', 'ABC'], ['two', 'AD'], ['empty', ''], ['three', 'ABC']].map(([id, labels]) => rulers(labels, { id, seconds: 1 }))
    const rig = await openRig(engine, { seconds: 4, stepBlocks: 4 })
    const { songs, renditionOf } = asCatalog(rig.serve(album))
    rig.clock.load(songSpans(songs, renditionOf), moment(0, 'B', 'one'))
    rig.clock.play()
    await rig.wait(3.5)

    const runs = assertHeard(await rig.finish(), 'BDB')
    assert.deepEqual(runs.map(endOf), [toFrames(1), toFrames(1), toFrames(1)])
    assert.deepEqual(runs.slice(1).map(run => [run.position, run.at]), runs.slice(0, 2).map(run => [0, run.at + run.frames]))
    assert.equal(rig.status.isPlaying, false)
  })

  it('carries a switch made just before the join into the next song, without a click', async () => {
    for (const early of [0, 0.003, 0.006, 0.009, 0.012, 0.015, 0.02]) {
      const versions = { A: steady(0.5, 0.5), B: steady(0.5, -0.5) }
      const rig = await openRig(engine, { seconds: 1 })
      await rig.play([song(versions, { id: 'one', seconds: 0.3 }), song(versions, { id: 'two' })], moment(0, 'A', 'one'))
      await rig.wait((300 - rig.clock.now().ms) / 1000 - early - 0.003)
      rig.clock.select(`${rig.clock.now().spanId}B`)
      await rig.wait(0.2)

      const { left, right } = (await rig.finish()).between(toFrames(0.1))
      assertSmooth(right, { level: 0.5, swing: 1 })
      assert.ok(left.every(sample => Math.abs(sample - 0.5) < 1e-6), `the level dips for a switch ${early} s early`)
      assert.equal(right.at(-1), -0.5)
    }
  })

  it('opens another song with no pause in between, unless that is at its very end', async () => {
    const rig = await openRig(engine, { seconds: 1, stepBlocks: 8 })
    const album = rig.serve([rulers('B'), rulers('C', { id: 'next' })])
    await rig.play([rulers('A', { id: 'single' })])
    const since = rig.statuses.length
    rig.clock.load(album, moment(5), null, true)
    await rig.wait(0.2)
    assert.ok(rig.statuses.slice(since).every(status => status.isPlaying))
    rig.clock.load(album, moment(290), null, true)
    await rig.wait(0.2)

    assert.equal(rig.status.isPlaying, false)
    assertHeard(await rig.finish(), 'AB')
  })

  it('stays on the song when a stamp lies at its very end', async () => {
    const rig = await openRig(engine, { seconds: 1, stepBlocks: 2 })
    await rig.play([rulers('A'), rulers('B', { id: 'next' })])
    rig.clock.jump(moment(290, 'A'))
    await rig.wait(0.5)

    assert.deepEqual(rig.clock.now(), heardAt(60, 'A'))
    assertHeard(await rig.finish(), 'A')
  })
})

onBothEngines('transitions', engine => {
  async function playSeams (spans, settings, label, seconds) {
    const rig = await openRig(engine, { seconds: seconds + 1, stepBlocks: 16 })
    const { songs, renditionOf } = asCatalog(rig.serve(spans))
    rig.clock.load(excerptSpans(seamExcerpts(songs, { tailSeconds: 3, headSeconds: 3, gap: true, ...settings }, label), renditionOf))
    rig.clock.play()
    await rig.wait(seconds)
    assert.equal(rig.status.isPlaying, false)
    return rig.finish()
  }

  it("plays the tail from the audible version's own end, the song's gap to the frame, and the head", async () => {
    const album = [song({ A: { seconds: 50 }, B: { seconds: 60 } }, { id: 'one' }), rulers('C', { id: 'two' })]
    const [tail, head] = assertHeard(await playSeams(album, {}, 'A', 8), 'AC')

    assert.deepEqual([tail.position, endOf(tail)], [toFrames(47) + RAMP, toFrames(50)])
    assert.equal(head.at - tail.at - tail.frames, toFrames(GAP_MS / 1000))
    assert.deepEqual([head.position, endOf(head)], [0, toFrames(3) - RAMP + 1])
  })

  it('plays all 4 s of a song shorter than the tail, and no gap when it is off', async () => {
    const album = [rulers('A', { id: 'one', seconds: 4 }), rulers('B', { id: 'two' })]
    const [tail, head] = assertHeard(await playSeams(album, { tailSeconds: 10, gap: false }, null, 8), 'AB')

    assert.deepEqual([tail.position, endOf(tail)], [RAMP, toFrames(4)])
    assert.equal(head.at, tail.at + tail.frames)
  })

  it('fades wherever it cuts into the music, also between two seams', async () => {
    const album = ['one', 'two', 'three'].map(id => song({ A: tapered(steady(0.5), 60) }, { id }))
    const { right } = await playSeams(album, {}, null, 16)

    assertSmooth(right, { level: 0.5 })
    assert.ok(right.filter(Boolean).length > toFrames(11.9))
  })
})
