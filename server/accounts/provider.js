import * as openid from 'openid-client'

const TIMEOUT_SECONDS = 10

/** Speaks OpenID Connect with the provider in the settings. It is first contacted when someone signs in. */
export function createProvider ({ issuer, clientId, clientSecret }) {
  const server = new URL(issuer)
  // The settings allow plain HTTP for a loopback address only.
  const execute = server.protocol === 'http:' ? [openid.allowInsecureRequests] : []
  let configuration

  async function discover () {
    configuration ??= await openid.discovery(
      server, clientId, undefined, openid.ClientSecretBasic(clientSecret), { execute, timeout: TIMEOUT_SECONDS }
    )
    return configuration
  }

  return {
    /** The provider's login address, and the `checks` that its answer must meet. */
    async begin ({ redirectUri, state }) {
      const checks = { expectedState: state, expectedNonce: openid.randomNonce(), pkceCodeVerifier: openid.randomPKCECodeVerifier() }
      const url = openid.buildAuthorizationUrl(await discover(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state,
        nonce: checks.expectedNonce,
        code_challenge: await openid.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
        code_challenge_method: 'S256'
      })
      return { url, checks }
    },

    /** The email of whoever logged in, or null if the provider has not verified one. */
    async finish (callbackUrl, checks) {
      const tokens = await openid.authorizationCodeGrant(await discover(), callbackUrl, checks)
      const claims = tokens.claims()
      // Providers put the email either in the ID token or behind their user-info route.
      const profile = claims.email ? claims : await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub)
      return profile.email_verified === true && typeof profile.email === 'string' ? profile.email : null
    }
  }
}
