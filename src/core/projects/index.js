export { loadProject, projectsSaga } from './sagas'
export {
  selectLostProjects,
  selectOpenProjectId,
  selectProject,
  selectProjects,
  selectProjectsStatus,
  selectRefresh,
  selectSong
} from './selectors'
export { projectsActions, projectsReducer } from './slice'
