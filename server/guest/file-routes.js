import path from 'node:path'
import { Refusal } from '../http/refusal.js'
import { hasOriginal, originalPath } from '../storage/paths.js'
import { guestRoute } from './access.js'
import { record } from './activity.js'
import { createListeningCopies } from './listening-copies.js'
import { versionParams } from './schemas.js'

/** Keeps the `no-store` that every answer starts with, so that nothing plays on after a link has ended. */
const fileOptions = file => ({ root: path.dirname(file), cacheControl: false })

/** True of a whole file, and of the part that completes a resumed download. */
function hasSentLastByte (reply) {
  if (!reply.raw.writableFinished) return false
  const [, last, size] = /-(\d+)\/(\d+)$/.exec(reply.getHeader('content-range') ?? '') ?? []
  return reply.statusCode === 200 || Number(last) + 1 === Number(size)
}

/** What a guest plays and downloads. */
export async function fileRoutes (app) {
  const { data } = app
  const listeningCopies = createListeningCopies(data)
  app.addHook('preClose', listeningCopies.stop)

  function requireOriginal (request) {
    const { version } = request
    if (hasOriginal(data, version)) return
    request.log.error({ req: request }, `the original of version ${version.id} is missing or damaged`)
    throw new Refusal(500, `The file of version ${version.label} is missing or damaged on the server. Tell whoever sent you the link.`)
  }

  app.get('/l/:token/versions/:versionId/audio', guestRoute({}, {
    summary: 'A version as MP3, for a guest to play',
    params: versionParams
  }), async (request, reply) => {
    const file = await listeningCopies.fileFor(request.version, request.link.id).catch(error => {
      requireOriginal(request)
      throw error
    })
    // The page asks for the first byte alone to learn why a player failed.
    if (!reply.raw.destroyed && request.headers.range !== 'bytes=0-0') record(request, 'played')
    return reply.sendFile(path.basename(file), fileOptions(file))
  })

  app.get('/l/:token/versions/:versionId/download', {
    ...guestRoute({ needs: 'canDownload' }, {
      summary: 'A version as delivered, if the link allows downloads',
      params: versionParams
    }),
    async onResponse (request, reply) {
      if (hasSentLastByte(reply)) record(request, 'downloaded')
    }
  }, async (request, reply) => {
    const { version } = request
    requireOriginal(request)
    const file = originalPath(data, version)
    return reply.download(path.basename(file), version.sourceName, fileOptions(file))
  })
}
