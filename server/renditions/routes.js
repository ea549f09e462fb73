import path from 'node:path'
import { z } from 'zod'
import { PLAYBACK_RATE, profileName, RENDITION_STATES, URGENCY } from '../../rules/media.js'
import { requireVersion } from '../catalog/access.js'
import { notFound, Refusal } from '../http/refusal.js'
import { idParams } from '../http/schemas.js'
import { hasOriginal, originalPath } from '../storage/paths.js'
import { explainLoss } from './failures.js'
import { countSegments, usualBytes } from './formats.js'
import { createPreparer } from './preparer.js'
import { findRendition, isReadyOrQueued, requestRendition } from './queries.js'
import { segmentPath } from './segment-files.js'

const renditionRequest = z.object({
  profile: profileName,
  wholeSong: z.boolean().optional().describe("Reserves the profile for all of the song's versions, or for none"),
  atMs: z.number().optional().describe("Where the listener is, in this version's own time. That part is made first")
})

const audioQuery = z.object({
  profile: profileName.optional(),
  segment: z.string().regex(/^\d+$/, 'A segment is a whole number, from 0.').optional(),
  urgency: z.enum(Object.values(URGENCY).map(String), 'An urgency is 0, 1, 2 or 3.').optional()
    .describe('0, the default: the listener is waiting. 1: the sound will stop without it. 2: a switch would need it. 3: a prefetch')
}).refine(query => query.profile || !query.segment, { path: ['profile'], error: 'A segment needs a profile.' })

const renditionShape = z.object({
  versionId: z.string(),
  profile: profileName,
  state: z.enum(RENDITION_STATES),
  message: z.string().nullable().describe('The cause, if it has `failed`'),
  url: z.string().nullable(),
  bytes: z.int().nullable().describe('An estimate while it is `preparing`'),
  progress: z.number().describe('From 0 to 1'),
  segments: z.object({ count: z.int(), frames: z.int(), marginFrames: z.int() }).nullable()
    .describe('Each decodes to stereo at 48 kHz: a margin, `frames` frames (fewer in the last), and a margin')
}).meta({ title: 'Rendition' })

function present (version, rendition) {
  const { versionId, profile, state, progress, failureMessage, segmentFrames, marginFrames } = rendition
  const always = { versionId, profile, state, progress, message: failureMessage }
  if (!isReadyOrQueued(rendition)) return { ...always, url: null, bytes: null, segments: null }
  return {
    ...always,
    url: `/versions/${versionId}/audio?profile=${profile}`,
    bytes: state === 'ready' ? rendition.bytes : usualBytes(version, rendition),
    segments: { count: countSegments(version, rendition), frames: segmentFrames, marginFrames }
  }
}

/** The segment that is heard at a time, or else the nearest. */
function segmentAt (version, { segmentFrames }, ms) {
  const frame = Math.min(Math.max(ms * PLAYBACK_RATE / 1000, 0), version.frames - 1)
  return Math.floor(frame / segmentFrames)
}

/** Keeps the `no-store` that every answer starts with, so that no mix stays on a device. */
function sendAudio (reply, file) {
  return reply.sendFile(path.basename(file), path.dirname(file), { cacheControl: false })
}

export async function renditionRoutes (app) {
  const { data } = app
  const preparer = createPreparer(data, app.log)
  app.addHook('onListen', async () => preparer.resume())
  app.addHook('preClose', preparer.stop)

  app.post('/versions/:id/renditions', {
    schema: {
      summary: 'Ask for a rendition',
      description: 'It can be played while it is `preparing`. Repeating the request reports progress. ' +
        'After it has reported `failed` or `failed_quota`, the next one tries again.',
      params: idParams,
      body: renditionRequest,
      response: { 200: renditionShape }
    }
  }, async request => {
    const { profile, wholeSong, atMs } = request.body
    const version = requireVersion(data, request.userId, request.params.id)
    const rendition = requestRendition(data, version, profile, { wholeSong })
    if (isReadyOrQueued(rendition)) {
      const index = atMs === undefined ? undefined : segmentAt(version, rendition, atMs)
      preparer.begin({ rendition, version }, { requester: request.userId, index })
    }
    return present(version, rendition)
  })

  app.get('/versions/:id/audio', {
    schema: {
      summary: "A version's audio",
      description: 'One segment of a rendition that is `preparing` or `ready` or, without `segment`, the file as delivered. ' +
        'The answer waits until the segment is made, and its `Prepared-In-Ms` header says for how long. Ranges are supported.',
      params: idParams,
      querystring: audioQuery
    }
  }, async (request, reply) => {
    const version = requireVersion(data, request.userId, request.params.id)
    const { profile, segment, urgency = URGENCY.waiting } = request.query
    if (!segment) {
      if (!hasOriginal(data, version)) throw notFound(explainLoss(version))
      return sendAudio(reply, originalPath(data, version))
    }

    const rendition = findRendition(data, version.id, profile)
    if (rendition?.failureMessage) throw new Refusal(409, rendition.failureMessage, { code: 'preparing_failed' })
    if (!isReadyOrQueued(rendition)) throw new Refusal(409, `The ${profile} profile of this version is not prepared.`)
    const index = Number(segment)
    if (index >= countSegments(version, rendition)) throw notFound('This version has no such segment.')

    const claim = { requester: request.userId, urgency: Number(urgency), isWanted: () => !request.socket.destroyed }
    const waitedMs = await preparer.awaitSegment({ rendition, version }, index, claim)
    return sendAudio(reply.header('prepared-in-ms', Math.ceil(waitedMs)), segmentPath(data, rendition, index))
  })
}
