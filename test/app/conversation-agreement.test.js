import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { takeEvery } from 'redux-saga/effects'
import { commentsActions, selectDraft, selectNewCount, selectRows, selectSheetSongId, selectUnsentCount } from '@core/comments'
import { projectsActions, selectSong } from '@core/projects'
import { createStore } from '@core/store'
import { REACTIONS } from '@rules/comment'
import { createHeldNetwork, settle } from '../support/held-network'
import { createTestPhone } from '../support/test-device'

const RUNS = 1000
const SEED = 214
const PATIENCE_MS = 600_000
const LONGEST_BACKOFF_MS = 15_000
const MOST_ROUNDS_TO_HEAL = 12

/** Nothing plays here, and a real audio thread for each of thousands of starts would be slow. */
const openAudioOutput = () => ({ context: { sampleRate: 48_000, currentTime: 0 }, stop () {}, close () {} })

let backend, server, engineer, artist

beforeAll(async () => {
  backend = await global.startBackend({ inMemory: true })
  server = {
    ...await global.importNative('server/comments/index.js'),
    ...await global.importNative('server/accounts/sign-ins.js'),
    ...await global.importNative('server/accounts/authentication.js'),
    ...await global.importNative('test/support/rows.js')
  }
  engineer = await backend.addUser()
  artist = await backend.addUser({ name: 'Artist' })
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'] })
  // Backoff is partly random, and a seed has to give the same run each time.
  jest.spyOn(Math, 'random').mockReturnValue(0.5)
})

afterAll(async () => {
  jest.useRealTimers()
  await backend.stop()
})

/** One phone, one album, and a record of what the user did, to hold the backend against. */
class World {
  network = createHeldNetwork(backend.app)
  project = backend.addProject(engineer, { songCount: 2, members: [artist] })
  /** The last text, and the thread, that the user gave each comment, by key. */
  written = new Map()
  discarded = new Set()
  reactions = new Map()
  seen = new Set()
  faults = []
  texts = 0

  async setUp () {
    this.phone = await createTestPhone(backend.url)
    const { refreshToken } = server.tokensFor(backend.app, server.beginSignIn(backend.store, engineer.id))
    this.phone.signIn = { userId: engineer.id, refreshToken }
    await this.start()
    await this.network.flow()
    this.dispatch(projectsActions.opened({ projectId: this.project.id }))
    await this.network.flow()
    await this.open(0)
  }

  async start () {
    const { fetch, WebSocket, onChange } = this.network
    const device = { ...this.phone.createDevice(), fetch, WebSocket, network: { onChange }, openAudioOutput }
    this.store = createStore(device, { onError: error => this.faults.push(error) })
    const { reactions } = this
    this.store.runTask(function * () {
      // A reaction that was given up on, as the user is told, may or may not have been saved.
      yield takeEvery(commentsActions.abandoned.type, function * () { reactions.clear() })
    })
    await settle()
  }

  async restart () {
    this.stop()
    await this.start()
    this.dispatch(projectsActions.opened({ projectId: this.project.id }))
    await settle()
    await this.open(0)
  }

  stop () {
    this.store.stop()
    this.network.dropSockets()
    jest.clearAllTimers()
  }

  dispatch = action => this.store.dispatch(action)
  select = (selector, ...args) => selector(this.store.getState(), ...args)
  rows = (songId = this.select(selectSheetSongId)) => this.select(selectRows, songId, 'all')
  saved = songId => server.listComments(backend.store, songId)
  nextText = () => `Note ${++this.texts}`

  async open (index) {
    this.rows().forEach(row => this.seen.add(row.id))
    this.dispatch(commentsActions.sheetClosed())
    this.dispatch(commentsActions.sheetOpened({ songId: this.project.songs[index % 2].id }))
    await settle()
  }

  send (text) {
    this.dispatch(commentsActions.typed({ text }))
    this.dispatch(commentsActions.send())
  }

  write (parent) {
    const text = this.nextText()
    if (parent) this.dispatch(commentsActions.replyStarted({ comment: parent }))
    this.send(text)
    this.written.set(this.rows().find(row => row.body === text).key, text)
  }

  async pass (ms) {
    jest.advanceTimersByTime(ms)
    await settle()
  }

  retryAll () {
    for (const row of this.project.songs.flatMap(song => this.rows(song.id))) {
      if (row.delivery !== 'failed') continue
      if (row.refusal === null) this.dispatch(commentsActions.retried({ key: row.key }))
    }
  }
}

const pick = (items, index) => items[index % items.length]
const withPicked = (items, index, act) => items.length > 0 && act(pick(items, index))
const onServer = (world, index) => world.saved(pick(world.project.songs, index).id).filter(comment => !comment.deleted)

