import { text } from 'node:stream/consumers'
import prettyBytes from 'pretty-bytes'
import { addUser, requireUserByEmail, resetPassword } from '../accounts/index.js'
import { users } from '../accounts/tables.js'
import { readStorage, setStorageLimit } from '../storage/usage.js'
import { printTable, say } from './output.js'

const UNIT_BYTES = { '': 1, b: 1, kb: 1e3, mb: 1e6, gb: 1e9, tb: 1e12 }

export async function add (data, email, { name }) {
  const user = await addUser(data, { email, displayName: name, password: await readPassword() })
  say(`Added ${user.displayName} <${user.email}>.`)
}

export async function changePassword (data, email) {
  const user = requireUserByEmail(data, email)
  await resetPassword(data, { email, password: await readPassword() })
  say(`Changed the password of ${user.email}, who is now signed out everywhere.`)
}

export function list (data) {
  const rows = data.db.select().from(users).orderBy(users.email).all()
  printTable(rows.map(user => ({ email: user.email, name: user.displayName, storage: describeStorage(data, user) })), 'No users yet.')
}

export function limitStorage (data, email, size) {
  const user = requireUserByEmail(data, email)
  setStorageLimit(data, user.id, parseSize(size))
  say(`${user.email} uses ${describeStorage(data, user)}.`)
}

function describeStorage (data, user) {
  const { usedBytes, limitBytes } = readStorage(data, user.id)
  return `${prettyBytes(usedBytes)} of ${prettyBytes(limitBytes)}`
}

function parseSize (size) {
  const [, amount, unit] = size.toLowerCase().match(/^(\d+(?:\.\d+)?) ?([a-z]*)$/) ?? []
  const bytes = Math.round(amount * UNIT_BYTES[unit])
  if (!Number.isSafeInteger(bytes)) throw new Error(`"${size}" is not a size. Give bytes, or a number with kB, MB, GB or TB, such as 50GB.`)
  return bytes
}

async function readPassword () {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/[\r\n]/)[0]
  const { default: prompt } = await import('@inquirer/password')
  const password = await prompt({ message: 'Password:' })
  if (await prompt({ message: 'The same again:' }) !== password) throw new Error('The two passwords differ.')
  return password
}
