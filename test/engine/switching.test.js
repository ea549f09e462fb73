import assert from 'node:assert/strict'
import { it } from 'node:test'
import fc from 'fast-check'

import { LSB, largestStep, peak, toFrames } from '../support/recording-samples.js'
import { ROUNDING, assertAtMost, assertHeard, assertNear, assertSmooth, endOf, shiftOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, moment, rulers, song, steady } from './support/songs.js'

const offFullLevel = (samples, level) => peak(samples.map(sample => sample - level))

onBothEngines('switching versions', engine => {
  it('reaches the new version within 20 ms, on the same frame of the song', async () => {
    const rig = await openRig(engine, { seconds: 1 })
    await rig.play([rulers('AB')], moment(5, 'A'))
    const tap = rig.frame()
    rig.clock.select('songB')
    await rig.wait(0.2)

    const [before, after] = assertHeard(await rig.finish(), 'AB')
    assertAtMost(after.at - tap, toFrames(0.02), 'the delay in frames')
    assertNear(after.position - endOf(before), RAMP, 1, 'the length of the ramp')
    assert.equal(shiftOf(after), shiftOf(before))
  })

  it('continues from the current gains when a switch interrupts another, and restarts no source', async () => {
    const rig = await openRig(engine, { seconds: 1 })
    await rig.play([song({ A: steady(0.5, 0.5), B: steady(0.5, -0.5), C: steady(0.5, 0.25) })], moment(0.5, 'A'))
    rig.starts.length = 0
    const tap = rig.frame()
    rig.clock.select('songB')
    await rig.wait(0.004)
    rig.clock.select('songC')
    await rig.wait(0.05)
    assert.deepEqual(rig.starts.filter(({ when }) => when < 1), [])

    const { left, right } = (await rig.finish()).between(tap)
    assertAtMost(offFullLevel(left, 0.5), ROUNDING, 'the error in the sum of the gains')
    assertSmooth(right, { level: 0.5, swing: 1 })
    assert.ok(Math.min(...right) < 0.1, 'B had begun to come in')
    assert.equal(right.at(-1), 0.25)
  })

  it('keeps the level and steps by at most 0.0025 between +0.5 and -0.5, over 400 rapid switches', async () => {
    const rig = await openRig(engine, { seconds: 6 })
    await rig.play([song({ A: steady(0.5, 0.5), B: steady(0.5, -0.5), C: steady(0.5, 0) }, { seconds: 10 })], moment(1, 'A'))
    const first = rig.frame()
    const taps = fc.sample(fc.tuple(fc.constantFrom(...'ABC'), fc.constantFrom(0, 0.002, 0.005, 0.008, 0.01, 0.013, 0.02)), { seed: 1, numRuns: 400 })
    for (const [label, pause] of taps) {
      rig.clock.select(`song${label}`)
      await rig.wait(pause)
    }

    const { left, right } = (await rig.finish()).between(first)
    assertAtMost(offFullLevel(left, 0.5), ROUNDING, 'the error in the sum of the gains')
    assertAtMost(largestStep(right), 0.0025, 'the largest step')
    assert.deepEqual([right.includes(0.5), right.includes(-0.5)], [true, true])
  })

  it('still cancels a file against its inverse after 200 seeks, pauses and switches', async () => {
    // The sign alternates, so versions one frame apart would add instead of cancelling.
    const zigzag = frame => (frame % 2 ? -1 : 1) * (0.25 + frame * LSB)
    const pair = song({ A: { left: zigzag, right: () => 1 }, B: { left: frame => -zigzag(frame), right: () => -1 } }, { seconds: 40 })
    const rig = await openRig(engine, { seconds: 14, stepBlocks: 2 })
    const { clock } = rig
    await rig.play([pair])

    const actions = [ms => clock.seek(moment(ms / 1000)), clock.pause, clock.play, () => clock.select('songA'), () => clock.select('songB')]
    const script = fc.sample(fc.tuple(fc.constantFrom(...actions), fc.noBias(fc.nat(30_000)), fc.nat(30)), { seed: 2, numRuns: 200 })
    const checks = []
    for (const [index, [act, ms, pauseMs]] of script.entries()) {
      act(ms)
      await rig.wait(pauseMs / 1000)
      if (index % 10 !== 9) continue
      clock.play()
      clock.select('songA')
      await rig.wait(0.1)
      checks.push(rig.frame())
      clock.select('songB')
      await rig.wait(0.05)
    }

    const sound = await rig.finish()
    for (const frame of checks) {
      const { left, right } = sound.between(frame, frame + toFrames(0.05))
      const position = Math.round((Math.abs(left[0]) - 0.25) / LSB)
      assert.deepEqual([right[0], right.at(-1)], [1, -1])
      assertAtMost(peak(left.map((sample, index) => sample - right[index] * zigzag(position + index))), ROUNDING, 'what does not cancel')
    }
  })

  it('lets a version that loads 65 s late join muted, on the right frame', async () => {
    const rig = await openRig(engine, { seconds: 67, stepBlocks: 32 })
    rig.network.delay = ({ versionId }) => versionId === 'songB' ? Infinity : 0
    await rig.play([rulers('AB', { seconds: 80 })], moment(0, 'A'))
    await rig.wait(65)
    assert.equal(rig.status.versionStates.songB, 'loading')

    rig.network.delay = () => 0
    await rig.wait(0.5)
    assert.equal(rig.status.versionStates.songB, 'ready')
    const tap = rig.frame()
    rig.clock.select('songB')
    await rig.wait(0.5)

    const [before, after] = assertHeard(await rig.finish(), 'AB')
    assert.ok(before.at + before.frames > tap)
    assert.equal(shiftOf(after), shiftOf(before))
  })

  it('drops the loads of a song that was left', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 4 })
    rig.network.delay = ({ versionId }) => versionId.startsWith('song') ? 0.5 : 0
    await rig.play([rulers('AB')])
    const left = [...rig.network.requests]
    await rig.play([rulers('C', { id: 'other' })])
    await rig.wait(1)

    assert.ok(left.length > 0 && left.every(request => request.signal.aborted))
    assertHeard(await rig.finish(), 'C')
  })

  it('plays silence past the end of a shorter version, and ends once, with the longest', async () => {
    const rig = await openRig(engine, { seconds: 13, stepBlocks: 8 })
    await rig.play([song({ A: { seconds: 300 }, B: { seconds: 290 } })], moment(289, 'B'))
    await rig.wait(6)
    assert.deepEqual([rig.status.isPlaying, rig.status.isBuffering, rig.status.versionId], [true, false, 'songB'])
    const tap = rig.frame()
    rig.clock.select('songA')
    await rig.wait(6)
    assert.equal(rig.clock.now().ms, 300_000)
    assert.equal(rig.statuses.filter((status, index) => !status.isPlaying && rig.statuses[index - 1]?.isPlaying).length, 1)

    const sound = await rig.finish()
    const [short, long] = assertHeard(sound, 'BA')
    assert.equal(short.frames, toFrames(1) - RAMP)
    assert.equal(peak(sound.between(short.at + short.frames, tap).right), 0)
    assert.equal(shiftOf(long), shiftOf(short))
    assert.equal(long.at + long.frames - short.at, toFrames(11) - RAMP)
  })

  it('changes profile in place for all versions together', async () => {
    const standard = song({ A: {}, B: {} }, { profile: 'standard' })
    // The High renditions carry the marks of C and D.
    const high = song({ A: { right: () => 3 / 32 }, B: { right: () => 4 / 32 } })
    const rig = await openRig(engine, { seconds: 4, stepBlocks: 2 })
    await rig.play([standard], moment(6.8, 'A'))
    rig.network.delay = ({ profile, versionId }) => profile === 'high' ? { songA: 0.3, songB: 1 }[versionId] : 0
    rig.clock.update(rig.serve([high]))
    await rig.wait(0.7)
    assert.equal(rig.status.profile, 'high')
    rig.clock.select('songB')
    await rig.wait(2.5)

    const runs = assertHeard(await rig.finish(), 'ACD')
    assert.equal(new Set(runs.map(shiftOf)).size, 1)
    assert.ok(rig.statuses.slice(rig.statuses.findIndex(status => status.profile === 'high')).every(status => !status.isBuffering))
  })
})
