import path from 'node:path'
import { areNumbered, countNumbers, nameOneSong, toSongNames } from './track-names.js'

/**
 * @typedef {object} Delivery
 * @property {string} title
 * @property {'single' | 'album'} type
 * @property {boolean} isFlat Whether the audio lies directly in the folder.
 * @property {{ name: string, files: import('./scan.js').DeliveredFile[] }[]} songs
 */

const songNamesOf = files => toSongNames(files.map(file => path.parse(file.name).name))

/** A scanned folder's type, from what was asked for, what is stored or how it is laid out. Null if only its music can tell. */
export function chooseType ({ title, isFlat, groups: [{ files }] }, stored, asked) {
  if (asked === 'single' && !isFlat) throw new Error(`"${title}" has its audio in subfolders, and a single's versions lie directly in its folder.`)
  const names = songNamesOf(files)
  const type = asked ?? (isFlat ? null : 'album')
  if (!stored.project) return type ?? (areNumbered(names) && countNumbers(names) > 1 ? null : 'single')

  const belongsToAlbum = () => areNumbered(names) || files.some(file => stored.hashes.has(file.hash)) ||
    names.some(name => stored.songs.some(song => nameOneSong(name, song.sourceName)))
  const fits = type ? type === stored.project.type : stored.project.type === 'single' || belongsToAlbum()
  if (!fits) {
    const layouts = { single: 'a single, with its versions directly in the folder', album: 'an album, with a subfolder or a number for each song' }
    throw new Error(`"${title}" was imported as ${layouts[stored.project.type]}. ` +
      'Keep to that, rename the folder to make a new project, or remove this one with `project delete`.')
  }
  return stored.project.type
}

/** @returns {Delivery} */
export function shapeAs (type, { title, isFlat, groups }) {
  return { title, type, isFlat, songs: isFlat && type === 'album' ? groupBySong(groups[0].files) : groups }
}

function groupBySong (files) {
  const songs = []
  songNamesOf(files).forEach((name, index) => {
    const song = songs.find(song => nameOneSong(song.name, name))
    if (song) song.files.push(files[index])
    else songs.push({ name, files: [files[index]] })
  })
  return songs
}
