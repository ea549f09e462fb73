import { closeStore, openStore } from '../database/index.js'
import { readSettings } from '../settings.js'

export async function withStore (work) {
  const store = openStore(readSettings(process.env))
  try {
    await work(store)
  } finally {
    closeStore(store)
  }
}
