import path from 'node:path'
import { z } from 'zod'
import { profileName, RENDITION_STATES } from '../../rules/media.js'
import { requireVersion } from '../catalog/access.js'
import { notFound, Refusal } from '../http/refusal.js'
import { idParams } from '../http/schemas.js'
import { originalPath, versionDir } from '../storage/paths.js'
import { countSegments, segmentName } from './formats.js'
import { createPreparer } from './preparer.js'
import { findRendition, requestRendition } from './queries.js'

const audioQuery = z
  .object({ profile: profileName.optional(), segment: z.string().regex(/^\d+$/, 'A segment is a whole number, from 0.').optional() })
  .refine(query => query.profile || !query.segment, { path: ['profile'], error: 'A segment needs a profile.' })

const renditionShape = z.object({
  versionId: z.string(),
  profile: profileName,
  state: z.enum(RENDITION_STATES),
  url: z.string().nullable(),
  bytes: z.int().nullable(),
  progress: z.number().describe('From 0 to 1'),
  segments: z.object({ count: z.int(), frames: z.int(), marginFrames: z.int() }).nullable()
    .describe('Each decodes to stereo at 48 kHz: a margin, `frames` frames (fewer in the last), and a margin')
}).meta({ title: 'Rendition' })

function present (version, rendition) {
  const { versionId, profile, state, progress, bytes, segmentFrames, marginFrames } = rendition
  if (state !== 'ready') return { versionId, profile, state, progress, url: null, bytes: null, segments: null }
  const segments = { count: countSegments(version, rendition), frames: segmentFrames, marginFrames }
  return { versionId, profile, state, progress, url: `/versions/${versionId}/audio?profile=${profile}`, bytes, segments }
}

/** Keeps the `no-store` that every answer starts with, so that no mix stays on a device. */
function sendAudio (reply, file) {
  return reply.sendFile(path.basename(file), path.dirname(file), { cacheControl: false })
}

export async function renditionRoutes (app) {
  const { data } = app
  const preparer = createPreparer(data, app.log)
  app.addHook('onListen', async () => preparer.wake())
  app.addHook('onClose', () => preparer.stop())

  app.post('/versions/:id/renditions', {
    schema: {
      summary: 'Ask for a rendition',
      description: 'Repeating it reports progress. After it has reported `failed` or `failed_quota`, the next one tries again.',
      params: idParams,
      body: z.object({ profile: profileName }),
      response: { 200: renditionShape }
    }
  }, async request => {
    const version = requireVersion(data, request.userId, request.params.id)
    const rendition = requestRendition(data, version, request.body.profile)
    if (rendition.state === 'preparing') preparer.wake(version.songId)
    return present(version, rendition)
  })

  app.get('/versions/:id/audio', {
    schema: {
      summary: "A version's audio",
      description: 'One segment of a ready rendition or, without `segment`, the file as delivered. Ranges are supported.',
      params: idParams,
      querystring: audioQuery
    }
  }, async (request, reply) => {
    const version = requireVersion(data, request.userId, request.params.id)
    const { profile, segment } = request.query
    if (!segment) return sendAudio(reply, originalPath(data, version))

    const rendition = findRendition(data, version.id, profile)
    if (rendition?.state !== 'ready') throw new Refusal(409, `The ${profile} profile of this version is not prepared.`)
    const index = Number(segment)
    if (index >= countSegments(version, rendition)) throw notFound('This version has no such segment.')
    return sendAudio(reply, path.join(versionDir(data, version.id), rendition.folder, segmentName(rendition, index)))
  })
}
