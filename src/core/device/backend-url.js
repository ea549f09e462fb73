const FORMS = {
  debug: { pattern: /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, example: 'http://localhost:3000' },
  release: { pattern: /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, example: 'https://mixes.example.com' }
}

/**
 * The backend's address for a build, from app.json's `backendUrl`. Passwords and unreleased mixes travel to it, so a
 * release build takes nothing but HTTPS.
 * @param {{debug?: string, release?: string}} addresses
 * @param {'debug' | 'release'} build
 */
export function readBackendUrl (addresses, build) {
  const address = addresses[build] ?? ''
  const { pattern, example } = FORMS[build]
  if (!pattern.test(address)) {
    throw new Error(`Set backendUrl.${build} in app.json to an address such as ${example}. It is now "${address}".`)
  }
  return address.replace(/\/+$/, '')
}
