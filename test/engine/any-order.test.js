// Random commands at random times, with random delays in loading. RUNS sets how many scripts are tried.

import assert from 'node:assert/strict'
import { it } from 'node:test'
import fc from 'fast-check'

import { RULER_PERIOD, largestStep, peak, rulerMark, rulerRuns, toFrames } from '../support/recording-samples.js'
import { ROUNDING, assertAtMost, assertNear, endOf, shiftOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, moment, ruler, song, tapered } from './support/songs.js'

const RUNS = Number(process.env.RUNS ?? 25)
const SEED = Number(process.env.SEED ?? 3)
const SONG_SECONDS = 30
const LENGTHS = { A: SONG_SECONDS, B: SONG_SECONDS, C: 4.3 }
const RECOVERY_SECONDS = 0.5
const LOUDEST = rulerMark('C')

const label = fc.constantFrom(...'ABC')
// Anywhere, or close to the end of a segment or of the short version.
const place = fc.oneof(fc.nat(8000), ...[2000, 4000, 4300].map(edge => fc.integer({ min: edge - 300, max: edge + 5 })))
const command = fc.oneof(
  fc.record({ name: fc.constantFrom('play', 'play', 'pause', 'update') }),
  fc.record({ name: fc.constant('select'), label }),
  fc.record({ name: fc.constant('seek'), ms: place }),
  fc.record({ name: fc.constant('jump'), ms: place, label })
)
const script = fc.array(fc.tuple(command, fc.constantFrom(0, 3, 5, 8, 13, 20, 30, 60, 150, 400)), { maxLength: 16, size: 'max' })
const delays = fc.array(fc.constantFrom(0, 0, 0.004, 0.02, 0.1, 0.4, 1.5, Infinity), { minLength: 7, maxLength: 7 })

const songIn = profile => song(
  Object.fromEntries(Object.entries(LENGTHS).map(([label, seconds]) => [label, { ...tapered(ruler(label), seconds), seconds }])),
  { profile }
)

/** Runs a script, then lets all loads finish and plays on. */
async function perform (engine, steps, loadDelays) {
  const waited = steps.reduce((sum, [, ms]) => sum + ms / 1000 + 0.003, 0)
  const rig = await openRig(engine, { seconds: waited + 2 * RECOVERY_SECONDS + 0.1 })
  const { clock } = rig
  const timelines = ['high', 'standard'].map(profile => rig.serve([songIn(profile)]))
  const moves = []
  rig.network.delay = ({ index, versionId }) => loadDelays[(3 * index + versionId.codePointAt(4)) % loadDelays.length]
  clock.load(timelines[0], moment(1.8, 'A'))
  clock.play()

  for (const [{ name, ms, label }, pauseMs] of steps) {
    if (ms !== undefined) moves.push({ frame: rig.frame(), ms })
    const argument = { select: () => `song${label}`, update: () => timelines.reverse()[0] }[name]?.() ?? moment(ms / 1000, label)
    clock[name](argument)
    await rig.wait(pauseMs / 1000)
  }

  rig.network.delay = () => 0
  clock.play()
  await rig.wait(RECOVERY_SECONDS)
  const ending = { status: rig.status, now: clock.now() }
  return { sound: await rig.finish(), moves, ending }
}

/** Each stretch of sound carries on from the one before, unless a move was asked for that explains where it starts. */
function assertNothingSkipped (runs, moves) {
  runs.slice(1).forEach((run, index) => {
    const before = runs[index]
    const elapsed = run.at - before.at - before.frames
    const follows = (position, within) => run.position >= position - 1 && run.position <= position + within + 1
    const isExplained = follows(endOf(before), elapsed) || moves.some(({ frame, ms }) => follows(toFrames(ms / 1000), run.at - frame))
    assert.ok(isExplained, `${JSON.stringify(run)} does not follow ${JSON.stringify(before)}`)
    if (elapsed <= RAMP && !moves.some(({ frame }) => frame < run.at)) assert.equal(shiftOf(run), shiftOf(before))
  })
}

/** The clock plays, shows what is heard, and has the version that was picked last unless a later move took its place. */
function assertEnding ({ sound, ending: { status, now } }, steps) {
  assert.deepEqual([status.isPlaying, status.isBuffering, status.jump], [true, false, null])
  const [picked] = steps.findLast(([{ label, name }]) => label || name === 'seek') ?? [{ label: 'A' }]
  if (picked.label) assert.equal(status.versionId, `song${picked.label}`)

  const heard = status.versionId.at(-1)
  if (now.ms > LENGTHS[heard] * 1000 - 50) return
  const run = rulerRuns(sound).at(-1)
  assert.deepEqual([run.label, run.at + run.frames], [heard, sound.left.length])
  assertNear(endOf(run), toFrames(now.ms / 1000) % RULER_PERIOD, toFrames(0.001), 'the frame heard last')
}

onBothEngines('commands in any order', engine => {
  it('never click, overshoot, skip or get stuck', async () => {
    await fc.assert(fc.asyncProperty(script, delays, async (steps, loadDelays) => {
      const result = await perform(engine, steps, loadDelays)
      const { sound, moves } = result

      assertAtMost(peak(sound.right), LOUDEST + ROUNDING, 'the peak')
      // A switch, a move and the file's own fade can all fall within one ramp.
      assertAtMost(largestStep(sound.right), 3 * LOUDEST / RAMP, 'the largest step')
      assertNothingSkipped(rulerRuns(sound).filter(run => run.frames > RAMP / 4), moves)
      assertEnding(result, steps)
    }), { numRuns: RUNS, seed: SEED, includeErrorInReport: true })
  })
})
