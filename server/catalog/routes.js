import { z } from 'zod'
import { idParams } from '../http/schemas.js'
import { probeAhead } from '../renditions/probe-ahead.js'
import { requireProject } from './access.js'
import { describeProject, listProjects } from './queries.js'
import { projectSchema, projectSummarySchema } from './schemas.js'

export async function catalogRoutes (app) {
  const { data } = app

  app.get('/projects', {
    schema: { summary: 'Your projects, the most recently changed first', response: { 200: z.array(projectSummarySchema) } }
  }, async ({ userId }) => listProjects(data, userId))

  app.get('/projects/:id', {
    schema: { summary: 'A project with its songs and their versions', params: idParams, response: { 200: projectSchema } }
  }, async ({ userId, params }) => {
    const project = requireProject(data, userId, params.id)
    probeAhead(data, project.id)
    return describeProject(data, userId, project)
  })
}
