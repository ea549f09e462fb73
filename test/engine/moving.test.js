import assert from 'node:assert/strict'
import { it } from 'node:test'

import { RULER_PERIOD, peak, rulerRuns, toFrames } from '../support/recording-samples.js'
import { assertAtMost, assertHeard, assertNear, assertSmooth, assertStartsAt, endOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, heardAt, moment, rulers, song, steady, tapered } from './support/songs.js'

const LONG = { seconds: 300 }
const slowPast = seconds => ({ start }) => start > toFrames(seconds) ? 0.5 : 0

onBothEngines('play, pause and seek', engine => {
  it('are click-free and never louder than the file, however fast they follow each other', async () => {
    const rig = await openRig(engine, { seconds: 4 })
    const { clock } = rig
    await rig.play([song({ A: steady(0.5), B: steady(0.5) })], moment(1, 'A'))
    const seek = () => clock.seek(moment(1.2))
    const jump = () => clock.jump(moment(1.1, 'B'))

    for (const pause of [0, 0.002, 0.005, 0.008, 0.013, 0.02, 0.03, 0.05]) {
      for (const act of [clock.pause, clock.play, seek, seek, jump, clock.pause, seek, clock.play, jump, clock.pause, clock.play]) {
        act()
        await rig.wait(pause)
      }
    }
    await rig.wait(0.1)

    const { left } = await rig.finish()
    // Two moves within 10 ms can leave two fades running the same way.
    assertSmooth(left, { level: 0.5, swing: 1 })
    assert.equal(left.at(-1), 0.5)
  })

  it('resume on the frame where the pause began to fade', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    await rig.play([rulers('A')], moment(3))
    rig.clock.pause()
    await rig.wait(0.2)
    const silentFrom = rig.frame()
    await rig.wait(0.5)
    const silentTo = rig.frame()
    rig.clock.play()
    await rig.wait(0.2)

    const sound = await rig.finish()
    const [before, after] = assertHeard(sound, 'AA')
    assertStartsAt(before, 3)
    assertNear(after.position - RAMP, endOf(before), 1, 'the frame resumed from')
    assert.equal(peak(sound.between(silentFrom, silentTo).right), 0)
  })

  it('chain segments without slipping a frame, from any starting point', async () => {
    const rig = await openRig(engine, { seconds: 14, stepBlocks: 16 })
    await rig.play([rulers('A', { profile: 'standard' })], moment(1.237))
    await rig.wait(13)

    const sound = await rig.finish()
    const [run] = assertHeard(sound, 'A')
    assertStartsAt(run, 1.237)
    assert.equal(run.at + run.frames, sound.left.length)
  })

  it('play a last segment shorter than a render block, and not a frame more', async () => {
    const seconds = 4 + 30 / toFrames(1)
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    await rig.play([rulers('A', { seconds, profile: 'standard' })], moment(3))
    await rig.wait(1.5)

    const [run] = assertHeard(await rig.finish(), 'A')
    assert.equal(endOf(run), toFrames(seconds))
    assert.equal(rig.status.isPlaying, false)
  })

  it('stay click-free when a switch brings in a version after a shorter one has ended', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    await rig.play([song({ A: { ...tapered(steady(0.5), 1), seconds: 1 }, B: steady(0.5) })], moment(0.5, 'A'))
    for (const label of 'ABAB') {
      rig.clock.select(`song${label}`)
      await rig.wait(0.3)
    }

    const { left } = await rig.finish()
    assertSmooth(left, { level: 0.5 })
    assert.equal(left.at(-1), 0.5)
  })
})

