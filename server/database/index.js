import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs'
import path from 'node:path'
import Database from 'better-sqlite3'
import { drizzle } from 'drizzle-orm/better-sqlite3'
import { migrate } from 'drizzle-orm/better-sqlite3/migrator'
import { fillReserve, withReserve } from '../storage/full-disk.js'

export const DATABASE_FILE = 'mix-review.sqlite'
export const PRIVATE_FILE = 0o600
const PRIVATE_FOLDER = 0o700
const migrationsFolder = path.join(import.meta.dirname, 'migrations')

/** Opens a SQLite file, or ':memory:', and brings its tables up to date. */
function openDatabase (file) {
  const client = new Database(file)
  try {
    return setUp(client)
  } catch (error) {
    client.close()
    throw error
  }
}

function setUp (client) {
  client.pragma('journal_mode = WAL')
  // A commit is on the disk before it is acknowledged.
  client.pragma('synchronous = FULL')
  client.pragma('secure_delete = ON')

  // A migration may rebuild a table, and dropping the old one must not cascade.
  const db = drizzle({ client, casing: 'snake_case' })
  client.pragma('foreign_keys = OFF')
  migrate(db, { migrationsFolder })
  client.pragma('foreign_keys = ON')
  return db
}

/**
 * The data is all that the backend keeps: the database, and the folder that holds the audio.
 * With `inMemory`, only the audio and the signing key go to the folder.
 */
export function openData ({ dataDir, inMemory = false }) {
  mkdirSync(dataDir, { recursive: true, mode: PRIVATE_FOLDER })
  if (inMemory) return { db: openDatabase(':memory:'), dataDir }

  // SQLite gives its journal the mode of the database file.
  const file = path.join(dataDir, DATABASE_FILE)
  if (!existsSync(file)) closeSync(openSync(file, 'a', PRIVATE_FILE))
  const data = { db: withReserve({ dataDir }, () => openDatabase(file)), dataDir }
  fillReserve(data)
  return data
}

export function closeData (data) {
  data.db.$client.close()
  // SQLite has removed its log, whose room may have come from the reserve.
  if (existsSync(path.join(data.dataDir, DATABASE_FILE))) fillReserve(data)
}

/**
 * Runs synchronous work as one transaction; calls may nest. It takes the write lock at
 * the start, so that what it reads cannot be changed by another process before it writes.
 * On a full disk the work may be rolled back and run again.
 */
export function transact (data, work) {
  const attempt = () => data.db.transaction(() => work(), { behavior: 'immediate' })
  return data.db.$client.inTransaction ? attempt() : withReserve(data, attempt)
}
