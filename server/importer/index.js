export { deleteVersion } from './delete-version.js'
export { importFolder } from './import-folder.js'
