import { isIP } from 'node:net'
import path from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'
import { Refusal } from './http/refusal.js'

const DEFAULT_PORT = 3000
const MAX_PORT = 65_535
const ACCESS_TOKEN_SECONDS = 15 * 60
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug']
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal']
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]']
const PROVIDERS_WITH_CHOOSER = ['accounts.google.com', 'login.microsoftonline.com']
const PROVIDER_VARIABLES = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET']

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
const isOrigin = text => new URL(text).href === `${new URL(text).origin}/`
const isProtected = text => new URL(text).protocol === 'https:' || LOOPBACK_HOSTS.includes(new URL(text).hostname)
const isProxy = text => NAMED_RANGES.includes(text) || isIP(text.split('/')[0]) !== 0

const variables = z.object({
  PORT: z.string()
    .refine(text => /^\d+$/.test(text) && Number(text) <= MAX_PORT, `must be a number from 0 to ${MAX_PORT}`)
    .transform(Number)
    .default(DEFAULT_PORT),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('mix-review', { suffix: '' }).data),
  PREVIEW_DIR: z.string().default(path.join(import.meta.dirname, '../dist/preview')),
  PUBLIC_URL: webAddress.refine(isOrigin, 'must have no path, as in https://mixes.example.com').optional(),
  TRUST_PROXY: z.string()
    .transform(text => text.split(',').map(part => part.trim()))
    .refine(list => list.every(isProxy), 'must be "loopback", or the addresses or ranges of your proxies')
    .default(false),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  OIDC_ISSUER: webAddress.refine(isProtected, 'must be an https address').optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  OIDC_NAME: z.string().optional()
})

function readProvider (values) {
  if (!PROVIDER_VARIABLES.some(name => values[name])) return null

  const missing = PROVIDER_VARIABLES.filter(name => !values[name])
  if (missing.length > 0) throw new Refusal(400, `Provider login also needs ${missing.join(' and ')}.`)
  const { hostname } = new URL(values.OIDC_ISSUER)
  return {
    name: values.OIDC_NAME ?? hostname,
    issuer: values.OIDC_ISSUER,
    clientId: values.OIDC_CLIENT_ID,
    clientSecret: values.OIDC_CLIENT_SECRET,
    hasAccountChooser: PROVIDERS_WITH_CHOOSER.includes(hostname)
  }
}

/** Reads the settings from environment variables. An empty variable counts as not set. */
export function readSettings (env = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''))
  const { data: values, error } = variables.safeParse(given)
  if (error) {
    const [{ path: [name], message }] = error.issues
    throw new Refusal(400, `${name} ${message}, but it is "${given[name]}".`)
  }

  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: path.resolve(values.DATA_DIR),
    previewDir: path.resolve(values.PREVIEW_DIR),
    publicUrl: values.PUBLIC_URL ? new URL(values.PUBLIC_URL).origin : null,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    provider: readProvider(values),
    accessTokenSeconds: ACCESS_TOKEN_SECONDS,
    rateLimits: true
  }
}
