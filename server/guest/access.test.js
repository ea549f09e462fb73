import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { startBackend } from '../../test/support/backend.js'
import { addLink, ALLOW_ALL, visit } from '../../test/support/links.js'
import { leaveNoRoom } from '../../test/support/no-room.js'
import { hashPassword } from '../accounts/index.js'
import { listComments } from '../comments/index.js'
import { links } from '../links/tables.js'
import { GUEST_RATES } from './page-routes.js'

const logLines = []
const backend = await startBackend({ rateLimits: true, logLevel: 'debug', logStream: { write: line => logLines.push(line) } })
const owner = await backend.addUser()
const project = backend.addProject(owner, { title: 'Night Ferry', songCount: 3 })
const [, second, third] = project.songs
const makeLink = fields => addLink(backend, owner, project, { ...ALLOW_ALL, ...fields })
const NOTE = { name: 'Label', body: 'Wider, please.' }

backend.addComments(second, owner, 1)
backend.addComments(third, owner, 2)
after(() => backend.stop())

function tryEverything (guest, { id, versions: [version] }) {
  return Promise.all([
    guest.get(`/versions/${version.id}/audio`),
    guest.get(`/versions/${version.id}/download`),
    guest.post(`/songs/${id}/comments`, NOTE),
    guest.post(`/versions/${version.id}/approve`, NOTE)
  ])
}

async function assertGivesNothing (link, guest, status) {
  for (const answer of [await guest.get(), ...await tryEverything(guest, second)]) {
    assert.equal(answer.status, status)
    assert.doesNotMatch(answer.text, /Night Ferry|Song \d|Note \d|For the label/)
  }
  assert.deepEqual(await link.events(), [])
}

test("a link to one song is refused another's audio, comments and title", async () => {
  const link = await makeLink({ songId: second.id })
  const guest = visit(link)
  const { text } = await guest.get()
  assert.match(text, /Song 2[^]*Note 1/)
  assert.doesNotMatch(text, new RegExp(`Song [13]|Note 2|For the label|${third.id}`))

  assert.doesNotMatch((await guest.get(`?songId=${third.id}&page=2&versionId=${third.versions[0].id}`)).text, /Song 3|Note 2/)
  for (const answer of await tryEverything(guest, third)) {
    assert.equal(answer.status, 404)
    assert.doesNotMatch(answer.text, /Song 3/)
  }
  const stamped = await guest.post(`/songs/${second.id}/comments`, { ...NOTE, versionId: third.versions[0].id })
  assert.equal(stamped.status, 400)
  assert.deepEqual((await link.events()).map(event => event.kind), ['opened'])
})

test("a link to a whole project is refused the owner's other projects", async () => {
  const answers = await tryEverything(visit(await makeLink()), backend.addProject(owner).songs[0])
  assert.deepEqual(answers.map(answer => answer.status), [404, 404, 404, 404])
})

test('each permission shows its control and opens its route, and no other', async () => {
  const song = backend.addProject(owner).songs[0]
  backend.addComments(song, owner, 1)
  const [version] = song.versions
  const offered = async fields => {
    const guest = visit(await addLink(backend, owner, { id: song.projectId }, fields))
    const { text } = await guest.get()
    const [, ...answers] = await tryEverything(guest, song)
    const routes = [`${version.id}/download`, `${song.id}/comments`, `${version.id}/approve`]
    assert.deepEqual(answers.map(({ status }) => status !== 403), routes.map(route => text.includes(route)))
    return [...routes.map(route => text.includes(route)), text.includes('Note 1')]
  }

  assert.deepEqual(await offered({}), [false, false, false, false])
  assert.deepEqual(await offered({ canDownload: true }), [true, false, false, false])
  assert.deepEqual(await offered({ canComment: true }), [false, true, false, true])
  assert.deepEqual(await offered({ canComment: true, canApprove: true }), [false, true, true, true])
})

test('a revoked link gives nothing, even to a guest who had given its password', async () => {
  const link = await makeLink({ password: 'harbour' })
  const guest = visit(link)
  await guest.post('/unlock', { password: 'harbour' })
  await link.revoke()
  await assertGivesNothing(link, guest, 404)
})

test('an expired link gives nothing, and looks like one that never was', async () => {
  const link = await makeLink()
  backend.data.db.update(links).set({ expiresAt: new Date().toISOString() }).where(eq(links.id, link.id)).run()
  await assertGivesNothing(link, visit(link), 404)
  assert.equal((await visit(link).get()).text, (await visit({ url: link.url.slice(0, -1) }).get()).text)
})

