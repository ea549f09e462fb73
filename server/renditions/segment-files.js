import { existsSync, readdirSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { crc32 } from 'node:zlib'
import { and, eq } from 'drizzle-orm'
import { inDataDir, versionFolder } from '../storage/paths.js'
import { countSegments } from './formats.js'
import { segments } from './tables.js'

export const renditionFolder = ({ versionId, profile, folder }) => path.join(versionFolder(versionId), folder ?? profile)

const segmentName = ({ extension }, index) => `${index}.${extension}`

export const segmentPath = (data, rendition, index) => inDataDir(data, renditionFolder(rendition), segmentName(rendition, index))

/** The indexes of the segments that have no row or no file. */
export function findMissing (data, { rendition, version }) {
  const folder = inDataDir(data, renditionFolder(rendition))
  const files = new Set(existsSync(folder) ? readdirSync(folder) : [])
  const missing = new Set(Array(countSegments(version, rendition)).keys())
  for (const { index } of data.db.select({ index: segments.index }).from(segments).where(eq(segments.renditionId, rendition.id)).all()) {
    if (files.has(segmentName(rendition, index))) missing.delete(index)
  }
  return missing
}

/** Whether a segment's file is as it was written. */
export async function isIntact (data, rendition, index) {
  const row = data.db.select().from(segments).where(and(eq(segments.renditionId, rendition.id), eq(segments.index, index))).get()
  const audio = row && await readFile(segmentPath(data, rendition, index)).catch(() => null)
  return Boolean(audio) && crc32(audio) === row.checksum
}

/** Puts segments, given as `{ index, audio }`, on the disk, and returns their rows. */
export async function writeSegments (data, rendition, made) {
  // Not its parent too, which would bring back the folder of a version that has just been deleted.
  await mkdir(inDataDir(data, renditionFolder(rendition))).catch(error => { if (error.code !== 'EEXIST') throw error })
  const writes = made.map(({ index, audio }) => writeFile(segmentPath(data, rendition, index), audio, { flush: true }))
  // After a failure the folder is removed, so no write may be left under way.
  await Promise.allSettled(writes)
  await Promise.all(writes)
  return made.map(({ index, audio }) => ({ renditionId: rendition.id, index, bytes: audio.length, checksum: crc32(audio) }))
}
