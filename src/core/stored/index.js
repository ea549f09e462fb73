export { readStored, removeStored, storedNames, writeStored } from './sagas'
export { createShelf } from './shelf'
