import { settingsActions } from '@core/settings'

import { startPlayer, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, selectIsPreparing, selectPositionMs } from '.'

const studio = withDelivery({ '1/a.wav': 40, '1/b.wav': 40, '2/a.wav': 40, '3/a.wav': 4 })

const json = (body, status = 200) => new Response(JSON.stringify(body), { status })

const renditionRequests = app => [...new Set(app.network.requests
  .filter(({ route }) => route.endsWith('/renditions'))
  .map(({ route, body }) => `${route.split('/')[2]} ${body.profile}`))]

async function startWithFullStorage () {
  const { readStorage, setStorageLimit } = await global.importNative('./server/storage/usage.js')
  const delivery = await studio.deliver()
  const { data } = studio.backend
  const app = await startPlayer({ ...studio, ...delivery })
  const fill = () => setStorageLimit(data, delivery.owner.id, readStorage(data, delivery.owner.id).usedBytes)
  return { app, fill, songs: delivery.project.songs }
}

test('only the picked profile is asked for: the selected version first, and the next song once playing', async () => {
  const app = await startPlayer(studio)
  const [first, second] = studio.project.songs
  const standard = versions => versions.map(({ id }) => `${id} standard`)

  await app.open(first)
  expect(renditionRequests(app)).toEqual(standard([first.versions[1], first.versions[0]]))

  app.dispatch(playbackActions.play())
  await app.until(() => renditionRequests(app).length > 2)
  expect(renditionRequests(app).slice(2)).toEqual(standard(second.versions))
})

test('the profile changes only once every version of the song has it', async () => {
  const app = await startPlayer(studio)
  const [song] = studio.project.songs
  const [slow, audible] = song.versions
  await app.open(song)
  const release = app.network.intercept(`${slow.id}/renditions`, () => json({ versionId: slow.id, profile: 'high', state: 'preparing' }))

  app.dispatch(playbackActions.chooseProfile({ profile: 'high' }))
  await app.until(state => state.renditions.high[audible.id]?.state === 'ready')
  expect(app.select(selectIsPreparing)).toBe(true)
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: 'high' })

  release()
  await app.untilPlayback(({ profile }) => profile === 'high')
  expect(app.select(selectIsPreparing)).toBe(false)
})

test('a default of High with no room falls back to Standard and says why', async () => {
  const { app, fill, songs } = await startWithFullStorage()
  await app.open(songs[0])
  fill()

  app.dispatch(settingsActions.change({ defaultProfile: 'high' }))

  expect(await app.untilPlayback(({ profileNotice }) => profileNotice))
    .toBe('Your account has no room for the High profile. Free space on the website or keep using Standard.')
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: null, error: null })
})

test('with no room for Standard, the message names Standard and the version offers Retry', async () => {
  const { app, fill, songs } = await startWithFullStorage()
  fill()

  app.dispatch(playbackActions.openSong({ projectId: songs[1].projectId, songId: songs[1].id }))

  expect(await app.untilPlayback(({ profileNotice }) => profileNotice)).toMatch('no room for the Standard profile')
  expect(Object.values(app.playback().versionStates)).toEqual(['failed'])
})

test('a version whose audio is refused fails alone, and Retry loads it', async () => {
  const app = await startPlayer(studio)
  const [song] = studio.project.songs
  const [broken, sound] = song.versions
  const mend = app.network.intercept(`${broken.id}/audio`, () => json({ message: 'Broken' }, 500))
  app.dispatch(playbackActions.playFrom({ projectId: song.projectId, songId: song.id }))

  await app.untilPlayback(({ versionStates }) => versionStates[broken.id] === 'failed')
  await app.until(selectPositionMs)
  expect(app.playback()).toMatchObject({ versionId: sound.id, error: null })

  mend()
  app.dispatch(playbackActions.retryVersion({ versionId: broken.id }))
  await app.untilLoaded()
})

test('a backend with only the spec\'s routes is played from whole files', async () => {
  const app = await startPlayer(studio)
  const song = studio.project.songs[2]
  app.network.intercept('/renditions', () => json({ versionId: song.versions[0].id, profile: 'standard', state: 'ready' }))

  await app.open(song)
  app.dispatch(playbackActions.play())
  await app.until(selectPositionMs)

  expect([app.network.count(/audio$/), app.network.count(/segment=/)]).toEqual([1, 0])
})
