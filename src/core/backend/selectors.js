/** The device has a network. */
export const selectIsConnected = state => state.backend.isConnected

export const selectIsForeground = state => state.backend.isForeground

export const selectIsReachable = state => state.backend.isReachable

export const selectIsOffline = state => !selectIsConnected(state) || !selectIsReachable(state)
