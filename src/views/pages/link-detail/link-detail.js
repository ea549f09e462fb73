import { mdiRefresh } from '@mdi/js'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { IconButton } from '@components/icon-button'
import { LinkRow } from '@components/link-list'
import { useNow } from '@components/now'
import { OfflineBanner } from '@components/offline-banner'
import { RefreshingList, useList, usePull } from '@components/refreshing-list'
import { Text } from '@components/text'
import { lists } from '@core/lists'
import { selectProject } from '@core/projects'
import { Page } from '@layouts/page'
import { linkState, MAX_LISTED_EVENTS } from '@rules/link'
import { space } from '@styles'

import { EventRow } from './event-row'
import { LinkControls } from './link-controls'

const EMPTY = { text: 'Nobody has opened this link.' }

const renderEvent = ({ item }) => <EventRow event={item} />

function Summary ({ link, isCutShort }) {
  useNow(link.expiresAt)

  return (
    <>
      <LinkRow link={link} accessible testID='link-summary' />
      {linkState(link) === 'active' && <LinkControls link={link} />}
      <Text role='heading' aria-level={2} variant='strong' style={styles.heading}>
        {isCutShort ? `Activity (the latest ${MAX_LISTED_EVENTS})` : 'Activity'}
      </Text>
    </>
  )
}

export function LinkDetailPage () {
  const { projectId, linkId } = useParams()
  const navigate = useNavigate()
  const project = useSelector(state => selectProject(state, projectId))
  const sources = [lists.links(projectId), lists.linkEvents(projectId, linkId)]
  const link = useList(sources[0])?.find(({ id }) => id === linkId)
  const events = useList(sources[1])
  const pull = usePull(sources)

  return (
    <Page
      title='Link'
      subtitle={project?.title}
      testID='page-link-detail'
      onBack={() => navigate(-1)}
      actions={<IconButton icon={mdiRefresh} label='Refresh' testID='refresh-link' onPress={pull} />}
    >
      <OfflineBanner />
      <RefreshingList
        testID='link-events'
        sources={sources}
        data={events}
        empty={EMPTY}
        renderItem={renderEvent}
        ListHeaderComponent={link && <Summary link={link} isCutShort={events?.length === MAX_LISTED_EVENTS} />}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs }
})
