import assert from 'node:assert/strict'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { addMember } from '../../server/catalog/index.js'
import { createLink, revokeLink } from '../../server/links/queries.js'
import { makeDelivery, makeFolder, tone } from '../support/audio-files.js'
import { startBackend } from '../support/backend.js'
import { openSocket } from '../support/socket.js'
import { accessTable, guestLinks, LINK_PASSWORD } from './access-table.js'

const previewDir = await makeFolder('preview')
await mkdir(path.join(previewDir, 'assets'))
for (const file of ['index.html', 'assets/preview.js']) await writeFile(path.join(previewDir, file), '')

const routes = new Set()
const logLines = []
const backend = await startBackend({
  previewDir,
  logLevel: 'debug',
  logStream: { write: line => logLines.push(line) },
  // A HEAD route is the twin of a GET route, with the same checks.
  prepare: app => app.addHook('onRoute', ({ method, url }) => routes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`))
})
after(() => backend.stop())
const { data } = backend

const owner = await backend.addUser({ email: 'owner@example.com' })
const collaborator = await backend.addUser()
const stranger = await backend.addUser()
const project = await backend.importFolder(await makeDelivery('Album', { 'One/a.wav': tone(1), 'Two/a.wav': tone(1) }), owner)
addMember(data, project.id, collaborator.id)
const otherProject = backend.addProject(stranger)
const [song] = project.songs
const [version] = song.versions
const [comment] = backend.addComments(song, collaborator, 1)

/** A guest offers all that they hold on every route: the link's token as a bearer token, and its cookie. */
async function makeGuest (kind, fields) {
  const projectId = kind === 'ofOtherProject' ? otherProject.id : project.id
  const expiresAt = kind === 'expired' ? '2020-01-01T00:00:00Z' : null
  const { id, token } = await createLink(data, projectId, { label: kind, expiresAt, ...fields })
  if (kind === 'revoked') revokeLink(data, id)
  if (kind !== 'unlocked') return { token, accessToken: token }

  const { headers } = await backend.request(null, 'POST', `/l/${token}/unlock`, { password: LINK_PASSWORD })
  return { token, accessToken: token, headers: { cookie: headers.getSetCookie()[0].split(';')[0] } }
}

const callers = { owner, collaborator, stranger, nobody: {} }
for (const [kind, fields] of Object.entries(guestLinks(project))) callers[kind] = await makeGuest(kind, fields)
const table = accessTable({ project, song, version, comment, link: await createLink(data, project.id, { label: 'Spare' }) })

async function trySocket ({ accessToken = '' }, projectId) {
  const client = await openSocket(backend.url, projectId)
  client.send({ type: 'auth', accessToken })
  return (await client.next())?.type ?? client.closed
}

async function tryRoute (route, caller, { body, query, ...given } = {}) {
  if (route.endsWith('/socket')) return trySocket(caller, given.id)

  const [method, pattern] = route.split(' ')
  const params = { token: caller.token ?? 'no-such-link', songId: song.id, versionId: version.id, ...given }
  const address = pattern.replace(/:\w+|\*/g, name => encodeURIComponent(params[name.replace(':', '')]))
  const payload = typeof body === 'function' ? body() : body
  const answer = await backend.request(caller.accessToken && caller, method, `${address}?${new URLSearchParams(query)}`, payload, caller.headers)
  return answer.status === 403 && answer.body.code ? `403 ${answer.body.code}` : answer.status
}

test('every route has a row in the access table', () => {
  assert.deepEqual(table.map(([route]) => route).sort(), [...routes].sort())
})

for (const [route, answers, request] of table) {
  test(`${route} answers each caller as the table says`, async () => {
    const expected = {}
    const actual = {}
    for (const [name, caller] of Object.entries(callers)) {
      expected[name] = answers[name] ?? answers.others
      actual[name] = await tryRoute(route, caller, request)
    }
    assert.deepEqual(actual, expected)
  })
}

test('no token, password or cookie reaches the log, from any route, wrong address or fault', async t => {
  const { token } = callers.listener
  for (const address of [`/l/${token}/missing`, `/l/${token}%zz`, `/l/${token.repeat(9)}`, `/?code=${owner.refreshToken}`]) {
    await backend.request(owner, 'GET', address)
  }
  await backend.request(null, 'POST', '/auth/login', owner)
  t.mock.method(data.db, 'select', () => { throw new Error('The disk is broken') })
  const fault = await backend.request(owner, 'GET', '/projects')
  await backend.request(null, 'GET', `/l/${token}`)

  const log = logLines.join('')
  assert.deepEqual(fault.body, { statusCode: 500, message: 'Something went wrong on the server.' })
  assert.match(log, /"route":"\/l\/:token".*The disk is broken|The disk is broken.*"route":"\/l\/:token"/)
  const secrets = Object.values(callers).flatMap(caller => [caller.accessToken, caller.refreshToken, caller.password, caller.headers?.cookie])
  for (const secret of [LINK_PASSWORD, ...secrets.filter(Boolean)]) assert.ok(!log.includes(secret))
})
