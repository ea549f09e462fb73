import { writeFile } from 'node:fs/promises'
import { API_DOCS_FILE, renderApiDocs } from './api-docs/render.js'

await writeFile(API_DOCS_FILE, await renderApiDocs())
