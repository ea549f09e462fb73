export { deleteProject, deleteVersion } from './delete.js'
export { importFolder } from './import-folder.js'
