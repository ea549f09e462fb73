export { ProfileTabs } from './profile-tabs'
