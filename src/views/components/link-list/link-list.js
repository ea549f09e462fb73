import { mdiLinkVariant, mdiPlus } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { IconButton } from '@components/icon-button'
import { Notice } from '@components/notice'
import { selectLinks } from '@core/links'
import { space } from '@styles'

import { LinkRow } from './link-row'
import { useLinksRefresh } from './use-links-refresh'

const ADD_SIZE = 56
const EMPTY = { icon: mdiLinkVariant, text: 'No links yet. Tap + to let someone without an account listen.' }

export function LinkList ({ projectId }) {
  const navigate = useNavigate()
  const links = useSelector(state => selectLinks(state, projectId))
  const { pulling, waiting } = useLinksRefresh(projectId)
  const open = page => navigate(`/projects/${projectId}/links/${page}`)

  return (
    <View style={styles.list}>
      <FlashList
        testID='links'
        data={links}
        keyExtractor={link => link.id}
        renderItem={({ item }) => <LinkRow link={item} testID={`link-${item.id}`} onPress={() => open(item.id)} />}
        ListEmptyComponent={<Notice {...links ? EMPTY : waiting} />}
        contentContainerStyle={styles.clearOfAdd}
        {...pulling}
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
