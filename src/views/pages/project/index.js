export { ProjectPage } from './project'
