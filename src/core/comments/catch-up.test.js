import { projectsActions, selectProject, selectSong } from '@core/projects'
import { startApp, until } from '../../../test/support/app'
import { openSheet } from '../../../test/support/app-comments'
import { makeTimeSkippable, setUpConversation } from '../../../test/support/app-conversation'
import { commentsActions, selectLoadError, selectNewCount } from './index'

const LIST = /^GET \/songs\/.*\/comments/
const TEN_MINUTES_MS = 600_000

const scene = setUpConversation()

const newTexts = () => scene.rows().filter(row => row.isNew).map(row => row.body)

/** Holds the answers to a route, as the backend gave them, until `release` is called. */
function holdAnswers (pattern) {
  const hold = { count: 0 }
  const released = new Promise(resolve => { hold.release = resolve })
  scene.app.network.intercept(pattern, async send => {
    const response = await send()
    const copy = new Response(await response.text(), response)
    hold.count++
    await released
    return copy
  })
  return hold
}

test('reconnecting shows what was edited, deleted, reacted to and written during an outage', async () => {
  const { asArtist, song, backend } = scene
  const [edited, deleted, liked] = [await asArtist.post(song, 'One'), await asArtist.post(song, 'Two'), await asArtist.post(song, 'Three')]
  const { network } = await scene.open()

  network.setServerUp(false)
  const twin = await asArtist.post(song, 'Four')
  backend.data.db.$client.prepare('update comments set created_at = @at, updated_at = @at where id = @id').run({ at: liked.createdAt, id: twin.id })
  await asArtist.edit(edited, 'One, again')
  await scene.remove(deleted)
  await asArtist.react(liked, '🔥')
  network.setServerUp(true)

  await scene.untilRow(row => row.id === twin.id)
  expect(scene.texts().sort()).toEqual(['', 'Four', 'One, again', 'Three'])
  expect(scene.rows().find(row => row.id === liked.id).reactions).toHaveLength(1)
  expect(network.requests.findLast(({ route }) => LIST.test(route)).route).toContain(encodeURIComponent(liked.updatedAt))
})

test('an event that comes before catching up has succeeded hides nothing, and marks nothing unseen as read', async () => {
  const app = await scene.open()
  app.network.setConnected(false)
  await scene.asArtist.post(scene.song, 'Missed')
  const heal = app.network.intercept(LIST, () => new Response('', { status: 500 }))
  app.network.setConnected(true)
  await app.until(selectLoadError, scene.song.id)
  await scene.asArtist.post(scene.song, 'Live')
  await scene.untilRow(row => row.body === 'Live')
  app.dispatch(commentsActions.sheetClosed())
  heal()

  await scene.untilCurrent()
  expect(newTexts()).toEqual(['Missed', 'Live'])
})

test('a slow list never overwrites a newer copy from the socket', async () => {
  const comment = await scene.asArtist.post(scene.song, 'Old')
  const app = await scene.open()
  const hold = holdAnswers(LIST)
  app.dispatch(commentsActions.reload())
  await until(() => hold.count > 0)
  await scene.asArtist.edit(comment, 'New')
  await scene.untilRow(row => row.body === 'New')
  hold.release()

  await app.until(state => !state.comments.songs[scene.song.id].isLoading)
  expect(scene.texts()).toEqual(['New'])
})

test('with the phone ten minutes fast, a comment that comes after the sheet closed is new', async () => {
  makeTimeSkippable({ now: Date.now() + TEN_MINUTES_MS })
  const seen = await scene.asArtist.post(scene.song, 'Before')
  const app = await scene.open()
  expect(newTexts()).toEqual(['Before'])
  app.dispatch(commentsActions.sheetClosed())
  await scene.untilSent()
  await scene.asArtist.post(scene.song, 'After')

  await scene.untilRow(row => row.body === 'After')
  expect(newTexts()).toEqual(['After'])
  const markers = await scene.backend.request(scene.engineer, 'GET', `/projects/${scene.project.id}/read-markers`)
  expect(markers.body).toMatchObject([{ songId: scene.song.id, lastSeenAt: seen.createdAt }])
})

test("one's own comments are never new", async () => {
  await scene.open()
  await scene.asEngineer.post(scene.song, 'From the desk')
  expect(await scene.untilRow(Boolean)).toMatchObject({ isNew: false, isMine: true })
})

test('comments read offline stay read, and the backend hears of it later', async () => {
  await scene.asArtist.post(scene.song, 'Vocal up')
  const { network, dispatch } = await scene.open()
  network.setConnected(false)
  dispatch(commentsActions.sheetClosed())
  await until(() => scene.isStored('"kind":"marker"') && scene.isStored('Vocal up'))
  await scene.restart()
  network.setConnected(true)

  await scene.untilSent()
  await scene.untilCurrent()
  expect(newTexts()).toEqual([])
  const { body } = await scene.backend.request(scene.engineer, 'GET', `/projects/${scene.project.id}`)
  expect(body.newCommentCount).toBe(0)
})

