import { selectUser } from '@core/account'
import { commentsActions, selectDraft, selectHasList, selectRows, selectUnsentCount } from '@core/comments'
import { lists, listsActions, selectList } from '@core/lists'
import { selectProject, selectProjects } from '@core/projects'
import { selectDefaultProfile, selectNotificationsOn } from '@core/settings'
import { selectTransitionSettings } from '@core/transitions'

import cache from '../fixtures/phone-cache-0.1.0.json'
import { startApp, until } from '../support/app'
import { openSheet } from '../support/app-comments'
import { createTestPhone } from '../support/test-device'

// The fixture is what release 0.1.0 left on a phone. Never remake it: a later format adds a fixture of its own.

let backend, app, project

beforeAll(async () => { backend = await global.startBackend() })
afterAll(() => backend.stop())

beforeEach(async () => {
  const phone = await createTestPhone(backend.url)
  phone.stored = new Map(Object.entries(cache.entries))
  phone.signIn = { userId: cache.userId, refreshToken: 'not known to this backend' }
  phone.network.setConnected(false)
  app = await startApp({ backend, phone })

  const listed = await app.until(state => selectProjects(state)[0])
  await app.openProject(listed)
  project = app.select(selectProject, listed.id)
})

test('the account, settings, songs and links open with no network', async () => {
  app.dispatch(listsActions.refresh({ list: lists.links(project.id) }))

  expect(app.select(selectUser)).toMatchObject({ email: 'engineer@example.com', displayName: 'Engineer' })
  expect([app.select(selectDefaultProfile), app.select(selectNotificationsOn)]).toEqual(['high', false])
  expect(app.select(selectTransitionSettings).tailSeconds).toBe(5)
  expect(project.title).toBe('Night Ferry')
  expect(project.songs.map(song => song.versions.map(version => version.waveformPeaks.length))).toEqual([[200, 200], [200, 200]])
  expect(await app.until(selectList, lists.links(project.id))).toMatchObject([{ label: 'For the label', canComment: true }])
})

test('saved comments, queued comments and a draft open with their stamps', async () => {
  const [first, second] = project.songs
  await openSheet(app, first)
  await app.until(selectHasList, first.id)
  expect(app.select(selectUnsentCount)).toBe(2)
  expect(app.select(selectRows, first.id, 'all')).toMatchObject([
    { body: 'Kick is a touch boomy.', versionLabel: 'A', timestampMs: 45_000, id: null },
    { body: 'Only in the first verse.', id: null },
    { body: 'The lead drops under the keys here.', versionLabel: 'B', timestampMs: 134_000, authorName: 'Artist' }
  ])

  app.dispatch(commentsActions.sheetClosed())
  await openSheet(app, second)
  expect(app.select(selectDraft, second.id)).toMatchObject({ body: 'Wider chorus 🎧', stamp: { versionLabel: 'B', timestampMs: 12_500 } })
})

test('a queued comment goes out under the id that it was stored with', async () => {
  const user = app.select(selectUser)
  app.network.intercept('/auth/refresh', () => Response.json({ accessToken: 'access', refreshToken: 'refresh', user }))
  app.network.intercept(/./, () => new Promise(() => {}))
  app.network.setServerUp(false)
  app.network.setConnected(true)

  const { body } = await until(() => app.network.requests.find(({ route }) => route === 'POST /comments'))
  const [song] = project.songs
  expect(body).toMatchObject({ songId: song.id, versionId: song.versions[0].id, timestampMs: 45_000, body: 'Kick is a touch boomy.' })
  expect(JSON.stringify(cache)).toContain(body.clientId)
})
