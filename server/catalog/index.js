export { getSong, getVersion, requireProject } from './access.js'
export { addMember, removeMember, setVerdict, touchProject } from './changes.js'
