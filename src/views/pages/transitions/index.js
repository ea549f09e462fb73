export { TransitionsPage } from './transitions'
