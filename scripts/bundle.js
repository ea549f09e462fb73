// Makes both phones' release bundles in dist/bundles and compiles them to Hermes bytecode, as Xcode and Gradle do.
import { mkdir, rm, stat } from 'node:fs/promises'
import path from 'node:path'

import { execa } from 'execa'

const ROOT = path.join(import.meta.dirname, '..')
const OUTPUT = path.join(ROOT, 'dist/bundles')
const COMPILERS = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }
const HERMESC = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', COMPILERS[process.platform])

const run = execa({ cwd: ROOT, preferLocal: true })

async function bundle (platform) {
  const [source, bytecode] = ['js', 'hbc'].map(extension => path.join(OUTPUT, `${platform}.${extension}`))
  await run('react-native', [
    'bundle',
    '--platform', platform,
    '--entry-file', 'index.js',
    '--dev', 'false',
    '--minify', 'false',
    '--bundle-output', source,
    '--sourcemap-output', `${source}.map`,
    '--assets-dest', path.join(OUTPUT, `${platform}-assets`)
  ])
  await run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, source])

  const { size } = await stat(bytecode)
  console.log(`${path.relative(ROOT, bytecode)}: ${(size / 1e6).toFixed(1)} MB`)
}

await rm(OUTPUT, { recursive: true, force: true })
await mkdir(OUTPUT, { recursive: true })
await Promise.all(['ios', 'android'].map(bundle))
