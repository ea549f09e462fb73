import assert from 'node:assert/strict'
import { it } from 'node:test'

import { peak, rulerRuns, toFrames } from '../support/recording-samples.js'
import { assertAtMost, assertHeard, assertNear, assertStartsAt, endOf } from './support/assertions.js'
import { DECODED_LIMIT_BYTES } from './support/memory.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, heardAt, moment, rulers, song, steady } from './support/songs.js'

/** The phone's engine counts the time within a block in 32-bit floats. */
const AUTOMATION_ROUNDING = 1e-5

const passage = (from, to) => ({ spanId: 'song', fromSongMs: from * 1000, toSongMs: to * 1000 })
const album = () => [rulers('AB'), rulers('C', { id: 'next' })]

onBothEngines('a loop', engine => {
  it('repeats to the frame with a 10 ms crossfade, and switches inside it, with no network after the first turn', async () => {
    const [from, to] = [11.237, 19.237]
    const offsetFrames = 72_017
    const rig = await openRig(engine, { seconds: 27, stepBlocks: 16 })
    await rig.play([song({ A: {}, B: { offsetFrames }, C: {}, D: {}, E: {}, F: {} })], moment(40, 'A'))
    rig.clock.loop(passage(from, to))
    await rig.wait(8)
    const requests = rig.network.requests.length
    await rig.wait(4)
    rig.clock.select('songB')
    await rig.wait(13)
    assert.deepEqual([rig.status.loop, rig.network.requests.length], [passage(from, to), requests])

    const [, first, second, switched, third, fourth] = assertHeard(await rig.finish(), 'AAABBB')
    const turns = [first, second, third, fourth]
    assert.deepEqual(turns.map(run => run.at - first.at), [0, 8, 16, 24].map(toFrames))
    assert.deepEqual(turns.map(run => run.position - RAMP - toFrames(from)), [0, 0, offsetFrames, offsetFrames])
    assertNear(endOf(switched), toFrames(to) + offsetFrames, 1, 'the frame where the fade begins')
    assertAtMost(rig.mostHeldBytes, DECODED_LIMIT_BYTES, 'the decoded audio')
  })

  it('keeps the level through its wrap, whenever a switch comes and wherever a segment ends', async () => {
    // It starts 24 frames before a segment does, and its fade ends 48 frames into another.
    const rig = await openRig(engine, { seconds: 13, stepBlocks: 2 })
    await rig.play([song({ A: steady(0.5, 0.5), B: steady(0.5, -0.5) }, { profile: 'standard' })], moment(3, 'A'))
    rig.clock.loop(passage(1.9995, 3.991))
    const first = rig.frame()
    for (const [turn, early] of [0.012, 0.006, 0, -0.004, -0.008].entries()) {
      await rig.wait((3991 - rig.clock.now().ms) / 1000 - early)
      rig.clock.select(turn % 2 ? 'songA' : 'songB')
      await rig.wait(0.1)
    }

    const { left } = (await rig.finish()).between(first)
    assertAtMost(peak(left.map(sample => sample - 0.5)), AUTOMATION_ROUNDING, 'the change in level')
  })

  it('begins round the playhead and ends without a break, also when its wrap is already scheduled', async () => {
    const rig = await openRig(engine, { seconds: 8, stepBlocks: 8 })
    await rig.play(album(), moment(10, 'A'))
    rig.clock.loop(passage(9, 12))
    await rig.wait(4.5)
    rig.clock.endLoop()
    await rig.wait(3)

    const sound = await rig.finish()
    const [first, second] = assertHeard(sound, 'AA')
    assertStartsAt(first, 10)
    assertStartsAt(second, 9)
    assert.deepEqual([second.at - first.at, second.at + second.frames], [toFrames(2), sound.left.length])
  })

  it('plays on in the old passage until a new one has loaded', async () => {
    const rig = await openRig(engine, { seconds: 5, stepBlocks: 8 })
    await rig.play(album(), moment(10, 'A'))
    rig.clock.loop(passage(10, 11))
    rig.network.delay = () => 1.5
    rig.clock.loop(passage(50, 51), moment(50, 'B'))
    await rig.wait(3)

    const starts = assertHeard(await rig.finish(), 'AABB').map(run => run.position - RAMP)
    assert.deepEqual(starts, [10, 10, 50, 50].map(toFrames))
  })

  it('lasts through a pause and a scrub inside it, and ends at a scrub outside or another song', async () => {
    const rig = await openRig(engine, { seconds: 1, stepBlocks: 8 })
    const { clock } = rig
    await rig.play(album(), moment(10, 'A'))
    const acts = [clock.pause, () => clock.seek(moment(11)), () => clock.seek(moment(13)), () => clock.seek(moment(10, null, 'next')), () => clock.load(album())]
    const lasted = acts.map(act => {
      clock.loop(passage(9, 12))
      act()
      return rig.status.loop !== null
    })
    assert.deepEqual(lasted, [true, true, false, false, false])
    await rig.finish()
  })

  it("holds an album on its song, and is cut at the song's end", async () => {
    const rig = await openRig(engine, { seconds: 6, stepBlocks: 8 })
    await rig.play(album(), moment(59, 'A'))
    rig.clock.loop(passage(58, 66))
    await rig.wait(4)
    assert.deepEqual([rig.status.spanId, rig.status.loop], ['song', passage(58, 60)])

    const [, second, third] = assertHeard(await rig.finish(), 'AAA')
    assert.equal(third.at - second.at, toFrames(2))
  })
})

onBothEngines('an album told to stop after a song', engine => {
  it('pauses at its last frame, though the join was scheduled, and Play goes on', async () => {
    const rig = await openRig(engine, { seconds: 3, stepBlocks: 8 })
    await rig.play(album(), moment(59, 'A'))
    rig.clock.stopAfter('song')
    await rig.wait(1.5)
    assert.deepEqual([rig.status.isPlaying, rig.clock.now()], [false, heardAt(60, 'A')])
    const tap = rig.frame()
    rig.clock.play()
    await rig.wait(0.3)

    const sound = await rig.finish()
    assert.deepEqual(rulerRuns(sound.between(0, tap)).map(endOf), [toFrames(60)])
    assertStartsAt(assertHeard(sound, 'AC')[1], 0)
  })
})
