import pLimit from 'p-limit'

import { hasLeftovers, readValue, toEntries, wholeKey } from './entries'

const PREFIX = 'mix-review/'
const CACHE = 'cache'
const LASTING = 'lasting'

const keyOf = (userId, kind, name) => `${PREFIX}${userId}/${kind}/${encodeURIComponent(name)}`

function describe (key) {
  const [userId, kind, name] = wholeKey(key).slice(PREFIX.length).split('/')
  return { key, userId, kind, name: decodeURIComponent(name) }
}

/**
 * What the signed-in user keeps on the device. A cache can be fetched again; what is lasting cannot, and outlives an
 * expired sign-in. Operations run one at a time, for the user who was signed in when they were asked for.
 */
export function createUserStorage (storage) {
  let currentUserId = null
  const inTurn = pLimit(1)

  function enqueue (operation) {
    const userId = currentUserId
    return inTurn(() => userId && operation(userId))
  }

  async function listEntries () {
    const keys = await storage.getAllKeys()
    return keys.filter(key => key.startsWith(PREFIX)).map(describe)
  }

  async function removeWhere (matches) {
    const keys = (await listEntries()).filter(matches).map(entry => entry.key)
    if (keys.length > 0) await storage.removeMany(keys)
  }

  const isNamed = (userId, name) => entry => entry.userId === userId && entry.name === name

  async function replace (userId, kind, name, value) {
    const key = keyOf(userId, kind, name)
    const entries = toEntries(key, value)
    await storage.setMany(entries)
    if (await hasLeftovers(storage, key, entries)) await removeWhere(entry => isNamed(userId, name)(entry) && !(entry.key in entries))
  }

  return {
    /** Whatever others left in the cache goes. */
    open (userId) {
      currentUserId = userId
      return enqueue(() => removeWhere(entry => entry.kind === CACHE && entry.userId !== userId))
    },

    close ({ keepLasting }) {
      const goes = entry => entry.kind === CACHE || !keepLasting
      const closing = enqueue(userId => removeWhere(entry => entry.userId === userId && goes(entry)))
      currentUserId = null
      return closing
    },

    read: name => enqueue(async userId =>
      await readValue(storage, keyOf(userId, LASTING, name)) ??
      await readValue(storage, keyOf(userId, CACHE, name)).catch(() => null)),

    /** A cache that does not fit is dropped, so that an older copy is not shown in its place. */
    writeCache: (name, value) => enqueue(userId =>
      replace(userId, CACHE, name, value).catch(() => removeWhere(isNamed(userId, name))).catch(() => {})),

    /** On a full device the caches give way. */
    writeLasting: (name, value) => enqueue(userId =>
      replace(userId, LASTING, name, value).catch(async () => {
        await removeWhere(entry => entry.kind === CACHE)
        await replace(userId, LASTING, name, value)
      })),

    remove: name => enqueue(userId =>
      removeWhere(entry => entry.userId === userId && `${entry.name}/`.startsWith(`${name}/`)))
  }
}
