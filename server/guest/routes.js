import path from 'node:path'
import cookie from '@fastify/cookie'
import formBody from '@fastify/formbody'
import fastifyStatic from '@fastify/static'
import view from '@fastify/view'
import { Eta } from 'eta'
import { admit, guestRoute, refuseOtherSites } from './access.js'
import { fileRoutes } from './file-routes.js'
import { pageRoutes } from './page-routes.js'
import { showFailure, templateHelpers } from './pages.js'

async function routesOfALink (app) {
  for (const name of ['link', 'song', 'version']) app.decorateRequest(name, null)
  app.setErrorHandler(showFailure)
  app.addHook('onRequest', async (request, reply) => {
    // The address is the secret. With `no-referrer`, browsers would not send a form's origin either.
    reply.header('referrer-policy', 'strict-origin').header('x-robots-tag', 'noindex, nofollow')
  })
  app.addHook('onRequest', refuseOtherSites)
  app.addHook('preValidation', admit)

  await app.register(pageRoutes)
  await app.register(fileRoutes)
}

/** The page that a link opens, for people without an account. */
export async function guestRoutes (app) {
  await app.register(cookie, { secret: app.signingKey })
  await app.register(formBody)
  await app.register(fastifyStatic, { root: path.join(import.meta.dirname, 'public'), serve: false })
  await app.register(view, {
    engine: { eta: new Eta() },
    root: path.join(import.meta.dirname, 'templates'),
    production: true,
    defaultContext: templateHelpers
  })

  app.get('/guest/:file', guestRoute({}, { hide: true }), (request, reply) => reply.sendFile(request.params.file))
  await app.register(routesOfALink)
}
