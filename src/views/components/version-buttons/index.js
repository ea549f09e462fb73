export { VersionButtons } from './version-buttons'
