import { readdir, stat } from 'node:fs/promises'
import path from 'node:path'

const SUPPORTED = ['wav', 'wave', 'bwf', 'rf64', 'w64', 'aif', 'aiff', 'aifc', 'caf', 'flac', 'mp3', 'm4a', 'ogg', 'oga', 'opus']
// Passing these over like artwork would silently shift the labels of the other versions.
const UNSUPPORTED = ['aac', 'ac3', 'ape', 'au', 'dff', 'dsf', 'mka', 'mp2', 'sd2', 'wma', 'wv']
const HIDDEN = /^(\.|__MACOSX$)/
const UNDECODED = '\uFFFD'

const collator = new Intl.Collator('en', { numeric: true })

/** `v2` before `v10`, whatever the letter case. */
export const naturalOrder = (one, other) => collator.compare(one, other)

const extensionOf = name => path.extname(name).slice(1).toLowerCase()

/** "Mix.wav" comes before "Mix v2.wav", which it would not if the dot took part. */
export const fileOrder = (one, other) =>
  naturalOrder(path.parse(one.name).name, path.parse(other.name).name) || naturalOrder(one.name, other.name)

export const isSupported = name => SUPPORTED.includes(extensionOf(name))
const isAudio = name => isSupported(name) || UNSUPPORTED.includes(extensionOf(name))

/**
 * @typedef {object} DeliveredFile
 * @property {string} name In composed Unicode, so that a copy made on macOS is the same delivery.
 * @property {string} path
 * @property {string} shownAs
 * @property {number} bytes
 * @property {string} [hash] Once it has been read.
 * @property {DeliveredFile[]} [sides] In place of a path, the left and right of a split stereo bounce.
 */

/** Lists a folder's audio as `{ title, isFlat, groups: [{ name, files }], passedOver }`: one group if it is flat, else one per subfolder. */
export async function scanFolder (folder) {
  const root = path.resolve(folder)
  const title = path.basename(root).normalize()
  const top = await list(root, root)
  const passedOver = [...top.others]
  const songs = []
  for (const subfolder of top.folders) {
    const { files, folders, others } = await list(subfolder.path, root)
    if (files.length > 0) songs.push({ name: subfolder.name, files })
    passedOver.push(...(files.length > 0 ? [...folders, ...others] : [subfolder]))
  }

  if (top.files.length > 0 && songs.length > 0) {
    throw new Error(`"${title}" has audio both directly in it ("${top.files[0].name}") and in a subfolder ("${songs[0].name}"). ` +
      'Keep a single\'s versions in the folder itself, or give each song of an album its own subfolder.')
  }
  if (top.files.length === 0 && songs.length === 0) {
    throw new Error(`There are no audio files in "${root}" or directly in its subfolders.`)
  }
  const isFlat = songs.length === 0
  return { title, isFlat, groups: isFlat ? [{ name: title, files: top.files }] : songs, passedOver: passedOver.map(entry => entry.shownAs) }
}

async function list (folder, root) {
  const items = await readdir(folder, { withFileTypes: true }).catch(error => {
    const reasons = { ENOENT: 'does not exist', ENOTDIR: 'is a file, not a folder', EACCES: 'may not be read' }
    throw new Error(`"${folder}" ${reasons[error.code] ?? `cannot be read: ${error.message}`}.`)
  })
  const listing = { files: [], folders: [], others: [] }
  for (const item of items.filter(({ name }) => !HIDDEN.test(name))) {
    const { name } = item
    const file = path.join(folder, name)
    // A broken link has no details. If it is named like audio, reading it reports the fault.
    const details = await stat(file).catch(() => null)
    if (!details && name.includes(UNDECODED) && (item.isDirectory() || isAudio(name))) {
      throw new Error(`The name of "${path.relative(root, file)}" is not UTF-8, as can happen in an archive from Windows. Rename it.`)
    }
    const entry = { name: name.normalize(), path: file, shownAs: path.relative(root, file), bytes: details?.size }
    if (details?.isDirectory()) listing.folders.push(entry)
    else if (isAudio(name)) listing.files.push(entry)
    else listing.others.push(entry)
  }
  listing.files.sort(fileOrder)
  listing.folders.sort((one, other) => naturalOrder(one.name, other.name))
  return listing
}
