export { readStored, removeStored, writeStored } from './sagas'
export { createShelf } from './shelf'
