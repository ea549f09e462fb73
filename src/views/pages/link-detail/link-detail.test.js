import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { startApp } from '../../../../test/support/app'
import { makeTimeSkippable } from '../../../../test/support/app-conversation'
import { showApp, tap } from '../../../../test/support/app-screens'
import { failWith500, loseReply } from '../../../../test/support/test-network'

const NOBODY = 'Nobody has opened this link.'
const MINUTE_MS = 60_000

let backend, support, owner, project, app

beforeAll(async () => {
  backend = await global.startBackend()
  support = await global.importNative('test/support/links.js')
})
afterAll(() => backend.stop())
beforeEach(async () => {
  owner = await backend.addUser()
  project = backend.addProject(owner)
})
afterEach(() => jest.useRealTimers())

async function openLinks () {
  app = await startApp({ backend, user: owner })
  showApp(app)
  await tap(`project-${project.id}`)
  await tap('tab-links')
}

async function openLink (fields) {
  const link = await support.addLink(backend, owner, project, fields)
  await openLinks()
  await tap(`link-${link.id}`)
  await screen.findByText(NOBODY)
  return link
}

test('what a guest does shows at once, and in Links after going back', async () => {
  const link = await openLink(support.ALLOW_ALL)
  await support.visit(link).get()
  expect(await screen.findByText('Opened')).toBeOnTheScreen()
  expect(screen.queryByText(NOBODY)).toBeNull()

  await tap('back')
  await support.visit(link, { 'user-agent': 'Laptop' }).get()
  expect(await screen.findByText('2 views, last just now')).toBeOnTheScreen()
})

test('a failure is not hidden behind an empty list that was fetched earlier', async () => {
  const link = await openLink()
  await tap('back')
  const mend = app.network.intercept(/events$/, failWith500)
  await support.visit(link).get()
  await tap(`link-${link.id}`)
  expect(screen.queryByText(NOBODY)).toBeNull()
  expect(await screen.findByText('The database is busy.')).toBeOnTheScreen()

  mend()
  fireEvent.press(screen.getByText('Try again'))
  expect(await screen.findByText('Opened')).toBeOnTheScreen()
})

test('on screen, the last view ages, and a link that expires is greyed out and cannot be shared', async () => {
  makeTimeSkippable()
  await support.visit(await openLink({ expiresAt: new Date(Date.now() + 10 * MINUTE_MS).toISOString() })).get()
  await screen.findByText('1 view, last just now')
  app.network.setConnected(false)

  jest.advanceTimersByTime(5 * MINUTE_MS)
  await screen.findByText(/1 view, last \d minutes ago/)
  expect(screen.getByTestId('share-link')).toBeOnTheScreen()

  jest.advanceTimersByTime(5 * MINUTE_MS)
  await waitFor(() => expect(screen.queryByTestId('share-link')).toBeNull())
  expect(await screen.findByText('Expired')).toBeOnTheScreen()
})

describe('after a Create whose replies were lost', () => {
  const liveLinks = async () => (await backend.request(owner, 'GET', `/projects/${project.id}/links`)).body.filter(link => !link.revoked)

  async function create (field, text) {
    fireEvent.changeText(await screen.findByTestId(field), text)
    await tap('create-link')
  }

  beforeEach(async () => {
    await openLinks()
    const mend = app.network.intercept(/^POST .*links$/, loseReply)
    await tap('new-link')
    await create('link-label', 'For the label')
    await screen.findByText(/will not make a second link/)
    mend()
  })

  test('Create gives one live link, as the form then has it', async () => {
    await create('link-password', 'ferry2027 ')
    await screen.findByTestId('share-link')

    const links = await liveLinks()
    expect(links).toMatchObject([{ label: 'For the label', hasPassword: true }])
    expect((await support.visit(links[0]).post('/unlock', { password: 'ferry2027' })).status).toBe(303)
  })

  test('a later form leaves the listed link alone', async () => {
    await tap('back')
    await screen.findByText('For the label')
    await tap('new-link')
    expect(await screen.findByTestId('link-label')).toHaveDisplayValue('')
    await create('link-label', 'For the band')
    await screen.findByTestId('share-link')

    expect(await liveLinks()).toMatchObject([{ label: 'For the band' }, { label: 'For the label' }])
  })
})
