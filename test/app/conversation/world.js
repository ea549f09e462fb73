import { takeEvery } from 'redux-saga/effects'
import { commentKey, commentsActions, selectRows, selectSheetSongId } from '@core/comments'
import { projectsActions } from '@core/projects'
import { createStore } from '@core/store'
import { backUpConversations } from '../../support/conversation'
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
  /** The keys of comments whose last text was discarded, or was saved and then lost to a backup. */
  forgone = new Set()
  discardedTexts = new Set()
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
    this.backUp()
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
  allSaved = () => this.project.songs.flatMap(song => this.saved(song.id))
  allRows = () => this.project.songs.flatMap(song => this.rows(song.id))
  nextText = () => `Note ${++this.texts}`

  async open (index) {
    this.rows().forEach(row => this.seen.add(row.id))
    this.dispatch(commentsActions.sheetClosed())
    this.dispatch(commentsActions.sheetOpened({ songId: this.project.songs[index % 2].id }))
    await settle()
  }

  send () {
    const text = this.nextText()
    this.dispatch(commentsActions.typed({ text }))
    this.dispatch(commentsActions.send())
    const { key } = this.rows().find(row => row.body === text)
    this.written.set(key, text)
    this.forgone.delete(key)
  }

  write (parent) {
    if (parent) this.dispatch(commentsActions.replyStarted({ comment: parent }))
    this.send()
  }

  discard ({ key, body }) {
    this.dispatch(commentsActions.discarded({ key }))
    this.forgone.add(key)
    this.discardedTexts.add(body)
  }

  backUp () {
    this.restoreBackup = backUpConversations(this.backend)
  }

  /** The backend stops for this, so nothing that it said before is still on its way, and its clock moves on. */
  async restore () {
    this.network.deliverLate()
    this.network.dropSockets()
    await settle()
    const before = this.allSaved()
    while (before.some(({ updatedAt }) => Date.parse(updatedAt) >= jest.getRealSystemTime())) await settle()
    this.restoreBackup()

    for (const comment of before) {
      if (comment.deleted || comment.body === this.written.get(commentKey(comment))) this.forgone.add(commentKey(comment))
    }
    this.allSaved().forEach(({ body }) => this.discardedTexts.delete(body))
    this.reactions.clear()
  }

  async outlastRetries () {
    this.network.setServerUp(false)
    for (let attempt = 0; attempt < 3; attempt++) {
      await this.network.flow()
      await this.pass(LONGEST_BACKOFF_MS / 3)
    }
  }

  async pass (ms) {
    jest.advanceTimersByTime(ms)
    await settle()
  }

  retry (rows) {
    for (const { key } of rows.filter(row => row.delivery === 'failed' && !row.deleted)) this.dispatch(commentsActions.retried({ key }))
  }

  isSettled = () => this.select(state => state.comments.outbox.every(({ refusal }) => refusal === 'This comment has been removed.'))

  /** Gives the phone a good network and the time to finish. The user retries only a text whose comment is gone. */
  async heal () {
    this.network.setConnected(true)
    this.network.setServerUp(true)
    for (const index of [0, 1]) {
      await this.open(index)
      for (let round = 0; round < MOST_ROUNDS_TO_HEAL; round++) {
        this.network.deliverLate()
        this.retry(this.allRows().filter(row => row.refusal))
        await this.network.flow()
        await this.pass(LONGEST_BACKOFF_MS / 3)
        await this.network.flow()
        if (round >= 2 && this.isSettled()) break
      }
    }
  }
}
