import { mkdir, rm } from 'node:fs/promises'
import { eq } from 'drizzle-orm'
import { inDataDir } from './paths.js'
import { looseFolders } from './tables.js'

// Files cannot join a transaction. So a folder is listed as loose before it is written and after
// its row is deleted, and whatever a killed process leaves on the list is swept by the next one.

const heldByThisProcess = new Set()

export function markLoose (store, folder) {
  store.db.insert(looseFolders).values({ path: folder, processId: process.pid }).onConflictDoNothing().run()
  heldByThisProcess.add(folder)
}

/** Makes a folder that is removed again unless it is kept. Returns its absolute path. */
export async function createLoose (store, folder) {
  markLoose(store, folder)
  const absolute = inDataDir(store, folder)
  await mkdir(absolute, { recursive: true })
  return absolute
}

/** Call this in the transaction that writes the folder's own row. */
export function keep (store, folder) {
  // A process in another container cannot see this one's id, and takes its folders for abandoned.
  if (!unlist(store, folder)) throw new Error('Another process removed the new files. Run commands in the container of the backend.')
}

const unlist = (store, folder) => store.db.delete(looseFolders).where(eq(looseFolders.path, folder)).run().changes > 0

/** Removes the folder if it is still loose. */
export async function discardUnlessKept (store, folder) {
  const isLoose = store.db.select().from(looseFolders).where(eq(looseFolders.path, folder)).get()
  if (isLoose) {
    await rm(inDataDir(store, folder), { recursive: true, force: true, maxRetries: 5 })
    unlist(store, folder)
  }
  heldByThisProcess.delete(folder)
}

export async function sweepAbandoned (store) {
  for (const row of store.db.select().from(looseFolders).all()) {
    if (isAbandoned(row)) await discardUnlessKept(store, row.path)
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
