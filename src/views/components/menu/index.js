export { Menu, MenuPanel } from './menu'
