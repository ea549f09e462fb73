import { z } from 'zod'
import { readStorage } from './usage.js'

const storageShape = z.object({ userId: z.string(), usedBytes: z.int(), limitBytes: z.int() })

export async function storageRoutes (app) {
  app.get('/account/storage', {
    schema: { summary: 'The space that your own projects use, and your limit', response: { 200: storageShape } }
  }, async request => readStorage(app.data, request.userId))
}
