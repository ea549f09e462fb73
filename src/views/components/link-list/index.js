export { LinkList } from './link-list'
export { LinkRow } from './link-row'
export { useLinksRefresh } from './use-links-refresh'
