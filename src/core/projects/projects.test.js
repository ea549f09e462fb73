import { call } from 'redux-saga/effects'

import { attempt, backendActions, endpoints, request, selectIsOffline } from '@core/backend'
import { playbackActions, selectPlayback } from '@core/playback'
import {
  loadProject,
  projectsActions,
  selectProject,
  selectProjects,
  selectProjectsStatus,
  selectRefresh,
  selectSong
} from '@core/projects'

import { startApp, until } from '../../../test/support/app'
import { actAs } from '../../../test/support/conversation'
import { WITHOUT_SOCKETS } from '../../../test/support/test-network'
import { isListReceived } from './slice'

let backend, catalog, owner, artist, album

beforeAll(async () => {
  backend = await global.startBackend({ logLevel: 'silent' })
  catalog = await global.importNative('server/catalog/index.js')
})
afterAll(() => backend.stop())
beforeEach(async () => {
  [owner, artist] = await Promise.all([backend.addUser(), backend.addUser({ name: 'Artist' })])
  album = backend.addProject(owner, { title: 'Night Ferry', songCount: 3, members: [artist] })
})

const LIST = /GET \/projects$/
const never = () => new Promise(() => {})
const storedText = app => JSON.stringify([...app.phone.stored])
const startUnannounced = user => startApp({ backend, user, device: WITHOUT_SOCKETS })
const untilStored = (app, text) => until(() => storedText(app).includes(text))

test('the cached list and songs show before any request returns', async () => {
  const first = await startApp({ backend, user: owner })
  await first.openProject(album)
  await untilStored(first, album.songs[2].versions[0].id)
  first.network.intercept(/./, never)

  const app = await first.restart()
  await app.until(state => selectProjectsStatus(state) === 'ready')
  expect(app.select(selectProjects).map(project => project.title)).toEqual(['Night Ferry'])
  expect((await app.run(loadProject, album.id)).songs).toEqual(album.songs)
  expect(app.select(selectSong, album.songs[1].id).position).toBe(2)
})

test('with no cache and no server the list has failed, and it loads by itself when the server is back', async () => {
  const app = await startApp({ backend })
  const mend = app.network.intercept(/GET /, () => { throw new TypeError('Network request failed') })
  await app.signIn(owner)
  expect([app.select(selectProjectsStatus), app.select(selectIsOffline)]).toEqual(['failed', true])

  mend()
  await app.until(state => selectProjects(state).length === 1 && !selectIsOffline(state))
})

test.each([
  ['coming to the foreground', app => app.phone.setActive(true)],
  ['reconnecting', app => [false, true].forEach(app.network.setConnected)],
  ['a pull', app => app.dispatch(projectsActions.refresh({ projectId: album.id, isPulled: true }))]
])('verdicts refresh on %s', async (_, trigger) => {
  const app = await startUnannounced(owner)
  await app.run(loadProject, album.id)
  const [song] = album.songs
  catalog.setVerdict(backend.data, song.versions.at(-1).id, 'approved')
  trigger(app)

  await app.until(state => selectSong(state, song.id).versions.at(-1).verdict === 'approved')
  expect(app.select(selectProjects)[0].approvedCount).toBe(1)
  await app.until(state => !selectRefresh(state, album.id).isPulled)
})

test('a slow answer does not replace a newer one', async () => {
  const app = await startUnannounced(owner)
  let release
  const undo = app.network.intercept(LIST, async send => {
    undo()
    const stale = await (await send()).text()
    return new Promise(resolve => { release = () => resolve(new Response(stale)) })
  })
  app.dispatch(projectsActions.refresh({}))
  await until(() => release)
  backend.addProject(owner)
  app.dispatch(projectsActions.refresh({}))
  await app.until(state => selectProjects(state).length === 2)
  release()
  await app.run(request, endpoints.getMe())

  expect(app.select(selectProjects)).toHaveLength(2)
})

