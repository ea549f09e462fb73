import dayjs from 'dayjs'
import { and, eq, gt, lte, notInArray } from 'drizzle-orm'
import { now } from '../database/columns.js'
import { transact } from '../database/index.js'
import { publishAccessChange } from '../realtime/events.js'
import { isDiskFull } from '../storage/full-disk.js'
import { hashSecret, randomSecret } from './secrets.js'
import { refreshTokens, signInCodes, signIns } from './tables.js'

export const REFRESH_TOKEN_DAYS = 90

/** @typedef {{ signInId: string, userId: string, refreshToken: string }} Grant */

function grant (data, signIn, parentHash) {
  const refreshToken = randomSecret()
  const expiresAt = dayjs().add(REFRESH_TOKEN_DAYS, 'day').toISOString()
  data.db.insert(refreshTokens).values({ hash: hashSecret(refreshToken), signInId: signIn.id, parentHash, expiresAt }).run()
  return { signInId: signIn.id, userId: signIn.userId, refreshToken }
}

function findToken (data, refreshToken) {
  return data.db.select({ token: refreshTokens, signIn: signIns })
    .from(refreshTokens)
    .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
    .where(and(eq(refreshTokens.hash, hashSecret(refreshToken)), gt(refreshTokens.expiresAt, now())))
    .get()
}

function forgetExpired ({ db }) {
  db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now())).run()
  db.delete(signIns).where(notInArray(signIns.id, db.select({ id: refreshTokens.signInId }).from(refreshTokens))).run()
}

function end (data, signIn) {
  data.db.delete(signIns).where(eq(signIns.id, signIn.id)).run()
  publishAccessChange(data, signIn.userId)
}

/** @returns {Grant} */
export function beginSignIn (data, userId) {
  return transact(data, () => {
    forgetExpired(data)
    return grant(data, data.db.insert(signIns).values({ userId }).returning().get(), null)
  })
}

/** A reply may be lost, so a token works until one that was issued for it is used. */
const isCurrent = ({ token, signIn }) => [token.hash, token.parentHash].includes(signIn.lastUsedHash)

function rotate (data, refreshToken) {
  const found = findToken(data, refreshToken)
  if (!found) return null

  const { token, signIn } = found
  if (!isCurrent(found)) {
    end(data, signIn)
    return null
  }
  data.db.update(signIns).set({ lastUsedHash: token.hash }).where(eq(signIns.id, signIn.id)).run()
  return grant(data, signIn, token.hash)
}

/**
 * Trades a refresh token for a new one. A token that is no longer current must be a copy, and ends its sign-in.
 * While the disk is too full to store a new token, the current one stays in use.
 *
 * @returns {Grant | null}
 */
export function renewSignIn (data, refreshToken) {
  try {
    return transact(data, () => rotate(data, refreshToken))
  } catch (error) {
    if (!isDiskFull(error)) throw error
    const found = findToken(data, refreshToken)
    return found && isCurrent(found) ? { signInId: found.signIn.id, userId: found.signIn.userId, refreshToken } : null
  }
}

export function endSignIn (data, refreshToken) {
  transact(data, () => {
    const found = findToken(data, refreshToken)
    if (found) end(data, found.signIn)
  })
}

export function endAllSignIns (data, userId) {
  transact(data, () => {
    data.db.delete(signIns).where(eq(signIns.userId, userId)).run()
    data.db.delete(signInCodes).where(eq(signInCodes.userId, userId)).run()
    publishAccessChange(data, userId)
  })
}

export function isSignedIn (data, signInId) {
  return Boolean(data.db.select({ id: signIns.id }).from(signIns).where(eq(signIns.id, signInId)).get())
}
