import helmet from '@fastify/helmet'
import fastifyPlugin from 'fastify-plugin'

/** Security headers for every answer. Those that need HTTPS are sent only when PUBLIC_URL has it. */
export const securityHeaders = fastifyPlugin(async app => {
  const isHttps = app.settings.publicUrl?.startsWith('https:') ?? false

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"]
      }
    },
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps
  })

  // A route whose answer may be kept sets its own value.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
  })
})
