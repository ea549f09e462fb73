export { PlayButton } from './play-button'
