import assert from 'node:assert/strict'
import { it } from 'node:test'

import { peak, rulerMark, toFrames } from '../support/recording-samples.js'
import { ROUNDING, assertAtMost, assertHeard, assertNear, assertSmooth, endOf, shiftOf } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { RAMP, moment, rulers } from './support/songs.js'

const stallFrom = (seconds, labels) => ({ start, versionId }) => start >= toFrames(seconds) && labels.includes(versionId.at(-1)) ? Infinity : 0

const SPOILS = {
  'is cut short': bytes => bytes.slice(0, bytes.byteLength / 2),
  'is a JSON error': () => new TextEncoder().encode('{"statusCode":500,"message":"Something went wrong."}').buffer
}

onBothEngines('a poor network', engine => {
  it('stops the clock with a fade when it stalls, then resumes all versions where they stopped', async () => {
    const rig = await openRig(engine, { seconds: 7, stepBlocks: 4 })
    rig.network.delay = stallFrom(4, 'AB')
    await rig.play([rulers('AB')], moment(1, 'A'))
    await rig.wait(3.5)
    const stopped = rig.clock.now()
    await rig.wait(1)
    assert.deepEqual([rig.status.isPlaying, rig.status.isBuffering, rig.clock.now()], [true, true, stopped])

    rig.network.delay = () => 0
    await rig.wait(0.5)
    assert.equal(rig.status.isBuffering, false)
    rig.clock.select('songB')
    await rig.wait(0.5)

    const sound = await rig.finish()
    const [before, after, other] = assertHeard(sound, 'AAB')
    assertNear(after.position - RAMP, endOf(before), 1, 'the frame resumed from')
    assert.equal(shiftOf(other), shiftOf(after))
    assertSmooth(sound.right, { level: rulerMark('B'), swing: rulerMark('A') })
  })

  it('never stalls the audible version for a muted one', async () => {
    const rig = await openRig(engine, { seconds: 13, stepBlocks: 16 })
    rig.network.delay = stallFrom(2, 'BCDEF')
    await rig.play([rulers('ABCDEF')], moment(0, 'A'))
    await rig.wait(12)
    assert.equal(rig.status.versionStates.songB, 'loading')

    const sound = await rig.finish()
    const [run] = assertHeard(sound, 'A')
    assert.equal(run.at + run.frames, sound.left.length)
  })

  it('keeps the old version sounding until the one chosen has loaded', async () => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 2 })
    rig.network.delay = ({ versionId }) => versionId === 'songB' ? 0.6 : 0
    await rig.play([rulers('AB')], moment(0, 'A'))
    rig.clock.select('songB')
    await rig.wait(1.5)

    const sound = await rig.finish()
    const [before, after] = assertHeard(sound, 'AB')
    assertNear(after.position - endOf(before), RAMP, 1, 'the length of the ramp')
    assertSmooth(sound.right, { level: rulerMark('B'), swing: rulerMark('A') })
  })

  for (const [fault, spoil] of Object.entries(SPOILS)) {
    it(`fails only the version whose segment ${fault}, until it is retried`, async () => {
      const rig = await openRig(engine, { seconds: 5, stepBlocks: 8 })
      const { answer } = rig.network
      rig.network.answer = segment => segment.key === 'songB/high/1' ? spoil(answer(segment)) : answer(segment)
      await rig.play([rulers('ABC')], moment(0, 'A'))
      await rig.wait(2.3)
      assert.deepEqual(rig.status.versionStates, { songA: 'ready', songB: 'failed', songC: 'ready' })

      rig.network.answer = answer
      rig.clock.retry('songB')
      await rig.wait(0.3)
      rig.clock.select('songB')
      await rig.wait(1.5)

      const [before, after] = assertHeard(await rig.finish(), 'AB')
      assert.equal(shiftOf(after), shiftOf(before))
    })
  }
})

onBothEngines('a busy JavaScript thread', engine => {
  async function playThroughAbsence (seconds) {
    const rig = await openRig(engine, { seconds: seconds + 2, stepBlocks: 8 })
    await rig.play([rulers('AB')], moment(0, 'A'))
    rig.isBusy = true
    await rig.wait(seconds)
    rig.isBusy = false
    await rig.wait(1)
    return rig.finish()
  }

  it('loses nothing when it is away for three seconds', async () => {
    assertHeard(await playThroughAbsence(3), 'A')
  })

  it('fades out where the sound runs out when it is away for longer, and resumes there', async () => {
    const sound = await playThroughAbsence(9)
    const [before, after] = assertHeard(sound, 'AA')
    assertNear(after.position - RAMP, endOf(before), 1, 'the frame resumed from')
    assertSmooth(sound.right, { level: rulerMark('A') })
    assertAtMost(peak(sound.between(before.at + before.frames + RAMP, after.at - RAMP).right), ROUNDING, 'the sound in the dropout')
  })
})

onBothEngines('what is downloaded', engine => {
  const labelsOf = requests => [...new Set(requests.map(({ segment }) => segment.versionId.at(-1)))].sort().join('')

  it('is the audible version alone while no switch is possible, and the others join on the right frame afterwards', async () => {
    const rig = await openRig(engine, { seconds: 14, stepBlocks: 16 })
    rig.clock.expect({ listed: [moment(50, 'B')] })
    rig.clock.setComparing(false)
    await rig.play([rulers('ABCDEF')], moment(0, 'C'))
    await rig.wait(12)
    const keys = rig.network.requests.map(({ segment }) => segment.key)
    assert.deepEqual([labelsOf(rig.network.requests), new Set(keys).size, rig.status.isRationed], ['C', keys.length, false])

    rig.clock.setComparing(true)
    await rig.wait(0.1)
    assert.deepEqual([...new Set(Object.values(rig.status.versionStates))], ['ready'])
    rig.clock.select('songF')
    await rig.wait(0.3)
    assert.equal(new Set(assertHeard(await rig.finish(), 'CF').map(shiftOf)).size, 1)
  })

  it('is nothing for going back to what was just heard, until it is forgotten', async () => {
    const rig = await openRig(engine, { seconds: 27, stepBlocks: 32 })
    await rig.play([rulers('A', { seconds: 300 })])
    await rig.wait(25)
    rig.network.requests.length = 0
    rig.clock.seek(moment(0))
    await rig.wait(1)
    assert.deepEqual(rig.network.requests, [])

    rig.clock.load([])
    rig.clock.forget()
    await rig.play([rulers('A', { seconds: 300 })])
    assert.equal(rig.network.requests[0].segment.index, 0)
    await rig.finish()
  })
})
