import { mkdir, rm } from 'node:fs/promises'
import { eq } from 'drizzle-orm'
import { transact } from '../database/index.js'
import { fillReserve, isDiskFull } from './full-disk.js'
import { inDataDir } from './paths.js'
import { looseFolders } from './tables.js'

// Files cannot join a transaction. So a folder is listed as loose before it is written and after
// its row is deleted, and whatever a killed process leaves on the list is swept by the next one.

const heldByThisProcess = new Set()

export function markLoose (data, folder) {
  transact(data, () => data.db.insert(looseFolders).values({ path: folder, processId: process.pid }).onConflictDoNothing().run())
  heldByThisProcess.add(folder)
}

/** Makes a folder that is removed again unless it is kept. Returns its absolute path. */
export async function createLoose (data, folder) {
  markLoose(data, folder)
  const absolute = inDataDir(data, folder)
  await mkdir(absolute, { recursive: true })
  return absolute
}

/** Call this in the transaction that writes the folder's own row. */
export function keep (data, folder) {
  // A process in another container cannot see this one's id, and takes its folders for abandoned.
  if (!unlist(data, folder)) throw new Error('Another process removed the new files. Run commands in the container of the backend.')
}

const unlist = (data, folder) => data.db.delete(looseFolders).where(eq(looseFolders.path, folder)).run().changes > 0

export const removeFolder = (data, folder) => rm(inDataDir(data, folder), { recursive: true, force: true, maxRetries: 5 })

/** Removes the folder if it is still loose. */
export async function discardUnlessKept (data, folder) {
  const isLoose = data.db.select().from(looseFolders).where(eq(looseFolders.path, folder)).get()
  if (isLoose) {
    await removeFolder(data, folder)
    transact(data, () => unlist(data, folder))
  }
  heldByThisProcess.delete(folder)
}

/**
 * Runs `deleteRows` as a transaction, and removes the folders that those rows accounted for.
 * If the disk is too full even for that transaction, the folders go first.
 */
export async function deleteWithFolders (data, folders, deleteRows) {
  const commit = () => transact(data, () => {
    deleteRows()
    for (const folder of folders) markLoose(data, folder)
  })
  try {
    commit()
  } catch (error) {
    if (!isDiskFull(error)) throw error
    for (const folder of folders) await removeFolder(data, folder)
    commit()
  }
  for (const folder of folders) await discardUnlessKept(data, folder)
  fillReserve(data)
}

export async function sweepAbandoned (data) {
  for (const row of data.db.select().from(looseFolders).all()) {
    if (isAbandoned(row)) await discardUnlessKept(data, row.path)
  }
}

function isAbandoned ({ path, processId }) {
  // In a container, a restarted backend gets the id of the killed one.
  if (processId === process.pid) return !heldByThisProcess.has(path)
  try {
    process.kill(processId, 0)
    return false
  } catch (error) {
    return error.code === 'ESRCH'
  }
}
