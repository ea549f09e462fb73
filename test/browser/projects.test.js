import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'

import { removeMember } from '../../server/catalog/index.js'
import { startBackend } from '../support/backend.js'
import { openPreview, openSong, signIn } from '../support/browser.js'

let backend

before(async () => { backend = await startBackend({ logLevel: 'silent' }) })
after(() => backend.stop())

async function openAs (t, user) {
  const { page, close } = await openPreview({ url: backend.url })
  t.after(close)
  await signIn(page, user)
  return page
}

const goBack = page => page.getByRole('button', { name: 'Back', exact: true }).click()

test('with the server away, a reload shows the cached lists under the Offline banner, which goes when it is back', async t => {
  const user = await backend.addUser()
  const album = backend.addProject(user, { songCount: 3 })
  const page = await openAs(t, user)
  const [projectRow, songRow] = [`project-${album.id}`, `song-${album.songs[2].id}`].map(id => page.getByTestId(id))
  const banner = page.getByTestId('offline-banner').filter({ visible: true })
  await projectRow.click()
  await songRow.waitFor()

  await page.route(/\/(auth|me|projects)/, route => route.abort())
  await page.reload()
  assert.equal(await banner.innerText(), 'Offline')
  await projectRow.click()
  await songRow.waitFor()
  await banner.waitFor()

  await page.unrouteAll()
  await banner.waitFor({ state: 'detached' })
  await page.context().setOffline(true)
  await banner.waitFor()
})

test('a list of 200 projects draws only what is near the screen, and keeps its place behind a project', async t => {
  const user = await backend.addUser()
  for (let count = 1; count <= 200; count++) backend.addProject(user, { title: `Project ${count}` })
  const page = await openAs(t, user)
  const rows = page.getByTestId(/^project-/)
  await rows.first().hover()
  assert.ok(await rows.count() < 50)

  const { body: projects } = await backend.request(user, 'GET', '/projects')
  const row = page.getByTestId(`project-${projects[100].id}`)
  await page.mouse.wheel(0, 97 * (await rows.first().boundingBox()).height)
  await row.hover()
  const place = await row.boundingBox()
  await row.click()
  await page.getByTestId('page-project').waitFor()
  assert.equal(await page.getByRole('button', { name: 'Settings' }).count(), 0)

  await goBack(page)
  await row.waitFor()
  assert.deepEqual(await row.boundingBox(), place)
})

test("an alert covers no control and opens its comment's song, and a removed member is taken back to Projects", async t => {
  const [owner, artist] = [await backend.addUser(), await backend.addUser({ name: 'Artist' })]
  const album = backend.addProject(owner, { songCount: 2, members: [artist] })
  const [first, second] = album.songs
  const page = await openAs(t, artist)
  const socket = page.waitForEvent('websocket', socket => socket.url().includes(album.id)).then(socket => socket.waitForEvent('framereceived'))
  await openSong(page, album, first)
  await socket

  await backend.request(owner, 'POST', '/comments', { clientId: randomUUID(), songId: second.id, body: '<b>Overall</b> brighter' })
  const toast = page.getByTestId('toast')
  assert.match(await toast.innerText(), /<b>Overall<\/b> brighter/)
  const covered = await toast.boundingBox()
  for (const control of await page.getByRole('main').locator('[tabindex="0"]').all()) {
    const { x, y, width, height } = await control.boundingBox()
    assert.ok(x + width <= covered.x || y >= covered.y + covered.height || x >= covered.x + covered.width || y + height <= covered.y)
  }
  await toast.click()
  await page.getByTestId('comments-sheet').getByText(second.title).waitFor()

  removeMember(backend.data, album.id, artist.id)
  await page.locator('#root').getByText('You no longer have access to that project.').waitFor()
  await page.getByText('No projects yet.').waitFor()
  await page.getByTestId('comments-sheet').waitFor({ state: 'hidden' })
  assert.equal(await page.getByTestId('player-bar').count(), 0)
})
