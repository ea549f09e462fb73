import { takeEvery } from 'redux-saga/effects'
import { commentsActions, selectRows, selectSheetSongId } from '@core/comments'
import { projectsActions } from '@core/projects'
import { createStore } from '@core/store'
import { createHeldNetwork, settle } from '../../support/held-network'
import { createTestPhone } from '../../support/test-device'

export const LONGEST_BACKOFF_MS = 15_000
const MOST_ROUNDS_TO_HEAL = 12

/** Nothing plays here, and a real audio thread for each of thousands of starts would be slow. */
const openAudioOutput = () => ({ context: { sampleRate: 48_000, currentTime: 0 }, stop () {}, close () {} })

/** One phone, one album, and a record of what the user did, to hold the backend against. */
export class World {
  /** The last text that the user gave each comment, by key. */
  written = new Map()
  discarded = new Set()
  reactions = new Map()
  seen = new Set()
  faults = []
  texts = 0

  /** `server` holds the backend's own functions. The `engineer` is at the phone, and the `artist` on the website. */
  constructor ({ backend, server, engineer, artist }) {
    Object.assign(this, { backend, server, engineer, artist })
    this.network = createHeldNetwork(backend.app)
    this.project = backend.addProject(engineer, { songCount: 2, members: [artist] })
  }

  async setUp () {
    const { backend, server, engineer } = this
    this.phone = await createTestPhone(backend.url)
    const { refreshToken } = server.tokensFor(backend.app, server.beginSignIn(backend.data, engineer.id))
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
  /** Calls one of the backend's functions on its data. */
  onServer = (name, ...args) => this.server[name](this.backend.data, ...args)
  saved = songId => this.onServer('listComments', songId)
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
      if (row.delivery === 'failed' && row.refusal === null) this.dispatch(commentsActions.retried({ key: row.key }))
    }
  }

  /** Gives the phone a good network, and the time to finish. */
  async heal () {
    this.network.setConnected(true)
    for (const index of [0, 1]) {
      await this.open(index)
      for (let round = 0; round < MOST_ROUNDS_TO_HEAL; round++) {
        this.network.deliverLateReplies()
        this.retryAll()
        await this.network.flow()
        await this.pass(LONGEST_BACKOFF_MS / 3)
        await this.network.flow()
        if (round >= 2 && this.rows().every(row => row.delivery === null || row.refusal)) break
      }
    }
  }
}
