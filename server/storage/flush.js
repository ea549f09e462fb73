import { open } from 'node:fs/promises'

/** Waits until a file that another process wrote is on the disk. */
export async function flushFile (file) {
  const handle = await open(file, 'r+')
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}
