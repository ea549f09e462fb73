import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startBackend } from '../support/backend.js'
import { openLinks } from '../support/link-screens.js'

test('an expiry date in the past shows an inline error, and no link is created', async t => {
  const backend = await startBackend()
  t.after(() => backend.stop())
  const owner = await backend.addUser()
  const project = backend.addProject(owner)
  const { page } = await openLinks(t, { backend, owner, project })

  await page.getByTestId('new-link').click()
  await page.getByTestId('link-label').fill('For the label')
  await page.getByTestId('link-expiry').fill('2020-03-10')
  await page.getByTestId('create-link').click()

  await page.getByRole('alert').filter({ hasText: 'Expiry must be in the future.' }).waitFor()
  assert.equal(await page.getByTestId('link-expiry').getAttribute('aria-invalid'), 'true')
  assert.equal(await page.getByTestId('link-label').inputValue(), 'For the label')
  assert.deepEqual((await backend.request(owner, 'GET', `/projects/${project.id}/links`)).body, [])
})
