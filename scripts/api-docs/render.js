import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { z } from 'zod'
import { buildApp } from '../../server/app.js'
import { closeData, openData } from '../../server/database/index.js'
import { readSettings } from '../../server/settings.js'
import { INTRODUCTION, SOCKET } from './prose.js'
import { SchemaText } from './schema-text.js'

export const API_DOCS_FILE = path.join(import.meta.dirname, '../../docs/api.md')

/** A route goes under the first topic that matches its address. */
const TOPICS = [
  ['Signing in', /^\/(auth|me$)/],
  ['Guest pages', /^\/l\//],
  ['Links', /links/],
  ['Comments', /comments|read-markers/],
  ['Projects', /^\/projects/],
  ['Audio and storage', /^\/(versions|account)/],
  ['Health', /^\/health/],
  ['Other', /^/]
]
const topicOf = route => TOPICS.find(([, pattern]) => pattern.test(route.url))[0]

async function collectRoutes () {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'mix-review-docs-'))
  const data = openData({ dataDir, inMemory: true })
  const app = buildApp({ data, settings: readSettings({ DATA_DIR: dataDir }) })
  const routes = []
  app.addHook('onRoute', route => routes.push(route))
  try {
    await app.ready()
  } finally {
    await app.close()
    closeData(data)
    await rm(dataDir, { recursive: true })
  }
  return routes.filter(route => route.method !== 'HEAD' && !route.schema?.hide)
}

function describeAnswers (text, response = {}) {
  return Object.entries(response).map(([status, schema]) =>
    status === '204' ? 'Answers 204.' : `Answers ${status}: ${text.type(z.toJSONSchema(schema))}.`)
}

function describeRoute (text, { method, url, config, schema }) {
  if (!schema?.summary) throw new Error(`${method} ${url} needs a summary in its schema.`)
  const sentences = [
    schema.summary.replace(/\.?$/, '.'),
    schema.description,
    config?.public && 'Needs no access token.',
    ...describeAnswers(text, schema.response)
  ]
  const input = (heading, rule) => rule && text.fields(heading, z.toJSONSchema(rule, { io: 'input' }))
  return [`### \`${method} ${url}\``, sentences.filter(Boolean).join(' '), input('Query', schema.querystring), input('Body', schema.body)]
}

/** The text of docs/api.md, from the schemas of the routes. */
export async function renderApiDocs () {
  const routes = await collectRoutes()
  const text = new SchemaText()
  const blocks = [INTRODUCTION]

  for (const topic of new Set(routes.map(topicOf))) {
    blocks.push(`## ${topic}`, ...routes.filter(route => topicOf(route) === topic).flatMap(route => describeRoute(text, route)))
  }
  blocks.push(SOCKET, '## Shapes')
  // Describing a shape may find further ones, which the loop then reaches too.
  for (const [title, schema] of text.shapes) blocks.push(`### ${title}`, text.fields('Field', schema))
  return `${blocks.filter(Boolean).join('\n\n')}\n`
}
