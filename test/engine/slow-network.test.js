// Downloads compete for the network, so every version that is fetched slows the others.

import assert from 'node:assert/strict'
import { it } from 'node:test'
import fc from 'fast-check'

import { RATE } from '../support/recording-samples.js'
import { assertHeard, shiftOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { moment, rendition, rulers } from './support/songs.js'

const VERSION_BYTES_PER_SECOND = rendition('high', RATE).bytes
const LABELS = 'ABCDEFGHIJKL'

const readyIn = ({ versionStates }) => Object.keys(versionStates).filter(id => versionStates[id] === 'ready').map(id => id.at(-1)).join('')

/** Plays version A over a network with room for `carries` versions. */
async function playOver (engine, { carries, roundTripMs = 40, versionCount = 6 }) {
  const rig = await openRig(engine, { seconds: 30, stepBlocks: 16 })
  Object.assign(rig.network, { bytesPerSecond: carries * VERSION_BYTES_PER_SECOND, delay: () => roundTripMs / 1000 })
  await rig.play([rulers(LABELS.slice(0, versionCount), { seconds: 300 })], moment(0, 'A'))
  return rig
}

onBothEngines('a network too slow for every version', engine => {
  it('never stalls the audible one, on any network that could carry it alone', async () => {
    const network = fc.record({
      carries: fc.integer({ min: 13, max: 60 }).map(tenths => tenths / 10),
      roundTripMs: fc.integer({ min: 20, max: 250 }),
      versionCount: fc.integer({ min: 2, max: LABELS.length })
    })
    await fc.assert(fc.asyncProperty(network, async options => {
      const rig = await playOver(engine, options)
      await rig.wait(14)

      const sound = await rig.finish()
      const [run] = assertHeard(sound, 'A')
      assert.equal(run.at + run.frames, sound.left.length)
    }), { seed: 1, numRuns: 8, unbiased: true, endOnFailure: true })
  })

  it('does not stall it when a fast network suddenly slows', async () => {
    const rig = await playOver(engine, { carries: 50 })
    await rig.wait(0.4)
    rig.network.bytesPerSecond = 1.3 * VERSION_BYTES_PER_SECOND
    await rig.wait(20)

    assert.equal(readyIn(rig.status), 'A')
    assertHeard(await rig.finish(), 'A')
  })

  it('soon finds a profile too large, though the network slowed only as it was asked for', async () => {
    for (const carries of [0.3, 0.7, 0.95]) {
      const rig = await openRig(engine, { seconds: 13, stepBlocks: 16 })
      rig.network.bytesPerSecond = 10 * VERSION_BYTES_PER_SECOND
      await rig.play([rulers('AB', { profile: 'standard' })], moment(0, 'A'))
      await rig.wait(2)
      rig.network.bytesPerSecond = carries * VERSION_BYTES_PER_SECOND
      rig.clock.update(rig.serve([rulers('AB')]))
      await rig.wait(9)

      assertHeard(await rig.finish(), 'A')
      assert.deepEqual([rig.status.profile, rig.status.isTooSlow], ['standard', true], `at ${carries} times its rate`)
    }
  })

  it('changes to a larger profile without a break on a network that only just carries it', async () => {
    for (const [carries, seconds] of [[1.2, 4], [1.3, 4.7], [1.6, 5.4]]) {
      const rig = await openRig(engine, { seconds: 16, stepBlocks: 16 })
      Object.assign(rig.network, { bytesPerSecond: carries * VERSION_BYTES_PER_SECOND, delay: () => 0.04 })
      await rig.play([rulers('AB', { profile: 'standard' })], moment(0, 'A'))
      await rig.wait(seconds)
      rig.clock.update(rig.serve([rulers('AB')]))
      await rig.wait(9)

      assert.equal(rig.status.profile, 'high', `at ${carries} times its rate`)
      assertHeard(await rig.finish(), 'A')
    }
  })

  it('starts after a scrub only with enough to last until the next segment comes', async () => {
    const rig = await playOver(engine, { carries: 1.5 })
    for (const seconds of [101.4, 201, 250.6]) {
      rig.clock.seek(moment(seconds))
      await rig.wait(7)
    }

    assertHeard(await rig.finish(), 'AAA')
  })

  it('loads every version during a pause, and then keeps the last two heard ready to flip between', async () => {
    const rig = await playOver(engine, { carries: 2.8 })
    await rig.wait(8)
    assert.deepEqual([readyIn(rig.status), rig.status.isRationed], ['AF', true])

    rig.clock.pause()
    await rig.wait(7)
    assert.deepEqual([readyIn(rig.status), rig.status.isRationed], ['ABCDEF', false])

    rig.clock.select('songC')
    rig.clock.play()
    const resumed = { frame: rig.frame(), status: rig.statuses.length }
    for (const label of 'ACAC') {
      await rig.wait(3)
      rig.clock.select(`song${label}`)
    }
    await rig.wait(0.1)

    for (const status of rig.statuses.slice(resumed.status)) assert.match(readyIn(status), /A.*C/)
    const runs = assertHeard((await rig.finish()).between(resumed.frame), 'CACAC')
    assert.equal(new Set(runs.map(shiftOf)).size, 1)
  })
})
