import { mdiLinkVariant, mdiPlus } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '@components/icon-button'
import { RefreshingList, useList } from '@components/refreshing-list'
import { lists } from '@core/lists'
import { space } from '@styles'

import { LinkRow } from './link-row'

const ADD_SIZE = 56
const EMPTY = { icon: mdiLinkVariant, text: 'No links yet. Tap + to let someone without an account listen.' }

export function LinkList ({ projectId }) {
  const navigate = useNavigate()
  const list = lists.links(projectId)
  const links = useList(list)
  const open = page => navigate(`/projects/${projectId}/links/${page}`)

  return (
    <View style={styles.list}>
      <RefreshingList
        testID='links'
        sources={[list]}
        data={links}
        empty={EMPTY}
        renderItem={({ item }) => <LinkRow link={item} testID={`link-${item.id}`} onPress={() => open(item.id)} />}
        contentContainerStyle={styles.clearOfAdd}
      />
      <IconButton icon={mdiPlus} label='New link' kind='accent' size={ADD_SIZE} testID='new-link' onPress={() => open('new')} style={styles.add} />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  clearOfAdd: { paddingBottom: ADD_SIZE + 2 * space.lg },
  add: { position: 'absolute', right: space.lg, bottom: space.lg }
})
