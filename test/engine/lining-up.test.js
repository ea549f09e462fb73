import assert from 'node:assert/strict'
import { it } from 'node:test'
import fc from 'fast-check'

import { LSB, peak, rulerMark, rulerRuns, toFrames } from '../support/recording-samples.js'
import { ROUNDING, assertAtMost, assertHeard, assertNear, assertSmooth, assertStartsAt, endOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { moment, ruler, song, tapered } from './support/songs.js'

const PRE_ROLL = 72_017
const TRIM = -21_601

/** How many frames later in its file the second run is than the first would have been. */
const offsetBetween = (first, second) => second.position - second.at - (first.position - first.at)

/** A as first delivered, B with a pre-roll, and C with its start trimmed and as much added at the end. */
const revisions = (options = {}, shape = () => ({})) => {
  const { seconds = 60 } = options
  const lengths = { A: seconds, B: seconds + PRE_ROLL / toFrames(1), C: seconds }
  const version = (label, offsetFrames) => ({ seconds: lengths[label], offsetFrames, ...shape(label, lengths[label]) })
  return song({ A: version('A', 0), B: version('B', PRE_ROLL), C: version('C', TRIM) }, options)
}

onBothEngines('versions with other lead-ins', engine => {
  it('give one unbroken signal through 200 switches among seeks', async () => {
    // The sign alternates, so a version one frame out would show at once.
    const music = frame => frame < 0 ? 0 : (frame % 2 ? -1 : 1) * (0.25 + frame * LSB)
    const copy = (offsetFrames, mark) => ({ offsetFrames, left: frame => music(frame - offsetFrames), right: () => mark })
    const rig = await openRig(engine, { seconds: 8, stepBlocks: 2 })
    await rig.play([song({ A: copy(0, 0.25), B: copy(PRE_ROLL, 0.5), C: copy(TRIM, 0.75) }, { profile: 'standard' })])

    const spells = []
    for (const songMs of fc.sample(fc.noBias(fc.integer({ min: 500, max: 40_000 })), { seed: 1, numRuns: 20 })) {
      rig.clock.seek({ spanId: 'song', songMs })
      await rig.wait(0.1)
      const from = rig.frame()
      for (const [label, pauseMs] of fc.sample(fc.tuple(fc.constantFrom(...'ABC'), fc.nat(40)), { seed: songMs, numRuns: 10 })) {
        rig.clock.select(`song${label}`)
        await rig.wait(pauseMs / 1000)
      }
      spells.push([from, rig.frame()])
    }

    const sound = await rig.finish()
    for (const { left } of spells.map(spell => sound.between(...spell))) {
      const position = Math.round((Math.abs(left[0]) - 0.25) / LSB)
      assertAtMost(peak(left.map((sample, index) => sample - music(position + index))), ROUNDING, 'the difference from the music')
    }
    assert.deepEqual([0.25, 0.5, 0.75].map(mark => sound.right.includes(mark)), [true, true, true])
  })

  it('switch by gain alone within 15 ms, and give each its own time', async () => {
    const rig = await openRig(engine, { seconds: 1 })
    await rig.play([revisions()], moment(6.5, 'B'))
    const [tap, starts, before] = [rig.frame(), rig.starts.length, rig.clock.now()]
    rig.clock.select('songC')
    assert.deepEqual(rig.clock.now(), { ...before, versionId: 'songC', ms: Math.floor(before.songMs + TRIM / 48) })
    await rig.wait(0.05)
    assert.deepEqual(rig.starts.slice(starts).filter(({ when }) => when < 1), [])

    const [first, second] = assertHeard(await rig.finish(), 'BC')
    assertStartsAt(first, 6.5)
    assertAtMost(second.at - tap, toFrames(0.015), 'the delay in frames')
    assert.equal(offsetBetween(first, second), TRIM - PRE_ROLL)
  })

  it("are silent in another's lead-in, and then play from their first frame", async () => {
    const rig = await openRig(engine, { seconds: 6, stepBlocks: 8 })
    await rig.play([song({ A: {}, B: { offsetFrames: toFrames(5) } })], moment(0, 'B'))
    rig.clock.select('songA')
    await rig.wait(1)
    assert.deepEqual([rig.status.versionId, rig.status.isBuffering, rig.clock.now().ms], ['songA', false, 0])
    await rig.wait(4.5)

    const [leadIn, music] = assertHeard(await rig.finish(), 'BA')
    assert.deepEqual([music.position, offsetBetween(leadIn, music)], [0, -toFrames(5)])
  })

  it('keep the audible one unbroken when the song is heard as delivered, and back', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    await rig.play([revisions()], moment(10, 'B'))
    for (const [span, label] of [[song({ A: {}, B: {}, C: {} }), 'C'], [revisions(), 'A']]) {
      rig.clock.update([span])
      await rig.wait(0.3)
      rig.clock.select(`song${label}`)
      await rig.wait(0.3)
    }

    const [first, second, third] = assertHeard(await rig.finish(), 'BCA')
    assert.deepEqual([offsetBetween(first, second), offsetBetween(second, third)], [0, -TRIM])
  })
})

