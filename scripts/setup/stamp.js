import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { ROOT } from './run.js'

/** The files at or below a path, relative to the project's folder. */
export function filesIn (name) {
  const full = path.join(ROOT, name)
  if (!fs.statSync(full).isDirectory()) return [name]
  return fs.readdirSync(full).sort().flatMap(entry => filesIn(path.join(name, entry)))
}

/** Remembers in `file` which contents of `sources` something was made from. */
export function stamp (file, sources) {
  const hash = createHash('sha256')
  for (const name of sources.flatMap(filesIn)) hash.update(name).update(fs.readFileSync(path.join(ROOT, name)))
  const digest = hash.digest('hex')
  const full = path.join(ROOT, file)

  return {
    isCurrent: () => fs.existsSync(full) && fs.readFileSync(full, 'utf8') === digest,
    write: () => fs.writeFileSync(full, digest)
  }
}
