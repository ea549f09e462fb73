import { selectToast } from '@core/toasts'
import { until } from '../../../test/support/app'
import { writeDraft } from '../../../test/support/app-comments'
import { drop, fail, loseReply, makeTimeSkippable, PATCH, POST, setUpConversation } from '../../../test/support/app-conversation'
import { commentsActions, selectDraft, selectUnsentCount, textOf } from './index'

const TEN_MINUTES_MS = 600_000

const scene = setUpConversation()
const { edit, skipRetries } = scene

async function failToPost (text, handler = fail) {
  const heal = scene.app.network.intercept(POST, handler)
  scene.write(text)
  await skipRetries()
  const row = await scene.untilRow(row => row.delivery === 'failed')
  heal()
  return row
}

beforeEach(() => makeTimeSkippable())

test('a comment is on the device, with its client id, before it is sent', async () => {
  const { network } = await scene.open()
  let wasStored
  network.intercept(POST, (send, { body }) => {
    wasStored = scene.isStored(body.clientId)
    return send()
  })
  scene.write('Vocal up')
  await scene.untilSent()
  expect(wasStored).toBe(true)
})

test('a post whose reply is lost is saved once, though the app restarts and sends it again', async () => {
  const { network, dispatch } = await scene.open()
  network.sockets.forEach(socket => socket.pause())
  const heal = network.intercept(POST, async send => new Promise(() => send()))
  scene.write('Vocal up')
  await until(async () => (await scene.saved()).length === 1)
  dispatch(commentsActions.sheetClosed())
  heal()

  await scene.restart()
  await scene.untilSent()
  expect(network.count(POST)).toBe(2)
  expect(await scene.saved()).toHaveLength(1)
  expect(scene.rows()).toMatchObject([{ body: 'Vocal up', delivery: null }])
})

test('a queued comment keeps its row when the socket announces it before the reply comes', async () => {
  const { network } = await scene.open()
  network.intercept(POST, loseReply)
  scene.write('Vocal up')
  const [{ key }] = scene.rows()
  await scene.untilSent()
  expect(scene.rows()).toMatchObject([{ key, id: expect.any(String), delivery: null }])
})

test('ten minutes in airplane mode use no attempt, and a reply waits for its queued comment', async () => {
  const { network, dispatch } = await scene.open()
  network.setConnected(false)
  scene.write('Vocal up')
  dispatch(commentsActions.replyStarted({ comment: scene.rows()[0] }))
  scene.write('By 1 dB')
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS)
  expect(scene.rows().map(row => row.delivery)).toEqual(['sending', 'sending'])
  expect(network.count(POST)).toBe(0)

  await scene.restart()
  network.setConnected(true)
  await scene.untilSent()
  const [first, reply] = await scene.saved()
  expect([first.body, reply.body, reply.parentId]).toEqual(['Vocal up', 'By 1 dB', first.id])
})

test('three failures while online stop the attempts and keep the text, until the user retries', async () => {
  const { network } = await scene.open()
  const { key } = await failToPost('Vocal up')
  expect(network.count(POST)).toBe(3)

  const { dispatch } = await scene.restart()
  expect(scene.rows()).toMatchObject([{ body: 'Vocal up', delivery: 'failed' }])
  dispatch(commentsActions.retried({ key }))
  await scene.untilSent()
  expect(await scene.saved()).toMatchObject([{ body: 'Vocal up' }])
})

test('a comment that failed in an outage counts as unsent on its song, and goes by itself when the server is back', async () => {
  const { network, dispatch, select } = await scene.open()
  network.setServerUp(false)
  scene.write('Vocal up')
  dispatch(commentsActions.sheetClosed())
  await skipRetries()
  await scene.untilRow(row => row.delivery === 'failed')
  await jest.advanceTimersByTimeAsync(30_000)
  expect(network.count(POST)).toBe(3)
  expect([scene.song, scene.nextSong].map(({ id }) => select(selectUnsentCount, id))).toEqual([1, 0])

  network.setServerUp(true)
  await scene.untilSent()
  expect(await scene.saved()).toMatchObject([{ body: 'Vocal up' }])
})

