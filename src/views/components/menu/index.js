export { Menu } from './menu'
