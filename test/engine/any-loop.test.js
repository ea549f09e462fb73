// Random loops, switches and moves in an album whose versions have offsets. RUNS sets how many scripts are tried.

import assert from 'node:assert/strict'
import { it } from 'node:test'
import fc from 'fast-check'

import { largestStep, peak, rulerMark, rulerRuns, toFrames } from '../support/recording-samples.js'
import { assertAtMost, assertNear, endOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, ruler, song, tapered } from './support/songs.js'

const RUNS = Number(process.env.RUNS ?? 15)
const SEED = Number(process.env.SEED ?? 3)
const SECONDS = 4.5
const OFFSETS = { A: 0, B: 24_017, C: -9601 }
const LOUDEST = rulerMark('C')

const albumOf = isLinedUp => ['one', 'two', 'three'].map(id => song(
  Object.fromEntries(Object.entries(OFFSETS).map(([label, frames]) => [label, { ...tapered(ruler(label), SECONDS), offsetFrames: isLinedUp ? frames : 0 }])),
  { id, seconds: SECONDS, profile: 'standard' }
))

// Anywhere, or close to where a loop, a segment or a song ends.
const songMs = fc.oneof(fc.integer({ min: -600, max: 5000 }), ...[2000, 3000, 4500].map(edge => fc.integer({ min: edge - 200, max: edge + 5 })))
const step = fc.record({
  name: fc.constantFrom('play', 'pause', 'select', 'select', 'seek', 'jump', 'loop', 'loop', 'endLoop', 'lineUp', 'stopAfter'),
  label: fc.constantFrom(...'ABC'),
  songMs,
  isOn: fc.boolean(),
  pauseMs: fc.constantFrom(0, 5, 13, 30, 150, 400, 990)
})

function perform (clock, { name, label, songMs, isOn }) {
  const { spanId } = clock.now()
  const moment = { spanId, songMs, versionId: spanId + label }
  const commands = {
    select: () => clock.select(moment.versionId),
    loop: () => isOn ? clock.loop({ spanId, fromSongMs: songMs, toSongMs: songMs + 1000 }, moment) : clock.loop({ spanId, fromSongMs: 1990, toSongMs: 3000 }),
    lineUp: () => clock.update(albumOf(isOn)),
    stopAfter: () => clock.stopAfter(isOn ? spanId : null)
  }
  return (commands[name] ?? clock[name])(moment)
}

onBothEngines('loops and offsets in any order', engine => {
  it('never click, overshoot, leave a loop or get stuck, and the position is the frame being heard', async () => {
    await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async steps => {
      const rig = await openRig(engine, { seconds: steps.reduce((sum, { pauseMs }) => sum + pauseMs / 1000 + 0.01, 1), stepBlocks: 2 })
      const { clock } = rig
      await rig.play(albumOf(true), { spanId: 'one', songMs: 2500 })
      for (const each of steps) {
        perform(clock, each)
        await rig.wait(each.pauseMs / 1000)
      }
      clock.play()
      await rig.wait(0.3)
      const [{ loop, isBuffering, jump }, now] = [rig.status, clock.now()]
      const sound = await rig.finish()

      assertAtMost(peak(sound.right), LOUDEST + 1e-5, 'the peak')
      assertAtMost(largestStep(sound.right), 3 * LOUDEST / RAMP, 'the largest step')
      assert.deepEqual([isBuffering, jump], [false, null])
      if (loop) assert.ok(now.spanId === loop.spanId && now.songMs >= loop.fromSongMs && now.songMs <= loop.toSongMs)

      const run = rulerRuns(sound).at(-1)
      if (run?.at + run?.frames !== sound.left.length) return
      assert.equal(run.label, now.versionId.at(-1))
      assertNear(endOf(run), toFrames(now.ms / 1000), toFrames(0.001), 'the frame heard last')
    }), { numRuns: RUNS, seed: SEED, includeErrorInReport: true })
  })
})
