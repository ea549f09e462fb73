export { Badge, NewDot } from './badge'
