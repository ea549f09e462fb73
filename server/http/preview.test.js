import assert from 'node:assert/strict'
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import { makeTempFolder, removeFolder, startBackend } from '../../test/support/backend.js'

const PAGE = '<!doctype html><title>Mix Review</title>'
const SCRIPT = 'console.log("preview")\n'.repeat(500)

const previewDir = await makeTempFolder()
await mkdir(path.join(previewDir, 'assets'))
await writeFile(path.join(previewDir, 'index.html'), PAGE)
await writeFile(path.join(previewDir, 'assets/preview.abc.js'), SCRIPT)
const backend = await startBackend({ previewDir })
after(() => backend.stop().then(() => removeFolder(previewDir)))

const get = (route, headers) => backend.request(null, 'GET', route, undefined, headers)

test('the page is checked on each visit, and its assets are compressed and kept for good', async () => {
  const page = await get('/?code=abc')
  assert.equal(page.body, PAGE)
  assert.match(page.headers.get('cache-control'), /max-age=0/)

  const { body, headers } = await get('/assets/preview.abc.js', { 'accept-encoding': 'gzip' })
  assert.equal(body.toString(), SCRIPT)
  assert.equal(headers.get('content-encoding'), 'gzip')
  assert.match(headers.get('cache-control'), /max-age=31536000, immutable/)
})

test('nothing outside the assets is served from their address, and a miss is not cached', async () => {
  assert.notEqual((await get('/assets/..%2Findex.html')).status, 200)
  const { status, headers } = await get('/assets/missing.js')
  assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store'])
})

test('the page may load only its own scripts, and asks for HTTPS only where the backend has it', async t => {
  const { headers } = await get('/')
  assert.match(headers.get('content-security-policy'), /default-src 'self'.*frame-ancestors 'none'/)
  assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure-requests/)
  assert.equal(headers.get('x-content-type-options'), 'nosniff')
  assert.equal(headers.get('strict-transport-security'), null)

  const secured = await startBackend({ previewDir, publicUrl: 'https://mixes.example.com' })
  t.after(() => secured.stop())
  assert.match((await secured.request(null, 'GET', '/')).headers.get('strict-transport-security'), /max-age/)
})

test('a preview that is not built says how to build it', async t => {
  const bare = await startBackend({ previewDir: path.join(previewDir, 'missing') })
  t.after(() => bare.stop())
  assert.match((await bare.request(null, 'GET', '/')).body.message, /npm run setup/)
})
