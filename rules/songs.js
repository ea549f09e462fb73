export const isPlayable = song => song.versions.length > 0

/** The songs that can be played, in running order. */
export const playableSongs = songs => songs.filter(isPlayable).sort((a, b) => a.position - b.position)

/** Of versions listed oldest first: the one with this id, else the one with this label, else the latest. */
export function versionOrLatest (versions, { versionId, label } = {}) {
  return versions.find(version => version.id === versionId) ?? versions.find(version => version.label === label) ?? versions.at(-1)
}
