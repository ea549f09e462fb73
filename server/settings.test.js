import assert from 'node:assert/strict'
import path from 'node:path'
import { test } from 'node:test'
import { readSettings } from './settings.js'

const PROVIDER = { OIDC_ISSUER: 'https://id.example.com', OIDC_CLIENT_ID: 'id', OIDC_CLIENT_SECRET: 'secret' }

test('by default the backend is private, limited, trusts no proxy and keeps its data outside the checkout', () => {
  const settings = readSettings({ PORT: '', HOST: '' })
  assert.deepEqual(
    [settings.host, settings.port, settings.rateLimits, settings.trustProxy, settings.provider],
    ['127.0.0.1', 3000, true, false, null]
  )
  assert.ok(!settings.dataDir.startsWith(path.join(import.meta.dirname, '../')))
})

test('settings are read from their variables', () => {
  const settings = readSettings({
    ...PROVIDER, PORT: '8080', DATA_DIR: 'mixes', PUBLIC_URL: 'https://mixes.example.com/', TRUST_PROXY: 'loopback, 10.0.0.0/8'
  })
  assert.deepEqual(
    [settings.port, settings.dataDir, settings.publicUrl, settings.trustProxy, settings.provider.name],
    [8080, path.resolve('mixes'), 'https://mixes.example.com', ['loopback', '10.0.0.0/8'], 'id.example.com']
  )
})

test('a bad setting is named, with what it must be', () => {
  for (const [env, message] of [
    [{ PORT: 'abc' }, /PORT must be a number from 0 to 65535, but it is "abc"/],
    [{ PORT: '70000' }, /PORT must be a number/],
    [{ PORT: '-1' }, /PORT must be a number/],
    [{ PUBLIC_URL: 'mixes.example.com' }, /PUBLIC_URL must be an http or https address/],
    [{ PUBLIC_URL: 'https://example.com/mixes' }, /PUBLIC_URL must have no path/],
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must be "loopback", or/],
    [{ OIDC_ISSUER: PROVIDER.OIDC_ISSUER }, /also needs OIDC_CLIENT_ID and OIDC_CLIENT_SECRET/],
    [{ ...PROVIDER, OIDC_ISSUER: 'http://id.example.com' }, /OIDC_ISSUER must be an https address/]
  ]) assert.throws(() => readSettings(env), message)
})
