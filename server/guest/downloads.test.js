import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile, rm, truncate } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { addLink, visit } from '../../test/support/links.js'
import { getVersion } from '../catalog/index.js'
import { originalPath } from '../storage/paths.js'

const NAME = 'Été "live" 夜 v1.aiff'
const folder = await makeDelivery('Undertow', { [NAME]: tone(1), 'v2.wav': tone(1, { level: 0.2 }), 'v3.wav': tone(1, { level: 0.3 }) })
const backend = await startBackend()
const owner = await backend.addUser()
const project = await backend.importFolder(folder, owner)
const [whole, missing, long] = project.songs[0].versions
const makeLink = () => addLink(backend, owner, project, { canDownload: true })
const routeOf = version => `/versions/${version.id}/download`
const fileOf = version => originalPath(backend.data, getVersion(backend.data, version.id))
const kindsOf = async link => (await link.events()).map(event => event.kind)

after(() => backend.stop())

test('a download is the file as delivered, under its own name, and counts once', async () => {
  const link = await makeLink()
  const { headers, bytes } = await visit(link).get(routeOf(whole))
  await visit(link).get(routeOf(whole), { range: 'bytes=100-' })

  assert.deepEqual(bytes, await readFile(path.join(folder, NAME)))
  assert.match(decodeURIComponent(headers.get('content-disposition')), new RegExp(`^attachment;.*''${NAME}$`))
  assert.deepEqual((await link.events()).map(event => [event.kind, event.versionLabel]), [['downloaded', 'A']])
})

test('two guests on one network and browser model are two views and two downloads', async () => {
  const link = await makeLink()
  for (const guest of [visit(link), visit(link)]) {
    for (const route of ['', routeOf(whole), '', routeOf(whole)]) await guest.get(route)
  }
  assert.deepEqual(await kindsOf(link), ['opened', 'downloaded', 'opened', 'downloaded'])
})

test('a download counts only once its last byte has been sent', async () => {
  const link = await makeLink()
  const guest = visit(link)
  for (const spoil of [file => truncate(file, 1000), rm]) {
    await spoil(fileOf(missing))
    assert.match((await guest.get(routeOf(missing))).text, /The file of version B is missing or damaged on the server\./)
  }
  assert.equal((await guest.get(routeOf(whole), { range: 'bytes=99999999-' })).status, 416)
  assert.equal((await guest.get(routeOf(whole), { range: 'bytes=0-99' })).status, 206)

  // Far more than the network's buffers hold.
  await truncate(fileOf(long), 2 ** 28)
  backend.data.db.$client.prepare('update versions set bytes = ? where id = ?').run(2 ** 28, long.id)
  const broken = once(backend.app.server, 'request').then(([, response]) => once(response, 'close'))
  await (await fetch(link.url + routeOf(long))).body.cancel()
  await broken
  assert.deepEqual(await kindsOf(link), [])

  await guest.get(routeOf(whole), { range: 'bytes=100-' })
  assert.deepEqual(await kindsOf(link), ['downloaded'])
})
