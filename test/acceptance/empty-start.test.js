import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startBackend } from '../support/backend.js'
import { openPreview, signIn } from '../support/browser.js'

test('a fresh account signs in to the empty state of Projects', async t => {
  const backend = await startBackend()
  t.after(backend.stop)
  backend.addProject(await backend.addUser(), { title: "Someone else's" })
  const { page, close } = await openPreview({ url: backend.url })
  t.after(close)

  await signIn(page, await backend.addUser())

  await page.getByText('No projects yet. Projects you create or are invited to on the website appear here.').waitFor()
  assert.equal(await page.getByTestId(/^project-/).count(), 0)
})
