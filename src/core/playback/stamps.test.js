import { projectsActions } from '@core/projects'
import { selectToast } from '@core/toasts'

import { startPlayer, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, readMoment, selectCurrentSong, selectPositionMs } from '.'

const studio = withDelivery({ '1/a.wav': 50, '1/b.wav': 60, '1/c.wav': 45, '2/a.wav': 20, '2/b.wav': 20 })

const stamp = (song, label, timestampMs, commentKey = 'note') => playbackActions.goToStamp({
  projectId: song.projectId,
  songId: song.id,
  versionId: song.versions.find(version => version.label === label)?.id ?? null,
  timestampMs,
  commentKey
})

async function openFirstSong (delivery = studio) {
  const app = await startPlayer({ ...studio, ...delivery })
  await app.open(delivery.project.songs[0])
  return [app, ...delivery.project.songs]
}

test('a song opens paused at its start on the latest version, and lasts as long as the longest', async () => {
  const [app, song] = await openFirstSong()

  expect(app.playback()).toMatchObject({ mode: 'album', versionId: song.versions[2].id, isPlaying: false, durationMs: 60_000 })
  expect(app.select(selectPositionMs)).toBe(0)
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
  app.dispatch(playbackActions.selectVersion({ versionId: song.versions[2].id }))

  app.dispatch(playbackActions.replayStamp())

  expect(app.select(selectPositionMs)).toBe(7000)
  expect(app.playback()).toMatchObject({ isPlaying: true, versionId: song.versions[2].id })
})

test('Flip returns to the version heard before, each time', async () => {
  const [app, song] = await openFirstSong()
  app.dispatch(playbackActions.selectVersion({ versionId: song.versions[0].id }))

  const heard = [1, 2, 3].map(() => {
    app.dispatch(playbackActions.flip())
    return app.playback().versionId
  })

  expect(heard).toEqual([2, 0, 2].map(index => song.versions[index].id))
})

test('a moment that is not loaded is announced while the music plays on, and a scrub cancels it', async () => {
  const [app, song] = await openFirstSong()
  app.network.intercept(/segment=27$/, () => new Promise(() => {}))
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
  expect(app.network.count(`${second.versions[0].id}/audio.*segment=0$`)).toBe(0)
})

test('a stamp past the end of a deleted version stops on the latest at the song\'s end, with a toast', async () => {
  const [app, song] = await openFirstSong(await studio.deliver())
  const { deleteVersion } = await global.importNative('./server/importer/index.js')
  app.dispatch(playbackActions.selectVersion({ versionId: song.versions[0].id }))
  app.dispatch(playbackActions.play())
  await deleteVersion(studio.backend.data, song.versions[1].id)
  app.dispatch(projectsActions.refresh({ projectId: song.projectId }))
  await app.until(state => selectCurrentSong(state).versions.length === 2)

  app.dispatch(stamp(song, 'B', 55_000))

  expect(await app.run(readMoment)).toMatchObject({ songId: song.id, versionLabel: 'C', timestampMs: 50_000 })
  expect(app.playback().isPlaying).toBe(false)
  expect(app.select(selectToast).text).toBe('That version was deleted. This is the latest, C.')
})
