import { useController } from 'react-hook-form'

import { Field } from '@components/field'

/** A text field that holds the value of a form's `name`, and shows its error. */
export function FormField ({ control, name, ...props }) {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })

  return <Field ref={ref} testID={name} value={value} error={fieldState.error?.message} onChangeText={onChange} onBlur={onBlur} {...props} />
}
