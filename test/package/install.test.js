import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import path from 'node:path'
import { describe, test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { execa } from 'execa'

import { makeFolder, makeRulerSingle } from '../support/audio-files.js'
import { openPreview, openSong, signIn } from '../support/browser.js'
import { readRuler } from '../support/recording-samples.js'
import { spawnServer } from '../support/serve-process.js'

const ROOT = path.join(import.meta.dirname, '../..')
const OWNER = { email: 'owner@example.com', password: 'correct horse battery' }

async function pack () {
  const folder = await makeFolder('packed')
  const { stdout } = await execa('npm', ['pack', '--json', '--pack-destination', folder], { cwd: ROOT })
  return path.join(folder, JSON.parse(stdout)[0].filename)
}

async function checkMainJob (t, source) {
  const prefix = await makeFolder('installed')
  await fs.writeFile(path.join(prefix, 'package.json'), '{}')
  await execa('npm', ['install', '--prefer-offline', source], { cwd: prefix, env: { JOBS: 'max' } })

  const program = path.join(prefix, 'node_modules/.bin/mix-review')
  const env = { DATA_DIR: await makeFolder('data') }
  await execa(program, ['user', 'add', OWNER.email, '--name', 'Engineer'], { env, input: OWNER.password })
  await execa(program, ['import', await makeRulerSingle('Single', { A: 60, B: 60 }), '--owner', OWNER.email], { env })

  const server = spawnServer(env, [program, 'serve'])
  t.after(() => server.stop())
  const { url, request } = await server.ready()
  const { body: owner } = await request(null, 'POST', '/auth/login', OWNER)
  const { body: [{ id }] } = await request(owner, 'GET', '/projects')
  const { body: project } = await request(owner, 'GET', `/projects/${id}`)
  const [song] = project.songs
  const stamp = { clientId: 'first-comment', songId: song.id, versionId: song.versions[1].id, timestampMs: 50_000 }
  const { body: comment } = await request(owner, 'POST', '/comments', { ...stamp, body: 'Listen here.' })

  const { page, recording, close } = await openPreview({ url, record: true })
  t.after(close)
  await signIn(page, OWNER)
  await openSong(page, project)
  await page.getByTestId('profile-high').tap()
  await page.getByTestId('version-A').tap()
  await page.getByTestId('play-pause').tap()
  const from = await recording.waitFor((left, right) => readRuler(left, right)?.label === 'A')
  await page.getByTestId('open-comments').tap()
  await page.getByTestId(`stamp-${comment.id}`).tap()

  await recording.waitFor((left, right) => readRuler(left, right)?.label === 'B', { from })
  assert.match(await page.getByTestId('sheet-position').textContent(), /^0:5\d$/)
}

describe('installed outside the checkout, mix-review serves the main job', { concurrency: true }, () => {
  test('from npm pack', async t => checkMainJob(t, await pack()))
  test('from a git URL', t => checkMainJob(t, `git+${pathToFileURL(ROOT)}`))
})
