import { settingsActions } from '@core/settings'

import { never, startPlayer, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, selectIsPreparing } from '.'

const studio = withDelivery({ '1/a.wav': 4, '1/b.wav': 4, '2/a.wav': 4 })

/** A new owner with an album of their own. `fill` leaves their account so many bytes of room. */
async function startWithFullStorage () {
  const { readStorage, setStorageLimit } = await global.importNative('./server/storage/usage.js')
  const delivery = await studio.deliver()
  const { data } = studio.backend
  const app = await startPlayer({ ...studio, ...delivery })
  const fill = (roomBytes = 0) => setStorageLimit(data, delivery.owner.id, readStorage(data, delivery.owner.id).usedBytes + roomBytes)
  return { app, fill, songs: delivery.project.songs }
}

/** Plays in a loop, so that the song lasts however slow the machine. */
async function playOn (app) {
  app.dispatch(playbackActions.toggleLoop())
  app.dispatch(playbackActions.play())
  await app.until(async () => (await app.heard())[1] > 0)
}

const chooseHigh = playbackActions.chooseProfile({ profile: 'high' })

test('the profile changes only once every version of the song has it', async () => {
  const app = await startPlayer(studio)
  const [song] = studio.project.songs
  const [slow, audible] = song.versions
  await app.open(song)
  const release = app.network.intercept(`${slow.id}/renditions`, () => Response.json({ versionId: slow.id, profile: 'high', state: 'preparing' }))

  app.dispatch(chooseHigh)
  await app.until(state => state.renditions.high[audible.id] && state.renditions.high[slow.id])
  expect(app.select(selectIsPreparing)).toBe(true)
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: 'high' })

  release()
  await app.untilPlayback(({ profile }) => profile === 'high')
  expect(app.select(selectIsPreparing)).toBe(false)
})

test('the profile shown is the one heard, and one that is waited for can be called off', async () => {
  const app = await startPlayer(studio)
  await app.open(studio.project.songs[0])
  await playOn(app)
  app.network.intercept('profile=high', never)

  app.dispatch(chooseHigh)
  await app.until(() => app.network.count('profile=high'))
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: 'high' })

  app.dispatch(playbackActions.chooseProfile({ profile: 'standard' }))
  expect(app.playback()).toMatchObject({ profile: 'standard', pendingProfile: null })
})

test('an album keeps the profile picked, and a song that is opened starts in the default', async () => {
  const app = await startPlayer(studio)
  const [first, second] = studio.project.songs
  const [other] = studio.backend.addProject(studio.owner).songs
  await app.open(first)
  app.dispatch(chooseHigh)
  await app.untilPlayback(({ profile }) => profile === 'high')

  app.dispatch(playbackActions.nextSong())
  await app.untilLoaded()
  expect(app.playback()).toMatchObject({ songId: second.id, profile: 'high' })

  app.network.intercept('/renditions', never)
  app.dispatch(playbackActions.openSong({ projectId: other.projectId, songId: other.id }))
  const asked = await app.until(() => app.network.requests.find(({ route }) => route.includes(other.versions[1].id)))
  expect([asked.body.profile, app.playback().profile]).toEqual(['standard', 'standard'])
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

test('with no room for Standard, the message names Standard and the version offers Retry, until there is room', async () => {
  const { app, fill, songs } = await startWithFullStorage()
  fill()

  app.dispatch(playbackActions.openSong({ projectId: songs[1].projectId, songId: songs[1].id }))

  expect(await app.untilPlayback(({ profileNotice }) => profileNotice)).toMatch('no room for the Standard profile')
  expect(Object.values(app.playback().versionStates)).toEqual(['failed'])

  fill(10_000_000)
  app.dispatch(playbackActions.play())
  await app.untilLoaded()
  expect(app.playback()).toMatchObject({ profileNotice: null, error: null })
})

test('High that fits only one of a song\'s versions is made for none, and the notice goes on Play or with the song', async () => {
  const { app, fill, songs } = await startWithFullStorage()
  const { body: oneVersion } = await studio.backend.request(studio.owner, 'GET', `/versions/${studio.project.songs[0].versions[0].id}/audio`)
  await app.open(songs[0])
  fill(Math.round(1.2 * oneVersion.length))

  for (const leave of [[playbackActions.play(), playbackActions.pause()], [playbackActions.nextSong()]]) {
    app.dispatch(chooseHigh)
    await app.untilPlayback(({ profileNotice }) => profileNotice)
    expect(app.select(state => Object.values(state.renditions.high).map(({ state }) => state))).toEqual(['failed_quota', 'failed_quota'])

    leave.forEach(app.dispatch)
    expect(app.playback()).toMatchObject({ profileNotice: null, profile: 'standard', pendingProfile: null })
  }
})

test('with no room for the next song\'s High, this one stays in High and the album goes on in Standard', async () => {
  const app = await startPlayer(studio)
  const [first, second] = studio.project.songs
  const [{ id: versionId }] = second.versions
  app.network.intercept(`${versionId}/renditions`, (send, { body: { profile } }) =>
    profile === 'high' ? Response.json({ versionId, profile, state: 'failed_quota' }) : send())
  app.dispatch(settingsActions.change({ defaultProfile: 'high' }))
  await app.open(first)

  await playOn(app)
  await app.until(state => state.renditions.standard[versionId])
  expect(app.playback()).toMatchObject({ profile: 'high', profileNotice: null })

  app.dispatch(playbackActions.toggleLoop())
  app.dispatch(playbackActions.seek({ songMs: 3300 }))
  await app.untilPlayback(({ profileNotice }) => profileNotice)
  expect(app.playback()).toMatchObject({ songId: second.id, profile: 'standard', error: null })
})

test('a collaborator is told that it is the owner\'s account that has no room', async () => {
  const { setStorageLimit } = await global.importNative('./server/storage/usage.js')
  const engineer = await studio.backend.addUser()
  const project = studio.backend.addProject(engineer, { members: [studio.owner] })
  setStorageLimit(studio.backend.data, engineer.id, 0)
  const app = await startPlayer({ ...studio, project })

  app.dispatch(playbackActions.playFrom({ projectId: project.id }))

  expect(await app.untilPlayback(({ profileNotice }) => profileNotice))
    .toBe("The project owner's account has no room for the Standard profile. Ask them to free space.")
})
