import { randomUUID } from 'node:crypto'
import { integer, text } from 'drizzle-orm/sqlite-core'

export const id = () => text().primaryKey().$defaultFn(randomUUID)

/** A required reference to the `id` of another table, removed with it. */
export const owner = table => text().notNull().references(() => table.id, { onDelete: 'cascade' })

export const flag = () => integer({ mode: 'boolean' }).notNull().default(false)

/** Times are ISO 8601 strings in UTC, which sort as they compare. */
export const now = () => new Date().toISOString()

export const timestamp = () => text().notNull().$defaultFn(now)
