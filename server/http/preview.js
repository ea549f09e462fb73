import { existsSync } from 'node:fs'
import path from 'node:path'
import { notFound } from './refusal.js'

const options = { config: { public: true }, schema: { hide: true } }

/** Serves the browser preview: one page, and assets whose names change with their content. */
export async function previewRoutes (app) {
  const root = app.settings.previewDir

  app.get('/', options, (request, reply) => {
    if (!existsSync(path.join(root, 'index.html'))) {
      throw notFound('The preview is not built. Run "npm run setup".')
    }
    return reply.sendFile('index.html', root, { maxAge: 0 })
  })

  app.get('/assets/*', options, (request, reply) => {
    return reply.sendFile(request.params['*'], path.join(root, 'assets'), { maxAge: '1y', immutable: true })
  })
}
