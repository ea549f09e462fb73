import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import path from 'node:path'
import { describe, test } from 'node:test'
import { execa } from 'execa'

import { makeFolder } from '../support/audio-files.js'

const ROOT = path.join(import.meta.dirname, '../..')
const PLAIN = '--enable-libmp3lame'
const FULL = '--enable-libmp3lame --enable-libvorbis --enable-libsoxr'
const ENSURE_FFMPEG = "import { ensureSystem, NEEDS } from './scripts/setup/system.js'; ensureSystem([NEEDS.ffmpeg])"

// As with Homebrew: the full build stays off PATH until it is linked, and a link does not replace another's files.
const BREW = `
case "$*" in
  'install ffmpeg') /bin/cp "$HOME"/plain/* "$PATH" ;;
  'install ffmpeg-full') /bin/cp -R "$HOME/full" "$HOME/keg" ;;
  'link --force ffmpeg-full') [ ! -e "$PATH/ffmpeg" ] && /bin/cp "$HOME"/keg/* "$PATH" ;;
esac`

/** Runs set-up on a machine that has only a shell, a stand-in for Homebrew, and perhaps an ffmpeg of that `build`. */
async function setUpWith (build) {
  const home = await makeFolder('mac')
  const bin = path.join(home, 'bin')

  async function addProgram (folder, name, script) {
    await fs.mkdir(path.join(home, folder), { recursive: true })
    await fs.writeFile(path.join(home, folder, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 })
  }

  for (const [folder, flags] of Object.entries({ plain: PLAIN, full: FULL, ...(build && { bin: build }) })) {
    for (const name of ['ffmpeg', 'ffprobe']) await addProgram(folder, name, `echo ${flags}`)
  }
  await addProgram('bin', 'brew', BREW)
  await fs.symlink('/bin/sh', path.join(bin, 'sh'))

  const options = { cwd: ROOT, env: { HOME: home, PATH: bin }, extendEnv: false, reject: false }
  const { exitCode, stderr } = await execa(process.execPath, ['--input-type=module', '--eval', ENSURE_FFMPEG], options)
  return { exitCode, stderr, build: (await execa(path.join(bin, 'ffmpeg'))).stdout }
}

describe('set-up with Homebrew', () => {
  test('puts an ffmpeg with every needed library on PATH', async () => {
    const { exitCode, build } = await setUpWith(null)
    assert.deepEqual([exitCode, build], [0, FULL])
  })

  test('installs nothing when that is there', async () => {
    assert.deepEqual(await setUpWith(FULL), { exitCode: 0, stderr: '', build: FULL })
  })

  test('says how to replace a plain ffmpeg that is in the way', async () => {
    const { exitCode, stderr } = await setUpWith(PLAIN)
    assert.equal(exitCode, 1)
    assert.match(stderr, /libsoxr.*brew unlink ffmpeg && brew link --force ffmpeg-full/)
  })
})

test('preparing without the build tools, as a global install from git does, gives the command that works', async () => {
  const checkout = await makeFolder('checkout')
  for (const name of ['package.json', 'scripts']) await fs.cp(path.join(ROOT, name), path.join(checkout, name), { recursive: true })

  await assert.rejects(execa(process.execPath, ['scripts/prepare.js'], { cwd: checkout }), { stderr: /npm pack <git URL>/ })
})
