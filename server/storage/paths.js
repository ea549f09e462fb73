import path from 'node:path'

/** Everything made from a version lives in this folder, relative to the data folder. */
export const versionFolder = versionId => path.join('versions', versionId)

export const inDataDir = (store, ...parts) => path.resolve(store.dataDir, ...parts)

export const versionDir = (store, versionId) => inDataDir(store, versionFolder(versionId))

/** The file as delivered. Only the extension of its name reaches the disk, and so ffmpeg. */
export function originalPath (store, version) {
  const extension = path.extname(version.sourceName).toLowerCase()
  return path.join(versionDir(store, version.id), `original${extension}`)
}
