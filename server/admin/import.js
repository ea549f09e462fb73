import { PLAYBACK_RATE } from '../../rules/media.js'
import { formatPosition } from '../../rules/time.js'
import { counted } from '../../rules/words.js'
import { importFolder } from '../importer/index.js'
import { say } from './output.js'

const CHOICES = {
  album: 'The numbered files are different music, so they are the songs of an album. For a single, delete the project and add --as single.',
  single: 'The numbered files are the same music, so they are the versions of a single. For an album, delete the project and add --as album.'
}

export async function importMixes (data, folder, { owner, as }) {
  const { projectId, title, type, isTypeByMusic, added, restored, unchangedCount, passedOver } =
    await importFolder(data, { folder, ownerEmail: owner, as, onProgress: showProgress() }).finally(clearProgress)

  for (const name of passedOver) say(`Passed over "${name}".`)
  for (const name of restored) say(`Restored "${name}", whose copy was missing or damaged.`)
  for (const { label, durationMs, file, notices, ...place } of added) {
    say(`${label}  ${formatPosition(durationMs)}  ${file}`)
    for (const notice of [...notices, ...describePlace(place)]) say(`   Note: ${notice}`)
  }
  if (isTypeByMusic) say(CHOICES[type])
  const outcome = added.length > 0 ? `Added ${counted(added.length, 'version')} to` : 'Nothing is new in'
  const unchanged = unchangedCount > 0 ? ` ${counted(unchangedCount, 'file')} had been imported before.` : ''
  say(`${outcome} the ${type} "${title}" (id ${projectId}).${unchanged}`)
}

function * describePlace ({ offsetFrames, editFromMs, matchesNone }) {
  const seconds = Number((Math.abs(offsetFrames) / PLAYBACK_RATE).toFixed(3))
  if (offsetFrames) yield `Its music comes ${seconds} s ${offsetFrames > 0 ? 'later' : 'earlier'} than the first version's, and is lined up.`
  if (Number.isInteger(editFromMs)) yield `Is a different edit from ${formatPosition(editFromMs)}.`
  if (matchesNone) yield 'Matches no other version, so it is not lined up.'
}

/** A line per finished file and, on a terminal, a running percentage below them. */
function showProgress () {
  const progressByFile = new Map()
  let finished = 0
  return ({ file, fileCount, progress }) => {
    progressByFile.set(file, progress)
    clearProgress()
    if (progress === 1) say(`Read ${++finished} of ${fileCount}: ${file}`)
    const total = [...progressByFile.values()].reduce((sum, share) => sum + share)
    if (process.stdout.isTTY) process.stdout.write(`Importing… ${Math.floor(100 * total / fileCount)}%`)
  }
}

function clearProgress () {
  if (!process.stdout.isTTY) return
  process.stdout.clearLine(0)
  process.stdout.cursorTo(0)
}
