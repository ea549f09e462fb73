import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { CLOSE } from '../../rules/socket.js'
import { startBackend } from '../../test/support/backend.js'
import { addLink, visit } from '../../test/support/links.js'
import { joinProject } from '../../test/support/socket.js'
import { addMember, removeMember, setVerdict } from '../catalog/index.js'
import { createComment, deleteComment } from '../comments/index.js'

const PROJECTS_CHANGED = { type: 'projects.changed' }

const backend = await startBackend()
const { data, request, url } = backend
const users = { owner: await backend.addUser(), artist: await backend.addUser(), stranger: await backend.addUser() }
const { owner, artist, stranger } = users
const project = backend.addProject(owner, { members: [artist] })
const [song] = project.songs
const post = () => createComment(data, { clientId: randomUUID(), songId: song.id, authorId: owner.id, body: 'A note' })
const comment = post()
const link = await addLink(backend, owner, project)

after(() => backend.stop())

async function eventsSoFar (client) {
  client.send({ type: 'ping' })
  const events = []
  for (let event; (event = await client.next()).type !== 'pong';) events.push(event)
  client.socket.close()
  return events
}

/** What each user's socket hears of a change, leaving out those who hear nothing. */
async function heardOf (change, projectId = null) {
  const names = projectId ? ['owner', 'artist'] : Object.keys(users)
  const clients = await Promise.all(names.map(name => joinProject(url, users[name], projectId)))
  await change()
  await request(null, 'GET', '/health')
  const heard = await Promise.all(clients.map(eventsSoFar))
  return Object.fromEntries(names.map((name, index) => [name, heard[index]]).filter(([, events]) => events.length > 0))
}

for (const [what, change, told] of [
  ['a comment', post, ['owner', 'artist']],
  ['a reaction', () => request(artist, 'POST', `/comments/${comment.id}/reactions`, { emoji: '👍' }), []],
  ['a read marker', () => request(artist, 'PUT', '/read-markers', { songId: song.id, lastSeenAt: comment.createdAt }), ['artist']],
  ['a deleted comment', () => deleteComment(data, comment.id), ['owner', 'artist']],
  ['a verdict', () => setVerdict(data, song.versions[0].id, 'approved'), ['owner', 'artist']],
  ['a new member', () => addMember(data, project.id, stranger.id), ['owner', 'artist', 'stranger']],
  ['a removed member', () => removeMember(data, project.id, stranger.id), ['owner', 'artist', 'stranger']]
]) {
  test(`after ${what}, ${told.join(', ') || 'nobody'} must list projects again`, async () => {
    assert.deepEqual(await heardOf(change), Object.fromEntries(told.map(name => [name, [PROJECTS_CHANGED]])))
  })
}

for (const [what, change] of [
  ['a new link', () => addLink(backend, owner, project)],
  ["a guest's visit", () => visit(link).get()],
  ['a revoked link', () => request(owner, 'POST', `/links/${link.id}/revoke`)]
]) {
  test(`only the owner's account hears of ${what}`, async () => {
    assert.deepEqual(await heardOf(change), { owner: [{ type: 'links.changed', projectId: project.id }] })
  })
}

test("a project's socket says nothing of links", async () => {
  assert.deepEqual(await heardOf(() => addLink(backend, owner, project), project.id), {})
})

test("an account's socket needs a token, and closes at sign-out", async () => {
  await assert.rejects(joinProject(url, { accessToken: 'nonsense' }, null), /4401/)
  const client = await joinProject(url, stranger, null)
  await request(null, 'POST', '/auth/logout', stranger)

  assert.equal(await client.next(), null)
  assert.equal(await client.closed, CLOSE.notSignedIn)
})
