import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import Provider, { interactionPolicy } from 'oidc-provider'
import { readSettings } from '../../server/settings.js'
import { STANDARD } from './provider-kinds.js'

const TTL_SECONDS = 600
const signingKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })

function policyOf ({ prompts }) {
  const policy = interactionPolicy.base()
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }))
  for (const prompt of policy) prompt.requestable = prompts.includes(prompt.name)
  return policy
}

function configure (kind, backendUrl, identity) {
  const claimsIn = use => Object.fromEntries((use === 'id_token' ? kind.inToken : kind.inUserInfo).map(name => [name, identity.account[name]]))
  return {
    clients: [{
      client_id: kind.clientId,
      client_secret: kind.clientSecret,
      token_endpoint_auth_method: kind.methods[0],
      redirect_uris: [`${backendUrl}/auth/provider/callback`]
    }],
    clientAuthMethods: kind.methods,
    claims: { email: [...kind.inToken, ...kind.inUserInfo] },
    conformIdTokenClaims: false,
    interactions: { policy: policyOf(kind) },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [signingKey] },
    ttl: Object.fromEntries(['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [name, TTL_SECONDS])),
    findAccount: (context, accountId) => ({ accountId, claims: use => ({ sub: accountId, ...claimsIn(use) }) })
  }
}

async function interact (provider, account, request, response) {
  if (!account) return provider.interactionFinished(request, response, { error: 'access_denied' })

  // Whoever logged in before is logged out here, since oidc-provider would do it with a page that needs a browser.
  const interaction = await provider.interactionDetails(request, response)
  if (interaction.session) await (await provider.Session.findByUid(interaction.session.uid)).destroy()
  await Object.assign(interaction, { session: undefined }).persist()

  const accountId = account.email
  const grant = new provider.Grant({ accountId, clientId: interaction.params.client_id })
  grant.addOIDCScope('openid email')
  return provider.interactionFinished(request, response, { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } })
}

/**
 * Runs oidc-provider on loopback, as one of the provider kinds. Give `settings` to the backend as its `provider`, then call
 * `allow(backendUrl)`. When it asks who is there, whoever is in `account` logs in without a form; null cancels the login.
 */
export async function startIdentityProvider (kind = STANDARD) {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const mountPath = kind.realIssuer.replace(new URL(kind.realIssuer).origin, '')
  const issuer = `http://127.0.0.1:${server.address().port}${mountPath}`
  const variables = { OIDC_NAME: kind.name, OIDC_ISSUER: kind.realIssuer, OIDC_CLIENT_ID: kind.clientId, OIDC_CLIENT_SECRET: kind.clientSecret }

  const identity = {
    account: null,
    timesAsked: 0,
    settings: { ...readSettings(variables).provider, issuer },

    allow (backendUrl) {
      const provider = new Provider(issuer, configure(kind, backendUrl, identity))
      const handle = provider.callback()
      server.on('request', (request, response) => {
        const { url, headers: { authorization } } = request
        if (url.startsWith('/interaction/')) {
          identity.timesAsked++
          interact(provider, identity.account, request, response)
        } else if (url.endsWith('/token') && !kind.acceptsHeader(authorization ? atob(authorization.split(' ')[1]) : null)) {
          response.writeHead(401, { 'content-type': 'application/json' }).end(JSON.stringify({ error: 'invalid_client' }))
        } else {
          handle(Object.assign(request, { originalUrl: url, url: url.replace(mountPath, '') }), response)
        }
      })
    },

    async stop () {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }
  return identity
}
