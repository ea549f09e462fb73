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

/** Where it cannot download a build, better-sqlite3 compiles for minutes. Its installer is offered the checkout's. */
async function offerSqliteBuild () {
  const sqlite = path.join(ROOT, 'node_modules/better-sqlite3')
  const { version } = JSON.parse(await fs.readFile(path.join(sqlite, 'package.json')))
  const folder = await makeFolder('prebuilds')
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`
  await execa('tar', ['-czf', path.join(folder, name), 'build/Release/better_sqlite3.node'], { cwd: sqlite })
  return { npm_config_better_sqlite3_local_prebuilds: folder }
}

/** Gives the installed program. */
async function install (source, { isGlobal = false } = {}) {
  const prefix = await makeFolder('installed')
  await fs.writeFile(path.join(prefix, 'package.json'), '{}')
  const place = isGlobal ? ['--global', '--prefix', prefix] : []
  await execa('npm', ['install', '--prefer-offline', ...place, source], { cwd: prefix, env: await offerSqliteBuild() })
  return path.join(prefix, isGlobal ? 'bin' : 'node_modules/.bin', 'mix-review')
}

async function checkMainJob (t, program) {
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
  test('globally, from npm pack', async t => checkMainJob(t, await install(await pack(), { isGlobal: true })))
  test('from a git URL', async t => checkMainJob(t, await install(`git+${pathToFileURL(ROOT)}`)))
})
