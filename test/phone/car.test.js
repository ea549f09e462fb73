import { createPhone, launch } from '../support/native'
import { toFrames } from '../support/recording-samples'
import { launchSignedIn, useStudio } from './studio'

const studio = useStudio()

const see = (app, rows) => app.eventually(() => expect(app.car.rows()).toEqual(rows))

async function launchFromCar (phone) {
  await launchSignedIn(studio, phone)
  return launch(studio.backend, phone, { byCar: true })
}

test('a car that starts the app with no screen browses projects and songs, and plays the album from one', async () => {
  const app = await launchFromCar(createPhone({ hasPasscode: false }))
  await see(app, ['Night Ferry'])
  app.car.tap('Night Ferry')
  await see(app, ['Harbour', 'Wake'])
  app.car.tap('Harbour')

  await app.eventually(() => expect(app.speaker.hasSounded()).toBe(true))
  expect(app.lockScreen.read()).toMatchObject({ title: 'Harbour', artist: 'Version B · 2.wav · Night Ferry', isPlaying: true })
  app.lockScreen.press('next')
  await app.eventually(() => expect(app.lockScreen.read().title).toBe('Wake'))
})

test('a second project started from the car takes over from the first, and is heard', async () => {
  const { makeDelivery, ruler } = global.audioFiles
  const driver = await studio.backend.addUser()
  for (const title of ['Ebb', 'Flow']) await studio.backend.importFolder(await makeDelivery(title, { 'mix.wav': ruler('A', 20) }), driver)
  const app = await launch(studio.backend, createPhone(), { byCar: true })
  app.show()
  await app.signIn(driver)

  for (const title of ['Ebb', 'Flow']) {
    await app.eventually(() => expect(app.car.rows()).toContain(title))
    app.putAway()
    app.car.tap(title)
    await see(app, [title])
    app.car.tap(title)
    await app.eventually(() => expect(app.lockScreen.read()).toMatchObject({ title, isPlaying: true }))

    const later = app.speaker.now() + toFrames(0.3)
    await app.eventually(() => expect(app.speaker.hasSounded(later)).toBe(true))
    app.car.connect()
  }
})

test('the car says only that the app is locked, never prompts, and shows the projects once it is unlocked', async () => {
  const phone = createPhone()
  const app = await launchFromCar(phone)
  await see(app, ['Mix Review is locked'])
  expect(app.car.details()).toEqual([''])
  expect(phone.prompts).toBe(0)

  app.show()
  await see(app, ['Night Ferry'])
})

test('the car says that nobody is signed in, and follows a sign-in and a sign-out', async () => {
  const app = await launch(studio.backend, createPhone(), { byCar: true })
  await see(app, ['You are signed out'])
  expect(app.car.details()).toEqual([''])

  app.show()
  await app.signIn(studio.user)
  await see(app, ['Night Ferry'])
  app.car.tap('Night Ferry')
  await see(app, ['Harbour', 'Wake'])

  await app.signOut()
  await see(app, ['You are signed out'])
  app.car.back()
  await see(app, ['You are signed out'])
})

test('a project that cannot be fetched says so, and a tap tries again', async () => {
  const phone = createPhone()
  const app = await launchSignedIn(studio, phone)
  app.car.connect()
  await see(app, ['Night Ferry'])

  phone.isInTunnel = true
  app.car.tap('Night Ferry')
  await see(app, ["Can't reach the server"])

  phone.isInTunnel = false
  app.car.tap("Can't reach the server")
  await see(app, ['Harbour', 'Wake'])
})

test('an account with no projects says so', async () => {
  const app = await launch(studio.backend, createPhone(), { byCar: true })
  app.show()
  await app.signIn(await studio.backend.addUser())

  await see(app, ['No projects yet'])
})
