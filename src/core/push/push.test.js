import { randomUUID } from 'node:crypto'

import { commentKey, commentsActions, selectSheet, selectSheetSongId } from '@core/comments'
import { selectPlayback, selectPositionMs } from '@core/playback'
import { projectsActions } from '@core/projects'
import { selectNotificationsOn, settingsActions } from '@core/settings'
import { selectToast } from '@core/toasts'

import { startApp, until } from '../../../test/support/app'
import { openSheet } from '../../../test/support/app-comments'

let backend, owner, artist, album

beforeAll(async () => {
  backend = await global.startBackend()
  owner = await backend.addUser()
  artist = await backend.addUser({ name: 'Artist' })
  const { makeDelivery, tone } = global.audioFiles
  const folder = await makeDelivery('Night Ferry', { 'One/v1.wav': tone(1), 'Two/v1.wav': tone(4), 'Two/v2.wav': tone(4, { hertz: 330 }) })
  album = await backend.importFolder(folder, owner)
  const { addMember } = await global.importNative('server/catalog/index.js')
  addMember(backend.data, album.id, artist.id)
})
afterAll(() => backend.stop())

async function startListening () {
  const app = await startApp({ backend, user: owner })
  await app.openProject(album)
  await until(() => app.actions.some(commentsActions.wentLive.match))
  return app
}

/** Posts elsewhere, and waits until the app has heard of it. */
async function post (app, song, fields, author = artist) {
  const { body: saved } = await backend.request(author, 'POST', '/comments', { clientId: randomUUID(), songId: song.id, ...fields })
  await until(() => app.actions.some(action => action.payload?.comment?.id === saved.id))
  return saved
}

describe('permission', () => {
  test('is asked on first opening a project, and never again', async () => {
    const first = await startApp({ backend, user: owner })
    expect(first.phone.permissionRequests).toBe(0)
    await first.openProject(album)
    await until(() => [...first.phone.stored.keys()].some(key => key.includes('permission')))

    const app = await first.restart()
    await app.openProject(album)
    await until(() => app.actions.some(projectsActions.received.match))
    expect(app.phone.permissionRequests).toBe(1)
  })

  test('is not asked while notifications are off, a setting that outlives a restart', async () => {
    const first = await startApp({ backend, user: owner })
    first.dispatch(settingsActions.change({ notificationsOn: false }))
    await first.openProject(album)
    expect(first.phone.permissionRequests).toBe(0)

    await (await first.restart()).until(state => !selectNotificationsOn(state))
  })
})

test("another song's comment raises an alert without permission, and the alert opens that moment", async () => {
  const app = await startListening()
  const song = album.songs[1]
  const [version] = song.versions
  await post(app, song, { versionId: version.id, timestampMs: 2500, body: 'The lead\ndrops here.' })

  const toast = await app.until(selectToast)
  expect(toast).toMatchObject({ text: 'Artist on Two: The lead drops here.', action: { navigateTo: '/player' } })
  app.dispatch(toast.action.dispatch)
  await app.until(state => selectPositionMs(state) === 2500)
  expect(app.select(selectPlayback)).toMatchObject({ songId: song.id, versionId: version.id, isPlaying: false })
})

test("a reply's alert opens its thread's moment, even before that song's comments are held", async () => {
  const song = album.songs[1]
  const fields = { clientId: randomUUID(), songId: song.id, versionId: song.versions[0].id, timestampMs: 1500, body: 'Boomy' }
  const { body: thread } = await backend.request(owner, 'POST', '/comments', fields)
  const app = await startListening()
  await post(app, song, { parentId: thread.id, body: 'Agreed' })

  app.dispatch((await app.until(selectToast)).action.dispatch)
  await app.until(state => selectPositionMs(state) === 1500)
})

test("a general comment's alert opens its song's sheet", async () => {
  const app = await startListening()
  const [song] = album.songs
  await post(app, song, { body: '🎧'.repeat(500) })

  const toast = await app.until(selectToast)
  expect(toast.text).toBe(`Artist on One: ${'🎧'.repeat(80)}…`)
  app.dispatch(toast.action.dispatch)
  await app.until(state => selectSheetSongId(state) === song.id && selectPlayback(state).songId === song.id)
})

test.each([['comment', false], ['reply', true]])("with another song's sheet open, a %s's alert moves the sheet there, and the answer too", async (_, isReply) => {
  const [first, song] = album.songs
  const app = await startListening()
  await openSheet(app, first)
  const stamp = { versionId: song.versions[0].id, timestampMs: 2000 }
  const thread = await post(app, song, { ...stamp, body: 'Boomy' })
  const alerted = isReply ? await post(app, song, { parentId: thread.id, body: 'Very' }) : thread

  app.dispatch(app.select(selectToast).action.dispatch)
  expect(app.select(selectSheet)).toMatchObject({ songId: song.id, atKey: commentKey(alerted) })
  await app.until(state => selectPositionMs(state) === 2000)
  app.dispatch(commentsActions.typed({ text: 'Fixed' }))
  app.dispatch(commentsActions.send())
  const { body } = await until(() => app.network.requests.find(({ route }) => route === 'POST /comments'))
  expect(body).toMatchObject({ songId: song.id, ...stamp })
})

test.each([
  ['in the open sheet', app => openSheet(app, album.songs[0]), () => artist],
  ['while notifications are off', app => app.dispatch(settingsActions.change({ notificationsOn: false })), () => artist],
  ["of one's own", () => {}, () => owner]
])('a comment %s raises no alert', async (_, prepare, author) => {
  const app = await startListening()
  await prepare(app)
  await post(app, album.songs[0], { body: 'Quiet' }, author())

  expect(app.select(selectToast)).toBeNull()
})
