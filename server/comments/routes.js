import { z } from 'zod'
import { requireProject, requireSong } from '../catalog/access.js'
import { RATES } from '../http/limits.js'
import { givenTime, identifier, idParams, noContent } from '../http/schemas.js'
import { createComment, editComment, setReaction } from './changes.js'
import { checksumBefore, getComment, listComments } from './queries.js'
import { advanceReadMarker, listReadMarkers } from './read-markers.js'
import { commentSchema, editSchema, emoji, newCommentSchema, readMarkerSchema, withdrawalSchema } from './schemas.js'
import { withdraw } from './withdraw.js'

const config = { rateLimit: RATES.writes }
const response = { 200: commentSchema }

export async function commentRoutes (app) {
  const { data } = app

  async function membersOnly ({ userId, params }) {
    requireProject(data, userId, getComment(data, params.id).projectId)
  }

  app.get('/songs/:id/comments', {
    schema: {
      summary: "A song's comments, oldest first",
      params: idParams,
      querystring: z.object({ since: givenTime.optional().describe('Only what was created or changed at or after this time') }),
      response: { 200: z.array(commentSchema) }
    }
  }, async ({ userId, params, query }) => listComments(data, requireSong(data, userId, params.id).id, query.since))

  app.get('/songs/:id/comment-checksum', {
    schema: {
      summary: 'Check the comments that a list with `since` leaves out',
      description: 'The sum of their `updatedAt` in milliseconds, modulo 2^48. A client whose copies give another sum, as after a backup is restored, fetches the whole list.',
      params: idParams,
      querystring: z.object({ before: givenTime.describe('Only what was last changed before this time') }),
      response: { 200: z.object({ checksum: z.int() }) }
    }
  }, async ({ userId, params, query }) => ({ checksum: checksumBefore(data, requireSong(data, userId, params.id).id, query.before) }))

  app.post('/comments', {
    config,
    schema: {
      summary: 'Post a comment or a reply',
      description: 'Repeating a `clientId` answers with the comment that was saved the first time.',
      body: newCommentSchema,
      response
    }
  }, async ({ userId, body }) => {
    requireSong(data, userId, body.songId)
    return createComment(data, { ...body, authorId: userId })
  })

  app.patch('/comments/:id', {
    config,
    preHandler: membersOnly,
    schema: { summary: 'Edit your own comment', params: idParams, body: editSchema, response }
  }, async ({ userId, params, body }) => editComment(data, { ...body, id: params.id, userId }))

  app.post('/comments/withdraw', {
    config,
    schema: {
      summary: 'Take back your own post or edit; repeating it is safe',
      description: 'One that has arrived is removed or undone, and the answer is its comment. One that comes later is refused with `withdrawn`.',
      body: withdrawalSchema,
      response: { ...response, ...noContent }
    }
  }, async ({ userId, body }, reply) => {
    requireSong(data, userId, body.songId)
    return withdraw(data, { ...body, userId }) ?? reply.code(204).send()
  })

  app.post('/comments/:id/reactions', {
    config,
    preHandler: membersOnly,
    schema: { summary: 'Add a reaction; repeating it is safe', params: idParams, body: z.object({ emoji }), response }
  }, async ({ userId, params, body }) => setReaction(data, { id: params.id, userId, emoji: body.emoji, on: true }))

  app.delete('/comments/:id/reactions/:emoji', {
    config,
    preHandler: membersOnly,
    schema: { summary: 'Remove a reaction; repeating it is safe', params: idParams.extend({ emoji }), response }
  }, async ({ userId, params }) => setReaction(data, { id: params.id, userId, emoji: params.emoji, on: false }))

  app.put('/read-markers', {
    config,
    schema: {
      summary: "Mark a song's comments as seen",
      description: "Send the `createdAt` of the newest comment seen. A marker only moves forward, and never past the server's time.",
      body: z.object({ songId: identifier, lastSeenAt: givenTime }),
      response: { 200: readMarkerSchema }
    }
  }, async ({ userId, body }) => {
    requireSong(data, userId, body.songId)
    return advanceReadMarker(data, { ...body, userId })
  })

  app.get('/projects/:id/read-markers', {
    schema: { summary: 'Your read markers in a project', params: idParams, response: { 200: z.array(readMarkerSchema) } }
  }, async ({ userId, params }) => listReadMarkers(data, userId, requireProject(data, userId, params.id).id))
}
