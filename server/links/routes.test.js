import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { startBackend } from '../../test/support/backend.js'
import { addLink, LISTEN_ONLY, visit } from '../../test/support/links.js'
import { links } from './tables.js'

const backend = await startBackend()
const [owner, collaborator] = [await backend.addUser(), await backend.addUser()]
const addProject = () => backend.addProject(owner, { songCount: 2, members: [collaborator] })
const listLinks = async project => (await backend.request(owner, 'GET', `/projects/${project.id}/links`)).body

after(() => backend.stop())

test('a link comes back with its address and flags, and its password is only stored hashed', async () => {
  const project = addProject()
  const songId = project.songs[1].id
  const { id } = await addLink(backend, owner, project, { songId, canComment: true, password: 'harbour', expiresAt: '2999-03-10T23:59:59.999-07:00' })

  const [{ url, createdAt, ...link }] = await listLinks(project)
  const row = backend.data.db.select().from(links).where(eq(links.id, id)).get()
  assert.deepEqual(link, {
    ...LISTEN_ONLY,
    id,
    clientId: null,
    projectId: project.id,
    songId,
    canComment: true,
    expiresAt: '2999-03-11T06:59:59.999Z',
    hasPassword: true,
    revoked: false,
    viewCount: 0,
    lastViewedAt: null
  })
  assert.equal(url, `${backend.url}/l/${row.token}`)
  assert.match(row.token, /^[\w-]{32}$/)
  assert.match(row.passwordHash, /^\$argon2id\$/)
})

test('a Create that is repeated, even at the same moment, gives one link in its true state', async () => {
  const project = addProject()
  const create = (where = project) => addLink(backend, owner, where, { clientId: 'form', password: 'harbour', expiresAt: '2999-03-10T23:59:59.999-07:00' })
  const [first, second] = await Promise.all([create(), create()])
  assert.deepEqual([second.id, second.url, second.clientId], [first.id, first.url, 'form'])

  await first.revoke()
  assert.equal((await create()).revoked, true)
  assert.equal((await listLinks(project)).length, 1)
  assert.equal((await create(addProject())).revoked, false)
})

test('a Create that is repeated with other fields leaves one live link, which has them', async () => {
  const project = addProject()
  const create = password => addLink(backend, owner, project, { clientId: 'form', password })
  const unrelated = [await addLink(backend, owner, project), await addLink(backend, owner, project)]
  const [open, mistyped, meant] = [await create(), await create('harbor'), await create('harbour')]
  // The first try arrives once more, late.
  await create()

  const statuses = await Promise.all([...unrelated, open, mistyped, meant].map(async link => (await visit(link).get()).status))
  assert.deepEqual(statuses, [200, 200, 404, 404, 401])
  assert.equal((await listLinks(project)).length, 5)
  assert.equal((await visit(meant).post('/unlock', { password: 'harbour' })).status, 303)
})

test('addresses follow the public address setting', async t => {
  const project = addProject()
  await addLink(backend, owner, project)
  backend.app.settings.publicUrl = 'https://mixes.example.com'
  t.after(() => { backend.app.settings.publicUrl = null })
  assert.match((await listLinks(project))[0].url, /^https:\/\/mixes\.example\.com\/l\//)
})

test('a link that breaks a rule is refused by field, and nothing is made', async () => {
  const project = addProject()
  const faults = [
    ['label', { label: ' ' }],
    ['expiresAt', { expiresAt: '2020-01-01T00:00:00Z' }],
    ['password', { password: 'short' }],
    ['canApprove', { canApprove: true }],
    ['songId', { scope: 'song' }],
    ['songId', { songId: addProject().songs[0].id }]
  ]
  for (const [field, fault] of faults) {
    const { status, body } = await backend.request(owner, 'POST', `/projects/${project.id}/links`, { ...LISTEN_ONLY, ...fault })
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]])
  }
  assert.deepEqual(await listLinks(project), [])
})

test('a collaborator never receives an address, and stays a member', async () => {
  const project = addProject()
  const link = await addLink(backend, owner, project)
  const calls = [
    ['GET', `/projects/${project.id}/links`],
    ['POST', `/projects/${project.id}/links`, LISTEN_ONLY],
    ['POST', `/links/${link.id}/revoke`],
    ['GET', `/links/${link.id}/events`]
  ]
  for (const call of calls) {
    const { status, body } = await backend.request(collaborator, ...call)
    assert.deepEqual([status, body.code], [403, 'owner_only'])
  }
  const { body } = await backend.request(collaborator, 'GET', `/projects/${project.id}`)
  assert.doesNotMatch(JSON.stringify(body), /\/l\//)
  assert.deepEqual((await listLinks(project)).map(({ revoked }) => revoked), [false])
})

test('revoking can be repeated, and keeps the activity', async () => {
  const link = await addLink(backend, owner, addProject())
  await visit(link).get()
  for (const { body } of [await link.revoke(), await link.revoke()]) assert.deepEqual([body.revoked, body.viewCount], [true, 1])
  assert.equal((await link.events()).length, 1)
})

test("the list gives each link's views, newest link first, with no query per link", async t => {
  const project = addProject()
  const viewed = await addLink(backend, owner, project)
  for (const browser of ['Phone', 'Laptop']) await visit(viewed, { 'user-agent': browser }).get()
  const prepare = t.mock.method(backend.data.db.$client, 'prepare')
  async function countQueries () {
    prepare.mock.resetCalls()
    await listLinks(project)
    return prepare.mock.callCount()
  }

  const queriesForOne = await countQueries()
  for (const label of ['Second', 'Third']) await addLink(backend, owner, project, { label })
  assert.ok(queriesForOne > 0)
  assert.equal(await countQueries(), queriesForOne)
  assert.deepEqual((await listLinks(project)).map(link => [link.label, link.viewCount, link.lastViewedAt]), [
    ['Third', 0, null],
    ['Second', 0, null],
    [viewed.label, 2, (await viewed.events()).at(-1).at]
  ])
})
