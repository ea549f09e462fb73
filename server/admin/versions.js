import { getSong, getVersion, setVerdict } from '../catalog/index.js'
import { deleteVersion } from '../importer/delete-version.js'
import { say } from './output.js'

export function judge (store, versionId, verdict) {
  setVerdict(store, versionId, verdict)
  say(`The verdict on ${nameOf(store, versionId)} is ${verdict}.`)
}

export async function remove (store, versionId) {
  await deleteVersion(store, versionId)
  say(`Deleted ${nameOf(store, versionId)}.`)
}

function nameOf (store, versionId) {
  const { label, songId } = getVersion(store, versionId)
  return `version ${label} of "${getSong(store, songId).title}"`
}
