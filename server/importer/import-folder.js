import { randomUUID } from 'node:crypto'
import { requireUserByEmail } from '../accounts/index.js'
import { checkFfmpeg } from '../audio/ffmpeg.js'
import { areMostlyOneSong, lineUpSong, withMatcher } from '../line-up/index.js'
import { discardUnlessKept, sweepAbandoned } from '../storage/loose-folders.js'
import { hasOriginal, versionFolder } from '../storage/paths.js'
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
  const plan = planImport(data, ownerId, shapeAs(type ?? 'album', listing))
  const lost = await findLost(data, stored.songs, filesIn(listing))
  const versionIds = new Map([...plan.newFiles, ...lost].map(file => [file, randomUUID()]))

  return withMatcher(data, async matcher => {
    const isCompared = song => song.newFiles.length > 0 && (!type || song.firstOrdinal + song.newFiles.length > 1)
    // A damaged original must not be read before it is restored.
    const compared = lost.length > 0 ? [] : plan.songs.filter(isCompared)
    const staged = await stageAll(data, matcher, { versionIds, compared, onProgress })
    for (const file of lost) restoreOriginal(data, file.restores, staged.get(file))
    const { delivery, places } = await compareMusic(data, matcher, { ownerId, listing, type, staged })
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
  }).finally(async () => {
    for (const id of versionIds.values()) await discardUnlessKept(data, versionFolder(id))
  })
}

/** Maps each file to its version. Meanwhile the matcher gets a start on the songs that will be `compared`. */
async function stageAll (data, matcher, { versionIds, compared, onProgress }) {
  matcher.openAhead(compared.flatMap(song => song.stored?.versions.find(version => hasOriginal(data, version)) ?? []))
  const comparedFiles = new Set(compared.flatMap(song => song.newFiles))
  const staged = new Map()
  await forEachFile([...versionIds.keys()], async file => {
    const report = progress => onProgress({ file: file.shownAs, progress, fileCount: versionIds.size })
    staged.set(file, await stageFile(data, file, versionIds.get(file), (progress, version) => {
      if (comparedFiles.delete(file)) matcher.openAhead([version])
      report(progress)
    }))
    report(1)
  })
  return staged
}

/** Settles what only the music can tell: an open type, and each version's place in its song. */
async function compareMusic (data, matcher, { ownerId, listing, type, staged }) {
  const versionsOf = files => files.flatMap(file => staged.get(file) ?? [])
  const delivery = shapeAs(type ?? (await areMostlyOneSong(matcher, versionsOf(filesIn(listing))) ? 'single' : 'album'), listing)
  const places = []
  for (const { stored, newFiles } of planImport(data, ownerId, delivery).songs) {
    places.push(...await lineUpSong(data, matcher, stored?.versions ?? [], versionsOf(newFiles)))
  }
  return { delivery, places: new Map(places) }
}
