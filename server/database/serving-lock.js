import path from 'node:path'
import Database from 'better-sqlite3'
import { Refusal } from '../http/refusal.js'

/**
 * Makes sure that one process serves a data folder, since two would prepare the same audio.
 * The lock is SQLite's file lock, which the system frees even after a kill. Returns its release.
 */
export function lockForServing ({ dataDir }) {
  const lock = new Database(path.join(dataDir, 'serving.lock'), { timeout: 0 })
  try {
    lock.pragma('journal_mode = MEMORY')
    lock.exec('BEGIN EXCLUSIVE')
  } catch (error) {
    lock.close()
    if (error.code !== 'SQLITE_BUSY') throw error
    throw new Refusal(409, `Another backend is serving ${dataDir}. Stop it, or set DATA_DIR to another folder.`)
  }
  return () => lock.close()
}
