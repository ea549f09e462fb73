import assert from 'node:assert/strict'

export const LISTEN_ONLY = { label: 'For the label', canComment: false, canApprove: false, canDownload: false }
export const ALLOW_ALL = { canComment: true, canApprove: true, canDownload: true }

/** Makes a link through the owner's route. `events()` gives what it has recorded, oldest first. */
export async function addLink (backend, owner, project, fields) {
  const { status, body: link } = await backend.request(owner, 'POST', `/projects/${project.id}/links`, { ...LISTEN_ONLY, ...fields })
  assert.equal(status, 200, link.message)
  const events = async () => (await backend.request(owner, 'GET', `/links/${link.id}/events`)).body.reverse()
  return { ...link, events, revoke: () => backend.request(owner, 'POST', `/links/${link.id}/revoke`) }
}

/** Sends the `cookies` of a Map, keeps those of the answer in it, and follows no redirect. */
export async function fetchWithCookies (cookies, url, { headers, ...init } = {}) {
  const response = await fetch(url, { redirect: 'manual', headers: { cookie: [...cookies.values()].join('; '), ...headers }, ...init })
  for (const [pair] of response.headers.getSetCookie().map(line => line.split(';'))) cookies.set(pair.split('=')[0], pair)
  return response
}

/** A guest who keeps cookies and posts forms as a browser does. Paths are below the link's address. */
export function visit (link, ownHeaders) {
  const cookies = new Map()

  async function send (path, { headers, ...init }) {
    const response = await fetchWithCookies(cookies, link.url + path, { headers: { ...ownHeaders, ...headers }, ...init })
    const bytes = Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, bytes, text: bytes.toString() }
  }

  return {
    cookies,
    get: (path = '', headers) => send(path, { headers }),
    post: (path, fields, headers) => send(path, { method: 'POST', body: new URLSearchParams(fields), headers })
  }
}
