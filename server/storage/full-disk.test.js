import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { appendFileSync, existsSync, readdirSync, rmSync, statSync, truncateSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { execa } from 'execa'
import { makeDelivery, makeFolder } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { addLink, visit } from '../../test/support/links.js'
import { getSegment, hear, prepared } from '../../test/support/renditions.js'
import { DISK_FULL, RESERVE_BYTES } from './full-disk.js'
import { versionDir } from './paths.js'
import { setStorageLimit } from './usage.js'

// This file runs itself again in namespaces of its own, where any user may mount a small disk.
const { SMALL_DISK } = process.env
const DISK_BYTES = 2 * RESERVE_BYTES
const MOUNT_AND_RUN = `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$SMALL_DISK" && exec "$@"`

const noise = seconds => ({ channels: ['random(0)-0.5', 'st(1,ld(1)+7);random(1)-0.5'], seconds })

async function runOnSmallDisk (t) {
  const env = { SMALL_DISK: await makeFolder('disk'), NODE_TEST_CONTEXT: undefined }
  const run = (...command) => execa('unshare', ['--map-root-user', '--mount', 'sh', '-c', MOUNT_AND_RUN, 'sh', ...command], { env, all: true, reject: false })
  if ((await run('true')).failed) return t.skip('This system gives users no mount namespace.')
  const { failed, all } = await run(process.execPath, import.meta.filename)
  assert.ok(!failed, all)
}

async function useFullDisk () {
  const dataDir = path.join(SMALL_DISK, 'data')
  const filler = path.join(SMALL_DISK, 'filler')
  function fill (bytesLeft = 0) {
    assert.throws(() => appendFileSync(filler, Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' })
    truncateSync(filler, statSync(filler).size - bytesLeft)
  }
  const admin = (...args) => execa(process.execPath, [path.join(import.meta.dirname, '../cli.js'), ...args], { env: { DATA_DIR: dataDir } })

  const backend = await startBackend({ dataDir, logLevel: 'silent' })
  const owner = await backend.addUser()
  const project = await backend.importFolder(await makeDelivery('Song', { 'a.wav': noise(2.1), 'b.wav': noise(8), 'c.wav': noise(2.3) }), owner)
  const [{ id: songId, versions: [a, b, c] }] = project.songs
  const guest = visit(await addLink(backend, owner, project))
  const post = () => backend.request(owner, 'POST', '/comments', { clientId: randomUUID(), songId, body: 'A note' })
  const usedBytes = async () => (await backend.request(owner, 'GET', '/account/storage')).body.usedBytes

  try {
    await Promise.all([prepared(backend, owner, a, 'standard'), guest.get(`/versions/${a.id}/audio`)])
    const stillWorking = {
      'signing in': () => backend.request(null, 'POST', '/auth/login', owner),
      refreshing: () => backend.request(null, 'POST', '/auth/refresh', owner),
      'a project': () => backend.request(owner, 'GET', `/projects/${project.id}`),
      'a segment': () => getSegment(backend, owner, a, 'standard', 1),
      'the guest page': () => guest.get(),
      "a guest's audio": () => guest.get(`/versions/${a.id}/audio`),
      commenting: post
    }
    for (const [what, send] of Object.entries(stillWorking)) {
      fill()
      assert.ok((await send()).status < 300, what)
    }
    fill()
    setStorageLimit(backend.data, owner.id, DISK_BYTES)

    const before = await usedBytes()
    for (const bytesLeft of [0, 2 ** 16]) {
      fill(bytesLeft)
      const { state, message } = await prepared(backend, owner, b, bytesLeft ? 'high' : 'standard')
      assert.deepEqual([state, message, await usedBytes()], ['failed', DISK_FULL, before])
    }
    fill()
    const played = await guest.get(`/versions/${b.id}/audio`)
    assert.deepEqual([played.status, played.text.includes('disk is full')], [507, true])
    assert.deepEqual(readdirSync(versionDir(backend.data, b.id)), ['original.wav'])

    truncateSync(path.join(dataDir, 'reserve'))
    fill()
    const { status, body } = await post()
    assert.deepEqual([status, body.code, body.message], [507, 'disk_full', DISK_FULL])
    assert.equal((await guest.get()).status, 200)
    await admin('version', 'delete', c.id)
    assert.equal(existsSync(versionDir(backend.data, c.id)), false)

    rmSync(filler)
    assert.equal((await hear(backend, owner, b, 'standard')).left.length, b.frames)
    assert.equal((await guest.get(`/versions/${b.id}/audio`)).status, 200)
  } finally {
    await backend.stop()
  }

  fill()
  await admin('version', 'delete', b.id)
  assert.equal(existsSync(versionDir(backend.data, b.id)), false)
}

test('on a full disk, reading and deleting work, nothing half made is kept, and refusals name the cause', SMALL_DISK ? useFullDisk : runOnSmallDisk)
