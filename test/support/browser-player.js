import { openPreview, openSong, signIn } from './browser.js'
import { prepared } from './renditions.js'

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
      const isHighSegment = response => /profile=high&segment=/.test(response.url())
      await Promise.all([page.waitForResponse(isHighSegment), page.getByTestId('profile-high').tap()])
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
