export { settingsSaga } from './sagas'
export { selectDefaultProfile, selectNotificationsOn } from './selectors'
export { settingsActions, settingsReducer } from './slice'
