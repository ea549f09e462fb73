import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { commentsActions } from '@core/comments'
import { playbackActions, selectPlayback, selectPositionMs } from '@core/playback'
import { selectSong } from '@core/projects'
import { until } from '../../../../test/support/app'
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

async function showSheet ({ positionMs = 0 } = {}) {
  app.dispatch(playbackActions.chooseProfile({ profile: 'high' }))
  await app.open(song)
  app.dispatch(playbackActions.seek({ positionMs }))
  showApp(app)
  app.dispatch(commentsActions.sheetOpened({ songId: song.id }))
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

test('the stamp holds still while the song moves on, and 45,999 ms reads 0:45', async () => {
  await showSheet({ positionMs: 45_999 })
  app.dispatch(playbackActions.seek({ positionMs: 55_000 }))
  await untilText('sheet-position', '0:55')
  expect(screen.getByTestId('draft-stamp')).toHaveTextContent('B · 0:45')
  expect(await send('Vocal up')).toMatchObject({ versionLabel: 'B', timestampMs: 45_999 })
})

test('the stamp can be nudged, though not past the start, set to now, heard and removed', async () => {
  await showSheet({ positionMs: 500 })
  for (const control of ['nudge-earlier', 'nudge-later', 'nudge-later']) await tap(control)
  await untilText('draft-stamp', 'B · 0:02')
  app.dispatch(playbackActions.seek({ positionMs: 30_000 }))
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
  await showSheet({ positionMs: 20_000 })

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
  await showSheet({ positionMs: 45_000 })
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
