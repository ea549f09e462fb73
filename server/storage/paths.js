import { statSync } from 'node:fs'
import path from 'node:path'

/** Everything made from a version lives in this folder, relative to the data folder. */
export const versionFolder = versionId => path.join('versions', versionId)

export const inDataDir = (data, ...parts) => path.resolve(data.dataDir, ...parts)

export const versionDir = (data, versionId) => inDataDir(data, versionFolder(versionId))

/** The file as delivered. Only the extension of its name reaches the disk, and so ffmpeg. */
export function originalPath (data, version) {
  const extension = path.extname(version.sourceName).toLowerCase()
  return path.join(versionDir(data, version.id), `original${extension}`)
}

/** Whether that file is there, and of its full size. */
export const hasOriginal = (data, version) =>
  !version.deletedAt && statSync(originalPath(data, version), { throwIfNoEntry: false })?.size === version.bytes
