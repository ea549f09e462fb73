import { readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { eq } from 'drizzle-orm'
import { measure } from '../audio/measure.js'
import { probe } from '../audio/probe.js'
import { versions } from '../catalog/tables.js'
import { transact } from '../database/index.js'
import { originalPath, versionDir } from '../storage/paths.js'

/** Release 0.1 read a file that needs another decoder as noise. Its waveform, and the copy that guests hear, came from that. */
export async function remeasureIfMisread (data, version) {
  const original = originalPath(data, version)
  const source = await probe(original)
  if (!source.decoder) return

  const measured = await measure(source, () => {})
  transact(data, () => data.db.update(versions).set(measured).where(eq(versions.id, version.id)).run())
  for (const entry of await readdir(versionDir(data, version.id), { withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name)
    if (entry.isFile() && file !== original) await rm(file)
  }
}
