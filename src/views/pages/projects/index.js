export { ProjectsPage } from './projects'