test('comments stay read when the app is killed before its cache has their marker', async () => {
  await scene.asArtist.post(scene.song, 'Vocal up')
  const { network, dispatch, phone } = await scene.open()
  await until(() => scene.isStored('Vocal up'))
  const caches = [...phone.stored].filter(([key]) => key.includes('/cache/'))
  network.intercept(/^PUT \/read-markers/, () => new Promise(() => {}))
  dispatch(commentsActions.sheetClosed())
  await until(() => scene.isStored('"kind":"marker"'))
  scene.app.stop()
  caches.forEach(([key, text]) => phone.stored.set(key, text))

  await scene.restart()
  await scene.untilCurrent()
  expect(scene.rows()).toMatchObject([{ body: 'Vocal up', isNew: false }])
})

test('comments read on another device stop being new here on a refresh', async () => {
  await scene.asArtist.post(scene.song, 'One')
  const { createdAt } = await scene.asArtist.post(scene.song, 'Two')
  const app = await scene.open()
  app.network.sockets.forEach(socket => socket.pause())
  await scene.backend.request(scene.engineer, 'PUT', '/read-markers', { songId: scene.song.id, lastSeenAt: createdAt })
  expect(newTexts()).toEqual(['One', 'Two'])

  app.dispatch(projectsActions.refresh({}))
  await until(() => newTexts().length === 0)
  expect([app.select(selectProject, scene.project.id), app.select(selectSong, scene.song.id)]).toMatchObject(Array(2).fill({ newCommentCount: 0 }))
})

test('a count cleared in an outage stays cleared after a restart, and the backend hears of it with no project open', async () => {
  makeTimeSkippable()
  await scene.asArtist.post(scene.song, 'Vocal up')
  const { network, dispatch } = await scene.open()
  network.setServerUp(false)
  dispatch(commentsActions.sheetClosed())
  await scene.skipRetries()
  await until(() => scene.isStored('"hasFailed":true'))
  scene.app.stop()
  network.setServerUp(true)
  let release
  network.intercept(/^PUT \/read-markers/, send => new Promise(resolve => { release = resolve }).then(send))

  const app = scene.app = await scene.app.restart()
  await until(() => release && app.actions.some(projectsActions.received.match))
  await app.until(state => selectProject(state, scene.project.id).newCommentCount === 0)
  release()
  await scene.untilSent()
  expect((await scene.backend.request(scene.engineer, 'GET', `/projects/${scene.project.id}`)).body.newCommentCount).toBe(0)
})

test('the counts of a project and its songs follow comments as they arrive, go and are read', async () => {
  await scene.asArtist.post(scene.nextSong, 'Earlier')
  const app = await scene.open()
  const untilCounts = (...wanted) => app.until(state => String(wanted) === String([
    selectProject(state, scene.project.id),
    selectSong(state, scene.song.id),
    selectSong(state, scene.nextSong.id)
  ].map(({ newCommentCount }) => newCommentCount)))

  await scene.asArtist.post(scene.song, 'Here')
  const there = await scene.asArtist.post(scene.nextSong, 'There')
  await untilCounts(3, 1, 2)
  await scene.remove(there)
  await untilCounts(2, 1, 1)
  app.dispatch(commentsActions.sheetClosed())
  await untilCounts(1, 0, 1)
  expect(app.select(selectNewCount, scene.nextSong.id)).toBe(1)
})

test("a deleted comment's text leaves the cache, and its replies stay", async () => {
  const comment = await scene.asArtist.post(scene.song, 'Regrettable')
  await scene.asEngineer.post(scene.song, 'Noted', { parentId: comment.id })
  const { network } = await scene.open()
  await until(() => scene.isStored('Regrettable'))
  await scene.remove(comment)
  await until(() => !scene.isStored('Regrettable'))

  network.setConnected(false)
  await scene.restart()
  expect(scene.rows()).toMatchObject([{ deleted: true, body: '' }, { body: 'Noted' }])
})

test('a list that cannot be fetched says why, and comes when the server does', async () => {
  await scene.asArtist.post(scene.song, 'Vocal up')
  const app = scene.app = await startApp({ backend: scene.backend, user: scene.engineer })
  await app.openProject(scene.project)
  app.network.intercept(/renditions/, () => new Promise(() => {}))
  app.network.setServerUp(false)
  await openSheet(app, scene.song)
  expect(await app.until(selectLoadError, scene.song.id)).toBe("Can't reach the server")

  app.network.setServerUp(true)
  await scene.untilCurrent()
  expect(scene.texts()).toEqual(['Vocal up'])
})
