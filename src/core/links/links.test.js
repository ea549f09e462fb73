import { backendActions } from '@core/backend'
import { selectToast } from '@core/toasts'

import { startApp, until } from '../../../test/support/app'
import { linksActions, selectCreation, selectIsRevoking, selectLink, selectLinkEvents, selectLinks, selectLinksRefresh } from '.'

let backend, support

beforeAll(async () => {
  backend = await global.startBackend()
  support = await global.importNative('test/support/links.js')
})
afterAll(() => backend.stop())

async function showLink () {
  const user = await backend.addUser()
  const project = backend.addProject(user)
  const made = await support.addLink(backend, user, project)
  await support.visit(made).get()
  const shown = { projectId: project.id, linkId: made.id }
  const app = await startApp({ backend, user })
  app.dispatch(linksActions.refresh(shown))
  await app.until(selectLinkEvents, project.id, made.id)
  const storedLinks = () => [...app.phone.stored.keys()].filter(key => decodeURIComponent(key).includes('/links/'))
  await until(() => storedLinks().length >= 2)
  return { app, shown, storedLinks, projectId: project.id, link: app.select(selectLink, project.id, made.id) }
}

test('links and their events show from the device when the server is down, and refresh when it is back', async () => {
  const { app: first, shown, projectId, link } = await showLink()
  first.network.setConnected(false)
  const app = await first.restart()
  await app.untilStatus('signedIn')
  app.dispatch(linksActions.refresh(shown))
  await app.until(state => selectLinksRefresh(state).error)
  expect(app.select(selectLinks, projectId)).toEqual([link])
  expect(app.select(selectLinkEvents, projectId, link.id)).toMatchObject([{ kind: 'opened' }])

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

test('a revoke that fails says so, and the link stays active', async () => {
  const { app, projectId, link } = await showLink()
  app.network.setServerUp(false)
  app.dispatch(linksActions.revoke({ link }))
  expect((await app.until(selectToast)).text).toBe("Couldn't revoke the link. Can't reach the server")
  expect(app.select(selectLink, projectId, link.id).revoked).toBe(false)
  expect(app.select(selectIsRevoking, link.id)).toBe(false)
})

test('a link that was made although its reply was lost appears in the list', async () => {
  const { app, projectId } = await showLink()
  app.network.intercept(/^POST .*links$/, async send => {
    await send()
    throw new TypeError('Network request failed')
  })
  app.dispatch(linksActions.create({ projectId, fields: support.LISTEN_ONLY, formId: 'form' }))
  await app.until(state => selectLinks(state, projectId).length === 2)
  expect(app.select(selectCreation, 'form')).toMatchObject({ isBusy: false, message: "Can't reach the server" })
  expect(app.phone.shared).toEqual([])
})
