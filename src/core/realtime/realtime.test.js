import { commentsActions, selectSheetSongId, selectUnsentCount } from '@core/comments'
import { playbackActions } from '@core/playback'
import { projectsActions, selectSong } from '@core/projects'
import { startApp, until } from '../../../test/support/app'
import { makeTimeSkippable, setUpConversation } from '../../../test/support/app-conversation'

const ACCOUNT_PATH = '/me/socket'
const QUIET_MS = 20_000
const ANSWER_WITHIN_MS = 10_000

const scene = setUpConversation()

const socketPaths = app => [...app.network.sockets].map(socket => new URL(socket.url).pathname).sort()
const pathOf = project => `/projects/${project.id}/socket`
const count = (app, creator) => app.actions.filter(creator.match).length

test('all four events reach the list without a request', async () => {
  const { asArtist, song } = scene
  const app = await scene.open()
  const listed = app.network.count(/comments/)

  const comment = await asArtist.post(song, 'Vocal up')
  await scene.untilRow(row => row.isNew)
  await asArtist.edit(comment, 'Vocal down')
  await scene.untilRow(row => row.body === 'Vocal down' && row.editedAt)
  await asArtist.react(comment, '👍')
  await scene.untilRow(row => row.reactions.length === 1)
  await scene.remove(comment)
  await scene.untilRow(row => row.deleted)
  expect(app.network.count(/comments/)).toBe(listed)
})

test("only other people's new comments are announced", async () => {
  const app = await scene.open()
  await scene.asEngineer.post(scene.song, 'Mine')
  await scene.asArtist.edit(await scene.asArtist.post(scene.song, 'Theirs'), 'Edited')
  await scene.untilRow(row => row.body === 'Edited')
  expect(app.actions.filter(commentsActions.arrived.match).map(({ payload }) => payload.comment.body)).toEqual(['Theirs'])
})

test('a verdict given elsewhere shows at once', async () => {
  const { setVerdict } = await global.importNative('server/catalog/index.js')
  const app = await scene.open()
  setVerdict(scene.backend.data, scene.song.versions[0].id, 'approved')
  const [version] = await app.until(state => {
    const { versions } = selectSong(state, scene.song.id)
    return versions[0].verdict !== 'open' && versions
  })
  expect(version.verdict).toBe('approved')
})

test('there is a socket for the account, one for the open project and one for the playing one, with no token in the address', async () => {
  const [second, third] = [1, 2].map(() => scene.backend.addProject(scene.engineer))
  const app = await scene.open()
  expect([...app.network.sockets].map(socket => socket.url))
    .toEqual([ACCOUNT_PATH, pathOf(scene.project)].map(path => scene.backend.url.replace('http', 'ws') + path))

  for (const project of [second, third]) {
    app.dispatch(projectsActions.opened({ projectId: project.id }))
    await until(() => String(socketPaths(app)) === String([ACCOUNT_PATH, pathOf(scene.project), pathOf(project)].sort()))
  }
  await app.signOut()
  await until(() => app.network.sockets.size === 0)
})

test('an app that is paused in the background lets go of its sockets, and catches up on Play or in front', async () => {
  const app = await scene.open()
  const untilSockets = size => until(() => app.network.sockets.size === size)
  app.phone.setActive(false)
  await untilSockets(0)
  await scene.asArtist.post(scene.song, 'While idle')

  app.dispatch(playbackActions.play())
  await scene.untilRow(row => row.body === 'While idle')
  expect(socketPaths(app)).toEqual([ACCOUNT_PATH, pathOf(scene.project)])
  app.dispatch(playbackActions.pause())
  await untilSockets(0)

  app.phone.setActive(true)
  await untilSockets(2)
})

test('a heartbeat notices a socket that died without closing, and what it missed is fetched', async () => {
  makeTimeSkippable()
  const app = await scene.open()
  app.network.sockets.forEach(socket => socket.pause())
  await scene.asArtist.post(scene.song, 'Missed')
  jest.advanceTimersByTime(QUIET_MS)
  await new Promise(resolve => setImmediate(resolve))
  expect(count(app, commentsActions.wentSilent)).toBe(0)
  await jest.advanceTimersByTimeAsync(ANSWER_WITHIN_MS)

  expect(await scene.untilRow(Boolean)).toMatchObject({ body: 'Missed' })
})

test('a quiet socket that answers its heartbeat is kept', async () => {
  makeTimeSkippable()
  const app = await scene.open()
  const socket = [...app.network.sockets].find(({ url }) => url.endsWith(pathOf(scene.project)))
  const answered = new Promise(resolve => socket.once('message', resolve))
  jest.advanceTimersByTime(QUIET_MS)
  await answered
  await jest.advanceTimersByTimeAsync(ANSWER_WITHIN_MS)
  expect(count(app, commentsActions.wentSilent)).toBe(0)
})

test('tries to reconnect grow further apart', async () => {
  makeTimeSkippable()
  const tries = []
  class RefusedSocket {
    constructor (url) {
      if (url.endsWith(pathOf(scene.project))) tries.push(Date.now())
      Promise.resolve().then(() => this.onclose?.({ code: 1006 }))
    }

    close () {}
  }
  const app = await startApp({ backend: scene.backend, user: scene.engineer, device: { WebSocket: RefusedSocket } })
  await app.openProject(scene.project)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(tries.length).toBeGreaterThan(5)
  expect(tries.length).toBeLessThan(15)
  expect(tries[5] - tries[4]).toBeGreaterThan(tries[1] - tries[0])
})

test('a socket whose token expires comes back with a new one', async () => {
  const app = await scene.open()
  scene.backend.app.websocketServer.clients.forEach(socket => socket.close(4401))
  await until(() => count(app, commentsActions.wentLive) === 2)
  expect(app.network.count(/^POST \/auth\/refresh/)).toBe(1)
})

test('a removed member loses the socket, the sheet, and every comment and draft of the project', async () => {
  const { removeMember } = await global.importNative('server/catalog/index.js')
  await scene.asEngineer.post(scene.song, 'Secret note')
  const app = scene.app = await startApp({ backend: scene.backend, user: scene.artist })
  await scene.show()
  await scene.untilCurrent()
  app.network.intercept(/^POST \/comments/, () => new Promise(() => {}))
  scene.write('Secret reply')
  app.dispatch(commentsActions.typed({ text: 'Secret draft' }))
  const secrets = () => [...app.phone.stored.values()].join().match(/Secret/g) ?? []
  await until(() => secrets().length === 3)

  removeMember(scene.backend.data, scene.project.id, scene.artist.id)
  await until(() => secrets().length === 0 && String(socketPaths(app)) === ACCOUNT_PATH)
  expect([scene.rows(), app.select(selectSheetSongId), app.select(selectUnsentCount)]).toEqual([[], null, 0])
})
