import { eq } from 'drizzle-orm'
import { newAccount, newPassword, normalizeEmail } from '../../rules/account.js'
import { transact } from '../database/index.js'
import { notFound, parseOrRefuse, Refusal } from '../http/refusal.js'
import { hashPassword, verifyPassword } from './secrets.js'
import { endAllSignIns } from './sign-ins.js'
import { users } from './tables.js'

export function findUser (data, userId) {
  return data.db.select().from(users).where(eq(users.id, userId)).get() ?? null
}

export function findUserByEmail (data, email) {
  return data.db.select().from(users).where(eq(users.email, normalizeEmail(email))).get() ?? null
}

export function requireUserByEmail (data, email) {
  const user = findUserByEmail(data, email)
  if (!user) throw notFound(`No user has the email ${email}.`)
  return user
}

export async function addUser (data, fields) {
  const { email, displayName, password } = parseOrRefuse(newAccount, fields)
  const passwordHash = await hashPassword(password)
  const user = transact(data, () => data.db.insert(users).values({ email, displayName, passwordHash }).onConflictDoNothing().returning().get())
  if (!user) throw new Refusal(409, `A user with the email ${email} already exists.`)
  return user
}

/** Sets a new password, and signs the user out everywhere. */
export async function resetPassword (data, { email, password }) {
  const { id } = requireUserByEmail(data, email)
  const passwordHash = await hashPassword(parseOrRefuse(newPassword, password))
  transact(data, () => {
    data.db.update(users).set({ passwordHash }).where(eq(users.id, id)).run()
    endAllSignIns(data, id)
  })
}

/** The user with these credentials, or null. An unknown email costs the same work as a wrong password. */
export async function checkCredentials (data, { email, password }) {
  const user = findUserByEmail(data, email)
  if (!user) {
    await hashPassword(password)
    return null
  }
  const matches = await verifyPassword(user.passwordHash, password)
  const wasResetMeanwhile = findUser(data, user.id).passwordHash !== user.passwordHash
  return matches && !wasResetMeanwhile ? user : null
}
