import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as nextTick } from 'node:timers/promises'
import { createTurns, UNAWAITED } from './turns.js'

/** Tasks are named like `a1`: the letter is the requester. */
function setUp (slots) {
  const inTurn = createTurns(slots)
  const begun = []
  const ends = new Map()
  const settle = () => nextTick().then(nextTick)
  return {
    begun,
    settle,
    claim: (name, urgency, more) => inTurn({ requester: name[0], urgency, ...more }, () => new Promise(resolve => {
      begun.push(name)
      ends.set(name, resolve)
    })),
    async finishAll () {
      await settle()
      for (const name of begun) {
        ends.get(name)()
        await settle()
      }
    }
  }
}

test("a requester's work goes by urgency, then by order, then by age", async () => {
  const { claim, begun, finishAll } = setUp(1)
  claim('a1', 0)
  claim('a2', UNAWAITED, { order: 2 })
  claim('a3', UNAWAITED, { order: 1 })
  for (const [name, urgency] of [['a4', 3], ['a5', 2], ['a6', 2], ['a7', 0]]) claim(name, urgency)
  await finishAll()
  assert.deepEqual(begun, ['a1', 'a7', 'a5', 'a6', 'a4', 'a3', 'a2'])
})

test('requesters are served in rotation, however many and however urgent their claims are', async () => {
  const { claim, begun, finishAll } = setUp(1)
  for (const name of ['x1', 'y1', 'a1', 'a2', 'a3', 'a4', 'b1', 'b2']) claim(name, 0)
  for (const name of ['c1', 'c2']) claim(name, 3)
  await finishAll()
  assert.deepEqual(begun.slice(2), ['a1', 'b1', 'c1', 'a2', 'b2', 'c2', 'a3', 'a4'])
})

test('awaited work waits neither for unawaited work nor for another requester who has every slot', async () => {
  const { claim, begun, settle } = setUp(2)
  for (const name of ['a1', 'a2', 'a3']) claim(name, UNAWAITED)
  for (const name of ['a4', 'a5', 'a6', 'b1', 'b2', 'c1', 'd1']) claim(name, 0)
  await settle()
  assert.deepEqual(begun, ['a1', 'a2', 'a4', 'a5', 'b1', 'c1'])
})

test("a requester's unawaited work keeps off the free slots until its awaited work is done", async () => {
  const { claim, begun, settle, finishAll } = setUp(4)
  claim('a1', 2)
  for (const name of ['a2', 'b1']) claim(name, UNAWAITED)
  await settle()
  assert.deepEqual(begun, ['a1', 'b1'])
  await finishAll()
  assert.deepEqual(begun, ['a1', 'b1', 'a2'])
})

test('while a listener waits in silence, their less urgent work leaves half the slots idle', async () => {
  const { claim, begun, settle } = setUp(4)
  for (const [name, urgency] of [['a1', 0], ['a2', 2], ['a3', 2], ['a4', 0]]) claim(name, urgency)
  await settle()
  assert.deepEqual(begun, ['a1', 'a2', 'a4'])
})

test('a claim that is withdrawn never runs, and a task that throws gives its slot back', async () => {
  const inTurn = createTurns(1)
  const claim = { requester: 'a', urgency: 0 }
  const leaving = new AbortController()
  const outcomes = Promise.allSettled([
    inTurn(claim, () => Promise.reject(new Error('broken'))),
    inTurn({ ...claim, signal: leaving.signal }, () => 'ran'),
    inTurn(claim, () => 'ran')
  ])
  leaving.abort(new Error('left'))
  assert.deepEqual((await outcomes).map(({ value, reason }) => value ?? reason.message), ['broken', 'left', 'ran'])
})
