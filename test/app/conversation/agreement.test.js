import fc from 'fast-check'
import { commentsActions, selectDraft, selectNewCount, selectUnsentCount } from '@core/comments'
import { selectSong } from '@core/projects'
import { settle } from '../../support/held-network'
import { DEEDS, step } from './steps'
import { World } from './world'

const RUNS = 1000
const SEED = 214
const PATIENCE_MS = 1_800_000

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

function expectOneRowEach (world) {
  const keys = world.rows().map(row => row.key)
  expect(keys).toEqual([...new Set(keys)])
}

function expectNothingLostOrDoubled (world) {
  const rows = world.allRows()
  const mine = rows.filter(row => row.isMine)
  expect(mine.filter(row => !world.written.has(row.key))).toEqual([])
  expect(rows.filter(row => world.discardedTexts.has(row.body))).toEqual([])

  for (const [key, text] of world.written) {
    if (world.forgone.has(key)) continue
    expect(mine.filter(row => row.key === key).map(row => row.deleted ? text : row.body)).toEqual([text])
  }
  for (const [subject, on] of world.reactions) {
    const [id, emoji] = subject.split(' ')
    const { deleted, reactions } = rows.find(row => row.id === id)
    if (!deleted) expect(reactions.some(reaction => reaction.userId === engineer.id && reaction.emoji === emoji)).toBe(on)
  }
}

test('app and backend agree after any mix of dropped and late requests, lost replies, discards, outages, restarts and restores', async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 18, size: 'max' }), async steps => {
    const world = new World({ backend, server, engineer, artist })
    try {
      await world.setUp()
      for (const { deed, index, holdsRequests, ...traffic } of steps) {
        await DEEDS[deed](world, index)
        await (holdsRequests ? settle() : world.network.flow(traffic))
        expectOneRowEach(world)
      }
      await world.heal()

      expect(world.faults).toEqual([])
      server.readProject(backend.data, engineer.id, world.project.id).songs.forEach(song => expectSongToAgree(world, song))
      expectNothingLostOrDoubled(world)
      expect(world.select(selectUnsentCount)).toBe(0)
    } finally {
      world.stop()
      backend.data.db.$client.exec('delete from comments; delete from projects')
    }
  }), { numRuns: RUNS, seed: SEED })
}, PATIENCE_MS)
