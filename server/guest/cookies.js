import { createHmac } from 'node:crypto'
import { randomSecret } from '../accounts/index.js'
import { privateCookie } from '../http/cookies.js'
import { addressOf } from '../http/limits.js'
import { guestPath } from '../links/paths.js'
import { guestName } from './schemas.js'

const NAME_COOKIE = 'guest-name'
const PASS_COOKIE = 'guest-pass'
const VISITOR_COOKIE = 'guest-visitor'
const NAME_SECONDS = 90 * 24 * 60 * 60

/** A guest's cookies go back to that one link only. Without `maxAge` they end with the browser's session. */
function setCookie (request, reply, name, value, maxAge) {
  reply.setCookie(name, value, { ...privateCookie(request, guestPath(request.link.token)), maxAge })
}

export const givePass = (request, reply) => setCookie(request, reply, PASS_COOKIE, reply.signCookie(request.link.id))

export function hasPass (request) {
  const { valid, value } = request.unsignCookie(request.cookies[PASS_COOKIE] ?? '')
  return valid && value === request.link.id
}

export const rememberName = (request, reply) => setCookie(request, reply, NAME_COOKIE, request.body.name, NAME_SECONDS)

export const knownName = request => guestName.safeParse(request.cookies[NAME_COOKIE]).data ?? null

/** Gives a browser that has none a random mark, which counts from this request on. */
export function markVisitor (request, reply) {
  if (request.cookies[VISITOR_COOKIE]) return
  request.cookies[VISITOR_COOKIE] = randomSecret()
  setCookie(request, reply, VISITOR_COOKIE, request.cookies[VISITOR_COOKIE])
}

/** Tells visitors apart by their mark. A client that sends none, such as a download manager, goes by its address and make. */
export function visitorOf (request) {
  const traits = request.cookies[VISITOR_COOKIE] ?? [addressOf(request), request.headers['user-agent']]
  return createHmac('sha256', request.server.signingKey).update(JSON.stringify([request.link.id, traits])).digest('base64url')
}
