import { selectToast } from '@core/toasts'

import { never, pick, stamp, startPlayer, startSilentPlayer, versionOf, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, readMoment, selectPositionMs, selectSongPositionMs } from '.'

const studio = withDelivery({ '1/a.wav': 50, '1/b.wav': 60, '1/c.wav': 45, '2/a.wav': 20, '2/b.wav': 20 })

async function openFirstSong (delivery = studio) {
  const app = await startPlayer({ ...studio, ...delivery })
  await app.open(delivery.project.songs[0])
  return [app, ...delivery.project.songs]
}

test('a song opens paused at its start on the latest version, and lasts as long as the longest', async () => {
  const [app, song] = await openFirstSong()

  expect(app.playback()).toMatchObject({ mode: 'album', versionId: song.versions[2].id, isPlaying: false })
  expect(app.select(selectPositionMs)).toBe(0)

  app.dispatch(playbackActions.seek({ songMs: 99_000 }))
  expect(app.select(selectPositionMs)).toBe(60_000)
})

test('a stamp tapped while paused selects its version and moment, and stays paused', async () => {
  const [app, song] = await openFirstSong()

  app.dispatch(stamp(song, 'B', 34_001))

  expect(await app.run(readMoment)).toMatchObject({ songId: song.id, versionLabel: 'B', timestampMs: 34_001 })
  expect(app.playback()).toMatchObject({ isPlaying: false, pinned: { commentKey: 'note' } })
})

test('a stamp at zero seeks, and one without a version keeps the version', async () => {
  const [app, song] = await openFirstSong()
  app.dispatch(stamp(song, 'A', 9000))

  app.dispatch(stamp(song, null, 0))

  expect(await app.run(readMoment)).toMatchObject({ versionLabel: 'A', timestampMs: 0 })
})

test('Back undoes a jump, also after the same comment is tapped twice', async () => {
  const [app, song] = await openFirstSong()
  app.dispatch(playbackActions.seek({ songMs: 30_000 }))
  app.dispatch(stamp(song, 'B', 10_000))
  app.dispatch(stamp(song, 'B', 10_000))
  expect(app.playback().backTo).toEqual({ label: 'C', positionMs: 30_000 })

  app.dispatch(playbackActions.goBack())

  expect(await app.run(readMoment)).toMatchObject({ versionLabel: 'C', timestampMs: 30_000 })
  expect(app.playback().backTo).toBeNull()
})

test('Replay plays from three seconds before the pinned comment in the version now selected', async () => {
  const [app, song] = await openFirstSong()
  app.dispatch(stamp(song, 'B', 10_000))
  app.dispatch(pick(song, 'C'))

  app.dispatch(playbackActions.replayStamp())

  expect(app.select(selectPositionMs)).toBe(7000)
  expect(app.playback()).toMatchObject({ isPlaying: true, versionId: song.versions[2].id })
})

test('Flip returns to the version heard before, each time', async () => {
  const [app, song] = await openFirstSong()
  app.dispatch(pick(song, 'A'))

  const heard = [1, 2, 3].map(() => {
    app.dispatch(playbackActions.flip())
    return app.playback().versionId
  })

  expect(heard).toEqual([2, 0, 2].map(index => song.versions[index].id))
})

test('a moment that is not loaded is announced while the music plays on, and a scrub cancels it', async () => {
  const [app, song] = await openFirstSong()
  app.network.intercept(/segment=27&/, never)
  app.dispatch(playbackActions.play())
  await app.until(selectPositionMs)

  app.dispatch(stamp(song, 'B', 54_000))
  expect(await app.untilPlayback(({ pendingStamp }) => pendingStamp)).toEqual({ label: 'B', timestampMs: 54_000 })
  expect(app.playback()).toMatchObject({ versionId: song.versions[2].id, isPlaying: true, isBuffering: false })

  app.dispatch(playbackActions.seek({ songMs: 4000 }))
  await app.untilPlayback(({ pendingStamp }) => !pendingStamp)
  expect(app.playback().versionId).toBe(song.versions[2].id)
})

