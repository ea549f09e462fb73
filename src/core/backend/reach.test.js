import { attempt, backendActions, endpoints, request, selectIsOffline } from '@core/backend'
import { listsActions } from '@core/lists'

import { startApp, until } from '../../../test/support/app'
import { makeTimeSkippable } from '../../../test/support/app-conversation'
import { WITHOUT_SOCKETS } from '../../../test/support/test-network'

const AUDIO = endpoints.getAudio({ versionId: 'any', profile: 'high', segment: 0 })
const PROBE = 'GET /me'
const never = () => new Promise(() => {})

let backend, user

beforeAll(async () => {
  backend = await global.startBackend()
  user = await backend.addUser()
})
afterAll(() => backend.stop())
afterEach(() => jest.useRealTimers())

const start = () => startApp({ backend, user, device: WITHOUT_SOCKETS })
const ask = (app, endpoint) => app.run(function * () { return yield attempt(request, endpoint) })
const outages = app => app.actions.filter(action => backendActions.reachChanged.match(action) && !action.payload.isReachable).length

test('a server that goes away is noticed by its socket, with nothing asked of it', async () => {
  const app = await startApp({ backend, user })
  await until(() => app.actions.filter(listsActions.received.match).length === 2)
  app.network.setServerUp(false)
  await app.until(selectIsOffline)

  app.network.setServerUp(true)
  await app.until(state => !selectIsOffline(state))
})

test('a socket that drops while the server answers is no outage', async () => {
  const app = await startApp({ backend, user })
  app.network.dropSockets()
  await until(() => app.network.count(PROBE) === 1 && app.network.sockets.size === 1)

  expect(outages(app)).toBe(0)
})

test.each([
  ['is too slow', never],
  ['breaks off', () => { throw new TypeError('Network request failed') }]
])('a download that %s is no outage', async (_, fail) => {
  const app = await start()
  app.network.intercept(/audio/, fail)

  expect((await ask(app, { ...AUDIO, timeoutMs: 1 })).error.isUnreachable).toBe(true)
  expect([outages(app), app.network.count(PROBE)]).toEqual([0, 1])
})

test('a cancelled download is no outage', async () => {
  const app = await start()
  app.store.runTask(request, AUDIO).cancel()
  await ask(app, endpoints.getStorage())

  expect([outages(app), app.network.count(PROBE)]).toEqual([0, 0])
})

test('a download that fails in an outage makes that known', async () => {
  const app = await start()
  app.network.setServerUp(false)
  await ask(app, AUDIO)

  await app.until(selectIsOffline)
})

test('a request that fails after a later one was answered is no outage', async () => {
  const app = await start()
  let fail
  app.network.intercept(/storage/, () => new Promise((resolve, reject) => { fail = reject }))
  const late = ask(app, endpoints.getStorage())
  await ask(app, endpoints.listProjects())
  fail(new TypeError('Network request failed'))

  expect((await late).error.isUnreachable).toBe(true)
  expect(outages(app)).toBe(0)
})

test('a minute into a silent outage, the server is tried each second in front and seldom in the background', async () => {
  const app = await start()
  makeTimeSkippable({ advanceTimers: false })
  const mend = app.network.intercept(/./, never)
  async function probesIn (ms) {
    const before = app.network.count(PROBE)
    await jest.advanceTimersByTimeAsync(ms)
    return app.network.count(PROBE) - before
  }
  ask(app, endpoints.getStorage())
  await probesIn(60_000)
  for (let second = 0; second < 5; second++) expect(await probesIn(1000)).toBeGreaterThan(0)

  app.phone.setActive(false)
  expect(await probesIn(60_000)).toBeLessThan(10)
  app.phone.setActive(true)
  mend()
  expect(await probesIn(1000)).toBeGreaterThan(0)
  jest.useRealTimers()
  await app.until(state => !selectIsOffline(state))
})
