import { endpoints, request } from '@core/backend'
import { CHANGED } from '@rules/socket'

import { startApp, until } from '../../../test/support/app'
import { failWith500, WITHOUT_SOCKETS } from '../../../test/support/test-network'
import { lists, listsActions, selectList, selectListStatus } from '.'

const LINKS = /^GET .*links$/

let backend, support, user, project, list, app

beforeAll(async () => {
  backend = await global.startBackend()
  support = await global.importNative('test/support/links.js')
  user = await backend.addUser()
})
afterAll(() => backend.stop())
beforeEach(async () => {
  project = backend.addProject(user)
  list = lists.links(project.id)
  app = await startApp({ backend, user, device: WITHOUT_SOCKETS })
  app.dispatch(listsActions.refresh({ list }))
  await app.until(selectList, list)
})

const addLink = () => support.addLink(backend, user, project)
const announce = () => app.dispatch(listsActions.changeAnnounced({ type: CHANGED.links, projectId: project.id }))
const untilLinks = count => app.until(state => selectList(state, list).length === count)

test('a failure is told beside the data that is held, and mends by itself', async () => {
  await addLink()
  const mend = app.network.intercept(LINKS, failWith500)
  announce()
  expect(await app.until(state => selectListStatus(state, list).error)).toMatchObject({ message: 'The database is busy.' })
  expect(app.select(selectList, list)).toEqual([])

  mend()
  await untilLinks(1)
  expect(app.select(selectListStatus, list).error).toBeUndefined()
})

test('changes announced during a fetch let it land, and cost one more', async () => {
  const held = []
  app.network.intercept(LINKS, async send => {
    const text = await (await send()).text()
    return new Promise(resolve => held.push(() => resolve(new Response(text))))
  })
  await addLink()
  announce()
  await until(() => held[0])
  for (let count = 0; count < 20; count++) await addLink().then(announce)

  held[0]()
  await untilLinks(1)
  ;(await until(() => held[1]))()
  await untilLinks(21)
  expect(app.network.count(LINKS)).toBe(3)
})

test('a released list keeps its data, and is not fetched again', async () => {
  app.dispatch(listsActions.released({ list }))
  app.phone.setActive(true)
  await app.run(request, endpoints.getMe())

  expect([app.select(selectList, list), app.network.count(LINKS)]).toEqual([[], 1])
})

test('after a fault, the lists are still kept fresh', async () => {
  const fault = new Error('The storage is broken')
  jest.spyOn(app.device.storage, 'getItem').mockRejectedValueOnce(fault)
  app.dispatch(listsActions.refresh({ list: lists.storageUse }))
  await until(() => app.select(selectList, lists.storageUse))
  expect(app.faults.splice(0)).toEqual([fault])

  await addLink()
  announce()
  await untilLinks(1)
})
