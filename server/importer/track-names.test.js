import assert from 'node:assert/strict'
import { test } from 'node:test'
import { areNumbered, nameOneSong, toSongNames, toTitles } from './track-names.js'

test('a title loses the number that counts the tracks, however it is written', () => {
  const styles = ['# ', '0# ', '0#. ', '0# - ', '0#_', '0#-', '0#', '#) ', '(0#) ', '[#] ', '1-0# ', 'A# ', 'Track 0# – ', '00# ', '1-# ', '1.# ', '01-0# ', 'A#_', 'A0# ']
  for (const style of styles) {
    const titles = ['Intro', 'Slow Wake', 'Été']
    assert.deepEqual(toTitles(titles.map((title, index) => style.replace('#', index + 1) + title)), titles, style)
  }
})

test('a title keeps a number of its own', () => {
  const albums = [
    [['1 Intro', '2 Slow Wake', '99 Problems', '1979'], ['Intro', 'Slow Wake', '99 Problems', '1979']],
    [['1 1979', '2 99 Problems', '3 7 Rings'], ['1979', '99 Problems', '7 Rings']],
    [['4 Slow Wake', '5 Undertow', 'Bonus'], ['Slow Wake', 'Undertow', 'Bonus']],
    [['07 Slow Wake'], ['Slow Wake']],
    [['2 Become 1', '21 Guns', '22', '99 Problems', 'Slow Wake']],
    [['7 Rings', '99 Problems']],
    [['7 Rings', '22 Acacia']],
    [['2 Become 1', '21 Guns']],
    [['1', '2', 'Track 03']],
    [['3am', '007 Theme', 'B52', 'Undertow']]
  ]
  for (const [names, titles = names] of albums) assert.deepEqual(toTitles(names), titles)
})

test("a file's name is its song's, less the artist before it and the revision after it", () => {
  assert.deepEqual(toSongNames(['Ana - Night Ferry - 01 Intro', 'Ana - Night Ferry - 02 Slow Wake v2']), ['01 Intro', '02 Slow Wake'])
  assert.deepEqual(toSongNames(['NF_01_Intro_Mix3_24bit', 'NF_02_Take 5 (rev 2)']), ['01_Intro', '02_Take 5'])
  assert.deepEqual(toSongNames(['Ana - 01 Intro', 'Ana - 02 1979', 'Ana feat. Bo - 03 99 Problems']), ['01 Intro', '02 1979', '03 99 Problems'])
  for (const style of ['Night Ferry 0# ', 'NightFerry-0#-', '2Pac - 0# ', 'Ana - # ']) {
    assert.deepEqual(toTitles(toSongNames([style.replace('#', 1) + 'Intro', style.replace('#', 2) + 'Undertow'])), ['Intro', 'Undertow'], style)
  }
})

test('revisions and dates are not track numbers', () => {
  const deliveries = [
    ['v1', 'v2'], ['Mix 1', 'Mix 2'], ['Song_01', 'Song_02'], ['Song Mix 01 slow', 'Song Mix 02 fast'], ['270103 a', '270109 b'],
    ['2027-01-03 mix', '2027-01-09 mix'], ['Song 2027-01-03 mix', 'Song 2027-01-09 mix'], ['Song 03.01.27', 'Song 09.01.27']
  ]
  for (const stems of deliveries) {
    assert.equal(areNumbered(toSongNames(stems)), false, stems[0])
  }
})

test('two names are one song by their number and how their titles begin', () => {
  for (const name of ['2 Slow Wake', '02_SlowWake_FINAL', '02', 'slow wake']) assert.ok(nameOneSong('02 Slow Wake', name), name)
  for (const name of ['03 Slow Wake', '02 Interlude', '2-02 Slow Wake', 'Slow Wake (Reprise)']) assert.ok(!nameOneSong('02 Slow Wake', name), name)
})
