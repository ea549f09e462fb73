import { backendActions } from '@core/backend'

import { stamp, startPlayer, withDelivery } from '../../../test/support/app-playback'
import { playbackActions, selectIsPreparing, selectPositionMs } from '.'

const studio = withDelivery({ '1/a.wav': 40, '1/b.wav': 40, '2/a.wav': 40, '3/a.wav': 4 })

const renditionRequests = app => [...new Set(app.network.requests
  .filter(({ route }) => route.endsWith('/renditions'))
  .map(({ route, body }) => `${route.split('/')[2]} ${body.profile}`))]

test('only the picked profile is asked for: the selected version first, and the next song once playing', async () => {
  const app = await startPlayer(studio)
  const [first, second] = studio.project.songs
  const standard = versions => versions.map(({ id }) => `${id} standard`)

  await app.open(first)
  expect(renditionRequests(app)).toEqual(standard([first.versions[1], first.versions[0]]))

  app.dispatch(playbackActions.play())
  await app.until(() => renditionRequests(app).length > 2)
  expect(renditionRequests(app).slice(2)).toEqual(standard(second.versions))
})

test('a rendition is played while it is being made, from where the listener is, and is "preparing" only while they wait', async () => {
  const app = await startPlayer(studio)
  const song = studio.project.songs[1]
  let release
  const made = new Promise(resolve => { release = resolve })
  app.network.intercept('/renditions', async send => Response.json({ ...await (await send()).json(), state: 'preparing' }))
  app.network.intercept('/audio', send => made.then(send))

  app.dispatch(stamp(song, 'A', 20_000))
  await app.until(selectIsPreparing)
  const [asked, fetched] = ['/renditions', '/audio'].map(part => app.network.requests.find(({ route }) => route.includes(part)))
  expect(asked.body).toMatchObject({ profile: 'standard', atMs: 20_000 })
  expect(fetched.route).toMatch('segment=10&urgency=0')

  release()
  await app.untilLoaded()
  expect(app.select(selectIsPreparing)).toBe(false)
})

test.each([
  ['its buttons leave the screen', (app, isShown) => app.dispatch(playbackActions.versionButtonsShown({ place: 'player', isShown }))],
  ['the app leaves the front', (app, isActive) => app.phone.setActive(isActive)]
])('a muted version is not streamed after %s, and loads on returning', async (_, setInReach) => {
  const app = await startPlayer(studio)
  const [song] = studio.project.songs
  const [muted, audible] = song.versions
  await app.open(song)

  setInReach(app, false)
  app.network.requests.length = 0
  app.dispatch(playbackActions.seek({ songMs: 34_000 }))
  await app.until(() => app.network.count(`${audible.id}/audio.*segment=19&`))
  await app.untilPlayback(({ versionStates }) => versionStates[muted.id] !== 'ready')
  expect(app.network.count(`${muted.id}/audio`)).toBe(0)

  setInReach(app, true)
  await app.untilLoaded()
})

test('removal from a project drops the downloaded audio, also when another project is in the player', async () => {
  const app = await startPlayer(studio)
  const [first, , last] = studio.project.songs
  const downloads = () => app.network.count(`${last.versions[0].id}/audio.*segment=0&`)
  await app.open(last)
  const once = downloads()
  for (const song of [first, last, first]) await app.open(song)
  expect(downloads()).toBe(once)

  app.dispatch(backendActions.accessLost({ projectId: 'another' }))

  await app.open(last)
  expect(downloads()).toBeGreaterThan(once)
})

test('a backend with only the spec\'s routes is played from whole files', async () => {
  const app = await startPlayer(studio)
  const song = studio.project.songs[2]
  app.network.intercept('/renditions', () => Response.json({ versionId: song.versions[0].id, profile: 'standard', state: 'ready' }))

  await app.open(song)
  app.dispatch(playbackActions.play())
  await app.until(selectPositionMs)

  expect([app.network.count(/audio$/), app.network.count(/segment=/)]).toEqual([1, 0])
})
