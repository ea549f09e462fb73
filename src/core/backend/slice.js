import { createSlice } from '@reduxjs/toolkit'

export const { actions: backendActions, reducer: backendReducer } = createSlice({
  name: 'backend',
  initialState: { isConnected: true, isReachable: true, isForeground: true },
  reducers: {
    networkChanged (state, { payload }) {
      state.isConnected = payload.isConnected
    },
    reachChanged (state, { payload }) {
      state.isReachable = payload.isReachable
    },
    /** Something failed that can fail without an outage, so a probe decides. */
    reachDoubted () {},
    /** The network or the server is back. */
    reconnected () {},
    foregrounded (state) {
      state.isForeground = true
    },
    backgrounded (state) {
      state.isForeground = false
    },
    /** `{ projectId }`: the user is no longer a member, and every domain drops what it holds of the project. */
    accessLost () {},
    /** `{ user }`, as a token refresh gave it. */
    userConfirmed () {},
    signInRefused () {}
  }
})
