import { mdiChevronDown } from '@mdi/js'
import { useState } from 'react'
import { useController } from 'react-hook-form'

import { FieldFrame, PickerButton } from '@components/field'
import { Menu } from '@components/menu'
import { Tabs } from '@components/tabs'

const SCOPES = [
  { value: 'project', label: 'Whole project', testID: 'scope-project' },
  { value: 'song', label: 'One song', testID: 'scope-song' }
]

const nameOf = song => song && `${song.position}. ${song.title}`

export function ScopeFields ({ control, songs }) {
  const { field: { value: scope, onChange: setScope } } = useController({ control, name: 'scope', rules: { deps: ['songId'] } })
  const { field: songId, fieldState: { error } } = useController({ control, name: 'songId' })
  const [isChoosing, setIsChoosing] = useState(false)
  const choices = songs.map(song => ({ label: nameOf(song), testID: `choose-${song.id}`, onPress: () => songId.onChange(song.id) }))

  return (
    <FieldFrame label='Scope' error={error?.message}>
      <Tabs role='radio' label='Scope' options={SCOPES} value={scope} onChange={setScope} />
      {scope === 'song' && (
        <PickerButton
          label='Song'
          text={nameOf(songs.find(song => song.id === songId.value))}
          placeholder='Not chosen'
          icon={mdiChevronDown}
          isInvalid={Boolean(error)}
          testID='link-song'
          onPress={() => setIsChoosing(true)}
        />
      )}
      <Menu visible={isChoosing} title='Share one song' choices={choices} onClose={() => setIsChoosing(false)} />
    </FieldFrame>
  )
}
