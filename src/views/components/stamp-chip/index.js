export { StampChip, describeStamp } from './stamp-chip'
