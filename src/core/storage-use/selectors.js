/** The space that the user's own projects take on the backend, as `{ usedBytes, limitBytes }`. Null until known. */
export const selectStorageUse = state => state.storageUse
