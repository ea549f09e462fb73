export const selectUser = state => state.account.user

/** 'starting', 'locked' (a sign-in waits behind the biometric check), 'signedOut' or 'signedIn'. */
export const selectAccountStatus = state => state.account.status

/** `{ isBusy, message }` */
export const selectSignInState = state => state.account.signIn
