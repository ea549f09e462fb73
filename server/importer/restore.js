import { mkdirSync, renameSync } from 'node:fs'
import { getVersion, refuseIfDeleted } from '../catalog/access.js'
import { transact } from '../database/index.js'
import { hasOriginal } from '../line-up/index.js'
import { originalPath, versionDir } from '../storage/paths.js'

/** The delivered files of stored versions whose originals are missing or not whole. Each names the version that it `restores`. */
export function findLost (data, storedSongs, files) {
  return storedSongs.flatMap(song => song.versions).flatMap(version => {
    const file = files.find(({ hash }) => hash === version.sourceHash)
    return file && !version.deletedAt && !hasOriginal(data, version) ? { ...file, restores: version } : []
  })
}

/** Moves a staged copy into the place of a version's original, under the write lock so that no deletion comes between. */
export function restoreOriginal (data, version, copy) {
  transact(data, () => {
    refuseIfDeleted(getVersion(data, version.id))
    mkdirSync(versionDir(data, version.id), { recursive: true })
    renameSync(originalPath(data, copy), originalPath(data, version))
  })
}
