import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatAgo, formatPosition, formatStamp } from './time.js'

test('positions round down, and gain hours from an hour on', () => {
  assert.deepEqual(
    [0, 45_999, 134_000, 3_599_999, 3_600_000].map(formatPosition),
    ['0:00', '0:45', '2:14', '59:59', '1:00:00'])
})

test('a stamp names its version when it has one', () => {
  assert.deepEqual([formatStamp('A', 45_000), formatStamp(null, 45_000)], ['A · 0:45', '0:45'])
})

test('a time ahead of the phone\'s clock reads as just now', () => {
  const inMinutes = minutes => new Date(Date.now() + minutes * 60_000).toISOString()
  assert.deepEqual([formatAgo(inMinutes(10)), formatAgo(inMinutes(-10))], ['just now', '10 minutes ago'])
})
