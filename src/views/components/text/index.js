export { Text, TextLimit } from './text'
