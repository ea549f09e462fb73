import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { ErrorText } from '@components/error-text'
import { Toggle } from '@components/toggle'

export function PermissionFields ({ control }) {
  const { field: comment } = useController({ control, name: 'canComment' })
  const { field: { value: canApprove, onChange: allowApproval }, fieldState: { error } } = useController({ control, name: 'canApprove' })
  const { field: { value: canDownload, onChange: allowDownload } } = useController({ control, name: 'canDownload' })

  function allowComments (isOn) {
    if (!isOn) allowApproval(false)
    comment.onChange(isOn)
  }

  return (
    <View>
      <Toggle label='Allow comments' hint='Guests read the conversation and add to it' testID='can-comment' value={comment.value} onChange={allowComments} />
      <Toggle
        label='Allow approval'
        hint={comment.value ? 'Guests can approve a version' : 'Needs comments to be allowed'}
        testID='can-approve'
        disabled={!comment.value}
        value={canApprove}
        onChange={allowApproval}
      />
      <ErrorText>{error?.message}</ErrorText>
      <Toggle label='Allow download' hint='Guests get the files as delivered' testID='can-download' value={canDownload} onChange={allowDownload} />
    </View>
  )
}
