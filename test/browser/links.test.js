import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openAsGuest, openLinks, playAsGuest } from '../support/link-screens.js'
import { addLink, ALLOW_ALL, visit } from '../support/links.js'

const backend = await startBackend()
const owner = await backend.addUser()
const linksOf = async project => (await backend.request(owner, 'GET', `/projects/${project.id}/links`)).body

after(() => backend.stop())

const standInForShareSheet = page => page.addInitScript(() => {
  navigator.share = async ({ url }) => { window.sharedUrl = url }
})

test('a link is made with every option, shared, copied and revoked', async t => {
  const project = backend.addProject(owner, { songCount: 3 })
  const options = { timezoneId: 'America/Los_Angeles', permissions: ['clipboard-read', 'clipboard-write'], prepare: standInForShareSheet }
  const { page } = await openLinks(t, { backend, owner, project, ...options })
  const tap = async (...ids) => { for (const id of ids) await page.getByTestId(id).click() }

  await page.getByText('No links yet').waitFor()
  await tap('new-link', 'scope-song')
  await page.getByTestId('link-password').fill('short')
  await page.getByTestId('link-expiry').press('3')
  await tap('create-link')
  for (const error of ['Give the link a label.', 'Choose a song.', 'Expiry must be a valid date.', 'A password must be 6–64 characters.']) {
    await page.getByRole('alert').filter({ hasText: error }).waitFor()
  }

  await page.getByTestId('link-label').fill('For mastering')
  await page.getByTestId('link-password').fill('harbour')
  await page.getByTestId('link-expiry').fill('2130-03-12')
  await tap('link-song', `choose-${project.songs[1].id}`, 'can-download', 'can-comment', 'can-approve', 'can-comment')
  assert.equal(await page.getByTestId('can-approve').getAttribute('aria-checked'), 'false')

  await page.getByTestId('page-new-link').getByTestId('back').click()
  await tap('new-link', 'create-link', 'copy-link')
  await page.getByText('Link copied').waitFor()
  const [link] = await linksOf(project)
  assert.deepEqual(
    [link.label, link.songId, link.canComment, link.canApprove, link.canDownload, link.expiresAt, link.hasPassword],
    ['For mastering', project.songs[1].id, false, false, true, '2130-03-13T06:59:59.999Z', true]
  )
  assert.deepEqual(await page.evaluate(async () => [window.sharedUrl, await navigator.clipboard.readText()]), [link.url, link.url])
  assert.match(await page.getByTestId('link-summary').innerText(), /Song 2 · Expires 12 Mar 2130\nDownload\nPassword\nNo views yet/)

  await tap('revoke-link', 'menu-cancel')
  assert.equal((await visit(link).get()).status, 401)
  await tap('revoke-link', 'confirm-revoke')
  await page.getByTestId('link-summary').getByText('Revoked').waitFor()
  assert.equal((await visit(link).get()).status, 404)
  assert.equal(await page.getByTestId('share-link').count(), 0)
})

test("a guest's comment and approval reach the app live, while the guest's music plays on", async t => {
  const project = await backend.importFolder(await makeDelivery('Slow Wake', { 'v1.wav': tone(4), 'v2.wav': tone(4) }), owner)
  const [song] = project.songs
  const link = await addLink(backend, owner, project, { ...ALLOW_ALL, password: 'harbour' })
  const { page, browser } = await openLinks(t, { backend, owner, project })
  await page.getByTestId('tab-songs').click()

  const guest = await openAsGuest(browser, link)
  await guest.getByLabel('Password').fill('harbour')
  await guest.getByRole('button', { name: 'Open' }).click()
  const other = await playAsGuest(guest, song.versions[1])
  const player = await playAsGuest(guest, song.versions[0])
  assert.equal(await other.evaluate(audio => audio.paused), true)

  const form = guest.getByRole('group', { name: 'Comments on Slow Wake' })
  await player.evaluate(audio => Object.assign(audio, { loop: true, currentTime: 2, playbackRate: 0 }))
  await form.getByRole('button', { name: 'Use now' }).click()
  await form.getByLabel('Comment', { exact: true }).fill('Love the wider chorus.')
  await form.getByLabel('Your name').fill('Label')
  await guest.context().setOffline(true)
  await form.getByRole('button', { name: 'Send comment' }).click()
  await form.getByText("Can't reach the server").waitFor()
  await guest.context().setOffline(false)
  await form.getByRole('button', { name: 'Send comment' }).click()
  await form.getByText('A · 0:02').waitFor()
  await page.getByTestId(`song-${song.id}`).getByText('1 new').waitFor()

  const latest = guest.getByRole('group', { name: 'Slow Wake, version B' })
  await latest.getByText('Approve…').click()
  await latest.getByLabel('Your name').fill('Label')
  await latest.getByRole('button', { name: 'Approve version B' }).click()
  await latest.getByText('✓ Approved').waitFor()
  await page.getByTestId('page-project').getByText('1/1 approved').waitFor()

  assert.equal(await player.evaluate(audio => audio.paused), false)
  assert.deepEqual((await link.events()).map(event => event.kind), ['opened', 'played', 'played', 'commented', 'approved'])
})

test('the guest page takes a comment with scripts turned off', async t => {
  const project = backend.addProject(owner)
  const link = await addLink(backend, owner, project, ALLOW_ALL)
  const { browser } = await openLinks(t, { backend, owner, project })
  const guest = await openAsGuest(browser, link, { javaScriptEnabled: false })
  const form = guest.getByRole('group', { name: /^Comments on/ })

  await form.getByLabel('Comment', { exact: true }).fill('Wider, please.')
  await form.getByLabel('Your name').fill('Label')
  await form.getByLabel('Time').fill('9:00')
  await form.getByLabel('Time').press('Enter')
  await form.getByText('Version B ends at 3:00.').waitFor()
  await form.getByLabel('Time').fill('2:14')
  await form.getByLabel('Time').press('Enter')
  assert.match(await form.getByRole('article').innerText(), /B · 2:14\s+Wider, please\./)
})
