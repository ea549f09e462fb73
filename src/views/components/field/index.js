export { Field, fieldBox } from './field'
export { FieldFrame } from './field-frame'
export { PickerButton } from './picker-button'
