import { readFileSync } from 'node:fs'
import path from 'node:path'

import { execa } from 'execa'

export const ROOT = path.join(import.meta.dirname, '../..')

export const read = file => readFileSync(path.resolve(ROOT, file), 'utf8')

/** Runs one of the project's own tools. */
export const run = execa({ cwd: ROOT, preferLocal: true })