test('a stamp in another song opens it there without fetching its start', async () => {
  const [app, , second] = await openFirstSong()

  app.dispatch(stamp(second, 'A', 12_000))
  await app.untilLoaded()

  expect(await app.run(readMoment)).toMatchObject({ songId: second.id, versionLabel: 'A', timestampMs: 12_000 })
  expect(app.playback()).toMatchObject({ pinned: { commentKey: 'note' }, backTo: null })
  expect(app.network.count(`${second.versions[0].id}/audio.*segment=0&`)).toBe(0)
})

test('a stamp past the end of a deleted version stops on the latest at the song\'s end, with a toast', async () => {
  const [app, song] = await openFirstSong(await studio.deliver())
  app.dispatch(pick(song, 'A'))
  app.dispatch(playbackActions.play())
  await app.deleteVersion(versionOf(song, 'B'))

  app.dispatch(stamp(song, 'B', 55_000))

  expect(await app.run(readMoment)).toMatchObject({ songId: song.id, versionLabel: 'C', timestampMs: 50_000 })
  expect(app.playback().isPlaying).toBe(false)
  expect(app.select(selectToast).text).toBe('That version was deleted. This is the latest, C.')
})

describe('with versions that start at different places', () => {
  /** B has 1.5 s of pre-roll, and C is trimmed by 0.5 s. */
  const start = () => startSilentPlayer(studio, { songCount: 2, labels: ['A', 'B', 'C'], offsets: { B: 72_000, C: -24_000 } })

  test('a switch stays in the same bar, and times are the version\'s own', async () => {
    const [app, song] = await start()
    expect(await app.heard()).toEqual(['C', 0])

    app.dispatch(stamp(song, 'B', 11_500))
    expect(await app.heard()).toEqual(['B', 11_500])
    app.dispatch(pick(song, 'C'))

    expect([app.select(selectPositionMs), app.select(selectSongPositionMs)]).toEqual([9500, 10_000])
  })

  test('Replay, a deleted version\'s stamp and Back follow the music', async () => {
    const [app, song] = await start()
    app.dispatch(pick(song, 'B'))
    app.dispatch(playbackActions.seek({ songMs: 30_000 }))
    app.dispatch(stamp(song, 'B', 11_500))
    app.dispatch(pick(song, 'A'))

    app.dispatch(playbackActions.replayStamp())
    expect(await app.heard()).toEqual(['A', 7000])
    expect(app.playback().backTo).toEqual({ label: 'B', positionMs: 31_500 })

    await app.deleteVersion(versionOf(song, 'B'))
    app.dispatch(stamp(song, 'B', 11_500))
    expect(await app.heard()).toEqual(['C', 9500])
    expect(app.playback().backTo).toEqual({ label: 'C', positionMs: 29_500 })
    app.dispatch(playbackActions.goBack())
    expect(await app.heard()).toEqual(['C', 29_500])
  })

  test('as delivered, a switch keeps the file\'s time, until a second tap or another song', async () => {
    const [app, song] = await start()
    app.dispatch(stamp(song, 'B', 11_500))

    app.dispatch(playbackActions.toggleLineUp())
    app.dispatch(pick(song, 'A'))
    expect(await app.heard()).toEqual(['A', 11_500])

    app.dispatch(playbackActions.toggleLineUp())
    app.dispatch(pick(song, 'B'))
    expect(await app.heard()).toEqual(['B', 13_000])

    for (const name of ['toggleLineUp', 'nextSong', 'previousSong']) app.dispatch(playbackActions[name]())
    expect(await app.heard()).toEqual(['B', 0])
    expect([app.playback().isLinedUp, app.select(selectSongPositionMs)]).toEqual([true, -1500])
  })
})
