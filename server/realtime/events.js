import dayjs from 'dayjs'
import { gt, lt, max, sql } from 'drizzle-orm'
import { CHANGED } from '../../rules/socket.js'
import { outbox } from './tables.js'

export const ACCESS_CHANGED = 'access.changed'

/** How soon an event from another process, such as an admin command, is noticed. */
const POLL_MS = 50
const KEEP_MS = 60_000

const readers = new Set()

/**
 * Sends an event to a project's sockets. It goes through a table, so it is sent only if the
 * transaction around it commits, and it may come from any process.
 */
export function publish (data, projectId, event) {
  data.db.insert(outbox).values({ projectId, event }).run()
  // Transactions are synchronous, so this runs after the commit.
  setImmediate(() => readers.forEach(read => read()))
}

/** A user's sign-in or membership has ended: closes the sockets that they may not keep, and has their apps list projects again. */
export function publishAccessChange (data, userId) {
  publish(data, null, { type: ACCESS_CHANGED, userId })
}

/** Tells the owner's apps that a project's links, or their activity, have changed. */
export function publishLinksChange (data, projectId) {
  publish(data, null, { type: CHANGED.links, projectId })
}

/** Tells a user's apps that their counts of new comments have changed. */
export function publishMarkerMove (data, userId) {
  publish(data, null, { type: CHANGED.projects, userId })
}

/** Calls `onEvent(projectId, event)` for each event from now on, in order. Returns a function that stops it. */
export function followEvents ({ db }, { onEvent, onError }) {
  const selectNew = db.select().from(outbox).where(gt(outbox.id, sql.placeholder('lastId'))).orderBy(outbox.id).prepare()
  let lastId = db.select({ id: max(outbox.id) }).from(outbox).get().id ?? 0

  const guarded = work => () => {
    try {
      work()
    } catch (error) {
      onError(error)
    }
  }
  const read = guarded(() => {
    for (const { id, projectId, event } of selectNew.all({ lastId })) {
      lastId = id
      onEvent(projectId, event)
    }
  })
  const prune = guarded(() => {
    read()
    db.delete(outbox).where(lt(outbox.createdAt, dayjs().subtract(KEEP_MS, 'ms').toISOString())).run()
  })

  readers.add(read)
  const timers = [setInterval(read, POLL_MS).unref(), setInterval(prune, KEEP_MS).unref()]
  return () => {
    readers.delete(read)
    timers.forEach(clearInterval)
  }
}
