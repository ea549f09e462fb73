import { createSlice } from '@reduxjs/toolkit'

import { backendActions } from '@core/backend'

function startAttempt (state) {
  state.signIn.isBusy = true
  state.signIn.message = null
}

export const { actions: accountActions, reducer: accountReducer } = createSlice({
  name: 'account',
  initialState: {
    status: 'starting',
    user: null,
    signIn: { isBusy: false, message: null }
  },
  reducers: {
    foundLocked (state) {
      state.status = 'locked'
    },
    signInRequested: startAttempt,
    unlockRequested: startAttempt,
    providerLoginRequested (state) {
      state.signIn.message = null
    },
    providerReturned: startAttempt,
    attemptFailed (state, { payload }) {
      state.signIn.isBusy = false
      state.signIn.message = payload.message
    },
    signedIn (state, { payload }) {
      state.status = 'signedIn'
      state.user = payload.user
      state.signIn.isBusy = false
    },
    signOutRequested () {},
    /** The user's sagas stop at this action, while their state and storage are still there. */
    leaving () {},
    signedOut (state, { payload }) {
      state.status = 'signedOut'
      state.user = null
      state.signIn.isBusy = false
      state.signIn.message = payload?.message ?? null
    }
  },
  extraReducers: builder => builder.addCase(backendActions.userConfirmed, (state, { payload }) => {
    state.user = payload.user
  })
})
