import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { eq } from 'drizzle-orm'
import { startBackend } from '../../test/support/backend.js'
import { addLink, ALLOW_ALL, visit } from '../../test/support/links.js'
import { getVersion } from '../catalog/index.js'
import { listComments } from '../comments/index.js'
import { VISIT_MINUTES } from '../links/events.js'
import { linkEvents } from '../links/tables.js'

const backend = await startBackend()
const { data } = backend
const owner = await backend.addUser()

after(() => backend.stop())

async function arrive (projectOptions) {
  const project = backend.addProject(owner, projectOptions)
  const [song] = project.songs
  const link = await addLink(backend, owner, project, ALLOW_ALL)
  const guest = visit(link)
  const comment = fields => guest.post(`/songs/${song.id}/comments`, { name: 'Label', body: 'Wider, please.', ...fields })
  return { song, version: song.versions[1], link, guest, comment, saved: () => listComments(data, song.id) }
}

function endVisit (link) {
  const earlier = new Date(Date.now() - VISIT_MINUTES * 60_000).toISOString()
  data.db.update(linkEvents).set({ at: earlier }).where(eq(linkEvents.linkId, link.id)).run()
}

test('reloads are one view, and coming back later is another', async () => {
  const { link, guest } = await arrive()
  await guest.get()
  await Promise.all([guest.get(), guest.get(), guest.get()])
  assert.equal((await link.events()).length, 1)

  endVisit(link)
  await guest.get()
  assert.deepEqual((await link.events()).map(event => event.kind), ['opened', 'opened'])
})

test('a form sent long after the page was opened, or sent again, adds no view', async () => {
  const { version, link, guest, comment } = await arrive()
  const sameComment = () => comment({ formId: 'one' })
  await guest.get()
  for (const send of [sameComment, sameComment, () => guest.post(`/versions/${version.id}/approve`, { name: 'Label' })]) {
    endVisit(link)
    const { search } = new URL((await send()).headers.get('location'), link.url)
    assert.equal((await guest.get(search)).status, 200)
  }
  await guest.get()
  assert.deepEqual((await link.events()).map(event => event.kind), ['opened', 'commented', 'approved'])
})

test("a comment carries the guest's name and its moment, or no moment", async () => {
  const { version, link, guest, comment, saved } = await arrive({ durationMs: 4_000_000 })
  for (const time of ['2:14', '0:00', ' 1:02:14 ', '01:23.5', '']) assert.equal((await comment({ versionId: version.id, time })).status, 303)

  assert.deepEqual(saved().map(({ timestampMs }) => timestampMs), [134_000, 0, 3_734_000, 83_500, null])
  assert.deepEqual([saved()[0].guestName, saved()[0].authorId, saved()[0].versionLabel], ['Label', null, 'B'])
  const [{ kind, songPosition, versionLabel, viewerLabel }] = await link.events()
  assert.deepEqual([kind, songPosition, versionLabel, viewerLabel], ['commented', 1, 'B', 'Label'])
  assert.match((await guest.get()).text, /value="Label"/)
})

test('a form sent twice is one comment, and other words in the same form are another', async () => {
  const { link, comment, saved } = await arrive()
  await Promise.all([comment({ formId: 'one' }), comment({ formId: 'one' })])
  await comment({ formId: 'one', body: 'And brighter.' })
  assert.deepEqual(saved().map(({ body }) => body), ['Wider, please.', 'And brighter.'])
  assert.equal((await link.events()).length, 2)
})

test('a refused comment comes back in its form, with the error beside the field', async () => {
  const { song, version, link, comment, saved } = await arrive()
  const faults = [
    [{ name: ' ' }, 'name', 'Enter your name.'],
    [{ time: 'chorus' }, 'time', 'Write the time like 2:14'],
    [{ time: '1:05-1:20' }, 'time', 'Write the time like 2:14'],
    [{ time: '3:01' }, 'time', 'Version B ends at 3:00.'],
    [{ body: `Wider, please.${'!'.repeat(4000)}` }, 'body', 'at most 4,000 characters']
  ]
  for (const [fields, name, message] of faults) {
    const { status, text } = await comment({ versionId: version.id, ...fields })
    assert.equal(status, 400)
    assert.match(text, new RegExp(`id="error-${name}-${song.id}"[^<]*${message}`))
    assert.match(text, />Wider, please\.!*<\/textarea>/)
  }
  assert.deepEqual([saved(), await link.events()], [[], []])
})

test('a line break counts as one character, as in the app', async () => {
  const { comment, saved } = await arrive()
  await comment({ body: `${'🎧\r\n'.repeat(1999)}ok` })
  assert.equal(saved()[0].body, `${'🎧\n'.repeat(1999)}ok`)
})

test('a comment written while the link was being revoked is given back', async () => {
  const { link, comment } = await arrive()
  await link.revoke()
  assert.match((await comment()).text, />Wider, please\.<\/textarea>/)
})

test('titles, names, comments and refused input stay text', async () => {
  const markup = '"></textarea><script>alert(1)</script>'
  const { guest, comment } = await arrive({ title: markup })
  await comment({ name: markup, body: markup })
  for (const { text } of [await guest.get(), await comment({ name: markup, body: markup, time: markup })]) {
    assert.match(text, /&quot;&gt;&lt;\/textarea&gt;&lt;script&gt;/)
    assert.doesNotMatch(text, /<script>/)
  }
})

test('approval needs a name, changes that one version, and is recorded once', async () => {
  const { song, version, link, guest } = await arrive()
  const approve = name => guest.post(`/versions/${version.id}/approve`, { name })
  const verdicts = () => song.versions.map(({ id }) => getVersion(data, id).verdict)

  assert.match((await approve('')).text, /<details open>[^]*Enter your name\./)
  assert.deepEqual(verdicts(), ['open', 'open'])
  await approve('Label')
  await approve('Label')
  assert.deepEqual(verdicts(), ['open', 'approved'])
  assert.deepEqual((await link.events()).map(event => [event.kind, event.versionLabel, event.viewerLabel]), [['approved', 'B', 'Label']])
})
