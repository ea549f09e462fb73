import assert from 'node:assert/strict'
import { rm } from 'node:fs/promises'
import { test } from 'node:test'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { holdEncoders } from '../../test/support/encoders.js'
import { inJobSlot } from '../audio/ffmpeg.js'
import { getVersion } from '../catalog/index.js'
import { originalPath } from '../storage/paths.js'
import { takeSource } from './probe-ahead.js'

test("opening a project reads the headers of a song's latest version, and of no other", async t => {
  const backend = await startBackend()
  t.after(() => backend.stop())
  const owner = await backend.addUser()
  const project = await backend.importFolder(await makeDelivery('Song', { 'a.wav': tone(1), 'b.wav': tone(1, { rate: 44100 }) }), owner)
  const [earlier, latest] = project.songs[0].versions.map(({ id }) => originalPath(backend.data, getVersion(backend.data, id)))

  const release = holdEncoders(t)
  await backend.request(owner, 'GET', `/projects/${project.id}`)
  release(1)
  await inJobSlot(() => Promise.all([earlier, latest].map(file => rm(file))))

  assert.equal((await takeSource(latest)).sampleRate, 44100)
  await assert.rejects(takeSource(earlier))
})
