import { randomUUID } from 'node:crypto'
import { requireUserByEmail } from '../accounts/index.js'
import { checkFfmpeg } from '../audio/ffmpeg.js'
import { areMostlyOneSong, lineUpSong, withMatcher } from '../line-up/index.js'
import { discardUnlessKept, sweepAbandoned } from '../storage/loose-folders.js'
import { versionFolder } from '../storage/paths.js'
import { commitImport } from './commit.js'
import { forEachFile } from './for-each-file.js'
import { planImport } from './plan.js'
import { findLost, restoreOriginal } from './restore.js'
import { scanFolder } from './scan.js'
import { chooseType, shapeAs } from './shape.js'
import { pairSides } from './split-stereo.js'
import { checkFile, hashFile, stageFile } from './stage.js'
import { readStored } from './stored-project.js'

const filesIn = listing => listing.groups.flatMap(group => group.files)

/**
 * Adds what is new in a folder of mixes to the owner's project of that name: all of it, or nothing.
 * `as` is 'album' or 'single', where the folder should not decide that.
 * `onProgress` gets `{ file, fileCount, progress }` for each file as it is copied, ending with a progress of 1.
 * Resolves to `{ projectId, title, type, isTypeByMusic, added, restored, unchangedCount, passedOver }`.
 */
export async function importFolder (data, { folder, ownerEmail, as, onProgress = () => {} }) {
  const { id: ownerId } = requireUserByEmail(data, ownerEmail)
  const [listing] = await Promise.all([scanFolder(folder), checkFfmpeg(), sweepAbandoned(data)])
  await forEachFile(filesIn(listing), checkFile)
  await forEachFile(filesIn(listing), async file => { file.hash = await hashFile(file) })

  const stored = readStored(data, ownerId, listing.title)
  for (const group of listing.groups) group.files = await pairSides(group.files, stored.hashes)
  const type = chooseType(listing, stored, as)
  const { newFiles } = planImport(data, ownerId, shapeAs(type ?? 'album', listing))
  const lost = findLost(data, stored.songs, filesIn(listing))

  return withStaged(data, [...newFiles, ...lost], onProgress, async staged => {
    for (const file of lost) restoreOriginal(data, file.restores, staged.get(file))
    const { delivery, places } = await compareMusic(data, { ownerId, listing, type, staged })
    const { projectId, added } = commitImport(data, { ownerId, delivery, staged, places })
    return {
      projectId,
      title: delivery.title,
      type: delivery.type,
      isTypeByMusic: !type,
      added,
      restored: lost.map(file => file.shownAs),
      unchangedCount: filesIn(listing).length - added.length,
      passedOver: listing.passedOver
    }
  })
}

/** Calls `work` with a map from each file to its version, and then removes the copies that it did not keep. */
async function withStaged (data, files, onProgress, work) {
  const versionIds = new Map(files.map(file => [file, randomUUID()]))
  const staged = new Map()
  try {
    await forEachFile(files, async file => {
      const report = progress => onProgress({ file: file.shownAs, progress, fileCount: files.length })
      staged.set(file, await stageFile(data, file, versionIds.get(file), report))
      report(1)
    })
    return await work(staged)
  } finally {
    for (const id of versionIds.values()) await discardUnlessKept(data, versionFolder(id))
  }
}

/** Settles what only the music can tell: an open type, and each version's place in its song. */
function compareMusic (data, { ownerId, listing, type, staged }) {
  const versionsOf = files => files.flatMap(file => staged.get(file) ?? [])
  return withMatcher(data, async matcher => {
    const delivery = shapeAs(type ?? (await areMostlyOneSong(matcher, versionsOf(filesIn(listing))) ? 'single' : 'album'), listing)
    const places = []
    for (const { stored, newFiles } of planImport(data, ownerId, delivery).songs) {
      places.push(...await lineUpSong(data, matcher, stored?.versions ?? [], versionsOf(newFiles)))
    }
    return { delivery, places: new Map(places) }
  })
}
