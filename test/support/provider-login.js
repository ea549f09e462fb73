import assert from 'node:assert/strict'
import { hashSecret, randomSecret } from '../../server/accounts/index.js'
import { startBackend } from './backend.js'
import { startIdentityProvider } from './identity-provider.js'
import { fetchWithCookies } from './links.js'

const verifier = randomSecret()

export const startPath = returnTo => `/auth/provider/start?returnTo=${returnTo}&challenge=${hashSecret(verifier)}`

/** A backend with a provider of this kind, and the app's side of a login. */
export async function startProviderLogin (kind) {
  const identity = await startIdentityProvider(kind)
  const backend = await startBackend({ provider: identity.settings })
  identity.allow(backend.url)

  return {
    identity,
    backend,
    exchange: fields => backend.request(null, 'POST', '/auth/provider/exchange', { verifier, ...fields }),
    stop: () => Promise.all([backend.stop(), identity.stop()]),

    /** Follows the redirects as a browser with these `cookies` would. `atCallback` may tamper with the last step. */
    async logIn ({ returnTo = 'app', cookies = new Map(), atCallback = () => {} } = {}) {
      const visited = []
      let url = new URL(startPath(returnTo), backend.url)

      while (url.protocol === 'http:' && url.pathname !== '/') {
        if (url.pathname === '/auth/provider/callback') atCallback(url, cookies)
        visited.push(url)
        const response = await fetchWithCookies(cookies, url)
        assert.ok(response.headers.has('location'), await response.text())
        url = new URL(response.headers.get('location'), url)
      }
      return { url, visited, ...Object.fromEntries(url.searchParams) }
    }
  }
}
