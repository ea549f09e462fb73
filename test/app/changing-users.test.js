import { selectAccountStatus } from '@core/account'
import { selectUnsentCount } from '@core/comments'
import { selectPlayback } from '@core/playback'
import { selectDefaultProfile, settingsActions } from '@core/settings'

import { startApp, until } from '../support/app'
import { openSheet, queueComment, writeDraft } from '../support/app-comments'

let backend, first, second, song, app

beforeAll(async () => { backend = await global.startBackend({ logLevel: 'silent' }) })
afterAll(() => backend.stop())

beforeEach(async () => {
  [first, second] = await Promise.all([backend.addUser(), backend.addUser({ name: 'Artist' })])
  song = backend.addProject(first, { title: 'Unreleased' }).songs[0]
  app = await startApp({ backend, user: first })
  app.dispatch(settingsActions.change({ defaultProfile: 'high' }))
  await openSheet(app, song)
  app.network.setConnected(false)
  await queueComment(app, 'Queued note')
  await writeDraft(app, 'Half a thought')
})

const savedComments = async () => (await backend.request(first, 'GET', `/songs/${song.id}/comments`)).body

async function expireSignIn () {
  await backend.request(null, 'POST', '/auth/logout', { refreshToken: app.phone.signIn.refreshToken })
  app.network.setConnected(true)
  await app.untilStatus('signedOut')
}

function expectNothingOfTheFirst () {
  const state = JSON.stringify(app.store.getState())
  for (const trace of [first.id, first.email, song.id, song.projectId, 'Queued note', 'Half a thought']) {
    expect(state).not.toContain(trace)
  }
  expect(app.select(selectPlayback)).toMatchObject({ songId: null, isPlaying: false })
  expect(app.select(selectDefaultProfile)).toBe('standard')
}

test('after a sign-out nothing of that user is stored, shown, played or posted', async () => {
  await app.signOut()
  expect([app.phone.stored.size, app.phone.signIn]).toEqual([0, null])
  app.network.setConnected(true)
  await app.signIn(second)

  expectNothingOfTheFirst()
  expect([app.network.count('POST /comments'), [...app.network.sockets].map(({ url }) => new URL(url).pathname)]).toEqual([0, ['/me/socket']])
  expect(await savedComments()).toEqual([])
})

test("an expired sign-in keeps that user's unsent comments and settings, and sends once they are back", async () => {
  await expireSignIn()
  expect(JSON.stringify([...app.phone.stored])).not.toContain('Unreleased')

  await app.signIn(second)
  expectNothingOfTheFirst()
  await app.signOut()
  expect(await savedComments()).toEqual([])

  await app.signIn(first)
  await until(async () => (await savedComments()).length > 0)
  await app.until(state => selectUnsentCount(state) === 0)
  expect(await savedComments()).toMatchObject([{ body: 'Queued note', authorId: first.id }])
  expect(app.select(selectDefaultProfile)).toBe('high')
  expect(app.select(selectAccountStatus)).toBe('signedIn')
})
