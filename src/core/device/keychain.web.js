const KEY = 'mix-review-sign-in'

/** A browser has no keychain. The token lasts through a reload and goes with the tab. */
export const keychain = {
  status: async () => sessionStorage.getItem(KEY) ? 'open' : 'empty',
  read: async () => JSON.parse(sessionStorage.getItem(KEY)),
  save: async signIn => sessionStorage.setItem(KEY, JSON.stringify(signIn)),
  clear: async () => sessionStorage.removeItem(KEY)
}
