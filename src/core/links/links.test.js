import { backendActions } from '@core/backend'
import { lists, listsActions, selectList, selectListStatus } from '@core/lists'
import { selectToast } from '@core/toasts'

import { startApp, until } from '../../../test/support/app'
import { failWith500, loseReply, WITHOUT_SOCKETS } from '../../../test/support/test-network'
import { linksActions, selectCreation, selectIsRevoking } from '.'
import { selectLink } from './selectors'

const CREATE = /^POST .*links$/
const REVOKE = /revoke$/

let backend, support, user

beforeAll(async () => {
  backend = await global.startBackend()
  support = await global.importNative('test/support/links.js')
  user = await backend.addUser()
})
afterAll(() => backend.stop())

const selectLinks = (state, projectId) => selectList(state, lists.links(projectId))

async function showLink () {
  const project = backend.addProject(user)
  const made = await support.addLink(backend, user, project)
  await support.visit(made).get()
  const events = lists.linkEvents(project.id, made.id)
  const show = app => [lists.links(project.id), events].forEach(list => app.dispatch(listsActions.refresh({ list })))
  const app = await startApp({ backend, user, device: WITHOUT_SOCKETS })
  show(app)
  const storedLinks = () => [...app.phone.stored.keys()].filter(key => decodeURIComponent(key).includes('/links/'))
  await until(() => storedLinks().length >= 2)
  return { app, show, events, storedLinks, projectId: project.id, link: app.select(selectLink, project.id, made.id) }
}

test('links and their events show from the device when the server is down, and refresh when it is back', async () => {
  const { app: first, show, events, projectId, link } = await showLink()
  first.network.setConnected(false)
  const app = await first.restart()
  await app.untilStatus('signedIn')
  show(app)
  await app.until(state => selectListStatus(state, events).error)
  expect(app.select(selectLinks, projectId)).toEqual([link])
  expect(app.select(selectList, events)).toMatchObject([{ kind: 'opened' }])

  await support.visit(link, { 'user-agent': 'Laptop' }).get()
  app.network.setConnected(true)
  await app.until(state => selectLink(state, projectId, link.id).viewCount === 2)
})

test('losing a project removes its links from state and from the device', async () => {
  const { app, projectId, storedLinks } = await showLink()
  app.dispatch(backendActions.accessLost({ projectId }))
  await until(() => storedLinks().length === 0)
  expect(app.select(selectLinks, projectId)).toBeNull()
})

test.each([
  ['works', () => {}, 'Link revoked', true],
  ['loses its reply', network => network.intercept(REVOKE, loseReply), 'Link revoked', true],
  ['fails', network => network.intercept(REVOKE, failWith500), "Couldn't revoke the link. The database is busy.", false],
  ['meets an outage', network => network.setServerUp(false), "Can't reach the server, so the link may still work.", false]
])('a revoke that %s says what is true', async (_, disturb, text, revoked) => {
  const { app, projectId, link } = await showLink()
  disturb(app.network)
  app.dispatch(linksActions.revoke({ link }))
  expect((await app.until(selectToast)).text).toBe(text)
  expect(app.select(selectLink, projectId, link.id).revoked).toBe(revoked)
  expect(app.select(selectIsRevoking, link.id)).toBe(false)
})

describe('when the reply to Create is lost', () => {
  const clientId = 'a-client-id-of-some-length'
  async function create ({ app, projectId }) {
    app.dispatch(linksActions.create({ projectId, clientId, fields: support.LISTEN_ONLY }))
    await app.until(state => !selectCreation(state, clientId).isBusy && !selectListStatus(state, lists.links(projectId)).isLoading)
    return app.select(selectLinks, projectId)
  }

  test('once, one link is made and shared', async () => {
    const { app, projectId } = await showLink()
    const mend = app.network.intercept(CREATE, send => mend() && loseReply(send))
    const links = await create({ app, projectId })

    expect(links).toHaveLength(2)
    expect(app.phone.shared).toMatchObject([{ url: links[0].url }])
  })

  test('each time, the one link that was made appears in the list', async () => {
    const { app, projectId } = await showLink()
    app.network.intercept(CREATE, loseReply)

    expect(await create({ app, projectId })).toHaveLength(2)
    expect(app.select(selectCreation, clientId).message).toMatch("Can't reach the server")
    expect(app.phone.shared).toEqual([])
  })
})
