import { createHmac } from 'node:crypto'
import { linkState } from '../../rules/link.js'
import { privateCookie } from '../http/cookies.js'
import { addressOf } from '../http/limits.js'
import { publicOrigin } from '../http/origin.js'
import { notFound, Refusal } from '../http/refusal.js'
import { guestPath } from '../links/paths.js'
import { findLinkByToken } from '../links/queries.js'
import { guestName } from './schemas.js'
import { songInScope, versionInScope } from './scope.js'

const NAME_COOKIE = 'guest-name'
const PASS_COOKIE = 'guest-pass'

const NOT_ALLOWED = {
  canComment: 'This link does not allow comments.',
  canApprove: 'This link does not allow approval.',
  canDownload: 'This link does not allow downloads.'
}

export const locked = fields => new Refusal(401, 'This link needs its password.', { code: 'locked', fields })

/** Browsers name the page that a form was posted from. Other clients hold no guest's cookies. */
export async function refuseOtherSites (request) {
  const { origin } = request.headers
  if (request.method === 'GET' || origin === undefined) return
  const isOwn = origin === publicOrigin(request) || URL.parse(origin)?.host === request.host
  if (!isOwn) throw new Refusal(403, 'This form was sent from another site.')
}

/** A guest's cookies go back to that one link only, and end with the browser's session. */
function setCookie (request, reply, name, value) {
  reply.setCookie(name, value, privateCookie(request, guestPath(request.link.token)))
}

export const givePass = (request, reply) => setCookie(request, reply, PASS_COOKIE, reply.signCookie(request.link.id))

function hasPass (request) {
  const { valid, value } = request.unsignCookie(request.cookies[PASS_COOKIE] ?? '')
  return valid && value === request.link.id
}

export const rememberName = (request, reply, name) => setCookie(request, reply, NAME_COOKIE, name)

export const knownName = request => guestName.safeParse(request.cookies[NAME_COOKIE]).data ?? null

/** Tells visitors apart without storing their address, and differs from link to link. */
export function visitorOf (request) {
  const traits = [request.link.id, addressOf(request), request.headers['user-agent']]
  return createHmac('sha256', request.server.signingKey).update(JSON.stringify(traits)).digest('base64url')
}

/**
 * The one check on every guest route. It sets `request.link`, and `request.song` and `request.version`
 * where the address names them. A route's config may name the permission that it `needs`.
 */
export async function admit (request) {
  const { data } = request.server
  const { token, songId, versionId } = request.params
  const { needs, isGate } = request.routeOptions.config

  const link = findLinkByToken(data, token)
  if (!link || linkState(link) !== 'active') {
    throw notFound('This link does not work. It may have expired or been revoked, so ask for a new one.')
  }
  request.link = link
  if (link.passwordHash && !isGate && !hasPass(request)) throw locked()
  if (needs && !link[needs]) throw new Refusal(403, NOT_ALLOWED[needs])

  if (versionId !== undefined) Object.assign(request, versionInScope(data, link, versionId))
  if (songId !== undefined) request.song = songInScope(data, link, songId)
}
