import { eq } from 'drizzle-orm'
import { newAccount, newPassword, normalizeEmail } from '../../rules/account.js'
import { transact } from '../database/index.js'
import { notFound, parseOrRefuse, Refusal } from '../http/refusal.js'
import { hashPassword, verifyPassword } from './secrets.js'
import { endAllSignIns } from './sign-ins.js'
import { users } from './tables.js'

export function findUser (store, userId) {
  return store.db.select().from(users).where(eq(users.id, userId)).get() ?? null
}

export function findUserByEmail (store, email) {
  return store.db.select().from(users).where(eq(users.email, normalizeEmail(email))).get() ?? null
}

export function requireUserByEmail (store, email) {
  const user = findUserByEmail(store, email)
  if (!user) throw notFound(`No user has the email ${email}.`)
  return user
}

export async function addUser (store, fields) {
  const { email, displayName, password } = parseOrRefuse(newAccount, fields)
  const passwordHash = await hashPassword(password)
  const user = store.db.insert(users).values({ email, displayName, passwordHash }).onConflictDoNothing().returning().get()
  if (!user) throw new Refusal(409, `A user with the email ${email} already exists.`)
  return user
}

/** Sets a new password, and signs the user out everywhere. */
export async function resetPassword (store, { email, password }) {
  const { id } = requireUserByEmail(store, email)
  const passwordHash = await hashPassword(parseOrRefuse(newPassword, password))
  transact(store, () => {
    store.db.update(users).set({ passwordHash }).where(eq(users.id, id)).run()
    endAllSignIns(store, id)
  })
}

/** The user with these credentials, or null. An unknown email costs the same work as a wrong password. */
export async function checkCredentials (store, { email, password }) {
  const user = findUserByEmail(store, email)
  if (!user) {
    await hashPassword(password)
    return null
  }
  const matches = await verifyPassword(user.passwordHash, password)
  const wasResetMeanwhile = findUser(store, user.id).passwordHash !== user.passwordHash
  return matches && !wasResetMeanwhile ? user : null
}
