export { CatalogList } from './catalog-list'
