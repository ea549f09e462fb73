import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import Provider from 'oidc-provider'

const CLIENT = { clientId: 'mix-review', clientSecret: 'a secret for tests' }
const TTL_SECONDS = 600

/**
 * Runs oidc-provider on loopback. Give `settings` to the backend as its `provider`, then call
 * `allow(backendUrl)`. Whoever is put in `account` logs in without a form; null cancels the login.
 */
export async function startIdentityProvider () {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const issuer = `http://127.0.0.1:${server.address().port}`

  async function interact (provider, request, response) {
    if (!identity.account) return provider.interactionFinished(request, response, { error: 'access_denied' })

    const accountId = identity.account.email
    const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId })
    grant.addOIDCScope('openid email')
    return provider.interactionFinished(request, response, { login: { accountId }, consent: { grantId: await grant.save() } })
  }

  const identity = {
    account: null,
    settings: { name: 'Studio ID', issuer, ...CLIENT },

    allow (backendUrl) {
      const provider = new Provider(issuer, {
        clients: [{ client_id: CLIENT.clientId, client_secret: CLIENT.clientSecret, redirect_uris: [`${backendUrl}/auth/provider/callback`] }],
        claims: { email: ['email', 'email_verified'] },
        pkce: { required: () => true },
        features: { devInteractions: { enabled: false } },
        cookies: { keys: [randomUUID()] },
        jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
        ttl: Object.fromEntries(['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [name, TTL_SECONDS])),
        findAccount: (context, accountId) => ({ accountId, claims: () => ({ sub: accountId, ...identity.account }) })
      })
      const handle = provider.callback()
      server.on('request', (request, response) => {
        if (request.url.startsWith('/interaction/')) interact(provider, request, response)
        else handle(request, response)
      })
    },

    async stop () {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }
  return identity
}
