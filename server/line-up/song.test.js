import assert from 'node:assert/strict'
import path from 'node:path'
import { describe, test } from 'node:test'
import { makeFolder, ruler, tone, writeAudio } from '../../test/support/audio-files.js'
import { bounce, loopSong, MASTERING, revise, shift, shortened, splice } from '../../test/support/music.js'
import { missFrames, placeFiles, REVISIONS } from '../../test/support/revisions.js'
import { SONGS } from '../demo/songs.js'

const SIDE_BY_SIDE = { concurrency: 2 }
const song = shortened(SONGS.slowWake, 2)
const mix = await bounce(song)

const place = async (...files) => (await placeFiles(await Promise.all(files))).map(({ offsetFrames, editFromMs }) => [offsetFrames, editFromMs])
const LEFT_ALONE = [[0, null], [0, null]]

for (const [group, { frames, kinds }] of Object.entries(REVISIONS)) {
  describe(`${group}: within ${frames} frames`, SIDE_BY_SIDE, () => {
    for (const [kind, { seconds, make }] of Object.entries(kinds)) {
      test(kind, async () => {
        const miss = await missFrames(mix, await make(mix, song), seconds)
        assert.ok(miss <= frames, `${miss} frames off`)
      })
    }
  })
}

describe('nothing is guessed', SIDE_BY_SIDE, () => {
  test('for another song, even on the same instruments, in the same key and at the same tempo', async () => {
    const other = { ...shortened(SONGS.lastCrossing, 2), bpm: song.bpm, tonicHertz: song.tonicHertz, scale: song.scale }
    assert.deepEqual(await place(mix, bounce(other, { leadInSeconds: 1 })), LEFT_ALONE)
  })

  test('for another tune on the same beat', async () => {
    const [one, other] = ['3-35--3. 2--.2-5- 6--53-1-', '8--78-6- 9--87-4- 8-7-5-34'].map(tune => loopSong([9], [tune]))
    const [, { matchesNone }] = await placeFiles(await Promise.all([bounce(one), bounce({ ...other, tonicHertz: 233 })]))
    assert.ok(matchesNone)
  })

  const sounds = { 'a steady tone': tone(5), 'a ramp': ruler('A', 5), 'a click': { channels: ['eq(n,96000)'], seconds: 5 } }
  for (const [what, sound] of Object.entries(sounds)) {
    test(`for ${what}`, async () => {
      const file = await writeAudio(path.join(await makeFolder(), 'a.wav'), sound)
      assert.deepEqual(await place(file, revise(file, shift(0.7))), LEFT_ALONE)
    })
  }
})

describe('loops line up on the right bar', SIDE_BY_SIDE, () => {
  const sung = loopSong([2, 6, 2], { 0: '3-35--3. 2--.2-5-', 2: '8--78-6- 9--87-4-' })
  const [loop, vocal] = [bounce(loopSong([8])), bounce(sung)]

  test('one bar throughout, with a lead-in of more than a bar', async () => {
    assert.deepEqual((await place(loop, revise(await loop, shift(2.5))))[1], [120_000, null])
  })

  test('a master that starts exactly one bar in', async () => {
    assert.ok(await missFrames(await vocal, await revise(await vocal, [MASTERING, shift(-2)]), -2) <= 12)
  })

  test('an instrumental, which is more like the bars without a tune than like its own', async () => {
    assert.deepEqual((await place(vocal, bounce(sung, { faders: { lead: -Infinity }, leadInSeconds: 1.5 })))[1], [72_000, null])
  })
})

describe('an edit has the offset of its start, and says where that stops holding', SIDE_BY_SIDE, () => {
  const edits = {
    'five seconds cut early on': [splice(4, 9), [0, 4000]],
    'a radio edit with pre-roll': [[splice(12, 21.6), shift(1.5)], [72_000, 13_500]],
    'a passage repeated': [splice(24, 14.4), [0, 24_000]],
    'another ending': ['asplit[a][b];[a]atrim=end=20[head];[b]areverse,atrim=end=12[tail];[head][tail]concat=v=0:a=1', [0, 20_000]],
    'an early fade is no edit': ['afade=out:st=15:d=5,atrim=end=22', [0, null]]
  }
  for (const [what, [filters, expected]] of Object.entries(edits)) {
    test(what, async () => assert.deepEqual((await place(mix, revise(mix, filters)))[1], expected))
  }
})

test('parts that share nothing are lined up through the mix that comes after them', async () => {
  const short = shortened(SONGS.harbourLights, 2)
  const muted = parts => Object.fromEntries(parts.map(part => [part, -Infinity]))
  const solo = bounce(short, { faders: muted(['kick', 'snare', 'hat', 'crash', 'bass', 'keys', 'pad']) })
  const instrumental = bounce(short, { faders: muted(['lead']), leadInSeconds: 1 })
  assert.deepEqual(await place(solo, instrumental, bounce(short, { leadInSeconds: 0.5 })), [[0, null], [48_000, null], [24_000, null]])
})
