// Each test takes one safeguard away, to show that the suite would notice its loss.

import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { largestStep, peak, rulerRuns } from '../support/recording-samples.js'
import { PHONE } from './support/engines.js'
import { openRig } from './support/rig.js'
import { RAMP, moment, rulers, song, steady } from './support/songs.js'

async function playOverFullScale (variant) {
  const rig = await openRig(PHONE, { seconds: 1, variant })
  await rig.play([song({ A: { left: frame => frame % 100 === 0 ? 1.25 : 0.5, right: () => 0.5 } })])
  return (await rig.finish()).between(rig.frame() - RAMP)
}

/** How many of 60 jumps fail to start on their frame. */
async function countSlips (frameBias) {
  const stamps = Array.from({ length: 60 }, (_, index) => 1 + index * 7)
  const rig = await openRig(PHONE, { seconds: 5, frameBias })
  await rig.play([rulers('A')])
  for (const ms of stamps) {
    rig.clock.jump(moment(ms / 1000))
    await rig.wait(0.06)
  }
  const starts = rulerRuns(await rig.finish()).map(run => (run.position - RAMP) / 48)
  return stamps.filter(ms => !starts.includes(ms)).length
}

describe("the phone's engine", () => {
  it('leaves a peak above full scale, and its neighbours, alone', async () => {
    const { left, right } = await playOverFullScale('patched')
    assert.deepEqual([peak(left), Math.min(...right)], [1.25, 0.5])
  })

  it('turns both down without our patch', async () => {
    const { left, right } = await playOverFullScale('published')
    assert.deepEqual([peak(left), Math.min(...right)], [1, Math.fround(0.4)])
  })

  it('skips the ramp of a fade without our patch', async () => {
    const rig = await openRig(PHONE, { seconds: 1, variant: 'published' })
    await rig.play([song({ A: steady(0.5) })])
    assert.ok(largestStep((await rig.finish()).left) > 0.4)
  })

  it('starts every jump on its frame', async () => {
    assert.equal(await countSlips(0.5), 0)
  })

  it('slips frames without the half-frame rounding', async () => {
    assert.ok(await countSlips(0) > 0)
  })
})
