import { mdiLinkVariant, mdiPlus } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { IconButton } from '@components/icon-button'
import { RefreshingList } from '@components/refreshing-list'
import { selectLinks } from '@core/links'
import { space } from '@styles'

import { LinkRow } from './link-row'
import { useLinksRefresh } from './use-links-refresh'

const ADD_SIZE = 56
const EMPTY = { icon: mdiLinkVariant, text: 'No links yet. Tap + to let someone without an account listen.' }

export function LinkList ({ projectId }) {
  const navigate = useNavigate()
  const links = useSelector(state => selectLinks(state, projectId))
  const refresh = useLinksRefresh(projectId)
  const open = page => navigate(`/projects/${projectId}/links/${page}`)

  return (
    <View style={styles.list}>
      <RefreshingList
        testID='links'
        data={links}
        empty={EMPTY}
        refresh={refresh}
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