test('a post that alone gets no answer is tried again ever more slowly, and at the next start', async () => {
  const { network } = await scene.open()
  const heal = network.intercept(POST, drop)
  const startedAt = Date.now()
  scene.write('Vocal up')
  await until(() => jest.advanceTimersByTime(250) || network.count(POST) >= 5)
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(15_000)
  await until(() => scene.isStored('"hasFailed":true'))
  scene.app.stop()
  heal()

  await scene.restart()
  await scene.untilSent()
  expect(await scene.saved()).toMatchObject([{ body: 'Vocal up' }])
})

test('a comment that cannot be sent holds back its replies and nothing else', async () => {
  const { dispatch } = await scene.open()
  dispatch(commentsActions.replyStarted({ comment: await failToPost('Stuck') }))
  scene.write('Its reply')
  scene.write('Another thread')
  await scene.untilRow(row => row.id !== null)
  expect(await scene.saved()).toMatchObject([{ body: 'Another thread' }])
})

test('queued replies to a reply join its thread, and double no row', async () => {
  const first = await scene.asArtist.post(scene.song, 'Snare is loud', { on: 'A', timestampMs: 5000 })
  await scene.asArtist.post(scene.song, 'Or is it the hat?', { parentId: first.id })
  const { dispatch, network } = await scene.open()
  network.setConnected(false)
  for (const text of ['The hat', 'Both, in fact']) {
    dispatch(commentsActions.replyStarted({ comment: scene.rows().at(-1) }))
    scene.write(text)
  }

  const [{ key }] = scene.rows()
  const thread = ['Snare is loud', 'Or is it the hat?', 'The hat', 'Both, in fact'].map(body => ({ body, threadKey: key, momentKey: key }))
  expect(scene.rows()).toMatchObject(thread)
  network.setConnected(true)
  await scene.untilSent()
  expect(scene.rows()).toMatchObject(thread)
})

test('discarding a comment keeps its replies, unsent', async () => {
  const { dispatch } = await scene.open()
  const comment = await failToPost('Stuck')
  dispatch(commentsActions.replyStarted({ comment }))
  scene.write('Its reply')
  dispatch(commentsActions.discarded({ key: comment.key }))
  expect(scene.rows()).toMatchObject([{ body: 'Its reply', delivery: 'failed' }])
})

test('discarding a comment takes a half-typed rewrite of it off the device too', async () => {
  const { dispatch } = await scene.open()
  const comment = await failToPost('Stuck')
  dispatch(commentsActions.editStarted({ comment }))
  await writeDraft(scene.app, 'Stuck, and rude')
  dispatch(commentsActions.discarded({ key: comment.key }))
  expect(scene.app.select(selectDraft, scene.song.id).edits).toEqual({})
  await until(() => !scene.isStored('Stuck'))
})

test("an edit that was left untouched starts again from the comment's latest text, and a typed one is kept", async () => {
  const comment = await scene.asEngineer.post(scene.song, 'Vocal up')
  const { dispatch, select } = await scene.open()
  const leaveAndReturn = () => {
    dispatch(commentsActions.replyStarted({ comment: scene.rows()[0] }))
    dispatch(commentsActions.editStarted({ comment: scene.rows()[0] }))
    return textOf(select(selectDraft, scene.song.id))
  }
  dispatch(commentsActions.editStarted({ comment: scene.rows()[0] }))
  await scene.asEngineer.edit(comment, 'Vocal down')
  await scene.untilRow(row => row.editedAt)

  expect(leaveAndReturn()).toBe('Vocal down')
  dispatch(commentsActions.typed({ text: 'Vocal down 1 dB' }))
  expect(leaveAndReturn()).toBe('Vocal down 1 dB')
})

test('rewriting an unsent comment that had got through after all becomes an edit', async () => {
  const { network } = await scene.open()
  network.sockets.forEach(socket => socket.pause())
  edit(await failToPost('Vocal up', loseReply), 'Vocal down')
  await scene.untilSent()
  expect(await scene.saved()).toMatchObject([{ body: 'Vocal down' }])
})

test('an edit that fails keeps its text through a restart', async () => {
  await scene.asEngineer.post(scene.song, 'Vocal up')
  const { network } = await scene.open()
  network.intercept(PATCH, fail)
  edit(scene.rows()[0], 'Vocal down')
  await skipRetries()
  await until(() => scene.isStored('"hasFailed":true'))

  await scene.restart()
  expect(scene.rows()).toMatchObject([{ body: 'Vocal down', delivery: 'failed' }])
})

