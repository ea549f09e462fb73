import assert from 'node:assert/strict'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

import { applyPatch, parsePatch, reversePatch } from 'diff'

import { read, ROOT, run } from './project-files.js'

const TRACK_PLAYER = 'node_modules/react-native-track-player'

const packageFolder = name => path.join(ROOT, 'node_modules', name)
const readManifest = folder => JSON.parse(read(path.join(folder, 'package.json')))

const { dependencies, devDependencies } = readManifest(ROOT)
const nativeLibraries = Object.keys({ ...dependencies, ...devDependencies })
  .filter(name => name !== 'react-native' && readdirSync(packageFolder(name)).some(file => file.endsWith('.podspec')))
  .sort()

test('autolinking finds every native library for both phones, and CarPlay for iOS alone', async () => {
  const config = JSON.parse((await run`react-native config`).stdout)
  const linked = platform => Object.keys(config.dependencies).filter(name => config.dependencies[name].platforms[platform]).sort()

  assert.ok(nativeLibraries.includes('react-native-audio-api'))
  assert.deepEqual(linked('ios'), nativeLibraries)
  assert.deepEqual(linked('android'), nativeLibraries.filter(name => name !== 'react-native-carplay'))
  assert.equal(config.project.android.applicationId, 'app.mixreview')
})

test("codegen makes every library's interfaces, and the patched track-player implements its own", async t => {
  const output = mkdtempSync(path.join(tmpdir(), 'mix-review-codegen-'))
  t.after(() => rmSync(output, { recursive: true }))
  await run`react-native codegen --outputPath ${output}`
  const files = readdirSync(output, { recursive: true })
  const generated = name => read(path.join(output, files.find(file => path.basename(file) === name)))

  for (const name of nativeLibraries.map(name => readManifest(packageFolder(name)).codegenConfig?.name).filter(Boolean)) {
    assert.ok(files.some(file => file.endsWith(`${name}-generated.mm`)), `${name} for iOS`)
    assert.ok(files.some(file => file.endsWith(`${name}-generated.cpp`)), `${name} for Android`)
  }

  const methods = [...generated('NativeTrackPlayerSpec.java').matchAll(/abstract void (\w+)\(.*Promise/g)].map(([, name]) => name)
  const kotlin = read(`${TRACK_PLAYER}/android/src/main/java/com/doublesymmetry/trackplayer/module/MusicModule.kt`)
  const objectiveC = read(`${TRACK_PLAYER}/ios/TrackPlayer.mm`)
  assert.ok(methods.includes('setBrowseChildren'))
  assert.deepEqual(methods.filter(name => !kotlin.includes(`override fun ${name}(`)), [])
  assert.deepEqual(methods.filter(name => !objectiveC.includes(`- (void)${name}:`)), [])
})

for (const file of readdirSync(path.join(ROOT, 'patches'))) {
  test(`${file} is for the installed version, and is applied`, () => {
    const [name, version] = path.basename(file, '.patch').split('+')
    assert.equal(readManifest(packageFolder(name)).version, version)

    for (const change of parsePatch(read(`patches/${file}`))) {
      const target = change.newFileName.replace(/^b\//, '')
      assert.notEqual(applyPatch(read(target), reversePatch(change)), false, target)
    }
  })
}
