export { getSong, getVersion, requireProject, requireSong, requireVersion } from './access.js'
export { addMember, removeMember, setVerdict, touchProject } from './changes.js'
export { VERDICTS } from './schemas.js'
