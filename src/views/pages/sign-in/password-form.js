import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'

import { Button } from '@components/button'
import { ErrorText } from '@components/error-text'
import { Field } from '@components/field'
import { credentials } from '@rules/account'

function FormField ({ control, name, ...props }) {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })

  return (
    <Field
      ref={ref}
      testID={name}
      value={value}
      error={fieldState.error?.message}
      autoCapitalize='none'
      autoCorrect={false}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  )
}

/** `message` says why the last attempt failed. */
export function PasswordForm ({ isBusy, message, onSubmit }) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: '', password: '' }
  })
  const submit = handleSubmit(fields => onSubmit(fields))

  return (
    <>
      <FormField
        control={control}
        name='email'
        label='Email'
        inputMode='email'
        autoComplete='username'
        enterKeyHint='next'
        blurOnSubmit={false}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name='password'
        label='Password'
        secureTextEntry
        autoComplete='current-password'
        enterKeyHint='go'
        onSubmitEditing={() => submit()}
      />
      <ErrorText testID='sign-in-error'>{message}</ErrorText>
      <Button label='Sign in' kind='primary' testID='sign-in' busy={isBusy} onPress={() => submit()} />
    </>
  )
}
