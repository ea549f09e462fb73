export { readStored, removeStored, writeStored } from './sagas'
export { createUserStorage } from './user-storage'
