import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findTypedTimes } from './typed-times.js'

const TWO_HOURS_MS = 7_200_000

const find = (text, lastMs = TWO_HOURS_MS) => findTypedTimes(text, lastMs)
  .map(({ start, end, timestampMs, endMs }) => [text.slice(start, end), timestampMs, endMs].filter(part => part !== undefined))

test('times are found with hours, leading zeros and fractions', () => {
  assert.deepEqual(find('0:00, 1:23, 01:23.5, 1:02:03 and 75:30.0416.'),
    [['0:00', 0], ['1:23', 83_000], ['01:23.5', 83_500], ['1:02:03', 3_723_000], ['75:30.0416', 4_530_042]])
})

test('a time is found among punctuation, emoji and other scripts', () => {
  for (const text of ['(1:23)', '@1:23', 'vox@1:23', 'At 1:23: louder', 'hm...1:23?', '🎸1:23🎸', '1:23のスネア', 'صوت 1:23 أعلى', 'mix.com has 1:23']) {
    assert.deepEqual(find(text), [['1:23', 83_000]], text)
  }
})

test('any dash, or "to", makes a passage', () => {
  for (const joint of ['-', ' - ', '--', '\u2011', '–', ' — ', '\u2212', ' to ', ' To ', '\u00a0–\u00a0']) {
    assert.deepEqual(find(`From 1:05${joint}1:20.`), [[`1:05${joint}1:20`, 65_000, 80_000]])
  }
})

test('times that run backwards or stand on separate lines are no passage, and a passage has two ends', () => {
  assert.deepEqual(find('1:20-1:05'), [['1:20', 80_000], ['1:05', 65_000]])
  assert.deepEqual(find('- 1:05\n- 1:20'), [['1:05', 65_000], ['1:20', 80_000]])
  assert.deepEqual(find('1:05-1:20-1:30'), [['1:05-1:20', 65_000, 80_000], ['1:30', 90_000]])
})

test("times past the song's end stay text", () => {
  assert.deepEqual(find('4:02 or 4:03, 3:50-4:10', 242_300), [['4:02', 242_000], ['3:50', 230_000]])
})

test('ratios, other numbers and parts of addresses stay text', () => {
  const texts = [
    '4:1', '1:60', '1:234', '1234:56', '1:2:03', '01:02:03:04', '2.1:30', '3:30pm', 'take_1:23', '2027-01-10T01:23:45',
    'https://example.com/mix?t=1:23', 'example.com/1:05-1:20', 'www.example.com#1:23', '1:23@example.com',
    '192.0.2.1:22', '2001:db8::1:23', '10:20:ab:cd:11:22'
  ]
  for (const text of texts) assert.deepEqual(find(`See ${text} here`), [], text)
})
