import { z } from 'zod'
import { MAX_LISTED_EVENTS } from '../../rules/link.js'
import { requireProject } from '../catalog/index.js'
import { RATES } from '../http/limits.js'
import { publicOrigin } from '../http/origin.js'
import { idParams } from '../http/schemas.js'
import { listEvents } from './events.js'
import { guestPath } from './paths.js'
import { createLink, getLink, listLinks, revokeLink } from './queries.js'
import { linkEventSchema, linkSchema, newLinkSchema } from './schemas.js'

function present (request, { token, passwordHash, ...link }) {
  return { ...link, url: publicOrigin(request) + guestPath(token), hasPassword: passwordHash !== null }
}

/** A link's address is the key to the mixes, so all of these are for the project's owner alone. */
export async function linkRoutes (app) {
  const { data } = app
  const ownProject = (request, projectId) => requireProject(data, request.userId, projectId, { ownerOnly: true })

  function ownLink (request) {
    const link = getLink(data, request.params.id)
    ownProject(request, link.projectId)
    return link
  }

  app.get('/projects/:id/links', {
    schema: { summary: "A project's links, newest first (owner only)", params: idParams, response: { 200: z.array(linkSchema) } }
  }, async request => {
    const project = ownProject(request, request.params.id)
    return listLinks(data, project.id).map(link => present(request, link))
  })

  app.post('/projects/:id/links', {
    config: { rateLimit: RATES.writes },
    schema: {
      summary: 'Make a link (owner only)',
      description: 'Repeating a `clientId` answers with the link that it made, as it is now. With other fields, that link is revoked and another is made.',
      params: idParams,
      body: newLinkSchema,
      response: { 200: linkSchema }
    }
  }, async request => {
    const project = ownProject(request, request.params.id)
    return present(request, await createLink(data, project.id, request.body))
  })

  app.post('/links/:id/revoke', {
    schema: { summary: 'End a link for good; repeating it is safe (owner only)', params: idParams, response: { 200: linkSchema } }
  }, async request => present(request, revokeLink(data, ownLink(request).id)))

  app.get('/links/:id/events', {
    schema: {
      summary: `A link's latest ${MAX_LISTED_EVENTS} events, newest first (owner only)`,
      params: idParams,
      response: { 200: z.array(linkEventSchema) }
    }
  }, async request => listEvents(data, ownLink(request).id))
}
