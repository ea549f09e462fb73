import { copyFile, mkdir } from 'node:fs/promises'
import path from 'node:path'
import { importFolder } from '../../server/importer/index.js'
import { makeFolder } from './audio-files.js'
import { readProject } from './rows.js'

/** Copies files, or promises of them, into a folder: `{ 'Song/v1.wav': file }`. */
export async function copyInto (folder, files) {
  for (const [name, source] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true })
    await copyFile(await source, path.join(folder, name))
  }
}

/** A new user's folder of these files. `run` imports it, and gives the import's report with the `project` as apps get it. */
export async function deliverTo (backend, files, title = 'Mixes') {
  const [owner, folder] = await Promise.all([backend.addUser(), makeFolder(title)])
  await copyInto(folder, files)
  const run = async options => {
    const result = await importFolder(backend.data, { folder, ownerEmail: owner.email, ...options })
    return { ...result, project: readProject(backend.data, owner.id, result.projectId) }
  }
  return { owner, folder, run }
}
