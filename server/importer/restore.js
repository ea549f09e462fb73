import { mkdirSync, renameSync } from 'node:fs'
import { inJobSlot } from '../audio/ffmpeg.js'
import { getVersion, refuseIfDeleted } from '../catalog/access.js'
import { transact } from '../database/index.js'
import { hasOriginal, originalPath, versionDir } from '../storage/paths.js'
import { hashFile } from './stage.js'

/** The delivered files of stored versions whose originals are missing or damaged. Each names the version that it `restores`. */
export async function findLost (data, storedSongs, files) {
  const lost = await Promise.all(storedSongs.flatMap(song => song.versions).map(async version => {
    const file = files.find(({ hash }) => hash === version.sourceHash)
    return file && !version.deletedAt && !await inJobSlot(isIntact, data, version, file) ? { ...file, restores: version } : []
  }))
  return lost.flat()
}

/** A file that was joined from two has no hash of its own. */
async function isIntact (data, version, { sides, hash }) {
  return hasOriginal(data, version) && (Boolean(sides) || await hashFile({ path: originalPath(data, version) }).catch(() => null) === hash)
}

/** Moves a staged copy into the place of a version's original, under the write lock so that no deletion comes between. */
export function restoreOriginal (data, version, copy) {
  transact(data, () => {
    refuseIfDeleted(getVersion(data, version.id))
    mkdirSync(versionDir(data, version.id), { recursive: true })
    renameSync(originalPath(data, copy), originalPath(data, version))
  })
}
