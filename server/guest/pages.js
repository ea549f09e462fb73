import { randomUUID } from 'node:crypto'
import { versionOrLatest } from '../../rules/songs.js'
import { formatAgo, formatPosition, formatStamp } from '../../rules/time.js'
import { counted } from '../../rules/words.js'
import { describeFailure } from '../http/errors.js'
import { guestPath } from '../links/paths.js'
import { knownName } from './cookies.js'
import { readScope } from './scope.js'

export const templateHelpers = { counted, formatAgo, formatPosition, formatStamp, versionOrLatest }

/**
 * @param {object} place Where on the page the guest is; see `placeQuery`.
 * @param {object} [refused] A form that was just turned down: the id of its song or version, what was typed, and the errors.
 */
export function showSongs (request, reply, place, refused) {
  const { link } = request
  const blank = { values: { name: knownName(request) ?? '' }, errors: {} }

  return reply.viewAsync('songs', {
    ...readScope(request.server.data, link, place),
    place,
    base: guestPath(link.token),
    canComment: link.canComment,
    canApprove: link.canApprove,
    canDownload: link.canDownload,
    formId: randomUUID(),
    formFor: id => id === refused?.id ? refused : blank
  })
}

const typedText = body => Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => typeof value === 'string'))

/** Shows every failure as a page, which gives back whatever the guest had written. */
export function showFailure (error, request, reply) {
  const { statusCode, message, code, fields } = describeFailure(error, request)
  const { link, song, version } = request
  const values = typedText(request.body)
  reply.code(statusCode).header('cache-control', 'no-store').type('text/html; charset=utf-8')

  if (link && (code === 'locked' || request.routeOptions.config.isGate)) {
    const problem = request.method === 'GET' ? null : fields?.password ?? message
    return reply.viewAsync('gate', { base: guestPath(link.token), errors: { password: problem }, unsent: values.body })
  }
  if (song && fields && request.body) {
    return showSongs(request, reply, { versionId: version?.id }, { id: (version ?? song).id, values, errors: fields })
  }
  return reply.viewAsync('refusal', { message, unsent: values.body })
}
