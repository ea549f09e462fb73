import prettyBytes from 'pretty-bytes'
import { VERSION_LABELS } from '../../rules/media.js'
import { freeBytes } from '../storage/usage.js'
import { readStored } from './stored-project.js'
import { haveOneTitle, nameOneSong } from './track-names.js'

/** What makes a delivered song a stored one, the surest first. */
const CLAIMS = [
  (song, stored) => song.name === stored.sourceName,
  (song, stored) => stored.versions.some(version => song.files.some(file => file.hash === version.sourceHash)),
  (song, stored) => haveOneTitle(song.name, stored.sourceName) && nameOneSong(song.name, stored.sourceName),
  (song, stored) => haveOneTitle(song.name, stored.sourceName),
  (song, stored) => nameOneSong(song.name, stored.sourceName)
]

/**
 * Compares a hashed delivery with what the owner has, and throws if the difference cannot be added.
 * Returns `{ project, songs: [{ name, stored, firstOrdinal, newFiles }], newFiles }`.
 * @param {import('./shape.js').Delivery} delivery
 */
export function planImport (data, ownerId, delivery) {
  const { project, songs: storedSongs } = readStored(data, ownerId, delivery.title)
  const claimed = claimSongs(delivery.songs, storedSongs)
  const planned = delivery.songs.map(song => {
    const stored = claimed.get(song)
    // A file's name also says which mix it is, and the next mix must not rename the song.
    const keepsName = delivery.isFlat && stored && nameOneSong(song.name, stored.sourceName)
    return planSong(keepsName ? stored.sourceName : song.name, song.files, stored)
  })
  const newFiles = planned.flatMap(song => song.newFiles)
  checkRoom(data, ownerId, newFiles)
  return { project, songs: planned, newFiles }
}

function claimSongs (delivered, storedSongs) {
  const claimed = new Map()
  const unclaimed = new Set(storedSongs)
  for (const claims of CLAIMS) {
    for (const song of delivered.filter(song => !claimed.has(song))) {
      const stored = [...unclaimed].find(stored => claims(song, stored))
      if (unclaimed.delete(stored)) claimed.set(song, stored)
    }
  }
  return claimed
}

function planSong (name, files, stored) {
  const known = stored?.versions ?? []
  const isInPlace = version => files.some(file => file.name === version.sourceName && file.hash === version.sourceHash)
  const isImported = file => known.some(version =>
    version.sourceHash === file.hash && (version.sourceName === file.name || !isInPlace(version)))

  const newFiles = files.filter(file => !isImported(file))
  const total = known.length + newFiles.length
  if (total > VERSION_LABELS.length) {
    throw new Error(`"${name}" would have ${total} versions, counting deleted ones. The limit is ${VERSION_LABELS.length} per song, A to Z.`)
  }
  return { name, stored, firstOrdinal: known.length, newFiles }
}

function checkRoom (data, ownerId, files) {
  const needed = files.reduce((sum, file) => sum + file.bytes, 0)
  const free = Math.max(0, freeBytes(data, ownerId))
  if (needed > free) {
    throw new Error(`The new files need ${prettyBytes(needed)}, and the owner's account has ${prettyBytes(free)} free. ` +
      'Delete versions, or raise the storage limit.')
  }
}
