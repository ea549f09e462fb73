import os from 'node:os'
import { announceProject } from '../catalog/changes.js'
import { readSongs } from '../catalog/queries.js'
import { closeData, openData, transact } from '../database/index.js'
import { lineUpSong, savePlaces, withMatcher } from '../line-up/index.js'
import { hasOriginal } from '../storage/paths.js'
import { listProjectsBehind } from './catch-up.js'
import { remeasureIfMisread } from './remeasure.js'
import { arrangeSongs } from './stored-project.js'

// Gives stored projects what an import gives new ones: titles without track numbers, and offsets.
// Each song is saved by itself, so a run that is stopped or fails goes on at the next start.

os.setPriority(os.constants.priority.PRIORITY_LOW)
const data = openData({ dataDir: process.argv[2] })
const projects = listProjectsBehind(data)

const save = (project, countChanges) => transact(data, () => countChanges() > 0 && announceProject(data, project.id))

const report = subject => error => {
  console.error(`${subject}: ${error.message}`)
  process.exitCode = 1
}

for (const project of projects) save(project, () => arrangeSongs(data, project))

for (const project of projects) {
  for (const song of readSongs(data, project.id)) {
    const behind = song.versions.filter(version => version.offsetFrames === null && hasOriginal(data, version))
    for (const version of behind) await remeasureIfMisread(data, version).catch(report(`Version ${version.id}`))
    await withMatcher(data, matcher => lineUpSong(data, matcher, song.versions))
      .then(places => save(project, () => savePlaces(data, places)))
      .catch(report(`Song ${song.id}`))
  }
}
closeData(data)
