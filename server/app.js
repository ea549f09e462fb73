import compress from '@fastify/compress'
import cookie from '@fastify/cookie'
import fastifyStatic from '@fastify/static'
import websocket from '@fastify/websocket'
import Fastify from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { authentication } from './accounts/authentication.js'
import { providerRoutes } from './accounts/provider-routes.js'
import { accountRoutes } from './accounts/routes.js'
import { loadSigningKey } from './accounts/signing-key.js'
import { catalogRoutes } from './catalog/routes.js'
import { commentRoutes } from './comments/routes.js'
import { guestRoutes } from './guest/routes.js'
import { answerError, answerNotFound } from './http/errors.js'
import { securityHeaders } from './http/headers.js'
import { BODY_LIMIT_BYTES, rateLimits, REQUEST_TIMEOUT_MS } from './http/limits.js'
import { loggerOptions } from './http/logging.js'
import { previewRoutes } from './http/preview.js'
import { noContent } from './http/schemas.js'
import { catchUp } from './importer/catch-up.js'
import { linkRoutes } from './links/routes.js'
import { socketRoutes, websocketOptions } from './realtime/routes.js'
import { renditionRoutes } from './renditions/routes.js'
import { storageRoutes } from './storage/routes.js'

/** Only these are compressed: audio gains nothing, and the other answers are small or hold secrets. */
async function compressedRoutes (app) {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false })
  app.register(catalogRoutes)
  app.register(commentRoutes)
  app.register(previewRoutes)
}

async function healthRoute (app) {
  app.get('/health', {
    config: { public: true },
    schema: { summary: 'Whether the backend answers', response: noContent }
  }, async (request, reply) => reply.code(204).send())
}

/** What the app uses. The guest page sets up cookies and files for itself. */
async function appRoutes (app) {
  app.register(cookie)
  app.register(fastifyStatic, { root: app.settings.previewDir, serve: false, suppressWarning: true })

  app.register(healthRoute)
  app.register(accountRoutes)
  app.register(providerRoutes)
  app.register(compressedRoutes)
  app.register(socketRoutes)
  app.register(renditionRoutes)
  app.register(storageRoutes)
  app.register(linkRoutes)
}

/** The whole backend, not yet listening. Its plugins load on `ready`, `listen` or `await`. */
export function buildApp ({ data, settings }) {
  const app = Fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError
  })
  app.decorate('data', data)
  app.decorate('settings', settings)
  app.decorate('signingKey', loadSigningKey(data))
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(answerError)
  app.setNotFoundHandler(answerNotFound)

  app.register(websocket, websocketOptions)
  app.register(securityHeaders)
  app.register(authentication)
  app.register(rateLimits)

  app.register(appRoutes)
  app.register(guestRoutes)
  app.register(catchUp)
  return app
}
