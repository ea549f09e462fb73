export const selectSettings = state => state.settings

export const selectDefaultProfile = state => selectSettings(state).defaultProfile

export const selectNotificationsOn = state => selectSettings(state).notificationsOn
