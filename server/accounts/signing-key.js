import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { PRIVATE_FILE } from '../database/index.js'
import { randomSecret } from './secrets.js'

/** Reads the data folder's signing key, and makes it on the first run. */
export function loadSigningKey ({ dataDir }) {
  const file = path.join(dataDir, 'signing.key')
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`
    writeFileSync(draft, randomSecret(), { mode: PRIVATE_FILE, flush: true })
    renameSync(draft, file)
  }
  return readFileSync(file, 'utf8')
}
