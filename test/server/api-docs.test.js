import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import { API_DOCS_FILE, renderApiDocs } from '../../scripts/api-docs/render.js'

test('the API page matches the route schemas', async () => {
  const isCurrent = await readFile(API_DOCS_FILE, 'utf8') === await renderApiDocs()
  assert.ok(isCurrent, 'docs/api.md is out of date. Run "npm run build:api-docs".')
})
