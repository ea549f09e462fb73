import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, before, test } from 'node:test'

import { makeRulerSingle } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { assertStartsAt, hear } from '../support/browser-player.js'
import { openPreview, openSong, signIn } from '../support/browser.js'
import { readRuler } from '../support/recording-samples.js'

const SONG_SECONDS = 80
const SMALL_PHONE = { width: 320, height: 568 }

let backend, owner, rulers

before(async () => {
  backend = await startBackend()
  owner = await backend.addUser()
  rulers = await backend.importFolder(await makeRulerSingle('Rulers', { A: SONG_SECONDS, B: 70, C: SONG_SECONDS }), owner)
  const [{ id: songId, versions: [a, b] }] = rulers.songs
  for (const [version, timestampMs, body] of [[a, 20_000, 'The kick is boomy.'], [b, 50_000, 'The lead drops.']]) {
    await backend.request(owner, 'POST', '/comments', { clientId: randomUUID(), songId, versionId: version.id, timestampMs, body })
  }
})

after(() => backend.stop())

async function openPlayer (t, project, options) {
  const { page, recording, close } = await openPreview({ url: backend.url, ...options })
  t.after(close)
  await signIn(page, owner)
  await openSong(page, project)

  const control = testID => page.getByTestId(testID)
  return {
    page,
    recording,
    control,
    shows: (testID, text) => control(testID).filter({ hasText: text }).waitFor(),
    isChosen: label => control(`version-${label}`).and(page.getByRole('radio', { checked: true })).waitFor(),
    places: testIDs => Promise.all(testIDs.map(testID => control(testID).boundingBox()))
  }
}

/** Plays the rulers on the High profile, which carries them exactly. */
async function playRulers (t, options) {
  const player = await openPlayer(t, rulers, { record: true, ...options })
  await player.control('profile-high').tap()
  await player.control('play-pause').tap()
  await player.recording.waitFor((left, right) => readRuler(left, right)?.label === 'C' && right === 3 / 32)
  await player.control('player-status').getByText('Preparing…').waitFor({ state: 'detached' })
  return player
}

test('a long scrub shows its place, leaves the sound alone, and seeks once when the finger lifts', async t => {
  const player = await playRulers(t, { width: 352 })
  const { page, control, shows } = player
  const { x, y, width } = await control('waveform').boundingBox()

  const runs = await hear(player, async () => {
    await page.mouse.move(x + width / 4, y + 10)
    await page.mouse.down()
    await page.mouse.move(x + width * 3 / 4, y + 200, { steps: 60 })
    await shows('position', '1:00')
    await page.mouse.up()
  }, 'C', 60)

  assert.equal(runs.length, 2)
  assertStartsAt(runs[1], 'C', 60)
})

test('a marker goes to its comment, Replay and the previous note stay on the version picked, and a stamp selects its own', async t => {
  const player = await playRulers(t)
  const { control, shows, isChosen } = player

  assertStartsAt((await hear(player, () => control('marker-1').tap(), 'B', 50)).at(-1), 'B', 50)
  await shows('pinned-comment', 'The lead drops.')
  await shows('waveform', 'B ends at 1:10')

  await control('version-C').tap()
  await isChosen('C')
  assertStartsAt((await hear(player, () => control('replay').tap(), 'C', 47)).at(-1), 'C', 47)
  assertStartsAt((await hear(player, () => control('pinned-previous').tap(), 'C', 20)).at(-1), 'C', 20)
  assertStartsAt((await hear(player, () => control('pinned-stamp').tap(), 'A', 20)).at(-1), 'A', 20)
})

test('Back undoes a jump, and neither moves a control', async t => {
  const { page, control, shows, isChosen, places } = await openPlayer(t, rulers, SMALL_PHONE)
  const controls = ['waveform', 'version-A', 'play-pause', 'flip']
  await control('waveform').focus()
  for (let step = 0; step < 6; step++) await page.keyboard.press('ArrowRight')
  await shows('position', '0:30')
  const placesBefore = await places(controls)

  await control('marker-1').tap()
  await shows('position', '0:50')
  await shows('go-back', 'Back to C · 0:30')
  assert.deepEqual(await places(controls), placesBefore)

  await control('go-back').tap()
  await shows('position', '0:30')
  await isChosen('C')
})

test('a version is chosen on touch-down, and Flip acts once for a finger, a mouse, a key and a screen reader', async t => {
  const { page, control, shows, isChosen } = await openPlayer(t, rulers)
  await control('version-A').click({ trial: true })
  await control('version-A').hover()
  await page.mouse.down()
  await isChosen('A')
  await page.mouse.up()

  const flip = control('flip')
  const ways = [() => flip.tap(), () => flip.click(), () => flip.press('Enter'), () => flip.press(' '), () => flip.dispatchEvent('click')]
  for (const [index, activate] of ways.entries()) {
    await activate()
    await shows('flip', index % 2 ? 'Flip to C' : 'Flip to A')
  }

  await control('version-B').press(' ')
  await isChosen('B')
  await shows('flip', 'Flip to C')
})

test('a version whose audio is broken offers Retry while the others play on', async t => {
  const brokenId = rulers.songs[0].versions[0].id
  const audio = `**/versions/${brokenId}/audio?*`
  const prepare = page => page.route(audio, route => route.fulfill({ json: { message: 'Not audio' } }))
  const { page, recording, control, shows } = await playRulers(t, { prepare })
  await shows('version-A', 'Retry')

  await page.unroute(audio)
  await control('version-A').tap()
  await control('version-A').getByText('Retry').waitFor({ state: 'detached' })
  await control('version-A').tap()

  assert.ok(await recording.waitFor((left, right) => readRuler(left, right)?.label === 'A', { from: await recording.now() }))
})

test('twelve versions are all in reach on the smallest phone, and stay where they are', async t => {
  const labels = [...'ABCDEFGHIJKL']
  const folder = await makeRulerSingle('Twelve', Object.fromEntries(labels.map(label => [label, 2])))
  const { control, isChosen, places } = await openPlayer(t, await backend.importFolder(folder, owner), SMALL_PHONE)
  const controls = [...labels.map(label => `version-${label}`), 'play-pause', 'flip']
  const placesBefore = await places(controls)

  for (const label of labels) {
    await control(`version-${label}`).tap()
    await isChosen(label)
  }

  assert.deepEqual(await places(controls), placesBefore)
  assert.deepEqual(placesBefore.filter(box => Math.min(box.width, box.height) < 48 || box.y + box.height > SMALL_PHONE.height), [])
})

test('the markers reach each of eighty comments on the smallest phone', async t => {
  const project = await backend.importFolder(await makeRulerSingle('Crowded', { A: 8 }), owner)
  backend.addComments(project.songs[0], owner, 80)
  const { page, control, shows } = await openPlayer(t, project, SMALL_PHONE)
  await control('marker-0').waitFor()

  let reached = 0
  for (const marker of await page.getByTestId(/^marker-/).all()) {
    const count = Number(await marker.textContent()) || 1
    for (let tap = 0; tap < count; tap++) {
      await marker.tap()
      await shows('pinned-comment', `Note ${++reached}:`)
    }
  }

  assert.equal(reached, 80)
})
