import dayjs from 'dayjs'
import { eq, lte } from 'drizzle-orm'
import { now } from '../database/columns.js'
import { transact } from '../database/index.js'
import { hashSecret, randomSecret } from './secrets.js'
import { signInCodes } from './tables.js'

const CODE_MINUTES = 2

/** A one-time code for a user, of use only to the app that knows the verifier behind `challenge`. */
export function issueCode (data, { userId, challenge }) {
  const code = randomSecret()
  const expiresAt = dayjs().add(CODE_MINUTES, 'minute').toISOString()
  transact(data, () => {
    data.db.delete(signInCodes).where(lte(signInCodes.expiresAt, now())).run()
    data.db.insert(signInCodes).values({ hash: hashSecret(code), userId, challenge, expiresAt }).run()
  })
  return code
}

/** Spends a code, also when the verifier is wrong. Returns its user's id, or null. */
export function redeemCode (data, { code, verifier }) {
  const spent = transact(data, () => data.db.delete(signInCodes).where(eq(signInCodes.hash, hashSecret(code))).returning().get())
  const isValid = spent && spent.expiresAt > now() && spent.challenge === hashSecret(verifier)
  return isValid ? spent.userId : null
}
