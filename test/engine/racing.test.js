// A phone's audio thread runs on while JavaScript works: a long output buffer is rendered in one burst, and a
// collection can stop JavaScript between any two calls.

import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import fc from 'fast-check'

import { largestStep, peak, toFrames } from '../support/recording-samples.js'
import { ROUNDING, assertAtMost, assertHeard, assertSmooth, assertStartsAt, shiftOf } from './support/assertions.js'
import { PHONE } from './support/engines.js'
import { openRig } from './support/rig.js'
import { RAMP, moment, rulers, song, steady } from './support/songs.js'

const LONG = { seconds: 60 }

/** Mostly nothing, and before one call in `every` a burst of some blocks. */
function bursts (seed, every, sizes = [1, 2, 3, 8, 32]) {
  const burst = fc.oneof({ arbitrary: fc.constant(0), weight: every - 1 }, { arbitrary: fc.constantFrom(...sizes), weight: 1 })
  const blocks = fc.sample(burst, { seed, numRuns: 5000, unbiased: true })
  let call = 0
  return () => blocks[call++ % blocks.length]
}

async function perform (rig, actions, { seed, count }) {
  for (const [act, pauseMs] of fc.sample(fc.tuple(fc.constantFrom(...actions), fc.nat(25)), { seed, numRuns: count })) {
    act()
    await rig.wait(pauseMs / 1000)
  }
}

describe("with the phone's audio thread overtaking JavaScript", () => {
  it('a switch keeps its whole ramp and the level', async () => {
    const rig = await openRig(PHONE, { seconds: 50, overtake: bursts(1, 40), isMidBlock: true })
    await rig.play([song({ A: steady(0.5, 0.5), B: steady(0.5, -0.5) }, LONG)], moment(1, 'A'))
    await rig.wait(1)
    const first = rig.frame()
    await perform(rig, ['songA', 'songB'].map(id => () => rig.clock.select(id)), { seed: 2, count: 300 })
    const last = rig.frame()

    const { left, right } = (await rig.finish()).between(first, last)
    assertAtMost(peak(left.map(sample => sample - 0.5)), ROUNDING, 'the error in the sum of the gains')
    assertAtMost(largestStep(right), 1 / RAMP + ROUNDING, 'the largest step')
    assert.ok(right.filter((sample, index) => sample === 0.5 && right[index - 1] < 0.5).length > 20)
  })

  it('play, pause and seek stay click-free', async () => {
    const rig = await openRig(PHONE, { seconds: 50, overtake: bursts(3, 40), isMidBlock: true })
    const { clock } = rig
    await rig.play([song({ A: steady(0.5), B: steady(0.5) }, LONG)], moment(1, 'A'))
    const actions = [clock.play, clock.play, clock.pause, () => clock.seek(moment(1.2)), () => clock.jump(moment(1.1, 'B')), () => clock.select('songA')]
    await perform(rig, actions, { seed: 4, count: 300 })
    const last = rig.frame()

    const { left } = (await rig.finish()).between(0, last)
    assertSmooth(left, { level: 0.5 })
    assert.ok(left.filter((sample, index) => sample === 0.5 && left[index - 1] < 0.5).length > 10)
  })

  it('versions stay on one clock after every move', async () => {
    const rig = await openRig(PHONE, { seconds: 50, overtake: bursts(5, 12, [1, 2]), isMidBlock: true })
    await rig.play([rulers('AB', LONG)])
    const switches = []
    for (let move = 0; move < 25; move++) {
      rig.clock.jump(moment(1 + move / 100, 'A'))
      while (rig.status.jump || rig.status.isBuffering) await rig.wait(0.05)
      await rig.wait(0.1)
      const from = rig.frame()
      await rig.wait(0.02)
      rig.clock.select('songB')
      while (rig.status.versionId !== 'songB') await rig.wait(0.05)
      await rig.wait(0.05)
      switches.push([from, rig.frame()])
    }

    const sound = await rig.finish()
    for (const range of switches) assert.equal(new Set(assertHeard(sound.between(...range), 'AB').map(shiftOf)).size, 1)
  })

  it('a run starts 40 ms ahead after a slow build, on an output that can put changes off', async () => {
    const rig = await openRig(PHONE, { seconds: 2, copyBlocks: 1 })
    rig.output.canPutOffChanges = true
    await rig.play([rulers('A')])
    const tap = rig.frame()
    rig.clock.jump(moment(1))
    await rig.wait(0.3)

    const [, run] = assertHeard(await rig.finish(), 'AA')
    assertStartsAt(run, 1)
    assert.ok(run.at - RAMP - tap >= toFrames(0.04))
  })

  for (const copyBlocks of [1, 2]) {
    it(`twelve versions stay in step when each buffer takes ${copyBlocks} blocks to copy`, async () => {
      const labels = 'ABCDEFGHIJKL'
      const rig = await openRig(PHONE, { seconds: 12, copyBlocks })
      await rig.play([rulers(labels)], moment(1.9, 'A'))
      for (const label of labels) {
        rig.clock.select(`song${label}`)
        await rig.wait(0.5)
      }

      assert.equal(new Set(assertHeard(await rig.finish(), labels).map(shiftOf)).size, 1)
    })
  }
})
