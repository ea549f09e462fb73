import { randomUUID } from 'node:crypto'
import { formatPosition } from '../../rules/time.js'
import { hashSecret } from '../accounts/index.js'
import { getVersion, setVerdict } from '../catalog/index.js'
import { createComment } from '../comments/index.js'
import { transact } from '../database/index.js'
import { invalidField } from '../http/refusal.js'
import { recordEvent, recordOncePerVisit } from '../links/events.js'
import { knownName, visitorOf } from './cookies.js'
import { parsePosition } from './schemas.js'

function eventOf (request, kind) {
  return {
    kind,
    linkId: request.link.id,
    projectId: request.link.projectId,
    songId: request.song?.id,
    versionId: request.version?.id,
    visitorId: visitorOf(request),
    viewerLabel: request.body?.name ?? knownName(request)
  }
}

/** Records that an admitted request read what it names. The guest is served even if that cannot be written, as on a full disk. */
export function record (request, kind) {
  try {
    recordOncePerVisit(request.server.data, eventOf(request, kind))
  } catch (error) {
    request.log.error({ err: error }, "a link's event was not recorded")
  }
}

export function approve (request) {
  const { data } = request.server
  transact(data, () => {
    const save = request.version.verdict === 'approved' ? recordOncePerVisit : recordEvent
    setVerdict(data, request.version.id, 'approved')
    save(data, eventOf(request, 'approved'))
  })
}

function readStamp (data, song, { versionId, time }) {
  if (!versionId) {
    if (time) throw invalidField('versionId', 'Choose the version that the time is in.')
    return { versionId: null, timestampMs: null }
  }

  const version = getVersion(data, versionId)
  if (version.songId !== song.id) throw invalidField('versionId', 'Choose a version of this song.')
  const timestampMs = parsePosition(time)
  if (timestampMs > version.durationMs) {
    throw invalidField('time', `Version ${version.label} ends at ${formatPosition(version.durationMs)}.`)
  }
  return { versionId, timestampMs }
}

export function comment (request) {
  const { data } = request.server
  const { name, body, formId = randomUUID() } = request.body
  const stamp = readStamp(data, request.song, request.body)
  // The words are part of it, because going back and writing another comment reuses the form.
  const clientId = hashSecret(JSON.stringify([request.link.id, formId, name, body, stamp]))

  transact(data, () => {
    const { id } = createComment(data, { ...stamp, clientId, songId: request.song.id, guestName: name, body })
    recordEvent(data, { ...eventOf(request, 'commented'), id, versionId: stamp.versionId })
  })
}
