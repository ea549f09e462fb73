import assert from 'node:assert/strict'
import { it } from 'node:test'

import { peak, toFrames } from '../support/recording-samples.js'
import { assertAtMost, assertHeard, assertStartsAt } from './support/assertions.js'
import { onBothEngines, openRig } from './support/rig.js'
import { moment, rulers } from './support/songs.js'

const REFUSAL = 'The server answered with error 500'

/** Refuses a segment for as long as `isRefusing()`. */
function refuse ({ network }, key, isRefusing) {
  const { answer } = network
  network.answer = segment => segment.key === key && isRefusing() ? Promise.reject(new Error(REFUSAL)) : answer(segment)
}

const hasShownFailure = ({ statuses }) => statuses.some(status => status.failure || Object.values(status.versionStates).includes('failed'))

onBothEngines('a refused segment', engine => {
  const album = () => [rulers('A', { seconds: 3 }), rulers('B', { id: 'next' })]

  it("is tried again unseen, also the next song's first, and its cause is reported", async () => {
    const rig = await openRig(engine, { seconds: 5, stepBlocks: 16 })
    refuse(rig, 'nextB/high/0', () => rig.errors.length === 0)
    await rig.play(album())
    await rig.wait(4)

    assertHeard(await rig.finish(), 'AB')
    assert.equal(hasShownFailure(rig), false)
    assert.deepEqual(rig.errors.map(({ kind, segmentKey, cause }) => [kind, segmentKey, cause.message]), [['segment', 'nextB/high/0', REFUSAL]])
  })

  it('does not stop the song for having failed many times while it was far ahead', async () => {
    const rig = await openRig(engine, { seconds: 12, stepBlocks: 16 })
    refuse(rig, 'songA/high/5', () => rig.frame() < toFrames(4))
    await rig.play([rulers('A')])
    await rig.wait(11)

    assertHeard(await rig.finish(), 'A')
    assert.deepEqual([rig.errors.length, hasShownFailure(rig)], [4, false])
  })

  it('names its version and cause when it keeps failing at a join, until Play tries again', async () => {
    const rig = await openRig(engine, { seconds: 7, stepBlocks: 16 })
    refuse(rig, 'nextB/high/0', () => rig.frame() < toFrames(5))
    await rig.play(album())
    await rig.wait(5.5)
    assert.deepEqual(rig.status.failure, { versionId: 'nextB', message: REFUSAL })

    rig.clock.play()
    await rig.wait(1)
    assert.equal(rig.status.failure, null)
    assertHeard(await rig.finish(), 'AAB')
  })
})

onBothEngines('a network that drops its traffic silently', engine => {
  for (const seconds of [4.2, 5]) {
    it(`gives sound within 3 s of its return after ${seconds} s, and every version soon after`, async () => {
      const rig = await openRig(engine, { seconds: 10, stepBlocks: 16 })
      await rig.play([rulers('AB', { seconds: 300 })], moment(0, 'A'))
      rig.network.isDropping = true
      rig.clock.seek(moment(81.9))
      await rig.wait(seconds)
      rig.network.isDropping = false
      const back = rig.frame()
      await rig.wait(3)
      assert.equal(rig.status.versionStates.songB, 'ready')

      const [, resumed] = assertHeard(await rig.finish(), 'AA')
      assertStartsAt(resumed, 81.9)
      assertAtMost(resumed.at - back, toFrames(3), 'the wait in frames')
    })
  }
})

onBothEngines('a failing output', engine => {
  async function assertPausesAndPlaysAgain (rig, cause) {
    assert.deepEqual([rig.status.isPlaying, rig.status.isBuffering], [false, false])
    assert.deepEqual(rig.errors.splice(0).map(error => [error.kind, error.cause]), [['output', cause]])
    const { songMs } = rig.clock.now()
    await rig.wait(0.1)
    const silentFrom = rig.frame()
    await rig.wait(0.2)
    const tap = rig.frame()
    rig.clock.play()
    await rig.wait(0.3)

    const sound = await rig.finish()
    assert.equal(peak(sound.between(silentFrom, tap).right), 0)
    assertStartsAt(assertHeard(sound, 'AA')[1], songMs / 1000)
  }

  it('pauses the clock when a node throws, with the cause, and Play works again', async t => {
    const rig = await openRig(engine, { seconds: 4, stepBlocks: 8 })
    const cause = new Error('No memory for another source')
    await rig.play([rulers('AB')], moment(0, 'A'))
    t.mock.method(rig.output.context, 'createBufferSource', () => { throw cause }, { times: 1 })
    await rig.wait(2.5)
    await assertPausesAndPlaysAgain(rig, cause)
  })

  it('does the same when the engine stops unasked', async t => {
    const rig = await openRig(engine, { seconds: 2, stepBlocks: 8 })
    const cause = new Error('The route has gone')
    const { mock } = t.mock.method(rig.output, 'start')
    await rig.play([rulers('A')])
    const [, onStop] = mock.calls[0].arguments
    onStop(cause)
    await assertPausesAndPlaysAgain(rig, cause)
  })

  it('is no error when it stops during the fade of a pause', async t => {
    const rig = await openRig(engine, { seconds: 1, stepBlocks: 8 })
    const { mock } = t.mock.method(rig.output, 'start')
    await rig.play([rulers('A')])
    rig.clock.pause()
    mock.calls[0].arguments[1](new Error('A call has come'))

    assert.deepEqual(rig.errors, [])
    await rig.finish()
  })
})
