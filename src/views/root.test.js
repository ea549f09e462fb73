import { act, fireEvent, screen } from '@testing-library/react-native'

import { backendActions } from '@core/backend'
import { lists, listsActions } from '@core/lists'

import { startApp } from '../../test/support/app'
import { showApp, tap } from '../../test/support/app-screens'

let backend, user, album, app

beforeAll(async () => {
  backend = await global.startBackend({ logLevel: 'silent' })
  user = await backend.addUser()
  album = backend.addProject(user, { songCount: 2 })
})
afterAll(() => backend.stop())
beforeEach(async () => {
  app = await startApp({ backend, user })
  showApp(app)
})

test('a covered screen stays mounted, hidden from screen readers, and a double tap opens one screen', async () => {
  const row = await screen.findByTestId(`project-${album.id}`)
  act(() => {
    fireEvent.press(row)
    fireEvent.press(row)
  })
  await screen.findByTestId('play-album')
  expect(screen.queryByTestId('page-projects')).toBeNull()

  await tap('back')
  expect(screen.getByTestId(`project-${album.id}`) === row).toBe(true)
})

test("losing a project closes its screens, the Player included, but not another project's", async () => {
  await tap(`project-${album.id}`)
  await tap(`song-${album.songs[0].id}`)
  await screen.findByTestId('play-pause')

  act(() => { app.dispatch(backendActions.accessLost({ projectId: 'another' })) })
  expect(screen.getByTestId('play-pause')).toBeOnTheScreen()

  act(() => { app.dispatch(backendActions.accessLost({ projectId: album.id })) })
  expect(await screen.findByTestId('page-projects')).toBeOnTheScreen()
  expect(screen.getByTestId('toast')).toHaveTextContent('You no longer have access to that project.')
})

test('a screen that cannot be drawn offers a way back to Projects', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  await tap(`project-${album.id}`)
  await screen.findByTestId('play-album')
  const [song] = album.songs
  const project = { ...album, songs: [{ ...song, versions: [{ ...song.versions[0], verdict: 'unheard of' }] }] }
  act(() => { app.dispatch(listsActions.received({ list: lists.songs(album.id), data: project })) })

  fireEvent.press(await screen.findByText('Back to Projects'))
  expect(await screen.findByTestId(`project-${album.id}`)).toBeOnTheScreen()
  logged.mockRestore()
})
