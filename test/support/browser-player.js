import assert from 'node:assert/strict'

import { openPreview, openSong, signIn } from './browser.js'
import { readRuler, rulerRuns, toFrames } from './recording-samples.js'
import { prepared } from './renditions.js'

const FADE_FRAMES = 480

/** Imports a folder and has every version ready in the given profiles. */
export async function importPrepared (backend, owner, folder, profiles) {
  const project = await backend.importFolder(folder, owner)
  const versions = project.songs.flatMap(song => song.versions)
  await Promise.all(profiles.flatMap(profile => versions.map(version => prepared(backend, owner, version, profile))))
  return project
}

/** A signed-in, recorded preview, paused on the Player of a project's first song. */
export async function openPlayer (backend, owner, project, { profile = 'high', ...options } = {}) {
  const preview = await openPreview({ url: backend.url, record: true, ...options })
  const { page } = preview
  try {
    await signIn(page, owner)
    await openSong(page, project)
    if (profile === 'high') {
      await page.getByTestId('profile-high').tap()
      await page.getByRole('radio', { name: 'High', exact: true, checked: true }).waitFor()
    }
  } catch (error) {
    await preview.close()
    throw error
  }
  return preview
}

/** Touches the waveform at a share of the song's length. */
export async function scrubTo (page, share) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox()
  await page.touchscreen.tap(x + width * share, y + height / 2)
}

/** Presses controls in turn from inside the page, 0 to 24 ms apart, which is quicker than the driver can. */
export const pressRapidly = (page, selectors, count = 200) => page.evaluate(async ([selectors, count]) => {
  for (let press = 0; press < count; press++) {
    const control = document.querySelector(selectors[press % selectors.length])
    const { x, y, width } = control.getBoundingClientRect()
    const mouse = { bubbles: true, buttons: 1, clientX: x + width / 100, clientY: y + 1 }
    for (const type of ['mousedown', 'mouseup', 'click']) control.dispatchEvent(new MouseEvent(type, mouse))
    await new Promise(resolve => setTimeout(resolve, press % 25))
  }
}, [selectors, count])

/** Resolves with the unbroken runs heard from `act` until `label` has sounded at `seconds`. */
export async function hear ({ recording }, act, label, seconds) {
  const from = await recording.now()
  await act()
  const at = await recording.waitFor((left, right) => {
    const reading = readRuler(left, right)
    return reading?.label === label && Math.abs(reading.position - toFrames(seconds) - FADE_FRAMES * 2) < FADE_FRAMES
  }, { from })
  return rulerRuns(await recording.read(from, at + toFrames(0.1)))
}

export function assertStartsAt (run, label, seconds) {
  const late = run.position - toFrames(seconds)
  assert.equal(run.label, label)
  assert.ok(late >= 0 && late <= FADE_FRAMES, `${label} reached full level ${late} frames after ${seconds} s.`)
}

/** Has the page note every buffer that it decodes. Gives a function that counts the bytes of those still alive. */
export async function watchDecoded (page) {
  await page.addInitScript(() => {
    const { decodeAudioData } = BaseAudioContext.prototype
    window.decoded = []
    BaseAudioContext.prototype.decodeAudioData = async function (...args) {
      const buffer = await decodeAudioData.apply(this, args)
      window.decoded.push(new WeakRef(buffer))
      return buffer
    }
  })
  const devtools = await page.context().newCDPSession(page)

  return async () => {
    await devtools.send('HeapProfiler.collectGarbage')
    return page.evaluate(() => window.decoded
      .map(reference => reference.deref())
      .reduce((sum, buffer) => sum + (buffer ? buffer.length * buffer.numberOfChannels * Float32Array.BYTES_PER_ELEMENT : 0), 0))
  }
}