test("a song's new count moves its project's, is cached, and outlasts a list that does not know of it", async () => {
  backend.addComments(album.songs[0], artist, 3)
  backend.addComments(album.songs[1], artist, 1)
  const app = await startUnannounced(owner)
  await app.run(loadProject, album.id)
  expect(app.select(selectProjects)[0].newCommentCount).toBe(4)

  app.dispatch(projectsActions.newCountChanged({ projectId: album.id, songId: album.songs[0].id, count: 0 }))
  expect(app.select(selectProjects)[0].newCommentCount).toBe(1)
  await until(() => !/newCommentCount\\":[34]/.test(storedText(app)))

  app.network.intercept(album.id, never)
  app.dispatch(projectsActions.refresh({}))
  await app.until(state => !selectRefresh(state).isLoading)
  expect(app.select(selectProjects)[0].newCommentCount).toBe(1)
})

test('comments and verdicts move the counts of a project that is not open, and so does reading on another device', async () => {
  const [song] = album.songs
  const app = await startApp({ backend, user: owner })
  await app.run(loadProject, album.id)
  const untilCount = count => app.until(state => [selectProjects(state)[0], selectSong(state, song.id)].every(row => row.newCommentCount === count))

  await actAs(backend, artist).post(song, 'Vocal up')
  const { createdAt } = await actAs(backend, artist).post(song, 'Bass down')
  await untilCount(2)
  await backend.request(owner, 'PUT', '/read-markers', { songId: song.id, lastSeenAt: createdAt })
  await untilCount(0)

  catalog.setVerdict(backend.data, song.versions.at(-1).id, 'approved')
  await app.until(state => selectProjects(state)[0].approvedCount === 1 && selectSong(state, song.id).versions.at(-1).verdict === 'approved')
})

test('a deleted project leaves a connected app at once, whether it is playing or only listed', async () => {
  const { deleteProject } = await global.importNative('server/importer/index.js')
  const [playing, listing] = await Promise.all([owner, artist].map(user => startApp({ backend, user })))
  playing.dispatch(playbackActions.openSong({ projectId: album.id, songId: album.songs[0].id }))
  await playing.until(state => selectPlayback(state).songId)
  await until(() => listing.actions.filter(isListReceived).length === 2)

  await deleteProject(backend.data, album.id)
  for (const app of [playing, listing]) await app.until(state => selectProjects(state).length === 0 && !storedText(app).includes(album.id))
  expect(playing.select(selectPlayback).songId).toBeNull()
})

describe('a member who is removed', () => {
  let app

  beforeEach(async () => {
    app = await startUnannounced(artist)
    await app.run(loadProject, album.id)
    await untilStored(app, album.songs[0].id)
  })

  async function expectGone () {
    await app.until(state => selectProjects(state).length === 0)
    expect(app.select(selectProject, album.id)).toBeNull()
    expect(app.select(selectSong, album.songs[0].id)).toBeNull()
    await until(() => !storedText(app).includes(album.id))
  }

  test('loses the project from list and cache at the next 403', async () => {
    catalog.removeMember(backend.data, album.id, artist.id)
    app.dispatch(projectsActions.refresh({ projectId: album.id }))
    await expectGone()
  })

  test('loses it when a fresh list lacks it', async () => {
    catalog.removeMember(backend.data, album.id, artist.id)
    app.dispatch(projectsActions.refresh({}))
    await expectGone()
  })

  test('loses it from the player too, with no action of their own', async () => {
    app = await startApp({ backend, user: artist })
    app.dispatch(playbackActions.openSong({ projectId: album.id, songId: album.songs[0].id }))
    await app.until(state => selectPlayback(state).songId)
    catalog.removeMember(backend.data, album.id, artist.id)
    await expectGone()
    await app.until(state => selectPlayback(state).songId === null)
  })

  test.each(['list', 'project'])('does not get it back from a %s that was already on its way', async asked => {
    const projectId = asked === 'project' ? album.id : undefined
    const undo = app.network.intercept(/GET \/projects/, async send => {
      undo()
      const stale = await (await send()).text()
      catalog.removeMember(backend.data, album.id, artist.id)
      app.dispatch(backendActions.accessLost({ projectId: album.id }))
      return new Response(stale)
    })
    app.dispatch(projectsActions.refresh({ projectId }))
    await app.until(state => !selectRefresh(state, projectId).isLoading)
    await expectGone()
  })

  test('is told so when it is loaded again', async () => {
    catalog.removeMember(backend.data, album.id, artist.id)
    app.dispatch(projectsActions.refresh({}))
    await expectGone()

    const { error } = await app.run(function * () { return yield attempt(loadProject, album.id) })
    expect(error.message).toBe('You are not a member of this project.')
  })

  test('gets it back when invited again', async () => {
    catalog.removeMember(backend.data, album.id, artist.id)
    app.dispatch(projectsActions.refresh({}))
    await expectGone()
    catalog.addMember(backend.data, album.id, artist.id)
    app.dispatch(projectsActions.refresh({}))

    await app.until(state => selectProjects(state).length === 1)
    await app.openProject(album)
  })
})

test("a 403 on links or on someone else's comment leaves the project alone", async () => {
  const app = await startApp({ backend, user: artist })
  const projectId = album.id
  const { body: comment } = await backend.request(owner, 'POST', '/comments', { clientId: 'a-client-id-of-some-length', songId: album.songs[0].id, body: 'Mine' })
  const statusOf = endpoint => app.run(function * () {
    try {
      yield call(request, endpoint)
    } catch (error) {
      return error.status
    }
  })

  expect(await statusOf(endpoints.listLinks(projectId))).toBe(403)
  expect(await statusOf(endpoints.editComment({ id: comment.id, body: 'Not yours', projectId }))).toBe(403)
  expect(app.select(selectProjects)).toHaveLength(1)
})

test('200 projects take one request, and the stored list holds no waveforms', async () => {
  const large = backend.addProject(owner, { songCount: 120, labels: [...'ABCDEF'] })
  for (let count = 2; count < 200; count++) backend.addProject(owner)
  const app = await startUnannounced(owner)
  expect([app.select(selectProjects).length, app.network.count('GET /projects')]).toEqual([200, 1])

  await app.run(loadProject, large.id)
  await untilStored(app, large.songs[119].id)
  const [, list] = [...app.phone.stored].find(([key]) => key.endsWith('project-list'))
  expect(list).not.toContain('waveformPeaks')
})
