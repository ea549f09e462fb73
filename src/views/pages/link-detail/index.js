export { LinkDetailPage } from './link-detail'
