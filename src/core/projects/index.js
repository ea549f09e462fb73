export { loadProject, projectsSaga } from './sagas'
export {
  selectIsProjectLost,
  selectOpenProjectId,
  selectProject,
  selectProjects,
  selectProjectsStatus,
  selectRefresh,
  selectSong
} from './selectors'
export { projectsActions, projectsReducer } from './slice'
