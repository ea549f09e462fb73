import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { lists, selectList, selectListStatus } from '@core/lists'

import { startApp } from '../../../../test/support/app'
import { showApp, tap } from '../../../../test/support/app-screens'

let backend, user

beforeAll(async () => {
  backend = await global.startBackend()
  user = await backend.addUser()
})
afterAll(() => backend.stop())

async function submit ({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('Email'), email)
  fireEvent.changeText(screen.getByLabelText('Password'), password)
  await tap('sign-in')
}

const startLocked = async () => (await startApp({ backend, user, hasBiometrics: true })).restart()

test('a mistyped email is pointed out, to VoiceOver too, without asking the backend', async () => {
  const app = await startApp({ backend })
  showApp(app)
  await submit({ ...user, email: 'owner' })

  expect(await screen.findByText('Enter an email such as name@example.com.')).toBeOnTheScreen()
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibilityWithOptions)
    .toHaveBeenCalledWith('Enter an email such as name@example.com.', { queue: true }))
  expect(app.network.count('/auth/login')).toBe(0)
})

test('the form keeps clear of the home bar', async () => {
  showApp(await startApp({ backend }))

  expect(screen.UNSAFE_getAllByType(SafeAreaView).flatMap(area => area.props.edges)).toContain('bottom')
})

test('a wrong password shows inline and keeps the form, and the right one leads to Projects', async () => {
  showApp(await startApp({ backend }))
  await submit({ ...user, password: 'not the password' })
  expect(await screen.findByTestId('sign-in-error')).toHaveTextContent(/password/)
  expect(screen.getByTestId('email')).toHaveDisplayValue(user.email)

  await submit(user)
  expect(await screen.findByText(/No projects yet/)).toBeOnTheScreen()
})

test('no provider is offered unless the backend has one', async () => {
  const app = await startApp({ backend })
  showApp(app)
  await app.until(selectList, lists.provider)

  expect(screen.queryByTestId('provider-sign-in')).toBeNull()
})

test("the provider's button comes by itself after an outage at the start, and is there after signing out", async () => {
  const app = await startApp({ backend })
  app.network.setServerUp(false)
  showApp(app)
  await app.until(state => selectListStatus(state, lists.provider).error)
  app.network.intercept('/auth/provider', () => Response.json({ name: 'Studio ID' }))
  app.network.setServerUp(true)
  expect(await screen.findByText('Continue with Studio ID')).toBeOnTheScreen()

  await app.signIn(user)
  await app.signOut()
  expect(await screen.findByText('Continue with Studio ID')).toBeOnTheScreen()
})

test('a locked sign-in asks for biometrics once, and opens', async () => {
  const app = await startLocked()
  showApp(app)

  expect(await screen.findByText(/No projects yet/)).toBeOnTheScreen()
  expect(app.phone.prompts).toBe(1)
})

test('after a cancelled prompt, Unlock asks again and the password form is there', async () => {
  const app = await startLocked()
  app.phone.isRecognised = false
  showApp(app)
  await screen.findByText(/Not unlocked/)
  expect(screen.getByTestId('sign-in')).toBeEnabled()

  app.phone.isRecognised = true
  await tap('unlock')
  await screen.findByText(/No projects yet/)
  expect(app.phone.prompts).toBe(2)
})
