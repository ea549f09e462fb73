import { selectUser } from '@core/account'
import { commentsActions, selectDraft, selectHasList, selectRows, selectUnsentCount, stampOf, textOf } from '@core/comments'
import { lists, listsActions, selectList } from '@core/lists'
import { selectProject, selectProjects } from '@core/projects'
import { selectDefaultProfile, selectNotificationsOn } from '@core/settings'
import { selectTransitionSettings } from '@core/transitions'

import { startApp, until } from '../support/app'
import { openSheet } from '../support/app-comments'
import { createTestPhone } from '../support/test-device'

// Each fixture is what that release left on a phone. Never remake one: a later format adds a fixture of its own.
const RELEASES = ['0.1.0', '0.1.1', '0.2.0']

let backend, cache, app, project

beforeAll(async () => { backend = await global.startBackend() })
afterAll(() => backend.stop())

async function startFrom (release) {
  cache = require(`../fixtures/phone-cache-${release}.json`)
  const phone = await createTestPhone(backend.url)
  phone.stored = new Map(Object.entries(cache.entries))
  phone.signIn = { userId: cache.userId, refreshToken: 'not known to this backend' }
  phone.network.setConnected(false)
  app = await startApp({ backend, phone })

  const listed = await app.until(state => selectProjects(state)[0])
  await app.openProject(listed)
  project = app.select(selectProject, listed.id)
}

/** Gives the app a network on which only `answered` routes are, and resolves with the body of its first request to `route`. */
async function firstSentTo (route, answered) {
  const user = app.select(selectUser)
  app.network.intercept('/auth/refresh', () => Response.json({ accessToken: 'access', refreshToken: 'refresh', user }))
  app.network.intercept(answered, () => new Response(null, { status: 204 }))
  app.network.intercept(/./, () => new Promise(() => {}))
  app.network.setServerUp(false)
  app.network.setConnected(true)
  return (await until(() => app.network.requests.find(request => route.test(request.route)))).body
}

test.each(RELEASES)('from %s, the account, settings, songs and links open with no network', async release => {
  await startFrom(release)
  app.dispatch(listsActions.refresh({ list: lists.links(project.id) }))

  expect(app.select(selectUser)).toMatchObject({ email: 'engineer@example.com', displayName: 'Engineer' })
  expect([app.select(selectDefaultProfile), app.select(selectNotificationsOn)]).toEqual(['high', false])
  expect(app.select(selectTransitionSettings).tailSeconds).toBe(5)
  expect(project.title).toBe('Night Ferry')
  expect(project.songs.map(song => song.versions.map(version => version.waveformPeaks.length))).toEqual([[200, 200], [200, 200]])
  expect(await app.until(selectList, lists.links(project.id))).toMatchObject([{ label: 'For the label', canComment: true }])
})

test.each(RELEASES)('from %s, saved comments, queued comments and a draft open with their stamps', async release => {
  await startFrom(release)
  const [first, second] = project.songs
  await openSheet(app, first)
  await app.until(selectHasList, first.id)
  expect(app.select(selectUnsentCount, first.id)).toBe(2)
  expect(app.select(selectRows, first.id, 'all')).toMatchObject([
    { body: 'Kick is a touch boomy.', versionLabel: 'A', timestampMs: 45_000, id: null },
    { body: 'Only in the first verse.', id: null },
    { body: 'The lead drops under the keys here.', versionLabel: 'B', timestampMs: 134_000, authorName: 'Artist' }
  ])

  app.dispatch(commentsActions.sheetClosed())
  await openSheet(app, second)
  expect(app.select(selectDraft, second.id)).toMatchObject({ body: 'Wider chorus 🎧', stamp: { versionLabel: 'B', timestampMs: 12_500 } })
})

test.each(RELEASES)('from %s, a queued comment goes out under the id that it was stored with', async release => {
  await startFrom(release)
  const body = await firstSentTo(/^POST \/comments$/, /withdraw|^PATCH|^PUT/)

  const [song] = project.songs
  expect(body).toMatchObject({ songId: song.id, versionId: song.versions[0].id, timestampMs: 45_000, body: 'Kick is a touch boomy.' })
  expect(JSON.stringify(cache)).toContain(body.clientId)
})

test.each([['0.1.1', 1], ['0.2.0', 101]])('from %s, a half-typed reply and a queued edit open as what they were', async (release, commentCount) => {
  await startFrom(release)
  const [first, second] = project.songs
  await openSheet(app, first)
  const draft = app.select(selectDraft, first.id)
  expect([textOf(draft), stampOf(draft).timestampMs, draft.replyTo.authorName, draft.body]).toEqual(['Here too', 136_000, 'Artist', ''])

  await openSheet(app, second)
  await app.until(selectHasList, second.id)
  expect(app.select(selectRows, second.id, 'all')).toHaveLength(commentCount)
  expect(await firstSentTo(/^PATCH/, /withdraw|^PUT/)).toEqual({ body: 'The vocal is fine after all.', clientId: expect.any(String) })
})
