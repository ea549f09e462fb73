export { PlayerPage } from './player'
