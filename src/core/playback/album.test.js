import { backendActions } from '@core/backend'
import { projectsActions } from '@core/projects'
import { selectToast } from '@core/toasts'

import { pick, stamp, startPlayer, startSilentPlayer, versionOf, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, readMoment, selectCurrentSong, selectPositionMs } from '.'

const studio = withDelivery({
  '1/a.wav': 30, '1/b.wav': 30, '1/c.wav': 30, '2/a.wav': 30, '3/a.wav': 30, '3/b.wav': 30, '3/c.wav': 30
})

const heardLabel = async app => (await app.run(readMoment)).versionLabel

test('the chosen label carries over a song that lacks it, and into Play album', async () => {
  const app = await startPlayer(studio)
  const [first] = studio.project.songs
  await app.open(first)
  app.dispatch(pick(first, 'B'))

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

test('an old note\'s version carries to the next song, but not into Play album', async () => {
  const [app, first] = await startSilentPlayer(studio, { songCount: 2, labels: ['A', 'B', 'C'] })
  const playAlbum = playbackActions.playFrom({ projectId: first.projectId })

  for (const action of [stamp(first, 'A', 5000), playbackActions.flip(), playbackActions.flip(), playbackActions.nextSong()]) app.dispatch(action)
  expect(await heardLabel(app)).toBe('A')
  app.dispatch(playAlbum)
  expect(await heardLabel(app)).toBe('C')

  for (const action of [pick(first, 'B'), stamp(first, 'A', 5000), playAlbum]) app.dispatch(action)
  expect(await heardLabel(app)).toBe('B')
})

test('while another project starts, there is never a moment with no song, or paused', async () => {
  const [app, song] = await startSilentPlayer(studio)
  app.dispatch(playbackActions.play())
  const seen = new Set()
  app.store.subscribe(() => seen.add(`${app.select(selectCurrentSong)?.id} ${app.playback().isPlaying}`))

  app.dispatch(playbackActions.playFrom({ projectId: studio.project.id }))
  await app.untilPlayback(({ songId }) => songId !== song.id)

  expect([...seen]).toEqual([`${song.id} true`, `${studio.project.songs[0].id} true`])
})

test('when what is playing is deleted, the sound moves to the latest version, then the next song, and says so', async () => {
  const [app, , second, third] = await startSilentPlayer(studio, { songCount: 3 })
  app.dispatch(playbackActions.playFrom({ projectId: second.projectId, songId: second.id }))
  const afterDeleting = async (song, label) => {
    await app.deleteVersion(versionOf(song, label))
    return [app.playback().versionId, app.playback().isPlaying, app.select(selectToast).text]
  }

  expect(await afterDeleting(second, 'B')).toEqual([versionOf(second, 'A').id, true, 'Version B was deleted. This is A.'])
  expect(await afterDeleting(second, 'A'))
    .toEqual([versionOf(third, 'B').id, true, 'The last version of “Song 2” was deleted. This is the next song.'])
  await app.deleteVersion(versionOf(third, 'A'))
  expect(await afterDeleting(third, 'B')).toEqual([null, false, 'The last version of “Song 3” was deleted.'])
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

  expect(app.playback()).toMatchObject({ isPlaying: true, versionId: song.versions[0].id })
  app.dispatch(playbackActions.pause())
  app.dispatch(playbackActions.seek({ songMs: 99_000 }))
  expect(app.select(selectPositionMs)).toBe(35_000)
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
