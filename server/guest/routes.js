import path from 'node:path'
import cookie from '@fastify/cookie'
import formBody from '@fastify/formbody'
import fastifyStatic from '@fastify/static'
import view from '@fastify/view'
import { Eta } from 'eta'
import { verifyPassword } from '../accounts/index.js'
import { addressOf, limitGuesses } from '../http/limits.js'
import { guestPath } from '../links/paths.js'
import { originalPath } from '../storage/paths.js'
import { admit, givePass, locked, refuseOtherSites, rememberName } from './access.js'
import { approve, comment, record } from './activity.js'
import { createListeningCopies } from './listening-copies.js'
import { showFailure, showSongs, templateHelpers } from './pages.js'
import { approvalForm, commentForm, linkParams, songParams, unlockForm, versionParams } from './schemas.js'

const SEE_OTHER = 303
const MINUTE_MS = 60_000

export const GUEST_RATES = {
  guessesByAddress: { max: 10, timeWindow: 15 * MINUTE_MS, keyGenerator: request => `${request.link.id} ${addressOf(request)}` },
  guessesByLink: { max: 100, timeWindow: 15 * MINUTE_MS, keyGenerator: request => request.link.id },
  // Counted once the form has been read, so that a refusal can give its text back.
  posts: { max: 60, timeWindow: MINUTE_MS, hook: 'preValidation' }
}

const route = (config, schema) => ({ exposeHeadRoute: false, config: { public: true, ...config }, schema })

const backToPage = (request, reply, fragment = '') => reply.redirect(guestPath(request.link.token) + fragment, SEE_OTHER)

/** Keeps the `no-store` that every answer starts with, so that nothing plays on after a link has ended. */
const fileOptions = file => ({ root: path.dirname(file), cacheControl: false })

async function routesOfALink (app) {
  const { data } = app
  const listeningCopies = createListeningCopies(data)
  const guess = limitGuesses(app, [GUEST_RATES.guessesByAddress, GUEST_RATES.guessesByLink])

  for (const name of ['link', 'song', 'version']) app.decorateRequest(name, null)
  app.setErrorHandler(showFailure)
  app.addHook('preClose', listeningCopies.stop)
  app.addHook('onRequest', async (request, reply) => {
    // The address is the secret. With `no-referrer`, browsers would not send a form's origin either.
    reply.header('referrer-policy', 'strict-origin').header('x-robots-tag', 'noindex, nofollow')
  })
  app.addHook('onRequest', refuseOtherSites)
  app.addHook('preValidation', admit)

  app.get('/l/:token', route({}, {
    summary: 'The guest page, or its password form',
    params: linkParams
  }), async (request, reply) => {
    record(request, 'opened')
    return showSongs(request, reply)
  })

  app.post('/l/:token/unlock', route({ isGate: true }, {
    summary: "Give a link's password, and get a cookie for its other routes",
    params: linkParams,
    body: unlockForm
  }), async (request, reply) => {
    const { passwordHash } = request.link
    const isRight = !passwordHash || await guess(request, reply, () => verifyPassword(passwordHash, request.body.password))
    if (!isRight) throw locked({ password: 'That is not the password.' })
    givePass(request, reply)
    return backToPage(request, reply)
  })

  app.get('/l/:token/versions/:versionId/audio', route({}, {
    summary: 'A version as MP3, for a guest to play',
    params: versionParams
  }), async (request, reply) => {
    const file = await listeningCopies.fileFor(request.version)
    record(request, 'played')
    return reply.sendFile(path.basename(file), fileOptions(file))
  })

  app.get('/l/:token/versions/:versionId/download', route({ needs: 'canDownload' }, {
    summary: 'A version as delivered, if the link allows downloads',
    params: versionParams
  }), async (request, reply) => {
    const { song, version } = request
    const file = originalPath(data, version)
    record(request, 'downloaded')
    return reply.download(path.basename(file), `${song.title} ${version.label}${path.extname(file)}`, fileOptions(file))
  })

  app.post('/l/:token/songs/:songId/comments', route({ needs: 'canComment', rateLimit: GUEST_RATES.posts }, {
    summary: 'Comment as a guest, if the link allows comments',
    params: songParams,
    body: commentForm
  }), async (request, reply) => {
    comment(request)
    rememberName(request, reply, request.body.name)
    return backToPage(request, reply, `#comments-${request.song.id}`)
  })

  app.post('/l/:token/versions/:versionId/approve', route({ needs: 'canApprove', rateLimit: GUEST_RATES.posts }, {
    summary: 'Approve a version as a guest, if the link allows approval',
    params: versionParams,
    body: approvalForm
  }), async (request, reply) => {
    approve(request)
    rememberName(request, reply, request.body.name)
    return backToPage(request, reply, `#verdict-${request.version.id}`)
  })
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

  app.get('/guest/:file', route({}, { hide: true }), (request, reply) => reply.sendFile(request.params.file))
  await app.register(routesOfALink)
}
