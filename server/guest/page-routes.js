import compress from '@fastify/compress'
import { addressOf, limitGuesses } from '../http/limits.js'
import { guestPath } from '../links/paths.js'
import { guestRoute, isPasswordOf, locked } from './access.js'
import { approve, comment, record } from './activity.js'
import { givePass, markVisitor, rememberName } from './cookies.js'
import { showSongs } from './pages.js'
import { approvalForm, commentForm, linkParams, placeQuery, songParams, unlockForm, versionParams } from './schemas.js'

const SEE_OTHER = 303
const MINUTE_MS = 60_000

export const GUEST_RATES = {
  guessesByAddress: { max: 10, timeWindow: 15 * MINUTE_MS, keyGenerator: request => `${request.link.id} ${addressOf(request)}` },
  guessesByLink: { max: 100, timeWindow: 15 * MINUTE_MS, keyGenerator: request => request.link.id },
  // Counted once the form has been read, so that a refusal can give its text back.
  posts: { max: 60, timeWindow: MINUTE_MS, hook: 'preValidation' }
}

/** Ends a form that was taken, at the song and version that it was about. */
function backToSong (request, reply, versionId, fragment) {
  const place = new URLSearchParams({ songId: request.song.id, ...(versionId && { versionId }) })
  rememberName(request, reply)
  return reply.redirect(`${guestPath(request.link.token)}?${place}#${fragment}`, SEE_OTHER)
}

/** The guest page and its forms. */
export async function pageRoutes (app) {
  const guess = limitGuesses(app, [GUEST_RATES.guessesByAddress, GUEST_RATES.guessesByLink])
  // The page's one secret is its address, so no other site can have it fetched and learn from its compressed size.
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false })

  app.get('/l/:token', guestRoute({}, {
    summary: 'The guest page, or its password form',
    params: linkParams,
    querystring: placeQuery
  }), async (request, reply) => {
    markVisitor(request, reply)
    if (!request.query.songId) record(request, 'opened')
    return showSongs(request, reply, request.query)
  })

  app.post('/l/:token/unlock', guestRoute({ isGate: true }, {
    summary: "Give a link's password, and get a cookie for its other routes",
    params: linkParams,
    body: unlockForm
  }), async (request, reply) => {
    const { link, body } = request
    const isRight = !link.passwordHash || await guess(request, reply, () => isPasswordOf(link, body.password))
    if (!isRight) throw locked({ password: 'That is not the password.' })
    givePass(request, reply)
    return reply.redirect(guestPath(link.token), SEE_OTHER)
  })

  app.post('/l/:token/songs/:songId/comments', guestRoute({ needs: 'canComment', rateLimit: GUEST_RATES.posts }, {
    summary: 'Comment as a guest, if the link allows comments',
    params: songParams,
    body: commentForm
  }), async (request, reply) => {
    comment(request)
    return backToSong(request, reply, request.body.versionId, `comments-${request.song.id}`)
  })

  app.post('/l/:token/versions/:versionId/approve', guestRoute({ needs: 'canApprove', rateLimit: GUEST_RATES.posts }, {
    summary: 'Approve a version as a guest, if the link allows approval',
    params: versionParams,
    body: approvalForm
  }), async (request, reply) => {
    approve(request)
    return backToSong(request, reply, request.version.id, `verdict-${request.version.id}`)
  })
}