onBothEngines('going to a stamp', engine => {
  it('is one move to that exact frame, within 50 ms once decoded ahead', async () => {
    const rig = await openRig(engine, { seconds: 1 })
    rig.clock.expect({ shown: [moment(134, 'B')] })
    await rig.play([rulers('AB', LONG)], moment(30, 'A'))
    rig.network.delay = () => Infinity
    const tap = rig.frame()
    rig.clock.jump(moment(134, 'B'))
    await rig.wait(0.2)

    const [before, after] = assertHeard(await rig.finish(), 'AB')
    assertStartsAt(after, 134)
    assertAtMost(after.at - tap, toFrames(0.05), 'the delay in frames')
    assertNear(after.at - before.at - before.frames, RAMP, 1, 'the length of the crossfade')
  })

  it('selects the version at the moment and stays paused', async () => {
    const rig = await openRig(engine, { seconds: 1, stepBlocks: 2 })
    rig.clock.load(rig.serve([rulers('AB', LONG)]), moment(30, 'A'))
    rig.clock.jump(moment(134, 'B'))
    await rig.wait(0.3)
    assert.deepEqual(rig.clock.now(), heardAt(134, 'B'))
    assert.equal(rig.status.isPlaying, false)
    const tap = rig.frame()
    rig.clock.play()
    await rig.wait(0.2)

    const sound = await rig.finish()
    assert.equal(peak(sound.between(0, tap).right), 0)
    assertStartsAt(assertHeard(sound, 'B')[0], 134)
  })

  it('plays on while the moment loads, then jumps', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    rig.network.delay = slowPast(100)
    await rig.play([rulers('AB', LONG)], moment(30, 'A'))
    const tap = rig.frame()
    rig.clock.jump(moment(134, 'B'))
    await rig.wait(0.3)
    assert.deepEqual([rig.status.jump, rig.status.versionId], [{ versionId: 'songB', ms: 134_000 }, 'songA'])
    await rig.wait(0.7)
    assert.equal(rig.status.jump, null)

    const [before, after] = assertHeard(await rig.finish(), 'AB')
    assert.ok(before.at + before.frames > tap + toFrames(0.5))
    assertNear(after.at - before.at - before.frames, RAMP, 1, 'the length of the crossfade')
    assertStartsAt(after, 134)
  })

  for (const [what, command] of [['tap', 'jump'], ['scrub', 'seek']]) {
    it(`is cancelled by a later ${what}`, async () => {
      const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
      rig.network.delay = slowPast(100)
      await rig.play([rulers('AB', LONG)], moment(30, 'A'))
      rig.clock.jump(moment(134, 'B'))
      await rig.wait(0.2)
      rig.clock[command](moment(10))
      await rig.wait(1)

      assertStartsAt(assertHeard(await rig.finish(), 'AA')[1], 10)
    })
  }

  it('plays through a segment boundary 1 ms after the stamp', async () => {
    const rig = await openRig(engine, { seconds: 3, stepBlocks: 1 })
    await rig.play([song({ A: steady(0, 0), B: { left: () => 0.5 } }, LONG)], moment(30, 'A'))
    rig.clock.jump(moment(133.999, 'B'))
    await rig.wait(0.1)
    const { left } = await rig.finish()

    assertSmooth(left, { level: 0.5 })
    assert.equal(left.at(-1), 0.5)
  })

  it('starts on the right frame wherever the stamp lies around a boundary', async () => {
    const stamps = [1.99, 1.997, 1.998, 1.999, 2, 2.001]
    const rig = await openRig(engine, { seconds: 1 })
    await rig.play([rulers('AB')], moment(10, 'A'))
    for (const seconds of stamps) {
      rig.clock.jump(moment(seconds, 'B'))
      await rig.wait(0.1)
    }

    const starts = rulerRuns(await rig.finish()).slice(1).map(run => run.position - RAMP)
    assert.deepEqual(starts, stamps.map(seconds => toFrames(seconds) % RULER_PERIOD))
  })
})

onBothEngines('with an output delay', engine => {
  it('the position is what has been heard, and never before the place of a jump', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 4 })
    rig.output.delayFrames = () => toFrames(0.2)
    await rig.play([rulers('A')], moment(30))
    assert.equal(rig.clock.now().ms, 30_000)
    await rig.wait(1)
    const { songMs } = rig.clock.now()

    const [run] = assertHeard(await rig.finish(), 'A')
    assert.equal(toFrames(songMs / 1000), endOf(run) - toFrames(0.2))
  })
})
