import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { makeRulerSingle } from '../support/audio-files.js'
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

test('at 200% text, Play, Flip and all of 26 versions are in reach without scrolling', async t => {
  const labels = [...ALPHABET]
  const page = await openAtDoubleTextSize(t, backend.addProject(owner, { songCount: 2, labels }))

  const places = await placesOf(page, [...labels.map(label => `version-${label}`), 'play-pause', 'next-song', 'flip', 'open-comments'])

  assert.deepEqual(places.filter(isOutOfReach), [])
})

test('at 200% text, a pinned comment moves no control, and the sheet leaves the list two fifths of the screen', async t => {
  const project = await backend.importFolder(await makeRulerSingle('Short', { A: 8, B: 8 }), owner)
  backend.addComments(project.songs[0], owner, 2)
  const page = await openAtDoubleTextSize(t, project)
  const controls = ['waveform', 'version-A', 'play-pause', 'flip', 'open-comments']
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
