import assert from 'node:assert/strict'
import { describe, it } from 'node:test'

import { assertAtMost } from './support/assertions.js'
import { PHONE } from './support/engines.js'
import { DECODED_LIMIT_BYTES, measureHeld, playAndMove } from './support/memory.js'
import { onBothEngines, openRig } from './support/rig.js'
import { moment, rulers } from './support/songs.js'

onBothEngines('decoded audio', engine => {
  for (const [versionCount, minutes] of [[6, 5], [12, 5], [26, 5], [6, 50]]) {
    it(`stays within 64 MB for ${versionCount} versions of ${minutes} minutes`, async () => {
      const { counted, measured } = await playAndMove(engine, { versionCount, minutes })
      assertAtMost(counted, DECODED_LIMIT_BYTES, "the clock's own count of bytes")
      // node-web-audio-api cannot take a buffer back from a source, so only the phone's engine can be searched.
      if (engine === PHONE) assertAtMost(measured, DECODED_LIMIT_BYTES, 'the bytes found alive')
      assert.ok(Math.min(counted, measured) > 0)
    })
  }
})

describe("memory on the phone's engine", () => {
  /** What is held after each of some songs, each opened, played through 100 seeks and left. */
  async function heldAfterSongs (count, variant) {
    const rig = await openRig(PHONE, { seconds: 6 * count, stepBlocks: 8, variant })
    const held = []
    for (let index = 0; index < count; index++) {
      const id = `song${index}`
      await rig.play([rulers('AB', { id })])
      for (let seek = 0; seek < 100; seek++) {
        rig.clock.seek(moment((seek * 37 % 100) / 50, null, id))
        await rig.wait(0.04)
      }
      rig.clock.load([])
      await rig.wait(0.3)
      await rig.play([rulers('A', { id: 'rest' })])
      held.push(await measureHeld(rig))
    }
    await rig.finish()
    return held
  }

  it('is flat over 1,000 seeks in ten songs', async () => {
    const held = await heldAfterSongs(10, 'patched')
    assert.deepEqual(held.at(-1), held[0])
  })

  it('grows with each seek without our patch', async () => {
    const [first, second] = await heldAfterSongs(2, 'published')
    assert.ok(second.nodes > first.nodes + 100)
  })
})
