import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { tokensFor } from '../../server/accounts/authentication.js'
import { addUser } from '../../server/accounts/index.js'
import { beginSignIn } from '../../server/accounts/sign-ins.js'
import { buildApp } from '../../server/app.js'
import { closeData, openData } from '../../server/database/index.js'
import { importFolder } from '../../server/importer/index.js'
import { readSettings } from '../../server/settings.js'
import { insertComments, insertProject, readProject } from './rows.js'

const PASSWORD = 'correct horse battery'

export const makeTempFolder = () => mkdtemp(path.join(tmpdir(), 'mix-review-test-'))

export const removeFolder = folder => rm(folder, { recursive: true, force: true, maxRetries: 3 })

async function readBody (response) {
  const type = response.headers.get('content-type') ?? ''
  if (type.includes('json')) return response.json()
  if (type.startsWith('text/')) return response.text()
  return response.status === 204 ? null : Buffer.from(await response.arrayBuffer())
}

/** Makes `request(user, method, path, body, headers)` for a backend's address. `user` may be null. */
export function requester (url) {
  return async (user, method, route, body, headers) => {
    const response = await fetch(url + route, {
      method,
      redirect: 'manual',
      headers: {
        ...(user && { authorization: `Bearer ${user.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers
      },
      body: JSON.stringify(body)
    })
    return { status: response.status, headers: response.headers, body: await readBody(response) }
  }
}

/**
 * Starts the real backend on a free loopback port and a temporary folder, with rate limits off.
 * Options override the settings. A given `dataDir` is left in place by `stop`, and
 * `prepare(app)` may add hooks before the routes load.
 */
export async function startBackend ({ prepare, inMemory, ...overrides } = {}) {
  const dataDir = overrides.dataDir ?? await makeTempFolder()
  const defaults = readSettings({ PORT: '0', PREVIEW_DIR: process.env.PREVIEW_DIR, LOG_LEVEL: 'error' })
  const settings = { ...defaults, rateLimits: false, ...overrides, dataDir }
  const data = openData({ dataDir, inMemory })
  const app = buildApp({ data, settings })
  prepare?.(app)
  const url = await app.listen({ port: settings.port, host: settings.host })
  let userCount = 0

  return {
    url,
    app,
    data,
    request: requester(url),
    addProject: (owner, options) => insertProject(data, owner, options),
    addComments: (song, author, count) => insertComments(data, song, author, count),

    async addUser ({ email = `user${++userCount}@example.com`, name = 'Engineer', password = PASSWORD } = {}) {
      const user = await addUser(data, { email, displayName: name, password })
      const { accessToken, refreshToken } = tokensFor(app, beginSignIn(data, user.id))
      return { id: user.id, email: user.email, displayName: name, password, accessToken, refreshToken }
    },

    async importFolder (folder, owner) {
      const { projectId } = await importFolder(data, { folder, ownerEmail: owner.email })
      return readProject(data, owner.id, projectId)
    },

    async stop () {
      const closed = app.close()
      app.server.closeAllConnections()
      await closed
      closeData(data)
      if (!overrides.dataDir) await removeFolder(dataDir)
    }
  }
}
