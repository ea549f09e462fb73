export { NewLinkPage } from './new-link'
