import { open } from 'node:fs/promises'

/** Waits until a file that another process wrote is on the disk, and returns its details. */
export async function flushFile (file) {
  const handle = await open(file, 'r+')
  try {
    await handle.sync()
    return await handle.stat()
  } finally {
    await handle.close()
  }
}
