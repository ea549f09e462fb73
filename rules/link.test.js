import assert from 'node:assert/strict'
import { test } from 'node:test'
import dayjs from 'dayjs'
import { endOfLocalDay, linkState, newLink } from './link.js'

process.env.TZ = 'America/Los_Angeles'

const VALID = { label: 'For the label', canComment: true, canApprove: true, canDownload: false }
const faultyFields = fields => [...new Set(newLink.safeParse({ ...VALID, ...fields }).error?.issues.map(issue => issue.path[0]))]

test('an expiry day ends at local midnight, also on the day that the clocks change', () => {
  assert.equal(endOfLocalDay('2030-03-10'), '2030-03-11T06:59:59.999Z')
  assert.equal(endOfLocalDay('2030-03-09'), '2030-03-10T07:59:59.999Z')
})

test('today is a valid expiry until its last moment, and yesterday is not', t => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2030-03-11T06:59:00Z') })
  assert.equal(dayjs().format('YYYY-MM-DD'), '2030-03-10')
  assert.deepEqual(faultyFields({ expiresAt: endOfLocalDay('2030-03-10') }), [])
  assert.deepEqual(faultyFields({ expiresAt: endOfLocalDay('2030-03-09') }), ['expiresAt'])
  assert.deepEqual(faultyFields({ expiresAt: '2030-02-31T00:00:00Z' }), ['expiresAt'])
})

test('a password has 6 to 64 characters without the spaces around it, or is absent', () => {
  for (const password of [null, undefined, 'x'.repeat(6), '🎧'.repeat(64)]) assert.deepEqual(faultyFields({ password }), [])
  for (const password of ['', 'x'.repeat(5), ' ferry ', '🎧'.repeat(3), 'x'.repeat(65)]) assert.deepEqual(faultyFields({ password }), ['password'])
})

test('the single-song scope needs a song, and approval needs commenting', () => {
  assert.deepEqual(faultyFields({ scope: 'song', songId: 'one' }), [])
  assert.deepEqual(faultyFields({ scope: 'song', songId: null }), ['songId'])
  assert.deepEqual(faultyFields({ canComment: false }), ['canApprove'])
})

test('every fault is reported at once', () => {
  const fields = { label: '  ', scope: 'song', canComment: false, expiresAt: 'soon', password: 'short' }
  assert.deepEqual(faultyFields(fields).sort(), ['canApprove', 'expiresAt', 'label', 'password', 'songId'])
})

test('a link is active until it is revoked or its time has come', () => {
  const inMinutes = minutes => dayjs().add(minutes, 'minute').toISOString()
  assert.equal(linkState({ revoked: false, expiresAt: null }), 'active')
  assert.equal(linkState({ revoked: false, expiresAt: inMinutes(60) }), 'active')
  assert.equal(linkState({ revoked: false, expiresAt: inMinutes(0) }), 'expired')
  assert.equal(linkState({ revoked: true, expiresAt: inMinutes(60) }), 'revoked')
})
