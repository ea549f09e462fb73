import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatDateTime } from '../../rules/time.js'
import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openAsGuest, openLinks, playAsGuest } from '../support/link-screens.js'
import { addLink } from '../support/links.js'

test('Link detail lists that the link was opened and song 2 was played, with their times', async t => {
  const backend = await startBackend()
  t.after(() => backend.stop())
  const owner = await backend.addUser()
  const folder = await makeDelivery('Night Ferry', { 'Harbour Lights/v1.wav': tone(2), 'Slow Wake/v1.aiff': tone(2) })
  const project = await backend.importFolder(folder, owner)
  const link = await addLink(backend, owner, project)
  const { page, browser } = await openLinks(t, { backend, owner, project })

  await playAsGuest(await openAsGuest(browser, link), project.songs[1].versions[0])
  await page.getByTestId(`link-${link.id}`).click()

  const events = await link.events()
  const linesOf = async event => (await page.getByTestId(`event-${event.id}`).innerText()).split('\n')
  assert.equal(events.length, 2)
  assert.deepEqual(await linesOf(events[0]), ['Opened', formatDateTime(events[0].at)])
  assert.deepEqual(await linesOf(events[1]), ['Played song 2', 'Slow Wake · Version A', formatDateTime(events[1].at)])
  assert.match(await page.getByTestId('link-summary').innerText(), /1 view, last /)
})
