import { randomBytes } from 'node:crypto'
import { appendFileSync, statSync, truncateSync } from 'node:fs'
import { inDataDir } from './paths.js'

// Even reading needs small writes: a sign-in, a link's events, SQLite's own index. So the data folder holds a file of
// spare room, which is given up a little at a time, to the database alone, once the disk is full.

export const DISK_FULL = "The server's disk is full."

// Twice what SQLite's log grows to before it is reused.
export const RESERVE_BYTES = 8 * 2 ** 20
const STEP_BYTES = 2 ** 16
const FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE']
const FULL_IN_FFMPEG = /No space left on device|Dis[ck] quota exceeded/

/** Whether an error of Node's, SQLite's or ffmpeg's, or its cause, is a full disk. */
export function isDiskFull (error) {
  return Boolean(error) && (FULL_CODES.includes(error.code) || FULL_IN_FFMPEG.test(error.stderr) || isDiskFull(error.cause))
}

const reservePath = data => inDataDir(data, 'reserve')

const reservedBytes = data => statSync(reservePath(data), { throwIfNoEntry: false })?.size ?? 0

/** Sets the spare room aside, or as much of it as there is. */
export function fillReserve (data) {
  const lacking = RESERVE_BYTES - reservedBytes(data)
  try {
    // Random, since a file system may compress.
    if (lacking > 0) appendFileSync(reservePath(data), randomBytes(lacking))
  } catch (error) {
    if (!isDiskFull(error)) throw error
  }
}

/** Runs synchronous work, and again with more of the spare room for as long as it fails on a full disk. */
export function withReserve (data, work) {
  for (let step = STEP_BYTES; ; step *= 2) {
    try {
      return work()
    } catch (error) {
      if (!isDiskFull(error) || reservedBytes(data) === 0) throw error
      truncateSync(reservePath(data), Math.max(0, reservedBytes(data) - step))
    }
  }
}
