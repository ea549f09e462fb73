import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { commentKey, commentsActions, selectComment, selectSheetSongId } from '@core/comments'
import { playbackActions, selectPlayback, selectPositionMs } from '@core/playback'
import { selectSong } from '@core/projects'
import { until } from '../../../../test/support/app'
import { makeTimeSkippable } from '../../../../test/support/app-conversation'
import { startPlayer, withDelivery } from '../../../../test/support/app-playback'
import { showApp, tap } from '../../../../test/support/app-screens'
import { actAs } from '../../../../test/support/conversation'

const studio = withDelivery({ '1 Wake/v1.wav': 50, '1 Wake/v2.wav': 60, '2 Tow/v1.wav': 10 })

let app, song, nextSong, asEngineer, asArtist

async function useProject ({ owner, project }) {
  const { addMember } = await global.importNative('server/catalog/index.js')
  const artist = await studio.backend.addUser({ name: 'Artist' })
  addMember(studio.backend.data, project.id, artist.id)
  ;[song, nextSong] = project.songs
  ;[asEngineer, asArtist] = [owner, artist].map(user => actAs(studio.backend, user))
  app = await startPlayer({ ...studio, owner, project })
}

beforeEach(async () => {
  studio.backend.data.db.$client.exec('delete from comments')
  await useProject(studio)
})

afterEach(() => jest.useRealTimers())

async function showSheet ({ songMs = 0, ...opening } = {}) {
  app.dispatch(playbackActions.chooseProfile({ profile: 'high' }))
  await app.open(song)
  app.dispatch(playbackActions.seek({ songMs }))
  showApp(app)
  app.dispatch(commentsActions.sheetOpened({ songId: song.id, ...opening }))
  await screen.findByText(/threads?$/)
}

const untilText = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text))
const untilBodies = texts => waitFor(() => expect(screen.queryAllByTestId(/^body-/).map(body => body.props.children).sort()).toEqual(texts))
const type = text => fireEvent.changeText(screen.getByTestId('comment-input'), text)
const heard = () => [app.playback().versionId, app.select(selectPositionMs)]
const untilHeard = (version, ms) => waitFor(() => expect(heard()).toEqual([version.id, ms]))

async function send (text) {
  type(text)
  await tap('comment-send')
  return until(async () => (await asEngineer.list(song)).find(({ body }) => body === text))
}

test("a begun note's stamp holds still while the song moves on, and 45,999 ms reads 0:45", async () => {
  await showSheet({ songMs: 45_999 })
  type('V')
  app.dispatch(playbackActions.seek({ songMs: 55_000 }))
  await untilText('sheet-position', '0:55')
  expect(screen.getByTestId('draft-stamp')).toHaveTextContent('B · 0:45')
  expect(await send('Vocal up')).toMatchObject({ versionLabel: 'B', timestampMs: 45_999 })
})

test('the stamp can be nudged, though not past the start, set to now, heard and removed', async () => {
  await showSheet({ songMs: 500 })
  for (const control of ['nudge-earlier', 'nudge-later', 'nudge-later']) await tap(control)
  await untilText('draft-stamp', 'B · 0:02')
  app.dispatch(playbackActions.seek({ songMs: 30_000 }))
  await tap('use-now')
  await untilText('draft-stamp', 'B · 0:30')

  await tap('draft-stamp')
  expect(app.actions.findLast(playbackActions.goToStamp.match).payload).toMatchObject({ timestampMs: 30_000 })
  await app.untilPlayback(({ isPlaying }) => isPlaying)
  await tap('remove-stamp')
  expect(await send('In general')).toMatchObject({ versionId: null, timestampMs: null })
})

test('a stamp of zero seeks, a general comment does not, and a reply goes to its thread, all while paused', async () => {
  const [versionA, versionB] = song.versions
  const start = await asArtist.post(song, 'Count-in', { on: 'A', timestampMs: 0 })
  const thread = await asArtist.post(song, 'Lead', { on: 'B', timestampMs: 34_000 })
  const reply = await asArtist.post(song, 'Agreed', { parentId: thread.id })
  const general = await asArtist.post(song, 'Nice')
  await showSheet({ songMs: 20_000 })

  await tap(`comment-${general.id}`)
  expect(app.actions.some(playbackActions.goToStamp.match)).toBe(false)
  await tap(`stamp-${start.id}`)
  await untilHeard(versionA, 0)
  await tap(`comment-${reply.id}`)
  await untilHeard(versionB, 34_000)
  expect(app.playback().isPlaying).toBe(false)
  await screen.findByTestId(`heard-${thread.id}`)
  expect(screen.queryByTestId(`heard-${start.id}`)).toBeNull()
})