onBothEngines('an album of lined-up versions', engine => {
  const album = shape => ['one', 'two'].map(id => revisions({ id, seconds: 20 }, shape))
  const lengthOf = label => toFrames(20) + (label === 'B' ? PRE_ROLL : 0)

  for (const label of 'ABC') {
    it(`joins ${label}'s last frame to the next ${label}'s first`, async () => {
      const rig = await openRig(engine, { seconds: 3, stepBlocks: 8 })
      await rig.play(album(), { spanId: 'one', versionId: `one${label}`, songMs: 19_000 })
      await rig.wait(2.5)

      const [tail, head] = assertHeard(await rig.finish(), label + label)
      // As delivered, the song lasts as long as B, its longest file.
      const silence = label === 'A' ? -TRIM : 0
      assertAtMost(silence, lengthOf('B') - lengthOf(label), 'the silence')
      assert.deepEqual([endOf(tail), head.position, head.at - tail.at - tail.frames], [lengthOf(label), 0, silence])
    })
  }

  it('moves a join that is already scheduled when a switch comes before it', async () => {
    for (const early of [3, 0.7, 0.1]) {
      const rig = await openRig(engine, { seconds: 5, stepBlocks: 4 })
      await rig.play(album(), moment(20 - early - 0.1, 'A', 'one'))
      rig.clock.select('oneB')
      await rig.wait(early + 0.5)

      const [before, tail, head] = assertHeard(await rig.finish(), 'ABB')
      assert.deepEqual([offsetBetween(before, tail), endOf(tail), head.position, head.at], [PRE_ROLL, lengthOf('B'), 0, tail.at + tail.frames])
    }
  })

  it('never clicks for a switch at the join itself', async () => {
    for (const early of [0, 0.005, 0.01, 0.02, 0.04]) {
      const rig = await openRig(engine, { seconds: 1.2 })
      await rig.play(album((label, seconds) => tapered(ruler(label), seconds)), { spanId: 'one', versionId: 'oneC', ms: 19_700 })
      await rig.wait((20_000 - rig.clock.now().ms) / 1000 - early - 0.003)
      rig.clock.select(`${rig.clock.now().spanId}B`)
      await rig.wait(0.4)

      const sound = await rig.finish()
      assertSmooth(sound.right, { level: rulerMark('C'), swing: 2 * rulerMark('C') })
      assert.equal(rulerRuns(sound).at(-1).label, 'B')
      // Too late to move the join, the switch comes just after it, in the same bar as C.
      assertNear(endOf(rulerRuns(sound).at(-1)) % (PRE_ROLL - TRIM), toFrames(0.4), toFrames(0.05), 'the frame reached in the next song')
    }
  })
})
