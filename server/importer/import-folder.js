import { randomUUID } from 'node:crypto'
import { requireUserByEmail } from '../accounts/index.js'
import { AudioError } from '../audio/audio-error.js'
import { checkFfmpeg, inJobSlot } from '../audio/ffmpeg.js'
import { discardUnlessKept, sweepAbandoned } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'
import { commitImport } from './commit.js'
import { planImport } from './plan.js'
import { scanFolder } from './scan.js'
import { checkFile, hashFile, stageFile } from './stage.js'

/**
 * Adds what is new in a folder of mixes to the owner's project of that name: all of it, or nothing.
 * `onProgress` gets `{ file, fileCount, progress }` for each new file as it is read, ending with a progress of 1.
 * Resolves to `{ projectId, title, type, added, unchangedCount, passedOver }`.
 */
export async function importFolder (data, { folder, ownerEmail, onProgress = () => {} }) {
  const owner = requireUserByEmail(data, ownerEmail)
  const [delivery] = await Promise.all([scanFolder(folder), checkFfmpeg(), sweepAbandoned(data)])

  const files = delivery.songs.flatMap(song => song.files)
  await forEachFile(files, checkFile)
  await forEachFile(files, async file => { file.hash = await hashFile(file) })

  const { newFiles } = planImport(data, owner.id, delivery)
  const versionIds = new Map(newFiles.map(file => [file, randomUUID()]))
  const staged = new Map()
  try {
    await forEachFile(newFiles, async file => {
      const report = progress => onProgress({ file: file.shownAs, progress, fileCount: newFiles.length })
      staged.set(file, await stageFile(data, file, versionIds.get(file), report))
      report(1)
    })
    const { projectId, added } = commitImport(data, { ownerId: owner.id, delivery, staged })
    const { title, type, passedOver } = delivery
    return { projectId, title, type, added, unchangedCount: files.length - added.length, passedOver }
  } finally {
    for (const id of versionIds.values()) await discardUnlessKept(data, versionFolder(id))
  }
}

/** Tries every file before it throws, so that one run names all that are at fault. */
async function forEachFile (files, task) {
  const results = await Promise.allSettled(files.map(file => inJobSlot(task, file)))
  const faults = results.flatMap(({ status, reason }, index) => {
    if (status === 'fulfilled') return []
    if (!(reason instanceof AudioError)) throw reason
    return `  "${files[index].shownAs}" ${reason.message}.`
  })
  if (faults.length > 0) throw new Error(['Nothing was imported, because:', ...faults].join('\n'))
}
