import { createHash, randomBytes } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'

const SECRET_BYTES = 32

/** Argon2id, the library's default algorithm, with 19 MiB and two passes. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 }

// Keyboards differ in how they compose accented letters.
const normalize = password => password.normalize('NFKC')

/** @param {Uint8Array} [salt] Random unless given. */
export const hashPassword = (password, salt) => hash(normalize(password), { ...ARGON2_COST, salt })

export const verifyPassword = (passwordHash, password) => verify(passwordHash, normalize(password))

export const randomSecret = (bytes = SECRET_BYTES) => randomBytes(bytes).toString('base64url')

/** A random secret cannot be guessed, so a fast hash is enough to store it. */
export const hashSecret = secret => createHash('sha256').update(secret).digest('base64url')
