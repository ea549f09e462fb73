import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { makeRulerSingle } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { longPress, openComments } from '../support/browser-comments.js'
import { doubleTap, openPreview, signIn } from '../support/browser.js'
import { actAs } from '../support/conversation.js'

const backend = await startBackend()
const owner = await backend.addUser()
const project = await backend.importFolder(await makeRulerSingle('Taps', { A: 8, B: 8 }), owner)
const [song] = project.songs
const asOwner = actAs(backend, owner)
const { page, close } = await openPreview({ url: backend.url, width: 320, height: 568 })

after(() => close().finally(backend.stop))

const control = testID => page.getByTestId(testID).filter({ visible: true })
const isReachable = testID => () => control(testID).hover({ trial: true })

async function middleOf (testID) {
  await isReachable(testID)()
  const { x, y, width, height } = await control(testID).boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Double-taps a place, and proves that the second tap fell on the control named. */
const doubleTapOnto = (place, testID) => doubleTap(page, place, async () => {
  await isReachable(testID)()
  assert.ok(await control(testID).evaluate((element, { x, y }) => element.contains(document.elementFromPoint(x, y)), place), `${testID} is elsewhere.`)
})

/** The middle of the area that a control shares with the one that it brings up. `leave` leads back from there. */
async function sharedPlace (first, second, leave) {
  await isReachable(first)()
  const a = await control(first).boundingBox()
  await control(first).tap()
  await control(second).waitFor()
  const b = await control(second).boundingBox()
  await control(leave).tap()
  const middle = (start, size) => (Math.max(a[start], b[start]) + Math.min(a[start] + a[size], b[start] + b[size])) / 2
  return { x: middle('x', 'width'), y: middle('y', 'height') }
}

test('a double tap on Sign out leaves its question standing', async () => {
  await signIn(page, owner)
  await control('open-settings').tap()
  await page.getByText(/ used/).waitFor()

  await doubleTapOnto(await sharedPlace('sign-out', 'confirm-sign-out', 'menu-cancel'), 'confirm-sign-out')

  for (const testID of ['menu-cancel', 'back']) await control(testID).tap()
  await isReachable(`project-${project.id}`)()
})

test('a double tap on a song does not scrub its waveform', async () => {
  await page.setViewportSize({ width: 375, height: 667 })
  await control(`project-${project.id}`).tap()

  await doubleTapOnto(await sharedPlace(`song-${song.id}`, 'waveform', 'back'), 'waveform')

  assert.equal(await control('position').textContent(), '0:00')
})

test('a double tap on Flip flips twice', async () => {
  await control('version-A').tap()

  await doubleTap(page, await middleOf('flip'), () => control('flip').getByText('Flip to A').waitFor())

  await control('flip').getByText('Flip to B').waitFor()
})

test('a double tap on Comments, or on Save in an edit, does not post the waiting draft', async () => {
  const mine = await asOwner.post(song, 'Mine')
  await openComments(page)
  await control('comment-input').fill('Half a thought')
  const send = await middleOf('comment-send')
  await control('close-comments').tap()
  await isReachable('open-comments')()

  await doubleTapOnto(send, 'comment-send')
  await longPress(page, mine)
  await control('menu-edit').tap()
  await control('comment-input').fill('Mine, edited')
  await doubleTap(page, send, () => page.getByRole('button', { name: 'Send' }).waitFor())

  await control(`comment-${mine.id}`).getByText('· edited').waitFor()
  assert.equal(await control('comment-input').inputValue(), 'Half a thought')
  assert.deepEqual((await asOwner.list(song)).map(({ body }) => body), ['Mine, edited'])
})

test('a double tap on Send does not complain of the box that it has emptied', async () => {
  await doubleTap(page, await middleOf('comment-send'), () => page.getByText('2 threads').waitFor())

  assert.equal(await page.getByText('Write a comment first.').count(), 0)
  await control('close-comments').tap()
})

test('a double tap on the "+" of Links makes no link of a waiting form', async () => {
  await page.setViewportSize({ width: 390, height: 844 })
  for (const testID of ['back', 'tab-links', 'new-link']) await control(testID).tap()
  await control('link-label').fill('For the label')
  await control('back').tap()

  await doubleTapOnto(await sharedPlace('new-link', 'create-link', 'back'), 'create-link')

  assert.equal(await control('create-link').getAttribute('aria-busy'), 'false')
  assert.deepEqual((await backend.request(owner, 'GET', `/projects/${project.id}/links`)).body, [])
})
