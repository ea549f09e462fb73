import { z } from 'zod'

const MAX_ID_LENGTH = 100

export const identifier = z.string().min(1).max(MAX_ID_LENGTH)

export const idParams = z.object({ id: identifier })

/** A time in an answer: ISO 8601 in UTC. */
export const time = z.string().meta({ format: 'date-time' })

/** A time in a request, in any zone, turned into the form that is stored. */
export const givenTime = z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601 form, such as 2030-03-10T12:00:00Z.' })
  .transform(text => new Date(text).toISOString())

export const noContent = { 204: z.undefined() }
