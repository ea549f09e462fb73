import { publicOrigin } from './origin.js'

/** The options of a cookie that goes back to one path only, and that no script or other site's form can use. */
export function privateCookie (request, path) {
  return { path, httpOnly: true, sameSite: 'lax', secure: publicOrigin(request).startsWith('https:') }
}
