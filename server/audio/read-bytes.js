import { open } from 'node:fs/promises'

/** Calls `work({ size, read, readLast })` on an open file. What `read(position, length)` finds past the end is zeros. */
export async function withBytes (file, work) {
  const handle = await open(file)
  try {
    const { size } = await handle.stat()
    const read = async (position, length) => (await handle.read(Buffer.alloc(length), 0, length, position)).buffer
    const readLast = length => read(Math.max(0, size - length), Math.min(size, length))
    return await work({ size, read, readLast })
  } finally {
    await handle.close()
  }
}
