import * as openid from 'openid-client'

const TIMEOUT_SECONDS = 10

/** Some providers give a boolean claim as text. */
const TRUE_VALUES = [true, 'true', '1']

/**
 * Sends the client's credentials in a Basic header, unless the provider lists only other ways.
 * The library's own header also escapes "-", "_" and ".", which Google's credentials have and Google does not unescape.
 */
const clientAuthentication = secret => (server, client, body, headers) => {
  if (server.token_endpoint_auth_methods_supported?.includes('client_secret_basic') === false) {
    openid.ClientSecretPost(secret)(server, client, body, headers)
  } else {
    headers.set('authorization', `Basic ${btoa([client.client_id, secret].map(encodeURIComponent).join(':'))}`)
  }
}

/** Microsoft Entra has no `email_verified`. Its `xms_edov` says that the owner of the email's domain is verified. */
const verificationOf = profile => profile.email_verified ?? profile.xms_edov

/** Speaks OpenID Connect with the provider in the settings. It is first contacted when someone signs in. */
export function createProvider ({ issuer, clientId, clientSecret, hasAccountChooser }) {
  const server = new URL(issuer)
  // The settings allow plain HTTP for a loopback address only.
  const execute = server.protocol === 'http:' ? [openid.allowInsecureRequests] : []
  let configuration

  async function discover () {
    configuration ??= await openid.discovery(
      server, clientId, undefined, clientAuthentication(clientSecret), { execute, timeout: TIMEOUT_SECONDS }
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
        // Unasked, a provider signs in whoever last used this browser. Many refuse or ignore `select_account`.
        prompt: hasAccountChooser ? 'select_account' : 'login',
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
      // Providers put the email and its verification either in the ID token or behind their user-info route.
      const saysAll = (claims.email && verificationOf(claims) !== undefined) || !configuration.serverMetadata().userinfo_endpoint
      const profile = saysAll ? claims : await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub)
      return TRUE_VALUES.includes(verificationOf(profile)) && typeof profile.email === 'string' ? profile.email : null
    }
  }
}
