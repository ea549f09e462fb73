import { linkState } from '../../rules/link.js'
import { verifyPassword } from '../accounts/index.js'
import { publicOrigin } from '../http/origin.js'
import { notFound, Refusal } from '../http/refusal.js'
import { findLinkByToken } from '../links/queries.js'
import { hasPass } from './cookies.js'
import { songInScope, versionInScope } from './scope.js'

const NOT_ALLOWED = {
  canComment: 'This link does not allow comments.',
  canApprove: 'This link does not allow approval.',
  canDownload: 'This link does not allow downloads.'
}

export const locked = fields => new Refusal(401, 'This was not sent, because the link needs its password.', { code: 'locked', fields })

/** Browsers name the page that a form was posted from. Other clients hold no guest's cookies. */
export async function refuseOtherSites (request) {
  const { origin } = request.headers
  if (request.method === 'GET' || origin === undefined) return
  const isOwn = origin === publicOrigin(request) || URL.parse(origin)?.host === request.host
  if (!isOwn) throw new Refusal(403, 'This form was sent from another site.')
}

/** Spaces around a password do not count. Links made by 0.1 were hashed with theirs, most often one at the end. */
export async function isPasswordOf (link, typed) {
  for (const password of new Set([typed.trim(), typed, `${typed.trim()} `])) {
    if (await verifyPassword(link.passwordHash, password)) return true
  }
  return false
}

export const guestRoute = (config, schema) => ({ exposeHeadRoute: false, config: { public: true, ...config }, schema })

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
