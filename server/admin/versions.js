import { getSong, getVersion, setVerdict } from '../catalog/index.js'
import { deleteVersion } from '../importer/delete.js'
import { say } from './output.js'

export function judge (data, versionId, verdict) {
  setVerdict(data, versionId, verdict)
  say(`The verdict on ${nameOf(data, versionId)} is ${verdict}.`)
}

export async function remove (data, versionId) {
  await deleteVersion(data, versionId)
  say(`Deleted ${nameOf(data, versionId)}.`)
}

function nameOf (data, versionId) {
  const { label, songId } = getVersion(data, versionId)
  return `version ${label} of "${getSong(data, songId).title}"`
}