test('a refused edit is not tried again, and shows the reason beside its text', async () => {
  const comment = await scene.asEngineer.post(scene.song, 'Vocal up')
  const { network } = await scene.open()
  network.setConnected(false)
  edit(scene.rows()[0], 'Vocal down')
  await scene.remove(comment)
  network.setConnected(true)

  const row = await scene.untilRow(row => row.delivery === 'failed')
  expect(row).toMatchObject({ body: 'Vocal down', refusal: 'This comment has been removed.' })
  expect(network.count(PATCH)).toBe(1)
})

test('reactions send the state that is wanted, so a lost reply does not undo one', async () => {
  await scene.asArtist.post(scene.song, 'Vocal up')
  const { network, dispatch } = await scene.open()
  network.setConnected(false)
  for (const on of [true, false, true]) dispatch(commentsActions.reacted({ comment: scene.rows()[0], emoji: '👍', on }))
  const heal = network.intercept(/reactions/, send => loseReply(send).finally(heal))
  network.setConnected(true)

  await scene.untilSent()
  expect(network.count(/^POST .*reactions/)).toBe(2)
  expect((await scene.saved())[0].reactions).toEqual([{ userId: scene.engineer.id, emoji: '👍' }])
})

test('a reaction that cannot be saved is taken back, with a message', async () => {
  await scene.asArtist.post(scene.song, 'Vocal up')
  const app = await scene.open()
  app.network.intercept(/reactions/, drop)
  app.dispatch(commentsActions.reacted({ comment: scene.rows()[0], emoji: '👍', on: true }))
  expect(scene.rows()[0].reactions).toHaveLength(1)
  await skipRetries()

  expect((await app.until(selectToast)).text).toBe("Your reaction was not saved. Can't reach the server")
  expect(scene.rows()[0].reactions).toEqual([])
})

test.each([
  ['4,000 emoji', '🎸'.repeat(4000)],
  ['right-to-left text and markup', 'صوت أعلى <script>alert(1)</script>']
])('%s is posted as typed', async (name, text) => {
  await scene.open()
  scene.write(text)
  await scene.untilSent()
  expect(await scene.saved()).toMatchObject([{ body: text }])
})

test.each([['4,001 characters', 'a'.repeat(4001)], ['spaces alone', ' \n '], ['zero-width spaces', '\u200b\u200b']])('%s stay in the draft', async (name, text) => {
  const app = await scene.open()
  scene.write(text)
  expect(app.select(selectUnsentCount)).toBe(0)
  expect(app.select(selectDraft, scene.song.id).body).toBe(text)
})

test('a full phone still sends, and says that it cannot keep the text', async () => {
  const app = await scene.open()
  app.device.storage.setMany = () => Promise.reject(new Error('Disk full'))
  scene.write('Vocal up')
  await scene.untilSent()
  expect(await scene.saved()).toHaveLength(1)
  expect(app.select(selectToast).text).toMatch(/no room to keep unsent comments/)
})

test("one user's unsent comments and drafts never show or post for the next", async () => {
  const app = await scene.open()
  await failToPost('Private note')
  app.dispatch(commentsActions.typed({ text: 'Private draft' }))
  expect(app.select(selectUnsentCount)).toBe(1)
  await app.signOut()
  await app.signIn(scene.artist)
  await scene.show()

  expect(app.select(selectDraft, scene.song.id).body).toBe('')
  scene.write('Mine')
  await scene.untilSent()
  expect(scene.texts()).toEqual(['Mine'])
  expect(scene.isStored('Private')).toBe(false)
})

test('an expired sign-in keeps unsent comments, and sends them when the same user returns', async () => {
  const app = await scene.open()
  await scene.backend.request(null, 'POST', '/auth/logout', { refreshToken: app.phone.signIn.refreshToken })
  scene.write('Vocal up')
  await app.untilStatus('signedOut')

  await app.signIn(scene.engineer)
  await until(async () => (await scene.saved()).length > 0)
  expect(await scene.saved()).toMatchObject([{ body: 'Vocal up', authorId: scene.engineer.id }])
})