test('a moment that is not loaded says so in the sheet while the song plays on, and is then reached', async () => {
  const comment = await asArtist.post(song, 'Bridge', { on: 'A', timestampMs: 41_000 })
  let release
  const released = new Promise(resolve => { release = resolve })
  app.network.intercept(/segment=20/, send => released.then(send))
  await showSheet()
  await tap('sheet-play-pause')
  await app.until(state => selectPositionMs(state) > 0)
  await tap(`stamp-${comment.id}`)

  await untilText('sheet-status', 'Loading A at 0:41…')
  expect(app.playback()).toMatchObject({ versionId: song.versions[1].id, isPlaying: true })
  release()
  await app.untilPlayback(({ versionId }) => versionId === song.versions[0].id)
  expect(app.select(selectPositionMs)).toBeGreaterThanOrEqual(41_000)
})

test("a deleted version's comment goes to the end of the latest, with a toast in the sheet", async () => {
  const { deleteVersion } = await global.importNative('server/importer/index.js')
  await useProject(await studio.deliver())
  const comment = await asArtist.post(song, 'Outro', { on: 'B', timestampMs: 55_000 })
  await showSheet()
  await deleteVersion(studio.backend.data, song.versions[1].id)
  await app.until(state => selectSong(state, song.id).versions.length === 1)

  await tap(`stamp-${comment.id}`)
  await untilText('toast', /deleted/)
  await untilHeard(song.versions[0], 50_000)
  expect(app.playback().songId).toBe(song.id)
})

test('when the album moves on, the draft stays with its song and stamp, through a restart too', async () => {
  await showSheet({ songMs: 45_000 })
  type('Half a thought')
  app.dispatch(playbackActions.nextSong())
  await screen.findByLabelText(`Open the comments of ${nextSong.title}`)
  expect(screen.getByTestId('use-now')).toBeDisabled()
  expect(screen.queryByTestId('sheet-version-A')).toBeNull()
  await until(() => [...app.phone.stored.values()].join().includes('Half a thought'))

  screen.unmount()
  const restarted = await app.restart()
  await restarted.openProject(studio.project)
  restarted.dispatch(playbackActions.openSong({ projectId: song.projectId, songId: song.id }))
  await restarted.until(state => selectPlayback(state).songId)
  showApp(restarted)
  restarted.dispatch(commentsActions.sheetOpened({ songId: song.id }))
  await screen.findByDisplayValue('Half a thought')
  expect(await send('Half a thought')).toMatchObject({ songId: song.id, versionLabel: 'B', timestampMs: 45_000 })
})

test('the filters show the audible version and what is new, and playback hears of the rows in view', async () => {
  await asEngineer.post(song, 'On B', { on: 'B', timestampMs: 2000 })
  await asArtist.post(song, 'On A', { on: 'A', timestampMs: 1000 })
  await showSheet()
  await waitFor(() => expect(app.actions.findLast(playbackActions.stampsShown.match).payload.stamps).toEqual([
    { versionId: song.versions[0].id, timestampMs: 1000 },
    { versionId: song.versions[1].id, timestampMs: 2000 }
  ]))
  await tap('filter-version')
  await untilBodies(['On B'])
  await tap('filter-new')
  await untilBodies(['On A'])
})

test("a screen reader finds Edit among the actions of one's own comment only, and an edit leaves the draft alone", async () => {
  const mine = await asEngineer.post(song, 'Vocal up', { on: 'B', timestampMs: 14_000 })
  const theirs = await asArtist.post(song, 'Agreed', { parentId: mine.id })
  await showSheet()
  type('Half a thought')
  const actionsOf = ({ id }) => screen.getByTestId(`body-${id}`).props.accessibilityActions.map(({ name }) => name)
  await screen.findByLabelText('Go to 0:14 in version B')
  expect([actionsOf(mine).includes('edit'), actionsOf(theirs).includes('edit')]).toEqual([true, false])

  fireEvent(screen.getByTestId(`body-${mine.id}`), 'accessibilityAction', { nativeEvent: { actionName: 'edit' } })
  await screen.findByDisplayValue('Vocal up')
  expect(await send('Vocal down')).toMatchObject({ id: mine.id })
  await screen.findByDisplayValue('Half a thought')
})

test('a comment that was not sent can be retried, or discarded after a question', async () => {
  await showSheet()
  const heal = app.network.intercept(/^POST \/comments/, () => Response.json({ message: 'Not now.' }, { status: 400 }))
  type('Vocal up')
  await tap('comment-send')
  fireEvent.press(await screen.findByText('Discard'))
  await tap('confirm-discard')
  await untilBodies([])

  type('Vocal down')
  await tap('comment-send')
  const retry = await screen.findByText('Not sent – retry')
  heal()
  fireEvent.press(retry)
  await waitFor(async () => expect(await asEngineer.list(song)).toMatchObject([{ body: 'Vocal down' }]))
})

