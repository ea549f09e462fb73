import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { readdir, truncate } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { execa } from 'execa'
import { makeDelivery, tone } from '../../test/support/audio-files.js'
import { startBackend } from '../../test/support/backend.js'
import { addLink, visit } from '../../test/support/links.js'
import { levelDb, RATE } from '../../test/support/recording-samples.js'
import { deleteVersion } from '../importer/index.js'
import { versionDir } from '../storage/paths.js'

const SECONDS = 2
const SOURCES = {
  'v1.wav': { level: 0.98, rate: 48_000 },
  'v2.aiff': { level: 0.25, rate: 44_100, isMono: true },
  'v3.m4a': { level: 0.5, rate: 96_000, args: ['-c:a', 'alac'] },
  'v4.wav': { level: 0.01, rate: 192_000, args: ['-c:a', 'pcm_f32le'] }
}

const files = Object.entries(SOURCES).map(([name, { isMono, ...options }]) => {
  const sound = tone(SECONDS, options)
  return [name, { ...sound, channels: sound.channels.slice(isMono ? 1 : 0) }]
})
const folder = await makeDelivery('Été "live" 夜', Object.fromEntries(files))
const backend = await startBackend()
const owner = await backend.addUser()
const project = await backend.importFolder(folder, owner)
const [{ versions }] = project.songs
const makeLink = () => addLink(backend, owner, project, { canDownload: true })
const kindsOf = async link => (await link.events()).map(event => `${event.kind} ${event.versionLabel}`)

after(() => backend.stop())

async function decodeChannel (input, channel) {
  const { stdout } = await execa('ffmpeg', ['-i', 'pipe:0', '-af', `pan=mono|c0=c${channel}`, '-f', 'f32le', 'pipe:1'], { input, encoding: 'buffer' })
  return new Float32Array(Uint8Array.from(stdout).buffer)
}

test('a version is encoded once and counted once, however many ranges are asked for', async () => {
  const link = await makeLink()
  const route = `/versions/${versions[0].id}/audio`
  const answers = await Promise.all(['0-1', '0-', '5000-5999'].map(range => visit(link).get(route, { range: `bytes=${range}` })))

  assert.deepEqual(answers.map(answer => answer.status), [206, 206, 206])
  assert.deepEqual(answers[2].bytes, answers[1].bytes.subarray(5000, 6000))
  assert.equal(answers[1].headers.get('cache-control'), 'no-store')
  assert.deepEqual(await kindsOf(link), ['played A'])
  assert.deepEqual((await readdir(versionDir(backend.data, versions[0].id))).sort(), ['guest.mp3', 'original.wav'])
})

test('every format plays as MP3 within 0.1 dB of its own level, in both ears', async () => {
  const guest = visit(await makeLink())
  for (const [index, { level }] of Object.values(SOURCES).entries()) {
    const { headers, bytes } = await guest.get(`/versions/${versions[index].id}/audio`)
    assert.equal(headers.get('content-type'), 'audio/mpeg')
    for (const channel of [0, 1]) {
      const samples = await decodeChannel(bytes, channel)
      const errorDb = levelDb(samples.subarray(RATE / 2, RATE * 1.5)) - 20 * Math.log10(level * Math.SQRT1_2)
      assert.ok(Math.abs(errorDb) < 0.1, `Version ${versions[index].label} is off by ${errorDb} dB`)
    }
  }
})

test('a copy that is cut short is made again', async () => {
  const guest = visit(await makeLink())
  const play = async () => (await guest.get(`/versions/${versions[0].id}/audio`)).bytes
  const whole = await play()
  await truncate(path.join(versionDir(backend.data, versions[0].id), 'guest.mp3'), whole.length - 4096)
  assert.deepEqual(await play(), whole)
})

test('a deleted version leaves the page and the disk, and its events keep its label', async () => {
  const link = await makeLink()
  const guest = visit(link)
  const { id } = versions.at(-1)
  await guest.get(`/versions/${id}/audio`)
  await deleteVersion(backend.data, id)

  assert.deepEqual(await kindsOf(link), ['played D'])
  assert.equal((await guest.get(`/versions/${id}/audio`)).status, 404)
  assert.doesNotMatch((await guest.get()).text, /Version D/)
  assert.equal(existsSync(versionDir(backend.data, id)), false)
})
