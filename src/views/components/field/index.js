export { Field, fieldBox } from './field'
