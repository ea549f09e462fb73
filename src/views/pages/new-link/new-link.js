import { useEffect } from 'react'
import { useController } from 'react-hook-form'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { Button } from '@components/button'
import { DateField } from '@components/date-field'
import { ErrorText } from '@components/error-text'
import { FormField } from '@components/form-field'
import { selectProject } from '@core/projects'
import { Page } from '@layouts/page'
import { PASSWORD_LENGTH } from '@rules/link'

import { PermissionFields } from './permission-fields'
import { ScopeFields } from './scope-fields'
import { useLinkForm } from './use-link-form'

function ExpiryField ({ control }) {
  const { field: { value, onChange }, fieldState: { error } } = useController({ control, name: 'expiresAt' })

  return (
    <DateField
      label='Expiry date (optional)'
      hint='The link works until the end of that day.'
      clearLabel='Remove expiry'
      testID='link-expiry'
      value={value}
      error={error?.message}
      onChange={onChange}
    />
  )
}

export function NewLinkPage () {
  const { projectId } = useParams()
  const navigate = useNavigate()
  const project = useSelector(state => selectProject(state, projectId))
  const { form: { control }, isBusy, linkId, problem, submit } = useLinkForm(projectId)

  useEffect(() => {
    if (linkId) navigate(`/projects/${projectId}/links/${linkId}`, { replace: true })
  }, [navigate, projectId, linkId])

  return (
    <Page title='New link' subtitle={project?.title} testID='page-new-link' onBack={() => navigate(-1)} scroll>
      <FormField control={control} name='label' label='Label' hint='Who it is for. Only you see this.' testID='link-label' enterKeyHint='done' />
      <ScopeFields control={control} songs={project?.songs ?? []} />
      <PermissionFields control={control} />
      <ExpiryField control={control} />
      {/* Shown as typed, because the owner has to pass it on and cannot look it up later. */}
      <FormField
        control={control}
        name='password'
        label='Password (optional)'
        hint={`${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters. It is not shown again.`}
        testID='link-password'
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint='done'
      />
      <ErrorText testID='link-problem'>{problem}</ErrorText>
      <Button label='Create' kind='primary' testID='create-link' busy={isBusy} onPress={submit} />
    </Page>
  )
}
