import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { commentsActions } from '@core/comments'
import { selectPlayback } from '@core/playback'

import { startApp } from '../../../../test/support/app'
import { openSheet, queueComment } from '../../../../test/support/app-comments'
import { showApp, tap } from '../../../../test/support/app-screens'
import { actAs } from '../../../../test/support/conversation'

let backend, owner, artist, album, single

beforeAll(async () => {
  backend = await global.startBackend({ logLevel: 'silent' })
  const { setVerdict } = await global.importNative('server/catalog/index.js')
  owner = await backend.addUser()
  artist = await backend.addUser()
  album = backend.addProject(owner, { title: 'Night Ferry', songCount: 4, members: [artist] })
  single = backend.addProject(owner, { title: 'Undertow' })
  const [first, second] = album.songs
  setVerdict(backend.data, first.versions[0].id, 'changes_requested')
  setVerdict(backend.data, first.versions[1].id, 'approved')
  setVerdict(backend.data, second.versions[1].id, 'changes_requested')
  backend.addComments(second, artist, 3)
})
afterAll(() => backend.stop())

async function open (project, user = owner) {
  const app = await startApp({ backend, user })
  showApp(app)
  await tap(`project-${project.id}`)
  await screen.findByTestId(`song-${project.songs[0].id}`)
  return app
}

test('an album shows its counts, and its songs in order with their verdicts and new comments', async () => {
  await open(album)
  const rows = screen.getAllByTestId(/^song-/)

  expect(screen.getByTestId('page-project')).toHaveTextContent(/Album1\/4 approved ·2 open ·1 changes requested/)
  expect(rows.map(row => row.props.testID)).toEqual(album.songs.map(song => `song-${song.id}`))
  expect(rows[0]).toHaveTextContent(/AChangesBApproved$/)
  expect(rows[1]).toHaveTextContent(/AOpenBChanges3 new$/)
  expect(screen.getByRole('tab', { name: 'Links' })).toBeOnTheScreen()
})

test('a collaborator has no Links tab', async () => {
  await open(album, artist)

  expect(screen.queryByText('Links')).toBeNull()
  expect(screen.getByText('Transitions')).toBeOnTheScreen()
})

test('a single has Play and no Transitions, and no count of nothing', async () => {
  await open(single)

  expect(screen.getByText('1 open')).toBeOnTheScreen()
  expect(screen.queryByText(/changes requested/)).toBeNull()
  expect(screen.getByTestId('play-album')).toHaveTextContent('Play')
  expect(screen.queryByText('Transitions')).toBeNull()
})

test('a song opens paused in the Player, and its row is marked on the way back', async () => {
  const app = await open(album)
  const row = `song-${album.songs[2].id}`
  await tap(row)
  await screen.findByTestId('play-pause')
  expect(app.select(selectPlayback)).toMatchObject({ songId: album.songs[2].id, isPlaying: false })
  expect([screen.queryByTestId(row), screen.queryByTestId('player-bar')]).toEqual([null, null])

  await tap('back')
  expect(within(screen.getByTestId(row)).getByLabelText('paused')).toBeOnTheScreen()
  expect(screen.getByTestId('player-bar')).toBeOnTheScreen()
})

test("VoiceOver's escape gesture goes back", async () => {
  await open(single)

  fireEvent(screen.getByTestId('page-project'), 'accessibilityEscape')

  expect(await screen.findByTestId('page-projects')).toBeOnTheScreen()
})

test('Play album starts at the first song', async () => {
  const app = await open(album)
  await tap('play-album')

  await waitFor(() => expect(app.select(selectPlayback)).toMatchObject({ mode: 'album', songId: album.songs[0].id }))
  expect(await screen.findByTestId('play-pause')).toBeOnTheScreen()
})

test("an unsent comment shows on its song's row until it has gone", async () => {
  const [song] = album.songs
  const app = await open(album)
  await openSheet(app, song)
  app.network.setConnected(false)
  await queueComment(app, 'Vocal up')
  app.dispatch(commentsActions.sheetClosed())
  expect(await screen.findAllByText('1 unsent')).toHaveLength(1)
  expect(screen.getByTestId(`song-${song.id}`)).toHaveTextContent(/1 unsent/)

  app.network.setConnected(true)
  await waitFor(() => expect(screen.queryByText('1 unsent')).toBeNull())
})

test('a song whose only version was deleted opens its comments, and reading clears their count', async () => {
  const { deleteVersion } = await global.importNative('server/importer/index.js')
  const project = backend.addProject(artist, { labels: ['A'], members: [owner] })
  const [song] = project.songs
  await actAs(backend, owner).post(song, 'Too bright', { on: 'A', timestampMs: 1000 })
  await deleteVersion(backend.data, song.versions[0].id)
  await open(project, artist)
  expect(screen.getByText('1 new')).toBeOnTheScreen()

  await tap(`song-${song.id}`)
  expect(await screen.findByText('Too bright')).toBeOnTheScreen()
  await tap('close-comments')
  await waitFor(() => expect(screen.getByTestId(`song-${song.id}`)).not.toHaveTextContent(/new/))
})
