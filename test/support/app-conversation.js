import { commentsActions, selectHasList, selectRows } from '@core/comments'
import { startApp } from './app'
import { openSheet } from './app-comments'
import { actAs } from './conversation'

export const POST = /^POST \/comments$/
export const PATCH = /^PATCH /

const LONGEST_RETRY_WAIT_MS = 3000

// Handlers for `network.intercept`.
export const fail = () => new Response('', { status: 500 })
export const drop = () => { throw new TypeError('Network request failed') }
export const loseReply = async send => drop(await send())

/** Real time goes on, and `jest.advanceTimersByTime` can skip the app's waits. */
export const makeTimeSkippable = options =>
  jest.useFakeTimers({ advanceTimers: 5, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'], ...options })

/**
 * Gives each test a scene: a backend, an album of two songs, its `engineer` at the phone and its `artist` on the
 * website. `scene.open()` starts the app on the first song's sheet.
 */
export function setUpConversation () {
  const scene = {
    rows: (song = scene.song) => scene.app.select(selectRows, song.id, 'all'),
    texts: song => scene.rows(song).map(row => row.body),
    untilRow: matches => scene.app.until(() => scene.rows().find(matches)),
    untilSent: () => scene.app.until(state => state.comments.outbox.length === 0),
    untilCurrent: (song = scene.song) => scene.app.until(state => state.comments.songs[song.id]?.isCurrent),
    isStored: text => scene.app.phone.holds(text),
    saved: (song = scene.song) => scene.asEngineer.list(song),

    async remove ({ id }) {
      const { deleteComment } = await global.importNative('server/comments/index.js')
      deleteComment(scene.backend.data, id)
    },

    write (text) {
      scene.app.dispatch(commentsActions.typed({ text }))
      scene.app.dispatch(commentsActions.send())
    },

    edit (comment, text) {
      scene.app.dispatch(commentsActions.editStarted({ comment }))
      scene.write(text)
    },

    /** Skips the waits between the three attempts at what is first in the queue. */
    async skipRetries () {
      for (const attempts of [1, 2]) {
        await scene.app.until(state => state.comments.outbox[0].attempts >= attempts)
        jest.advanceTimersByTime(LONGEST_RETRY_WAIT_MS)
      }
    },

    async show (song = scene.song) {
      // These songs have no audio to prepare.
      scene.app.network.intercept(/renditions/, () => new Promise(() => {}))
      await scene.app.openProject(scene.project)
      await openSheet(scene.app, song)
      await scene.app.until(selectHasList, song.id)
    },

    async open () {
      scene.app = await startApp({ backend: scene.backend, user: scene.engineer })
      await scene.show()
      await scene.untilCurrent()
      return scene.app
    },

    async restart () {
      scene.app = await scene.app.restart()
      await scene.show()
      return scene.app
    }
  }

  beforeAll(async () => {
    scene.backend = await global.startBackend()
    scene.engineer = await scene.backend.addUser()
    scene.artist = await scene.backend.addUser({ name: 'Artist' })
    scene.asEngineer = actAs(scene.backend, scene.engineer)
    scene.asArtist = actAs(scene.backend, scene.artist)
  })

  beforeEach(() => {
    scene.project = scene.backend.addProject(scene.engineer, { songCount: 2, members: [scene.artist] })
    ;[scene.song, scene.nextSong] = scene.project.songs
  })

  afterEach(() => jest.useRealTimers())
  afterAll(() => scene.backend.stop())

  return scene
}
