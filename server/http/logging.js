/** Requests are logged by their route's pattern: an address may hold a link's token or a sign-in code. */
export function loggerOptions ({ logLevel, logStream }) {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions?.url ?? null }),
      // An error's other properties may hold a provider's reply or a query's values.
      err: ({ name, message, code, stack }) => ({ type: name, message, code, stack })
    }
  }
}
