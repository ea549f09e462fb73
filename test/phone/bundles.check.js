// Reads what `npm run bundle` made.
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'

import babel from '@babel/core'
import globals from 'globals'

import { read, ROOT } from './project-files.js'

const BUNDLES = path.join(ROOT, 'dist/bundles')
const HERMES_MAGIC = 'c61fbc03c103191f'

// The language, then what Hermes and React Native add to it, then Metro's own.
const ON_A_PHONE = new Set([
  ...Object.keys(globals.es2020),
  ...['AbortController', 'console', 'fetch', 'FileReader', 'performance', 'queueMicrotask', 'TextEncoder', 'URL', 'URLSearchParams', 'WebSocket'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame', 'cancelAnimationFrame'],
  ...['__d', '__DEV__', 'arguments']
].filter(name => !['Atomics', 'SharedArrayBuffer'].includes(name)))

// Node and browsers have these, so no other test would miss them.
const NOT_ON_A_PHONE = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(|Array\.fromAsync\(/,
  /\.(values|keys|entries)\(\)\.(map|filter|find|some|every|forEach|reduce|flatMap|toArray)\(/,
  /\.(union|intersection|difference|isSubsetOf)\(/,
  /AbortSignal\.|\.throwIfAborted\(|signal\.reason/,
  /Intl\.(Segmenter|RelativeTimeFormat|PluralRules|ListFormat)/
]

const NOT_FOR_PHONES = /\.web\.js$|^(server|test|bench)\/|\.test\.js$|node_modules\/(react-dom|react-native-web|shaka-player)\//

/** Each module's file and compiled code. The map also lists the prelude and polyfills, which come first. */
function readModules (platform) {
  const [, ...codes] = read(path.join(BUNDLES, `${platform}.js`)).split(/^(?=__d\(function)/m)
  const files = JSON.parse(read(path.join(BUNDLES, `${platform}.js.map`))).sources.slice(-codes.length)
  return codes.map((code, index) => ({ file: path.relative(ROOT, files[index]), code }))
}

function globalsUsedBy (code) {
  let names
  babel.traverse(babel.parseSync(code, { configFile: false, sourceType: 'script' }), {
    Program (program) { names = Object.keys(program.scope.globals) }
  })
  return names
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    const modules = readModules(platform)
    const files = modules.map(({ file }) => file)
    const ours = modules.filter(({ file }) => /^(src|rules)\//.test(file))

    test('is Hermes bytecode', () => {
      assert.equal(readFileSync(path.join(BUNDLES, `${platform}.hbc`)).toString('hex', 0, 8), HERMES_MAGIC)
    })

    test("holds this phone's files, and none for the browser, the backend or the other phone", () => {
      assert.deepEqual(files.filter(file => NOT_FOR_PHONES.test(file)), [])
      assert.deepEqual(files.filter(file => file.includes('device/car-display')), [`src/core/device/car-display.${platform}.js`])
      assert.equal(files.some(file => file.includes('react-native-carplay')), platform === 'ios')
    })

    test('uses no global that a phone lacks', () => {
      assert.ok(ours.find(({ file }) => file === 'src/index.native.js').code.includes('registerComponent'))
      const missing = ours.flatMap(({ file, code }) =>
        globalsUsedBy(code).filter(name => !ON_A_PHONE.has(name)).map(name => `${name} in ${file}`))
      assert.deepEqual(missing, [])
    })

    test('calls no built-in method that a phone lacks', () => {
      const missing = ours.flatMap(({ file, code }) =>
        NOT_ON_A_PHONE.filter(pattern => pattern.test(code)).map(pattern => `${code.match(pattern)[0]} in ${file}`))
      assert.deepEqual(missing, [])
    })

    test("carries the lock screen's silence and artwork", () => {
      const assets = readdirSync(path.join(BUNDLES, `${platform}-assets`), { recursive: true })
      for (const name of ['silence.m4a', 'artwork.png']) assert.ok(assets.some(file => file.endsWith(name)), name)
    })
  })
}
