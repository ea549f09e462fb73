/** The address at which users reach this backend: PUBLIC_URL, or else the one that this request used. */
export function publicOrigin (request) {
  return request.server.settings.publicUrl ?? `${request.protocol}://${request.host}`
}