const DEEDS = {
  write: world => world.write(),
  reply: (world, index) => world.write(pick(world.rows(), index)),
  edit: (world, index) => withPicked(world.rows().filter(row => row.isMine && !row.deleted), index, comment => {
    const text = world.nextText()
    world.dispatch(commentsActions.editStarted({ comment }))
    world.send(text)
    world.written.set(comment.key, text)
  }),
  react: (world, index) => withPicked(world.rows().filter(row => row.id && !row.deleted), index, comment => {
    const emoji = pick(REACTIONS.slice(0, 2), index)
    const on = !comment.reactions.some(reaction => reaction.userId === engineer.id && reaction.emoji === emoji)
    world.dispatch(commentsActions.reacted({ comment, emoji, on }))
    world.reactions.set(`${comment.id} ${emoji}`, on)
  }),
  discard: (world, index) => withPicked(world.rows().filter(row => row.delivery === 'failed'), index, ({ key }) => {
    world.dispatch(commentsActions.discarded({ key }))
    world.discarded.add(key)
  }),
  retry: world => world.retryAll(),
  open: (world, index) => world.open(index),

  otherWrites: (world, index) => server.createComment(backend.store, {
    authorId: artist.id,
    clientId: randomUUID(),
    songId: pick(world.project.songs, index).id,
    parentId: index % 3 === 0 ? onServer(world, index)[0]?.id : null,
    body: world.nextText()
  }),
  otherEdits: (world, index) => withPicked(onServer(world, index).filter(({ authorId }) => authorId === artist.id), index,
    ({ id }) => server.editComment(backend.store, { id, userId: artist.id, body: world.nextText() })),
  otherReacts: (world, index) => withPicked(onServer(world, index), index,
    ({ id }) => server.setReaction(backend.store, { id, userId: artist.id, emoji: REACTIONS[0], on: index % 3 > 0 })),
  adminDeletes: (world, index) => withPicked(onServer(world, index), index, ({ id }) => server.deleteComment(backend.store, id)),

  goOffline: world => world.network.setConnected(false),
  goOnline: world => world.network.setConnected(true),
  dropSockets: world => world.network.dropSockets(),
  lateReplies: world => world.network.deliverLateReplies(),
  wait: (world, index) => world.pass(pick([500, 3000, LONGEST_BACKOFF_MS], index)),
  restart: world => world.restart()
}

const OFTEN = ['write', 'reply', 'otherWrites', 'otherWrites', 'wait', 'wait', 'wait', 'goOnline']

const step = fc.record({
  deed: fc.constantFrom(...Object.keys(DEEDS), ...OFTEN),
  index: fc.nat(11),
  holdsRequests: fc.constantFrom(false, false, false, true),
  holdsSockets: fc.constantFrom(false, false, true),
  fates: fc.array(fc.constantFrom('answered', 'dropped', 'replyLost', 'replyLate', 'refusedByProxy'), { maxLength: 4 })
})

async function heal (world) {
  world.network.setConnected(true)
  for (const index of [0, 1]) {
    await world.open(index)
    for (let round = 0; round < MOST_ROUNDS_TO_HEAL; round++) {
      world.network.deliverLateReplies()
      world.retryAll()
      await world.network.flow()
      await world.pass(LONGEST_BACKOFF_MS / 3)
      await world.network.flow()
      if (round >= 2 && world.rows().every(row => row.delivery === null || row.refusal)) break
    }
  }
}

const summary = ({ id, body, deleted, parentId, editedAt, reactions }) =>
  ({ id, body, deleted, parentId, editedAt, reactions: reactions.map(({ userId, emoji }) => userId + emoji).sort() })
const summarize = comments => comments.map(summary).sort((a, b) => a.id < b.id ? -1 : 1)

/** The only thing that the backend refuses is an edit of a deleted comment, whose text stays until it is discarded. */
function discardRefused (world, rows) {
  for (const { key, body, deleted } of rows.filter(row => row.delivery !== null)) {
    expect({ body, deleted }).toEqual({ body: world.written.get(key), deleted: true })
    world.dispatch(commentsActions.discarded({ key }))
  }
}

function expectSongToAgree (world, { id: songId, newCommentCount }) {
  discardRefused(world, world.rows(songId))
  const saved = world.saved(songId)
  const rows = world.rows(songId)
  expect(summarize(rows)).toEqual(summarize(saved))
  expect(world.select(selectDraft, songId).body).toBe('')

  expect(world.select(selectNewCount, songId)).toBe(newCommentCount)
  expect(world.select(selectSong, songId).newCommentCount).toBe(newCommentCount)
  expect(rows.filter(row => !row.isMine && !row.deleted && !row.isNew && !world.seen.has(row.id))).toEqual([])
}

function expectNothingLostOrDoubled (world) {
  const rows = world.project.songs.flatMap(song => world.rows(song.id))
  const mine = rows.filter(row => row.isMine)
  expect(mine.filter(row => !world.written.has(row.key))).toEqual([])

  for (const [key, text] of world.written) {
    if (world.discarded.has(key)) continue
    expect(mine.filter(row => row.key === key).map(row => row.deleted ? text : row.body)).toEqual([text])
  }
  for (const [subject, on] of world.reactions) {
    const [id, emoji] = subject.split(' ')
    const { deleted, reactions } = rows.find(row => row.id === id)
    if (!deleted) expect(reactions.some(reaction => reaction.userId === engineer.id && reaction.emoji === emoji)).toBe(on)
  }
}

test('app and backend agree after any mix of dropped requests, lost replies, reconnects and restarts', async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 18, size: 'max' }), async steps => {
    const world = new World()
    try {
      await world.setUp()
      for (const { deed, index, holdsRequests, ...traffic } of steps) {
        await DEEDS[deed](world, index)
        await (holdsRequests ? settle() : world.network.flow(traffic))
      }
      await heal(world)

      expect(world.faults).toEqual([])
      server.readProject(backend.store, engineer.id, world.project.id).songs.forEach(song => expectSongToAgree(world, song))
      expectNothingLostOrDoubled(world)
      expect(world.select(selectUnsentCount)).toBe(0)
    } finally {
      world.stop()
      backend.store.db.$client.exec('delete from comments; delete from projects')
    }
  }), { numRuns: RUNS, seed: SEED })
}, PATIENCE_MS)
