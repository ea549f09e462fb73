import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { selectRefresh } from '@core/projects'

import { startApp } from '../../../../test/support/app'
import { showApp } from '../../../../test/support/app-screens'
import { failWith500, WITHOUT_SOCKETS } from '../../../../test/support/test-network'

let backend, user

beforeAll(async () => { backend = await global.startBackend() })
afterAll(() => backend.stop())
beforeEach(async () => { user = await backend.addUser() })

test('a row shows the title, the type, the approvals and the new comments', async () => {
  const { setVerdict } = await global.importNative('server/catalog/index.js')
  const artist = await backend.addUser()
  const album = backend.addProject(user, { title: 'Night Ferry', songCount: 10, members: [artist] })
  for (const song of album.songs.slice(0, 3)) setVerdict(backend.data, song.versions.at(-1).id, 'approved')
  backend.addComments(album.songs[0], artist, 2)
  showApp(await startApp({ backend, user }))

  const row = await screen.findByTestId(`project-${album.id}`)
  expect(row).toHaveTextContent('Night FerryAlbum3/10 approved2 new')
})

test('a pull fetches the list again', async () => {
  showApp(await startApp({ backend, user, device: WITHOUT_SOCKETS }))
  await screen.findByText(/No projects yet/)
  backend.addProject(user, { title: 'Undertow' })
  fireEvent(screen.getByTestId('projects'), 'refresh')

  expect(await screen.findByText('Undertow')).toBeOnTheScreen()
})

test('a project shows at once when it is imported or the user is added to it', async () => {
  const { addMember } = await global.importNative('server/catalog/index.js')
  const { makeDelivery, tone } = await global.importNative('test/support/audio-files.js')
  const invitation = backend.addProject(await backend.addUser(), { title: 'Night Ferry' })
  showApp(await startApp({ backend, user }))
  await screen.findByText(/No projects yet/)

  await backend.importFolder(await makeDelivery('Undertow', { 'v1.wav': tone(1) }), user)
  expect(await screen.findByText('Undertow')).toBeOnTheScreen()
  addMember(backend.data, invitation.id, user.id)
  expect(await screen.findByText('Night Ferry')).toBeOnTheScreen()
})

test('a failure shows above the rows that are held, until it has passed', async () => {
  backend.addProject(user, { title: 'Undertow' })
  const app = await startApp({ backend, user })
  showApp(app)
  const mend = app.network.intercept('GET /projects', failWith500)
  app.phone.setActive(true)
  expect(await screen.findByTestId('out-of-date')).toHaveTextContent("Couldn't refresh. The database is busy.")
  expect(screen.getByText('Undertow')).toBeOnTheScreen()

  mend()
  await waitFor(() => expect(screen.queryByTestId('out-of-date')).toBeNull())
})

test('offline, the list stays under the banner, and no failure outlasts that', async () => {
  backend.addProject(user, { title: 'Undertow' })
  const app = await startApp({ backend, user })
  showApp(app)
  expect(screen.queryByText('Offline')).toBeNull()
  act(() => app.network.setConnected(false))

  expect(screen.getByText('Offline')).toBeOnTheScreen()
  expect(await screen.findByText('Undertow')).toBeOnTheScreen()

  fireEvent(screen.getByTestId('projects'), 'refresh')
  await app.until(state => selectRefresh(state).error)
  act(() => app.network.setConnected(true))
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull())
  expect(screen.queryByTestId('out-of-date')).toBeNull()
})

test('a list that cannot be loaded says why and can be tried again', async () => {
  const app = await startApp({ backend })
  const mend = app.network.intercept('GET /projects', failWith500)
  await app.signIn(user)
  showApp(app)
  expect(screen.getByText('The database is busy.')).toBeOnTheScreen()

  mend()
  fireEvent.press(screen.getByText('Try again'))
  expect(await screen.findByText(/No projects yet/)).toBeOnTheScreen()
})
