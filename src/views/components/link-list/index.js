export { LinkList } from './link-list'
export { LinkRow } from './link-row'
