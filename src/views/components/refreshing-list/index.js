export { RefreshingList } from './refreshing-list'
