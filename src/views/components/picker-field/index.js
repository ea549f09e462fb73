export { PickerButton, PickerField } from './picker-field'
