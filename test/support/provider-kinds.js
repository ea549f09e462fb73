// How sign-in providers differ. `inToken` and `inUserInfo` are the claims that each place gives,
// `prompts` the values that may be asked for, and `realIssuer` what the manual has a user set.

/** Follows the standard, with a client that is registered as the manual says. */
export const STANDARD = {
  name: 'Studio ID',
  realIssuer: 'https://id.example.com',
  clientId: 'mix-review',
  clientSecret: 'a secret: 100% for tests+/=',
  methods: ['client_secret_basic', 'client_secret_post'],
  acceptsHeader: credentials => credentials !== null,
  prompts: ['login', 'consent'],
  inToken: [],
  inUserInfo: ['email', 'email_verified']
}

/** After Google's OpenID Connect guide. That it does not unescape a Basic header is reported in oauth4webapi's tracker. */
export const GOOGLE = {
  name: 'Google',
  realIssuer: 'https://accounts.google.com',
  clientId: '1234-stand0in.apps.googleusercontent.com',
  clientSecret: 'STAND-in_secret',
  methods: ['client_secret_post', 'client_secret_basic'],
  acceptsHeader: credentials => !credentials?.includes('%'),
  prompts: ['consent', 'select_account'],
  inToken: ['email', 'email_verified'],
  inUserInfo: ['email', 'email_verified']
}

/** After Microsoft's "OpenID Connect on the Microsoft identity platform" and "Optional claims reference". */
export const ENTRA = {
  name: 'Microsoft',
  realIssuer: 'https://login.microsoftonline.com/00000000-0000-4000-8000-000000000001/v2.0',
  clientId: '00000000-0000-4000-8000-000000000002',
  clientSecret: 'stand~in.secret_for-tests',
  methods: ['client_secret_post', 'private_key_jwt'],
  acceptsHeader: credentials => credentials === null,
  prompts: ['login', 'consent', 'select_account'],
  inToken: ['email', 'xms_edov'],
  inUserInfo: ['email']
}
