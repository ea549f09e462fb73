import { z } from 'zod'

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 256
const MAX_EMAIL_LENGTH = 254
const MAX_NAME_LENGTH = 100

export const normalizeEmail = text => text.trim().toLowerCase()

const emailAddress = z.string('Enter your email.')
  .overwrite(normalizeEmail)
  .min(1, 'Enter your email.')
  .max(MAX_EMAIL_LENGTH, `An email can have at most ${MAX_EMAIL_LENGTH} characters.`)
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an email such as name@example.com.')

const password = z.string('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `A password can have at most ${MAX_PASSWORD_LENGTH} characters.`)

export const newPassword = password
  .min(MIN_PASSWORD_LENGTH, `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`)

export const credentials = z.object({
  email: emailAddress,
  password: password.min(1, 'Enter your password.')
})

export const newAccount = z.object({
  email: emailAddress,
  displayName: z.string('Enter a name.')
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters.`),
  password: newPassword
})