test('text that cannot be posted gets its reason beside the input, and stays', async () => {
  await showSheet()
  await tap('comment-send')
  await screen.findByText('Write a comment first.')
  type('a'.repeat(4001))
  await screen.findByText('A comment can have at most 4,000 characters.')
  expect(screen.getByTestId('comment-input').props.value).toHaveLength(4001)
})

test("a typed time goes there in its thread's version, or else in the one heard, and a passage loops", async () => {
  const [versionA, versionB] = song.versions
  const thread = await asArtist.post(song, 'Try 4:1, as at 9:00', { on: 'A', timestampMs: 1000 })
  await asArtist.post(song, 'And at 00:23.5?', { parentId: thread.id })
  const general = await asArtist.post(song, 'Hear 0:40, then 0:05 to 0:20')
  await showSheet()
  expect((await screen.findAllByRole('link')).map(link => link.props.children)).toEqual(['00:23.5', '0:40', '0:05 to 0:20'])

  fireEvent.press(screen.getByText('0:40'))
  await untilHeard(versionB, 40_000)
  fireEvent.press(screen.getByText('00:23.5'))
  await untilHeard(versionA, 23_500)
  fireEvent(screen.getByTestId(`body-${general.id}`), 'accessibilityAction', { nativeEvent: { actionName: 'Loop 0:05 to 0:20' } })
  await untilHeard(versionA, 5000)
  expect(app.playback().loop).toMatchObject({ fromSongMs: 5000, toSongMs: 20_000 })
})

test('the sheet opens ready to answer a thread', async () => {
  const thread = await asArtist.post(song, 'Boomy', { on: 'A', timestampMs: 1000 })
  await app.open(song)
  await app.until(selectComment, commentKey(thread))
  await showSheet({ replyToKey: commentKey(thread) })

  await screen.findByText('Replying to Artist')
  expect(await send('Fixed in B')).toMatchObject({ parentId: thread.id })
})

test('a comment that the filter hides comes on a card, whose Show lifts the filter', async () => {
  await showSheet()
  await tap('filter-version')
  await asArtist.post(song, 'On A', { on: 'A', timestampMs: 1000 })

  await tap('show-arrivals')
  await untilBodies(['On A'])
  await waitFor(() => expect(screen.queryByTestId('show-arrivals')).toBeNull())
})

test('"just now" ages while the sheet is open', async () => {
  makeTimeSkippable()
  await asArtist.post(song, 'Vocal up')
  await showSheet()
  await screen.findByText('just now')

  jest.setSystemTime(Date.now() + 600_000)
  jest.advanceTimersByTime(15_000)
  await screen.findByText(/^1\d minutes ago$/)
})

test('the menu is no modal of its own: Back closes it before the sheet, and closing the sheet takes it along', async () => {
  const comment = await asArtist.post(song, 'Vocal up')
  await showSheet()
  const goBack = () => screen.UNSAFE_getByType(Modal).props.onRequestClose()

  for (const [leave, songId] of [[goBack, song.id], [() => app.dispatch(commentsActions.sheetClosed()), null]]) {
    fireEvent(await screen.findByTestId(`comment-${comment.id}`), 'longPress')
    await screen.findByTestId('menu-reply')
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
    expect(screen.queryByTestId('comment-input')).toBeNull()
    leave()
    await waitFor(() => expect(screen.queryByTestId('menu-reply')).toBeNull())
    expect(app.select(selectSheetSongId)).toBe(songId)
  }
})

test('the question before discarding says "not been sent" only for as long as that is true', async () => {
  await showSheet()
  app.network.intercept(/^POST \/comments$/, () => new Promise(() => {}))
  app.network.setConnected(false)
  type('Rude')
  await tap('comment-send')
  fireEvent.press(await screen.findByLabelText('More actions'))
  await tap('menu-discard')
  await screen.findByText(/has not been sent/)

  app.network.setConnected(true)
  await screen.findByText(/may have reached the server/)
})

test('the comments of a song whose only version is deleted open from their alert, and stop being new', async () => {
  const { deleteVersion } = await global.importNative('server/importer/index.js')
  await useProject({ owner: studio.owner, project: studio.backend.addProject(studio.owner, { labels: ['A'] }) })
  await deleteVersion(studio.backend.data, song.versions[0].id)
  await app.until(state => selectSong(state, song.id).versions.length === 0 && state.comments.liveProjects[song.projectId])
  showApp(app)
  await asArtist.post(song, 'Where is 0:00?', { on: 'A', timestampMs: 1000 })

  await tap('toast')
  await untilBodies(['Where is 0:00?'])
  await app.until(state => selectSong(state, song.id).newCommentCount === 1)
  expect(await send('Deleted')).toMatchObject({ timestampMs: null })
  await tap('close-comments')
  await app.until(state => selectSong(state, song.id).newCommentCount === 0)
})
