import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startBackend } from '../../test/support/backend.js'
import { addLink, ALLOW_ALL, visit } from '../../test/support/links.js'
import { createComment, deleteComment } from '../comments/index.js'
import { deleteVersion } from '../importer/index.js'
import { COMMENTS_PER_PAGE } from './conversation.js'

const backend = await startBackend({ inMemory: true })
const { data } = backend
const owner = await backend.addUser()

after(() => backend.stop())

async function arrive (projectOptions) {
  const { id, songs } = backend.addProject(owner, projectOptions)
  const guest = visit(await addLink(backend, owner, { id }, ALLOW_ALL))
  const write = (body, fields) => createComment(data, { clientId: body, songId: songs[0].id, authorId: owner.id, body, ...fields })
  return { songs, versions: songs[0].versions, guest, write, read: async query => (await guest.get(query)).text }
}

const allOf = (pattern, text) => [...text.matchAll(pattern)].map(match => match.slice(1).join(' '))

test("a song's latest version comes first, with its file name, and the others are folded", async () => {
  const { versions, guest, read } = await arrive({ labels: ['A', 'B', 'C'], names: { C: 'Undertow <master>.wav' } })
  assert.match(await read(), /Version C[^]*Undertow &lt;master&gt;\.wav[^]*<details class="earlier" >[^]*2 earlier versions[^]*B\.wav[^]*A\.wav/)

  const refused = await guest.post(`/versions/${versions[0].id}/approve`, { name: '' })
  assert.match(refused.text, /<details class="earlier" open>[^]*Enter your name\./)
})

test('a removed comment keeps its replies, and threads are in song order', async () => {
  const { write, read } = await arrive()
  write('In general')
  const late = write('Regretted', { timestampMs: 90_000 })
  write('At the start', { timestampMs: 0 })
  write('An answer', { parentId: late.id })
  deleteComment(data, late.id)

  const text = await read()
  assert.match(text, /At the start[^]*Comment removed[^]*An answer[^]*In general/)
  assert.doesNotMatch(text, /Regretted|@example\.com/)
})

test("stamps keep their version's time and the music's order, and a deleted version's goes to the same bar of the latest", async () => {
  const { versions: [a, b, c], write, read } = await arrive({ labels: ['A', 'B', 'C'], offsets: { B: 48_000 * 10, C: -48_000 } })
  write('Second', { versionId: a.id, timestampMs: 15_000 })
  write('First', { versionId: b.id, timestampMs: 20_000 })
  write('In the lead-in', { versionId: b.id, timestampMs: 2000 })
  const stamps = async () => allOf(/versionId=([\w-]+)&amp;atMs=(\d+)#[^>]*><span>([^<]*)/g, await read())
  assert.deepEqual(await stamps(), [`${b.id} 2000 B · 0:02`, `${b.id} 20000 B · 0:20`, `${a.id} 15000 A · 0:15`])
  assert.match(await read(`?versionId=${a.id}&atMs=15000`), new RegExp(`"earlier" open>[^]*${a.id}/audio#t=15"`))

  await deleteVersion(data, b.id)
  assert.deepEqual(await stamps(), [`${c.id} 0 B · 0:02`, `${c.id} 9000 B · 0:20`, `${a.id} 15000 A · 0:15`])
  assert.match(await read(), /B has been deleted, so this plays C\./)
})

test('a long conversation comes compressed and in pages, the newest first, which together hold all of it', async () => {
  const { songs: [song, other], guest, write, read } = await arrive({ songCount: 2 })
  const count = 2.5 * COMMENTS_PER_PAGE
  const [oldest] = backend.addComments(song, owner, count)
  write('A late answer', { parentId: oldest.id })
  write('On another song', { songId: other.id })
  const notesOn = async page => allOf(/Note (\d+):/g, await read(`?songId=${song.id}&page=${page}`)).map(Number)

  const { text, headers } = await guest.get()
  assert.equal(headers.get('content-encoding'), 'gzip')
  assert.match(text, new RegExp(`Page 1 of 3[^]*Note 1:[^]*A late answer[^]*Note ${count}:[^]*page=2[^]*On another song`))
  const pages = [await notesOn(1), await notesOn(2), await notesOn(3)]
  assert.deepEqual(pages.map(notes => notes.length), [COMMENTS_PER_PAGE, COMMENTS_PER_PAGE, COMMENTS_PER_PAGE / 2 + 1])
  assert.equal(new Set(pages.flat()).size, count)
  assert.deepEqual(await notesOn(99), pages[2])
})
