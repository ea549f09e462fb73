export { RefreshingList } from './refreshing-list'
export { useList, usePull } from './use-list'
