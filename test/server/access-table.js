import { randomUUID } from 'node:crypto'

export const LINK_PASSWORD = 'open sesame'

const NO_TOKEN = 401
const NOT_A_MEMBER = '403 not_a_member'

/** The answers to the three account holders. A caller whom a row does not name gets its `others`. */
const members = (owner, collaborator, stranger) => ({ owner, collaborator, stranger, others: NO_TOKEN })
const anyone = status => ({ others: status })
const signedIn = members(200, 200, 200)
const inProject = members(200, 200, NOT_A_MEMBER)
const ownerOnly = members(200, '403 owner_only', NOT_A_MEMBER)
const authorOnly = members('403 not_the_author', 200, NOT_A_MEMBER)

/** The answer to each kind of guest. Callers without a working link to the song get 404. */
const guests = (status, differences) => ({
  listener: status,
  commenter: status,
  approver: status,
  downloader: status,
  unlocked: status,
  locked: 401,
  others: 404,
  ...differences
})
const without = (...kinds) => Object.fromEntries(kinds.map(kind => [kind, 403]))

/** Each kind of guest, and the link that they hold. The song under test is the project's first. */
export function guestLinks ({ songs }) {
  const everything = { canComment: true, canApprove: true, canDownload: true }
  return {
    listener: {},
    commenter: { canComment: true },
    approver: { canComment: true, canApprove: true },
    downloader: { canDownload: true },
    locked: { ...everything, password: LINK_PASSWORD },
    unlocked: { ...everything, password: LINK_PASSWORD },
    ofOtherSong: { ...everything, songId: songs[1].id },
    ofOtherProject: everything,
    revoked: everything,
    expired: everything
  }
}

/**
 * Every route, as `[route, answers, request]`. A request's `id` fills `:id`, and it may have a `body` and a `query`.
 * The comment is the collaborator's. The socket's answer is 'ready' or its close code.
 */
export function accessTable ({ project, song, version, comment, link }) {
  const ofProject = { id: project.id }
  const wrongToken = { body: { refreshToken: 'not a token' } }
  const anyLink = { ofOtherSong: 200, ofOtherProject: 200 }

  return [
    ['GET /', anyone(200)],
    ['GET /assets/*', anyone(200), { '*': 'preview.js' }],
    ['GET /health', anyone(204)],
    ['GET /guest/:file', anyone(200), { file: 'guest.css' }],

    ['POST /auth/login', anyone(401), { body: { email: 'owner@example.com', password: LINK_PASSWORD } }],
    ['POST /auth/refresh', anyone(401), wrongToken],
    ['POST /auth/logout', anyone(204), wrongToken],
    ['GET /auth/provider', anyone(200)],
    ['GET /auth/provider/start', anyone(404)],
    ['GET /auth/provider/callback', anyone(404)],
    ['POST /auth/provider/exchange', anyone(401), { body: { code: 'not a code', verifier: 'not a verifier' } }],

    ['GET /me', signedIn],
    ['GET /me/socket', { owner: 'ready', collaborator: 'ready', stranger: 'ready', others: 4401 }],
    ['GET /account/storage', signedIn],
    ['GET /projects', signedIn],
    ['GET /projects/:id', inProject, ofProject],
    ['GET /projects/:id/socket', { owner: 'ready', collaborator: 'ready', stranger: 4403, others: 4401 }, ofProject],
    ['GET /versions/:id/audio', inProject, { id: version.id }],
    ['POST /versions/:id/renditions', inProject, { id: version.id, body: { profile: 'standard' } }],

    ['GET /songs/:id/comments', inProject, { id: song.id }],
    ['GET /songs/:id/comment-checksum', inProject, { id: song.id, query: { before: comment.createdAt } }],
    ['POST /comments', inProject, { body: () => ({ clientId: randomUUID(), songId: song.id, body: 'A note' }) }],
    ['POST /comments/withdraw', members(204, 204, NOT_A_MEMBER), { body: { songId: song.id, clientId: 'never sent' } }],
    ['PATCH /comments/:id', authorOnly, { id: comment.id, body: { body: 'Changed' } }],
    ['POST /comments/:id/reactions', inProject, { id: comment.id, body: { emoji: '👍' } }],
    ['DELETE /comments/:id/reactions/:emoji', inProject, { id: comment.id, emoji: '👍' }],
    ['PUT /read-markers', inProject, { body: { songId: song.id, lastSeenAt: comment.createdAt } }],
    ['GET /projects/:id/read-markers', inProject, ofProject],

    ['GET /projects/:id/links', ownerOnly, ofProject],
    ['POST /projects/:id/links', ownerOnly, { ...ofProject, body: { label: 'New', canComment: false, canApprove: false, canDownload: false } }],
    ['GET /links/:id/events', ownerOnly, { id: link.id }],
    ['POST /links/:id/revoke', ownerOnly, { id: link.id }],

    ['GET /l/:token', guests(200, anyLink)],
    ['POST /l/:token/unlock', guests(303, { locked: 401, unlocked: 401, ofOtherSong: 303, ofOtherProject: 303 }), { body: { password: 'a wrong guess' } }],
    ['GET /l/:token/versions/:versionId/audio', guests(200)],
    ['GET /l/:token/versions/:versionId/download', guests(200, without('listener', 'commenter', 'approver'))],
    ['POST /l/:token/songs/:songId/comments', guests(303, without('listener', 'downloader')), { body: { name: 'Label', body: 'A note' } }],
    ['POST /l/:token/versions/:versionId/approve', guests(303, without('listener', 'commenter', 'downloader')), { body: { name: 'Label' } }]
  ]
}
