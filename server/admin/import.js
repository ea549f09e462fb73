import { formatPosition } from '../../rules/time.js'
import { counted } from '../../rules/words.js'
import { importFolder } from '../importer/index.js'
import { say } from './output.js'

export async function importMixes (data, folder, { owner }) {
  const { projectId, title, type, added, unchangedCount, passedOver } =
    await importFolder(data, { folder, ownerEmail: owner, onProgress: showProgress() }).finally(clearProgress)

  for (const name of passedOver) say(`Passed over "${name}".`)
  for (const { label, durationMs, file, notices } of added) {
    say(`${label}  ${formatPosition(durationMs)}  ${file}`)
    for (const notice of notices) say(`   Note: ${notice}`)
  }
  const outcome = added.length > 0 ? `Added ${counted(added.length, 'version')} to` : 'Nothing is new in'
  const unchanged = unchangedCount > 0 ? ` ${counted(unchangedCount, 'file')} had been imported before.` : ''
  say(`${outcome} the ${type} "${title}" (id ${projectId}).${unchanged}`)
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
