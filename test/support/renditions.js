import { setTimeout as pause } from 'node:timers/promises'

const POLL_MS = 20

/** Polls as the app does, until the rendition is no longer being prepared. */
export async function prepared (backend, user, version, profile) {
  for (;;) {
    const { status, body } = await backend.request(user, 'POST', `/versions/${version.id}/renditions`, { profile })
    if (status !== 200) throw new Error(body.message)
    if (body.state !== 'preparing') return body
    await pause(POLL_MS)
  }
}
