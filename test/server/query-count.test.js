import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { setReaction } from '../../server/comments/index.js'
import { createLink } from '../../server/links/queries.js'
import { startBackend } from '../support/backend.js'

const backend = await startBackend({ inMemory: true })
after(() => backend.stop())
const { data } = backend

/** An account with `size` of everything, and the address of each of its lists. */
async function makeLists (size) {
  const [user, artist] = [await backend.addUser(), await backend.addUser()]
  const [project] = Array.from({ length: size }, () => backend.addProject(user, { songCount: size, members: [artist] }))
  const links = []
  for (const song of project.songs) {
    for (const { id } of backend.addComments(song, artist, size)) setReaction(data, { id, userId: user.id, emoji: '👍', on: true })
    await backend.request(user, 'PUT', '/read-markers', { songId: song.id, lastSeenAt: project.updatedAt })
    links.push(await createLink(data, project.id, { label: song.title, canComment: true }))
    await backend.request(null, 'GET', `/l/${links[0].token}`, undefined, { 'user-agent': song.id })
  }

  const addresses = {
    projects: '/projects',
    songs: `/projects/${project.id}`,
    comments: `/songs/${project.songs[0].id}/comments`,
    'read markers': `/projects/${project.id}/read-markers`,
    links: `/projects/${project.id}/links`,
    'link events': `/links/${links[0].id}/events`,
    "a guest's songs": `/l/${links[0].token}`
  }
  return { user, addresses }
}

const [few, many] = [await makeLists(2), await makeLists(12)]

for (const list of Object.keys(few.addresses)) {
  test(`listing ${list} takes no more queries for many than for few`, async t => {
    const { mock } = t.mock.method(data.db.$client, 'prepare')
    async function countQueries ({ user, addresses }) {
      mock.resetCalls()
      assert.equal((await backend.request(user, 'GET', addresses[list])).status, 200)
      return mock.callCount()
    }

    const queriesForFew = await countQueries(few)
    assert.ok(queriesForFew > 0)
    assert.equal(await countQueries(many), queriesForFew)
  })
}
