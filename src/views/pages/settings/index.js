export { SettingsPage } from './settings'
