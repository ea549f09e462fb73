import { z } from 'zod'
import { commentBody } from '../../rules/comment.js'
import { findTypedTimes } from '../../rules/typed-times.js'
import { identifier } from '../http/schemas.js'

const MAX_NAME_LENGTH = 60
const MAX_TIME_LENGTH = 20

const NAME_NEEDED = 'Enter your name.'
const PASSWORD_NEEDED = 'Enter the password.'
const TIME_RULE = 'Write the time like 2:14, or leave it empty.'

/** The milliseconds of a text that is one time and nothing else, or null. */
export function parsePosition (text = '') {
  const [time] = findTypedTimes(text, Infinity)
  return time && !time.endMs && time.end - time.start === text.length ? time.timestampMs : null
}

export const linkParams = z.object({ token: z.string() })
export const songParams = linkParams.extend({ songId: z.string() })
export const versionParams = linkParams.extend({ versionId: z.string() })

export const placeQuery = z.object({
  songId: identifier.optional().describe('Given when moving within the page, which is not counted as a view'),
  page: z.coerce.number().int().min(1).optional().describe("Of that song's comments; 1 has the newest"),
  versionId: identifier.optional().describe('A version to unfold, and to offer for the next comment'),
  atMs: z.coerce.number().int().min(0).optional().describe("Where that version's player starts")
})

export const guestName = z.string(NAME_NEEDED).trim()
  .min(1, NAME_NEEDED)
  .max(MAX_NAME_LENGTH, `A name can have at most ${MAX_NAME_LENGTH} characters.`)

export const unlockForm = z.object({ password: z.string(PASSWORD_NEEDED).min(1, PASSWORD_NEEDED) })

export const approvalForm = z.object({ name: guestName })

export const commentForm = z.object({
  name: guestName,
  // A form sends each line break as two characters.
  body: z.string().overwrite(text => text.replaceAll('\r\n', '\n')).pipe(commentBody),
  versionId: identifier.optional(),
  time: z.string().trim().max(MAX_TIME_LENGTH, { error: TIME_RULE, abort: true })
    .refine(text => text === '' || parsePosition(text) !== null, TIME_RULE)
    .optional(),
  formId: identifier.optional().describe('Sending the same form twice makes one comment')
})
