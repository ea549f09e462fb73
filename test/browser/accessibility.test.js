import assert from 'node:assert/strict'
import path from 'node:path'
import { after, test } from 'node:test'
import axe from 'axe-core'

import { makeDelivery, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openPreview, signIn } from '../support/browser.js'
import { addLink, ALLOW_ALL } from '../support/links.js'

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Shorthand is spoken in full on purpose: "B · 2:14" reads as "Go to 2:14 in version B".
  rules: { 'label-content-name-mismatch': { enabled: false } }
}
const LAYOUTS = [
  { width: 320, height: 568, textSize: '100%' },
  { width: 320, height: 568, textSize: '200%' },
  { width: 390, height: 844, textSize: '200%' },
  { width: 390, height: 844, textSize: '100%' }
]

/**
 * Runs in the page: the visible text and controls that reach past a side of the screen, outside a sideways scroller,
 * and the labels that spill out of their place.
 */
function findOverflows () {
  const scrollsSideways = element => element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
  return [...document.querySelectorAll('[dir], [role], input, textarea, select, label, button, a, audio')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(element))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect()
      const spills = element.matches('label') && element.scrollWidth > element.clientWidth + 1
      return spills || left < -1 || right > innerWidth + 1
    })
    .map(element => element.textContent)
}

/** With SCREENSHOT_DIR set, a picture of each layout is saved there. */
async function assertUsable (page, name) {
  for (const { width, height, textSize } of LAYOUTS) {
    await page.setViewportSize({ width, height })
    await page.evaluate(size => { document.documentElement.style.fontSize = size }, textSize)
    // Lists measure their rows again over the next frames, so wait for a layout that holds.
    await page.waitForFunction(`(${findOverflows})().length === 0`, null, { timeout: 10_000 }).catch(() => {})
    const layout = `${name}-${width}-${parseInt(textSize)}`
    if (process.env.SCREENSHOT_DIR) await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, `${layout}.png`) })
    assert.deepEqual(await page.evaluate(findOverflows), [], `${layout} overflows`)
  }

  const { violations } = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS)
  assert.deepEqual(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)), [])
}

const backend = await startBackend()
const owner = await backend.addUser()
const files = ['The Long Way Round the Harbour at Night/v1', 'The Long Way Round the Harbour at Night/v2', 'Undertow/v1']
const folder = await makeDelivery('Night Ferry (Deluxe Anniversary Edition)', Object.fromEntries(files.map(file => [`${file}.wav`, tone(8)])))
const project = await backend.importFolder(folder, owner)
const [song] = project.songs
backend.addComments(song, owner, 6)

after(() => backend.stop())

async function openWithAxe (t, url) {
  const { page, close } = await openPreview({ url, bypassCSP: true, prepare: page => page.addInitScript(axe.source) })
  t.after(close)
  return page
}

test('every screen passes axe and fits narrow phones and large text', async t => {
  const link = await addLink(backend, owner, project, ALLOW_ALL)
  const page = await openWithAxe(t, backend.url)

  const visible = testID => page.getByTestId(testID).filter({ visible: true })
  const visit = (name, taps, landmark) => t.test(name, async () => {
    for (const testID of taps) await visible(testID).tap()
    await visible(landmark).click({ trial: true })
    await assertUsable(page, name)
  })

  await visit('sign-in', [], 'email')
  await signIn(page, owner)
  await visit('projects', [], `project-${project.id}`)
  await visit('settings', ['open-settings'], 'sign-out')
  await visit('player', ['back', `project-${project.id}`, `song-${song.id}`, 'marker-1', 'loop'], 'replay')
  await visit('comments', ['open-comments'], 'comment-input')
  await visit('project', ['close-comments', 'back'], 'play-album')
  await visit('transitions', ['open-transitions'], 'seam-0')
  await visit('links', ['back', 'tab-links'], `link-${link.id}`)
  await visit('new-link', ['new-link'], 'link-label')
  await visit('link-detail', ['back', `link-${link.id}`], 'revoke-link')
  await visit('menu', ['revoke-link'], 'menu-cancel')
})

test('so does the guest page, in each of its states', async t => {
  const link = await addLink(backend, owner, project, { ...ALLOW_ALL, password: 'harbour' })
  const listenOnly = await addLink(backend, owner, project, { songId: song.id })
  const page = await openWithAxe(t, link.url)
  const form = page.getByRole('group', { name: `Comments on ${song.title}` })

  const reach = (name, act, landmark) => t.test(name, async () => {
    await act()
    await page.getByText(landmark).first().waitFor()
    await assertUsable(page, `guest-${name}`)
  })

  async function givePassword (password) {
    await page.getByLabel('Password').fill(password)
    await page.getByRole('button', { name: 'Open' }).click()
  }

  async function commentPastTheEnd () {
    await form.getByLabel('Comment', { exact: true }).fill('Wider, please.')
    await form.getByLabel('Your name').fill('Label')
    await form.getByLabel('Time').fill('9:00')
    await form.getByRole('button', { name: 'Send comment' }).click()
  }

  await reach('password', () => {}, 'Password needed')
  await reach('wrong-password', () => givePassword('not it'), 'That is not the password.')
  await reach('songs', () => givePassword('harbour'), 'Note 6')
  await reach('earlier', () => page.getByText('1 earlier version').click(), 'Version A')
  await reach('approval', () => page.getByText('Approve…').first().click(), 'Approve version B')
  await reach('refused-comment', commentPastTheEnd, 'ends at 0:08')
  await reach('listen-only', () => page.goto(listenOnly.url), 'Version B')
  await reach('revoked', () => listenOnly.revoke().then(() => page.reload()), 'Not available')
})
