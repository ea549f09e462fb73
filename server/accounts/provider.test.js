import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ENTRA, GOOGLE, STANDARD } from '../../test/support/provider-kinds.js'
import { startProviderLogin } from '../../test/support/provider-login.js'

const KINDS = [
  [STANDARD, 'email_verified'],
  [{ ...STANDARD, name: 'Brief ID', inToken: ['email'] }, 'email_verified'],
  [GOOGLE, 'email_verified'],
  [ENTRA, 'xms_edov']
]

for (const [kind, claim] of KINDS) {
  test(`with ${kind.name} as the provider`, async t => {
    const { identity, backend, logIn, exchange, stop } = await startProviderLogin(kind)
    t.after(stop)
    const users = [await backend.addUser(), await backend.addUser()]

    await t.test('a verified email signs in, and after signing out the provider asks who is there', async () => {
      const cookies = new Map()
      for (const { id, email } of users) {
        identity.account = { email, [claim]: true }
        const { code, error } = await logIn({ cookies })
        assert.equal(error, undefined)
        const { body: { user, refreshToken } } = await exchange({ code })
        assert.equal(user.id, id)
        await backend.request(null, 'POST', '/auth/logout', { refreshToken })
      }
      assert.equal(identity.timesAsked, users.length)
    })

    await t.test(`only a true ${claim} signs in`, async () => {
      const errors = []
      for (const verified of ['true', false, 'false', '0', '', undefined]) {
        identity.account = { email: users[0].email, [claim]: verified }
        errors.push((await logIn()).error)
      }
      assert.deepEqual(errors, [undefined, ...Array(5).fill(`${kind.name} has not verified your email.`)])
    })
  })
}
