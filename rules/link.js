import dayjs from 'dayjs'
import { z } from 'zod'

const MAX_LABEL_LENGTH = 80
export const PASSWORD_LENGTH = { min: 6, max: 64 }
export const MAX_LISTED_EVENTS = 1000

const LABEL_NEEDED = 'Give the link a label.'
const PASSWORD_RULE = `A password must be ${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters.`

const isPast = time => !dayjs(time).isAfter(dayjs())

/** What it takes to make a link. `scope` may be left out, since a `songId` implies it. */
export const newLink = z.object({
  label: z.string(LABEL_NEEDED).trim()
    .min(1, LABEL_NEEDED)
    .max(MAX_LABEL_LENGTH, `A label can be ${MAX_LABEL_LENGTH} characters at most.`),
  scope: z.enum(['project', 'song']).optional(),
  songId: z.string().min(1, 'Choose a song.').nullish(),
  canComment: z.boolean(),
  canApprove: z.boolean(),
  canDownload: z.boolean(),
  expiresAt: z.iso.datetime({ offset: true, error: 'Expiry must be a valid date.' })
    .refine(time => !isPast(time), 'Expiry must be in the future.')
    .nullish(),
  // A phone's keyboard adds a space after a word that it suggests.
  password: z.string().trim()
    .min(PASSWORD_LENGTH.min, PASSWORD_RULE)
    .max(PASSWORD_LENGTH.max, PASSWORD_RULE)
    .nullish()
})
  .refine(link => link.scope !== 'song' || Boolean(link.songId), { path: ['songId'], error: 'Choose a song.' })
  .refine(link => link.canComment || !link.canApprove, {
    path: ['canApprove'],
    error: 'Approval can be allowed only together with commenting.'
  })

/** A link that expires on a day ("2030-03-10") works until that day ends where it was made. */
export const endOfLocalDay = day => dayjs(day).endOf('day').toISOString()

/** @returns {'active' | 'revoked' | 'expired'} */
export function linkState ({ revoked, expiresAt }) {
  if (revoked) return 'revoked'
  return expiresAt && isPast(expiresAt) ? 'expired' : 'active'
}
