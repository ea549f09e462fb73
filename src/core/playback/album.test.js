import { backendActions } from '@core/backend'
import { projectsActions } from '@core/projects'

import { startPlayer, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, readMoment, selectCurrentSong, selectPositionMs } from '.'

const studio = withDelivery({
  '1/a.wav': 30, '1/b.wav': 30, '1/c.wav': 30, '2/a.wav': 30, '3/a.wav': 30, '3/b.wav': 30, '3/c.wav': 30
})

const heardLabel = async app => (await app.run(readMoment)).versionLabel

test('the chosen label carries over a song that lacks it, and into Play album', async () => {
  const app = await startPlayer(studio)
  const [first] = studio.project.songs
  await app.open(first)
  app.dispatch(playbackActions.selectVersion({ versionId: first.versions[1].id }))

  app.dispatch(playbackActions.playFrom({ projectId: first.projectId }))
  const labels = [await heardLabel(app)]
  for (const song of studio.project.songs.slice(1)) {
    app.dispatch(playbackActions.nextSong())
    await app.untilPlayback(({ songId }) => songId === song.id)
    labels.push(await heardLabel(app))
  }

  expect(labels).toEqual(['B', 'A', 'B'])
  expect(app.playback()).toMatchObject({ isPlaying: true, hasPrevious: true, hasNext: false })
})

test('an album plays on into its next song', async () => {
  const app = await startPlayer(studio)
  const [first, second] = studio.project.songs
  await app.open(first)

  app.dispatch(playbackActions.seek({ songMs: 29_400 }))
  app.dispatch(playbackActions.play())

  await app.untilPlayback(({ songId }) => songId === second.id)
  expect(app.playback()).toMatchObject({ isPlaying: true, versionId: second.versions[0].id })
})

test('a version imported while listening joins muted', async () => {
  const delivery = await studio.deliver()
  const app = await startPlayer({ ...studio, ...delivery })
  const song = delivery.project.songs[1]
  await app.open(song)
  app.dispatch(playbackActions.play())

  await global.audioFiles.writeFiles(delivery.folder, { '2/b.wav': global.audioFiles.tone(35) })
  await studio.backend.importFolder(delivery.folder, delivery.owner)
  app.dispatch(projectsActions.refresh({ projectId: song.projectId }))
  await app.untilPlayback(({ versionStates }) => Object.keys(versionStates).length === 2)
  await app.untilLoaded()

  expect(app.playback()).toMatchObject({ isPlaying: true, versionId: song.versions[0].id, durationMs: 35_000 })
})

test('losing access to the project empties the player', async () => {
  const app = await startPlayer(studio)
  app.dispatch(playbackActions.playFrom({ projectId: studio.project.id }))
  await app.until(selectPositionMs)

  app.dispatch(backendActions.accessLost({ projectId: studio.project.id }))

  expect(app.playback()).toMatchObject({ mode: null, isPlaying: false })
  expect(app.select(selectCurrentSong)).toBeNull()
  expect(await app.run(readMoment)).toBeNull()
})