test('a wrong password gives nothing, and the right one opens only its own link', async () => {
  const [link, other] = [await makeLink({ password: 'harbour' }), await makeLink({ password: 'harbour' })]
  const guest = visit(link)
  const wrong = await guest.post('/unlock', { password: 'harbor' })
  assert.equal(wrong.status, 401)
  assert.match(wrong.text, /That is not the password\./)
  await assertGivesNothing(link, guest, 401)

  const right = await guest.post('/unlock', { password: 'harbour' })
  assert.match(right.headers.get('set-cookie'), new RegExp(`Path=${new URL(link.url).pathname}; HttpOnly; SameSite=Lax`))
  assert.match((await guest.get()).text, /Night Ferry/)
  await assertGivesNothing(other, visit(other, { cookie: guest.cookies.get('guest-pass') }), 401)
  await assertGivesNothing(other, visit(other, { cookie: `guest-pass=${other.id}` }), 401)
})

test('spaces around a password do not count, also where one was stored with it', async () => {
  const link = await makeLink({ password: ' ferry2027 ' })
  const statusesOf = passwords => Promise.all(passwords.map(async password => (await visit(link).post('/unlock', { password })).status))
  assert.deepEqual(await statusesOf(['ferry2027', 'ferry2027  ', 'ferry 2027']), [303, 303, 401])

  for (const [stored, typed] of [['ferry2027 ', 'ferry2027'], [' ferry ', ' ferry ']]) {
    backend.data.db.update(links).set({ passwordHash: await hashPassword(stored) }).where(eq(links.id, link.id)).run()
    assert.deepEqual(await statusesOf([typed, 'harbour']), [303, 401])
  }
})

test('after too many wrong passwords even the right one has to wait', async () => {
  const guest = visit(await makeLink({ password: 'harbour' }))
  for (let guess = 0; guess < GUEST_RATES.guessesByAddress.max; guess++) {
    assert.equal((await guest.post('/unlock', { password: `guess ${guess}` })).status, 401)
  }
  const refused = await guest.post('/unlock', { password: 'harbour' })
  assert.equal(refused.status, 429)
  assert.match(refused.text, /Too many attempts\. Try again in \d+ minutes\./)
  assert.equal((await guest.get()).status, 401)
})

test('a form is taken from the page itself, and not from another site', async () => {
  const guest = visit(await makeLink())
  const post = origin => guest.post(`/songs/${second.id}/comments`, { ...NOTE, body: origin }, { origin })
  for (const origin of ['https://other.example.com', 'null']) assert.equal((await post(origin)).status, 403)
  assert.equal((await post(backend.url)).status, 303)
  assert.deepEqual(listComments(backend.data, second.id).slice(1).map(comment => comment.body), [backend.url])
})

test('the token stays out of referrers, caches, search engines and the log', async () => {
  const link = await makeLink()
  const guest = visit(link)
  const { headers } = await guest.get()
  assert.equal(headers.get('referrer-policy'), 'strict-origin')
  assert.equal(headers.get('cache-control'), 'no-store')
  assert.match(headers.get('x-robots-tag'), /noindex/)

  await guest.get('/nowhere')
  // These versions have no audio, so this one is logged as a fault.
  assert.equal((await guest.get(`/versions/${second.versions[0].id}/audio`)).status, 500)
  assert.match(logLines.join(), /\/l\/:token/)
  assert.ok(!logLines.join().includes(link.url.split('/').at(-1)))
})

test('on a full disk a link still opens, and a refused comment names the cause and gives the text back', async t => {
  const guest = visit(await makeLink({ password: 'harbour' }))
  leaveNoRoom(t, backend.data)
  await guest.post('/unlock', { password: 'harbour' })
  assert.match((await guest.get()).text, /Night Ferry/)
  assert.match((await guest.post(`/songs/${second.id}/comments`, NOTE)).text, /disk is full[^]*>Wider, please\.<\/textarea>/)
})

test('a flood of comments is refused, and the refusal gives the text back', async () => {
  const guest = visit(await makeLink())
  const post = () => guest.post(`/songs/${third.id}/comments`, { ...NOTE, formId: 'one' })
  for (let count = 0; count < GUEST_RATES.posts.max; count++) await post()
  const { status, text } = await post()
  assert.equal(status, 429)
  assert.match(text, />Wider, please\.<\/textarea>/)
})
