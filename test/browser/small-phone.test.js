import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { makeDelivery, makeRulerSingle, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openComments } from '../support/browser-comments.js'
import { openPreview, openSong, signIn } from '../support/browser.js'

const SMALL_PHONE = { width: 320, height: 568 }
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
const THUMB = 48

// The song with 26 versions has no audio behind it, which the backend would log.
const backend = await startBackend({ logLevel: 'silent' })
const owner = await backend.addUser()

after(() => backend.stop())

async function openAtDoubleTextSize (t, project) {
  const { page, close } = await openPreview({ url: backend.url, ...SMALL_PHONE })
  t.after(close)
  await page.evaluate(() => { document.documentElement.style.fontSize = '200%' })
  await signIn(page, owner)
  await openSong(page, project)
  return page
}

const placesOf = (page, testIDs) => Promise.all(testIDs.map(async testID => ({ testID, ...await page.getByTestId(testID).boundingBox() })))
const isOutOfReach = ({ y, width, height }) => Math.min(width, height) < THUMB || y + height > SMALL_PHONE.height

test('at 200% text, Play, Flip, Loop and all of 26 versions are in reach without scrolling', async t => {
  const labels = [...ALPHABET]
  const page = await openAtDoubleTextSize(t, backend.addProject(owner, { songCount: 2, labels }))

  const places = await placesOf(page, [...labels.map(label => `version-${label}`), 'play-pause', 'next-song', 'flip', 'loop', 'open-comments'])

  assert.deepEqual(places.filter(isOutOfReach), [])
})

test('at 200% text, a pinned comment moves no control, and the sheet leaves the list two fifths of the screen', async t => {
  const project = await backend.importFolder(await makeRulerSingle('Short', { A: 8, B: 8 }), owner)
  backend.addComments(project.songs[0], owner, 2)
  const page = await openAtDoubleTextSize(t, project)
  const controls = ['waveform', 'version-A', 'play-pause', 'flip', 'loop', 'open-comments']
  await page.getByTestId('marker-1').waitFor()
  const placesBefore = await placesOf(page, controls)

  await page.getByTestId('marker-0').tap()
  await page.getByTestId('flip').getByText('Flip to B').waitFor()
  assert.deepEqual(await placesOf(page, controls), placesBefore)
  assert.deepEqual(placesBefore.filter(isOutOfReach), [])

  await openComments(page)
  const { height } = await page.getByTestId('comment-list').boundingBox()
  assert.ok(height >= 0.4 * SMALL_PHONE.height, `The list is ${height} high.`)
})

test("the sheet's line of six versions shows the audible one whole, and cuts none to a sliver", async t => {
  const labels = [...'ABCDEF']
  const page = await openAtDoubleTextSize(t, backend.addProject(owner, { labels }))
  await openComments(page)

  const line = await page.getByTestId('comments-sheet').getByRole('radiogroup', { name: 'Versions' }).boundingBox()
  const places = await placesOf(page, labels.map(label => `sheet-version-${label}`))
  const tenthsSeen = places.map(({ x, width }) => Math.round(10 * Math.max(0, Math.min(width, x + width - line.x, line.x + line.width - x)) / width))
  assert.deepEqual(tenthsSeen.filter(tenths => tenths % 10 > 0), [5])
  assert.equal(tenthsSeen.at(-1), 10)
})

test('on an album of twelve with a long title, the song keeps its number and the list follows the seams', async t => {
  const files = [...ALPHABET.slice(0, 12)].map((letter, index) => [`Song ${letter}/mix.wav`, tone(letter === 'L' ? 10 : 0.25, { hertz: 200 + index })])
  const folder = await makeDelivery('Night Ferry (Deluxe Anniversary Edition, Remastered)', Object.fromEntries(files))
  const page = await openAtDoubleTextSize(t, await backend.importFolder(folder, owner))
  const { x, width } = await page.getByText('song 1 of 12').boundingBox()
  assert.ok(x > THUMB * 2 && x + width <= SMALL_PHONE.width)

  for (const testID of ['back', 'open-transitions', 'gap', 'play-transitions']) await page.getByTestId(testID).filter({ visible: true }).tap()

  await page.waitForFunction(() => {
    const row = document.querySelector('[data-testid=seam-10]')
    const { x, y, width, height } = row?.getBoundingClientRect() ?? {}
    return row?.textContent.includes('Playing') && row.contains(document.elementFromPoint(x + width / 2, y + height / 2))
  })
})
