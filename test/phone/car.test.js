import { createPhone, launch } from '../support/native'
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
  expect(app.lockScreen.read()).toMatchObject({ title: 'Harbour', artist: 'Version B · Night Ferry', isPlaying: true })
  app.lockScreen.press('next')
  await app.eventually(() => expect(app.lockScreen.read().title).toBe('Wake'))
})

test('the car says that the app is locked, never prompts, and shows the projects once it is unlocked', async () => {
  const phone = createPhone()
  const app = await launchFromCar(phone)
  await see(app, ['Mix Review is locked'])
  expect(phone.prompts).toBe(0)

  app.show()
  await see(app, ['Night Ferry'])
})

test('the car says that nobody is signed in, and follows a sign-in and a sign-out', async () => {
  const app = await launch(studio.backend, createPhone(), { byCar: true })
  await see(app, ['You are signed out'])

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
