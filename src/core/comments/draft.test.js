import { playbackActions, readMoment, selectPositionMs } from '@core/playback'
import { until } from '../../../test/support/app'
import { makeTimeSkippable } from '../../../test/support/app-conversation'
import { startPlayer, withDelivery } from '../../../test/support/app-playback'
import { actAs } from '../../../test/support/conversation'
import { commentsActions, selectDraft, selectRows, stampOf, textOf } from './index'

const OPENED_AT_MS = 2000

const studio = withDelivery({ '1 Wake/v1.wav': 20, '1 Wake/v2.wav': 20, '2 Tow/v1.wav': 1 })

let app, song

beforeEach(async () => {
  [song] = studio.project.songs
  studio.backend.data.db.$client.exec('delete from comments')
  makeTimeSkippable()
  app = await startPlayer(studio)
  await app.open(song)
  await seek(OPENED_AT_MS)
  app.dispatch(commentsActions.sheetOpened({ songId: song.id }))
})
afterEach(() => jest.useRealTimers())

const draft = () => app.select(selectDraft, song.id)
const shownStamp = () => stampOf(draft()) && [stampOf(draft()).versionLabel, stampOf(draft()).timestampMs]
const type = text => app.dispatch(commentsActions.typed({ text }))
const touchBox = () => app.dispatch(commentsActions.boxTouched())
const letStampAge = () => jest.advanceTimersByTimeAsync(15_000)

async function seek (songMs) {
  app.dispatch(playbackActions.seek({ songMs }))
  await app.until(state => selectPositionMs(state) === songMs)
}

async function switchToA () {
  app.dispatch(playbackActions.selectVersion({ versionId: song.versions[0].id }))
  await app.untilPlayback(({ versionId }) => versionId === song.versions[0].id)
}

/** Plays a little, pauses, and returns where. */
async function listenOn () {
  const fromMs = app.select(selectPositionMs)
  app.dispatch(playbackActions.play())
  await app.until(state => selectPositionMs(state) > fromMs + 10)
  app.dispatch(playbackActions.pause())
  await app.untilPlayback(({ isPlaying }) => !isPlaying)
  return Math.round((await app.run(readMoment)).timestampMs)
}

async function send (text) {
  type(text)
  app.dispatch(commentsActions.send())
  return app.until(state => selectRows(state, song.id, 'all').find(row => row.body === text && row.id))
}

describe("an empty box's stamp", () => {
  test('is the moment of opening, though the song plays on', async () => {
    await listenOn()
    expect(await send('Vocal up')).toMatchObject({ versionLabel: 'B', timestampMs: OPENED_AT_MS })
  })

  test.each([
    ['a send', () => send('First'), 'B'],
    ['a switch', switchToA, 'A'],
    ['a jump', () => seek(9000), 'B'],
    ['15 seconds', letStampAge, 'B']
  ])('follows the sound after %s, until the first character', async (_, cause, versionLabel) => {
    await cause()
    const timestampMs = await listenOn()
    type('V')
    await seek(1000)
    await letStampAge()
    expect(await send('Vocal up')).toMatchObject({ versionLabel, timestampMs })
  })

  test('stops at a touch of the box however long the thought takes, and ages once the box is left', async () => {
    await send('First')
    const touchedAtMs = await listenOn()
    touchBox()
    const laterMs = await listenOn()
    await letStampAge()
    expect(shownStamp()).toEqual(['B', touchedAtMs])

    app.dispatch(commentsActions.boxLeft())
    await letStampAge()
    expect(shownStamp()).toEqual(['B', laterMs])
  })

  test('follows a switch that comes after a touch of the box', async () => {
    touchBox()
    await switchToA()
    expect(shownStamp()).toEqual(['A', OPENED_AT_MS])
  })

  test.each([
    ['nudged', commentsActions.nudgeStamp({ byMs: -1000 }), ['B', 4000]],
    ['set to now', commentsActions.stampNow(), ['B', 5000]],
    ['heard', commentsActions.hearStamp(), ['B', 5000]],
    ['removed', commentsActions.stampSet({ stamp: null }), null]
  ])('stays as it is once %s', async (_, control, stamp) => {
    await seek(5000)
    app.dispatch(control)
    app.dispatch(playbackActions.pause())
    await seek(9000)
    await letStampAge()
    expect(shownStamp()).toEqual(stamp)
  })

  test('stays with its song when the album moves on, and goes with the next send', async () => {
    app.dispatch(playbackActions.nextSong())
    await app.untilPlayback(({ songId }) => songId !== song.id)
    await letStampAge()
    expect(await send('Vocal up')).toMatchObject({ songId: song.id, timestampMs: OPENED_AT_MS })
    expect(shownStamp()).toBeNull()
  })
})

describe('Reply', () => {
  let first, second
  const replyTo = comment => app.dispatch(commentsActions.replyStarted({ comment }))

  beforeEach(async () => {
    for (const text of ['First', 'Second']) await actAs(studio.backend, studio.owner).post(song, text)
    await until(() => app.select(selectRows, song.id, 'all').length === 2)
    ;[first, second] = app.select(selectRows, song.id, 'all')
  })

  test('keeps a typed note with its stamp, and each reply with its comment', async () => {
    type('Note')
    replyTo(first)
    expect(textOf(draft())).toBe('')
    type('To the first')
    replyTo(second)
    await seek(9000)
    expect(await send(`${textOf(draft())}To the second`)).toMatchObject({ body: 'To the second', parentId: second.id, timestampMs: null })
    expect([textOf(draft()), shownStamp()]).toEqual(['Note', ['B', OPENED_AT_MS]])

    replyTo(first)
    app.dispatch(commentsActions.replyCancelled())
    expect(textOf(draft())).toBe('Note')
    replyTo(first)
    expect(textOf(draft())).toBe('To the first')
  })

  test('when cancelled with no note waiting, leaves its text in the box', async () => {
    replyTo(first)
    type('On second thoughts')
    app.dispatch(commentsActions.replyCancelled())
    expect(await send(textOf(draft()))).toMatchObject({ body: 'On second thoughts', parentId: null })
  })
})
