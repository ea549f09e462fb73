// What the screens say, and what is downloaded and kept, as Chromium's own network changes.

import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { makeDelivery } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { importPrepared, openPlayer, scrubTo } from '../support/browser-player.js'

const SLOW_BYTES_PER_SECOND = 1.5e6 / 8
// Noise does not compress, so High needs more than the slow network has.
const noise = (seconds, level) => ({ channels: [`${level}*(random(0)-0.5)`, `${level}*sin(1e6*random(1))/2`], seconds })

const backend = await startBackend()
const owner = await backend.addUser()
const folder = await makeDelivery('Ferry', { 'Harbour/v1.wav': noise(40, 0.5), 'Harbour/v2.wav': noise(40, 0.6), 'Wake/v1.wav': noise(20, 0.7), 'Wake/v2.wav': noise(20, 0.8) })
const project = await importPrepared(backend, owner, folder, ['standard', 'high'])
const [harbour, wake] = project.songs

after(() => backend.stop())

/** `downloads` lists the address of every segment asked for. */
async function open (t) {
  const downloads = []
  const prepare = page => page.on('request', request => request.url().includes('segment=') && downloads.push(new URL(request.url())))
  const { page, recording, close } = await openPlayer(backend, owner, project, { profile: 'standard', prepare })
  t.after(close)

  const control = testID => page.getByTestId(testID).filter({ visible: true })
  async function tap (...testIDs) {
    for (const testID of testIDs) await control(testID).tap()
  }
  return { page, recording, downloads, control, tap, shows: (testID, text) => control(testID).filter({ hasText: text }).waitFor() }
}

test('on a network too slow for High, Standard stays selected while it is heard, and the Player says why', async t => {
  const { page, recording, control, tap, shows } = await open(t)
  await tap('play-pause')
  await recording.waitForSound()
  const devtools = await page.context().newCDPSession(page)
  const limitTo = downloadThroughput => devtools.send('Network.emulateNetworkConditions', { offline: false, latency: 0, uploadThroughput: -1, downloadThroughput })
  await devtools.send('Network.enable')
  await limitTo(SLOW_BYTES_PER_SECOND)

  await tap('profile-high')

  await shows('player-problem', 'The network is too slow for High.')
  assert.ok(await control('profile-standard').isChecked())

  await limitTo(-1)
  await tap('play-pause', 'profile-high')
  await control('player-problem').waitFor({ state: 'hidden' })
  await page.getByRole('radio', { name: 'High', checked: true }).waitFor()
  await control('duration').waitFor()
})

test('offline, the Player and Transitions say so in place of loading or playing, and the sound returns by itself', async t => {
  const { page, recording, control, tap, shows } = await open(t)
  await page.context().setOffline(true)
  await shows('player-status', 'Offline')

  await tap('next-song')
  await scrubTo(page, 0.8)
  await page.getByRole('radio', { name: /^Version A.*offline$/ }).waitFor()
  assert.equal(await page.getByRole('progressbar', { includeHidden: true }).filter({ visible: true }).count(), 0)

  await tap('back', 'open-transitions', 'play-transitions')
  await shows('seam-0', 'Offline')
  await shows('player-bar', 'Offline')

  await page.context().setOffline(false)
  await recording.waitForSound()
  await shows('seam-0', 'Playing')
  await control('offline-banner').waitFor({ state: 'detached' })
})

test('an album whose next song keeps failing says so, and Retry plays it', async t => {
  const { page, recording, control, tap, shows } = await open(t)
  const audio = `**/versions/${wake.versions[1].id}/audio?*`
  await page.route(audio, route => route.fulfill({ status: 500, json: { message: 'Broken.' } }))
  await scrubTo(page, 0.97)
  await tap('play-pause')
  await shows('player-problem', 'could not be loaded')

  await page.unroute(audio)
  await tap('retry-playback')

  await page.getByRole('heading', { name: 'Wake' }).waitFor()
  await recording.waitForSound()
  assert.equal(await control('player-problem').count(), 0)
})

test('away from the Player only the audible version is streamed, and back on it the others are too', async t => {
  const { page, downloads, control, tap, shows } = await open(t)
  const [muted, audible] = wake.versions.map(({ id }) => () => downloads.some(url => url.pathname.includes(id)))
  await scrubTo(page, 0.97)
  await tap('back')
  downloads.length = 0

  await tap('bar-play-pause')
  await shows('player-bar', 'Wake')
  await shows('bar-position', /0:0[1-9]/)
  assert.deepEqual([muted(), audible()], [false, true])

  await tap('player-bar', 'version-A')
  await control('flip').getByText('Flip to B').waitFor()
  assert.ok(muted())
})

test('going back to what was just heard costs no download, and after sign-out no segment is left in the HTTP cache', async t => {
  const { page, recording, downloads, control, tap, shows } = await open(t)
  const openings = () => downloads.filter(url => url.pathname.includes(harbour.versions[1].id) && url.searchParams.get('segment') === '0').length
  await tap('play-pause')
  await recording.waitForSound()
  await scrubTo(page, 0.6)
  await shows('position', /0:2[5-9]/)
  const before = openings()

  await scrubTo(page, 0.001)
  await shows('position', /0:0[1-9]/)
  assert.equal(openings(), before)

  const cachedOf = urls => page.evaluate(async urls => {
    const answers = await Promise.allSettled(urls.map(url => fetch(url, { cache: 'only-if-cached', mode: 'same-origin' })))
    return urls.filter((url, index) => answers[index].value?.ok)
  }, urls.map(String))
  const script = await page.evaluate(() => document.scripts[0].src)
  assert.deepEqual(await cachedOf([script, ...downloads]), [script], 'None is kept meanwhile, since signing out offline clears no cache.')

  await tap('back', 'back', 'open-settings', 'sign-out', 'confirm-sign-out')
  await control('sign-in').waitFor()
  assert.deepEqual(await cachedOf(downloads), [])
})
