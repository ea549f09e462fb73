import { createUserStorage } from '@core/stored'

import { createTestStorage } from '../../../test/support/test-device'

const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024

let entries, storage, userStorage

beforeEach(() => {
  entries = new Map()
  storage = createTestStorage(entries)
  userStorage = createUserStorage(storage)
  userStorage.open('first')
})

/** The storage refuses a write that would take it past `characters`. */
function limitTo (characters) {
  const { setMany } = storage
  storage.setMany = async pairs => {
    const after = new Map([...entries, ...Object.entries(pairs)])
    if ([...after.values()].join('').length > characters) throw new Error('The device is full')
    await setMany(pairs)
  }
}

test('a read sees the writes asked for before it, in their order', async () => {
  userStorage.writeCache('list', [1])
  userStorage.writeCache('list', [1, 2])

  expect(await userStorage.read('list')).toEqual([1, 2])
  expect(await userStorage.read('other')).toBeNull()
})

test.each(['', 'x'])('a large value is kept in entries that Android can read, with no character cut in two', async lead => {
  const value = lead + '🎧音'.repeat(200_000) + '🎧'.repeat(500_000)
  await userStorage.writeCache('large', value)

  for (const [key, text] of entries) {
    expect(Buffer.byteLength(text)).toBeLessThan(ANDROID_ENTRY_BYTES)
    entries.set(key, Buffer.from(text).toString())
  }
  expect((await userStorage.read('large')) === value).toBe(true)

  await userStorage.writeCache('large', 'small now')
  expect(entries.size).toBe(1)
})

test.each([
  ['damaged', '{"format":1,"val'],
  ['from a later release', '{"format":2,"value":[1]}'],
  ['missing its parts', '{"format":1,"parts":2}']
])('an entry that is %s reads as absent', async (_, text) => {
  await userStorage.writeCache('list', [1])
  entries.set([...entries.keys()][0], text)

  expect(await userStorage.read('list')).toBeNull()
})

test('removing a name removes the names under it, and no others', async () => {
  for (const name of ['projects/1', 'projects/1/comments/#2', 'projects/10']) userStorage.writeCache(name, true)
  userStorage.remove('projects/1')

  expect((await userStorage.read('projects/10')) && entries.size).toBe(1)
})

test('an expired sign-in keeps what is unsent, for that user only', async () => {
  userStorage.writeCache('list', [1])
  userStorage.writeLasting('queue', ['note'])
  userStorage.close({ keepLasting: true })

  userStorage.open('second')
  expect(await userStorage.read('queue')).toBeNull()
  userStorage.close({ keepLasting: false })

  userStorage.open('first')
  expect([await userStorage.read('list'), await userStorage.read('queue')]).toEqual([null, ['note']])
})

test('signing out removes everything, and a later write goes nowhere', async () => {
  userStorage.writeLasting('queue', ['note'])
  userStorage.close({ keepLasting: false })
  await userStorage.writeCache('list', [1])

  expect(entries.size).toBe(0)
})

test("the next user's sign-in clears a cache that was left behind", async () => {
  userStorage.writeCache('list', [1])
  await userStorage.open('second')

  expect(entries.size).toBe(0)
})

test('on a full device the cache gives way to what is unsent', async () => {
  limitTo(1000)
  userStorage.writeCache('list', 'c'.repeat(900))
  await userStorage.writeLasting('queue', 'u'.repeat(500))
  expect([await userStorage.read('list'), await userStorage.read('queue')]).toEqual([null, 'u'.repeat(500)])

  await expect(userStorage.writeLasting('queue', 'u'.repeat(2000))).rejects.toThrow('full')
  expect(await userStorage.read('queue')).toBe('u'.repeat(500))
})

test('a cache that no longer fits is dropped, not left stale', async () => {
  limitTo(1000)
  userStorage.writeCache('list', 'old')
  await userStorage.writeCache('list', 'c'.repeat(2000))

  expect(await userStorage.read('list')).toBeNull()
})
