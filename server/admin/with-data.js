import { closeData, openData } from '../database/index.js'
import { readSettings } from '../settings.js'

export async function withData (work) {
  const data = openData(readSettings(process.env))
  try {
    await work(data)
  } finally {
    closeData(data)
  }
}
