import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { asDelivered, songExtent, songExtentMs, stampSongMs, toOwnFrame, toOwnMs, toSongFrame, toSongMs } from './song-time.js'

const first = { id: 'a', frames: 480_000, offsetFrames: 0 }
const preRoll = { id: 'b', frames: 552_000, offsetFrames: 72_000 }
const trimmed = { id: 'c', frames: 480_000, offsetFrames: -21_600 }

test('the same bar has one song time in every version', () => {
  assert.deepEqual([toSongMs(first, 5000), toSongMs(preRoll, 6500), toSongMs(trimmed, 4550)], [5000, 5000, 5000])
  assert.equal(toOwnFrame(preRoll, toSongFrame(trimmed, 0)), 93_600)
})

test('a time carried from one version to another lands on the frame that the offsets give', () => {
  const version = fc.record({ offsetFrames: fc.integer({ min: -1_440_000, max: 1_440_000 }) })
  fc.assert(fc.property(version, version, fc.nat(14_400_000), (from, to, ms) =>
    Math.round(toOwnMs(to, toSongMs(from, ms)) * 48) === ms * 48 - from.offsetFrames + to.offsetFrames), { seed: 1 })
})

test('a song reaches from its longest lead-in to its latest end', () => {
  assert.deepEqual(songExtent([first, preRoll, trimmed]), { from: -72_000, to: 501_600 })
  assert.deepEqual(songExtentMs([first, preRoll, trimmed]), { fromMs: -1500, toMs: 10_450 })
  assert.deepEqual(songExtent([{ durationMs: 1000 }]), { from: 0, to: 48_000 })
  assert.deepEqual(songExtent([]), { from: 0, to: 0 })
})

test('a stamp follows the music, also on a deleted version, unless the song is heard as delivered', () => {
  const song = { versions: [first, trimmed], deletedVersions: [preRoll] }
  const stamps = [['a', 2000], ['b', 2000], ['c', 0], [null, 2000], ['a', null]].map(([versionId, timestampMs]) => ({ versionId, timestampMs }))
  assert.deepEqual(stamps.map(stamp => stampSongMs(song, stamp)), [2000, 500, 450, 2000, null])
  assert.deepEqual(stamps.map(stamp => stampSongMs(asDelivered(song), stamp)), [2000, 2000, 0, 2000, null])
})
