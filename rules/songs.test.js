import assert from 'node:assert/strict'
import { test } from 'node:test'
import { playableSongs, versionOrLatest } from './songs.js'

const versions = [{ id: 'a', label: 'A' }, { id: 'b', label: 'B' }, { id: 'c', label: 'C' }]

test('songs with a version play in position order', () => {
  const songs = [{ position: 3, versions }, { position: 2, versions: [] }, { position: 1, versions }]
  assert.deepEqual(playableSongs(songs).map(song => song.position), [1, 3])
})

test('an id goes before a label, and the latest version stands in for both', () => {
  const wanted = [{ versionId: 'a', label: 'B' }, { versionId: 'gone', label: 'B' }, { versionId: 'gone', label: 'F' }, undefined]
  assert.deepEqual(wanted.map(choice => versionOrLatest(versions, choice).label), ['A', 'B', 'C', 'C'])
  assert.equal(versionOrLatest([]), undefined)
})
