import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { Button } from '@components/button'
import { ErrorText } from '@components/error-text'
import { FormField } from '@components/form-field'
import { credentials } from '@rules/account'

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false }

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
        {...AS_TYPED}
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
        {...AS_TYPED}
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
