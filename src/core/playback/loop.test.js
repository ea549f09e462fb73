import { pick, stamp, startPlayer, startSilentPlayer, versionOf, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, selectPositionMs } from '.'

const { flip, nextSong, play, replayStamp, seek, toggleLineUp, toggleLoop } = playbackActions

const studio = withDelivery({ '1/a.wav': 4, '2/a.wav': 3 })

/** C has 1.5 s of pre-roll. */
const start = () => startSilentPlayer(studio, { songCount: 2, labels: ['A', 'B', 'C'], offsets: { C: 72_000 } })

const step = (song, label, timestampMs) => stamp(song, label, timestampMs, { commentKey: `at ${timestampMs}`, isStep: true })

const passage = (fromSongMs, toSongMs) => ({ fromSongMs, toSongMs })

test('Loop goes round the playhead, or round the pinned note from wherever the playhead is', async () => {
  const [app, song] = await start()
  for (const action of [seek({ songMs: 40_000 }), toggleLoop()]) app.dispatch(action)
  expect(app.playback()).toMatchObject({ loop: passage(37_000, 45_000), isPlaying: false })

  for (const action of [toggleLoop(), stamp(song, 'C', 11_500), seek({ songMs: 90_000 }), toggleLoop()]) app.dispatch(action)
  expect(app.playback().loop).toEqual(passage(7000, 15_000))
  expect(await app.heard()).toEqual(['C', 8500])
})

test('a switch, Replay or a scrub inside the loop keeps it; a scrub outside, another song or a second tap ends it', async () => {
  const [app, song] = await start()
  const isLoopingAfter = action => {
    app.dispatch(stamp(song, 'A', 10_000))
    if (!app.playback().loop) app.dispatch(toggleLoop())
    app.dispatch(action)
    return Boolean(app.playback().loop)
  }

  expect([pick(song, 'B'), flip(), replayStamp(), seek({ songMs: 14_000 })].map(isLoopingAfter)).toEqual([true, true, true, true])
  expect([seek({ songMs: 16_000 }), nextSong(), toggleLoop()].map(isLoopingAfter)).toEqual([false, false, false])
})

test('the loop stays on its note when the song is heard as delivered on one version and lined up on another', async () => {
  const [app, song] = await start()
  for (const action of [stamp(song, 'A', 10_000), pick(song, 'C'), toggleLoop(), toggleLineUp(), flip(), toggleLineUp()]) app.dispatch(action)
  expect(app.playback().loop).toEqual(passage(7000, 15_000))
})

test('next note moves the loop, stays on the version picked by hand, and Flip goes to the note\'s own', async () => {
  const [app, song] = await start()
  for (const action of [stamp(song, 'A', 10_000), pick(song, 'C'), toggleLoop()]) app.dispatch(action)

  for (const [label, songMs] of [['B', 30_000], ['A', 50_000], ['B', 70_000]]) {
    app.dispatch(step(song, label, songMs))
    expect(app.playback().loop).toEqual(passage(songMs - 3000, songMs + 5000))
    expect(await app.heard()).toEqual(['C', songMs - 1500])

    app.dispatch(flip())
    expect(await app.heard()).toEqual([label, songMs - 3000])
    expect(app.playback().flipVersionId).toBe(versionOf(song, 'C').id)
  }
})

test('a tap on a comment selects its version and moment, and next note then follows each note\'s version until Flip picks another', async () => {
  const [app, song] = await start()
  for (const action of [pick(song, 'C'), toggleLoop(), stamp(song, 'A', 20_000)]) app.dispatch(action)
  expect([await app.heard(), app.playback().loop]).toEqual([['A', 20_000], passage(17_000, 25_000)])

  for (const action of [toggleLoop(), step(song, 'B', 30_000)]) app.dispatch(action)
  expect(await app.heard()).toEqual(['B', 30_000])

  for (const action of [flip(), step(song, 'C', 41_500)]) app.dispatch(action)
  expect(await app.heard()).toEqual(['A', 40_000])
})

test('a typed passage loops in the version heard, also in another song, and Replay starts it again', async () => {
  const [app, , second] = await start()

  app.dispatch(stamp(second, null, 65_000, { endMs: 80_000 }))
  for (const action of [seek({ songMs: 70_000 }), replayStamp()]) app.dispatch(action)

  expect(app.playback()).toMatchObject({ songId: second.id, loop: passage(63_500, 78_500) })
  expect(await app.heard()).toEqual(['C', 65_000])
})

describe('at the end of an album\'s song', () => {
  async function playLastSecondAfter (makeAction) {
    const app = await startPlayer(studio)
    const [song] = studio.project.songs
    await app.open(song)
    for (const action of [makeAction(song), seek({ songMs: 3300 }), play()]) app.dispatch(action)
    return [app, song]
  }

  test('a loop holds the album on it', async () => {
    const [app, song] = await playLastSecondAfter(() => toggleLoop())

    await app.until(state => selectPositionMs(state) < 3300)

    expect(app.playback()).toMatchObject({ songId: song.id, isPlaying: true, loop: passage(0, 4000) })
  })

  test('a note pinned 2 s before it stops the song there and stays, and Play goes on', async () => {
    const [app, song] = await playLastSecondAfter(song => stamp(song, 'A', 2000))

    await app.untilPlayback(({ isPlaying }) => !isPlaying)
    expect(app.playback()).toMatchObject({ songId: song.id, pinned: { commentKey: 'note' } })

    app.dispatch(play())
    expect(app.playback()).toMatchObject({ songId: studio.project.songs[1].id, isPlaying: true, pinned: null })
  })
})
