import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { startBackend } from '../support/backend.js'
import { openPreview, signIn } from '../support/browser.js'
import { startIdentityProvider } from '../support/identity-provider.js'

let backend

before(async () => { backend = await startBackend() })
after(() => backend.stop())

async function open (t, url = backend.url) {
  const { page, close } = await openPreview({ url })
  t.after(close)
  return page
}

const readStorage = (page, name) => page.evaluate(name => JSON.stringify({ ...window[name] }), name)

test('sign-in errors show inline, and the form keeps what was typed', async t => {
  const user = await backend.addUser({ email: 'owner@example.com' })
  const page = await open(t)
  const [email, password, submit] = ['email', 'password', 'sign-in'].map(id => page.getByTestId(id))

  await submit.click()
  await page.getByText('Enter your email.').waitFor()
  await page.getByText('Enter your password.').waitFor()
  assert.equal(await page.getByTestId('provider-sign-in').count(), 0)

  await email.fill(' Owner@Example.com ')
  await password.fill('not the password')
  await password.press('Enter')
  assert.match(await page.getByTestId('sign-in-error').innerText(), /password/)
  assert.equal(await password.inputValue(), 'not the password')

  await page.route('**/auth/login', route => route.abort(), { times: 1 })
  await password.fill(user.password)
  await submit.click()
  await page.getByText("Can't reach the server").waitFor()

  await submit.click()
  await page.getByTestId('page-projects').waitFor()
})

test('settings and the sign-in outlive a reload, with no token in local storage, and signing out leaves nothing', async t => {
  const user = await backend.addUser({ name: 'Producer' })
  const page = await open(t)
  await signIn(page, user)
  await page.getByTestId('open-settings').click()
  await page.getByText(user.email).waitFor()
  await page.getByTestId('default-high').click()
  await page.getByTestId('notifications').click()
  await page.waitForFunction(() => Object.values(localStorage).some(text => text.includes('"notificationsOn":false')))

  await page.reload()
  await page.getByTestId('open-settings').click()
  await page.getByRole('radio', { name: 'High', checked: true }).waitFor()
  await page.getByRole('switch', { checked: false }).waitFor()
  const { refreshToken } = await page.evaluate(() => JSON.parse(Object.values(sessionStorage)[0]))
  assert.ok(refreshToken)
  assert.ok(!(await readStorage(page, 'localStorage')).includes(refreshToken))

  await page.getByTestId('sign-out').click()
  await page.getByTestId('confirm-sign-out').click()
  await page.getByTestId('sign-in').waitFor()
  assert.deepEqual([await readStorage(page, 'localStorage'), await readStorage(page, 'sessionStorage')], ['{}', '{}'])
})

test('a provider login can be cancelled, then completed, and leaves no code in the address', async t => {
  const identity = await startIdentityProvider()
  t.after(identity.stop)
  const withProvider = await startBackend({ provider: identity.settings })
  t.after(withProvider.stop)
  identity.allow(withProvider.url)
  const user = await withProvider.addUser()
  const project = withProvider.addProject(user)
  const page = await open(t, withProvider.url)
  const button = page.getByRole('button', { name: 'Continue with Studio ID' })

  await button.click()
  await page.getByTestId('sign-in-error').waitFor()

  identity.account = { email: user.email, email_verified: true }
  await button.click()
  await page.getByTestId(`project-${project.id}`).waitFor()
  assert.equal(page.url(), `${withProvider.url}/`)
})
