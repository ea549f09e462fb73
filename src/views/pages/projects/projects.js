import { mdiCogOutline, mdiFolderMusicOutline } from '@mdi/js'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { IconButton } from '@components/icon-button'
import { OfflineBanner } from '@components/offline-banner'
import { RefreshingList, usePull } from '@components/refreshing-list'
import { lists, selectList } from '@core/lists'
import { Page } from '@layouts/page'

import { ProjectRow } from './project-row'

const SOURCES = [lists.projects]
const EMPTY = {
  icon: mdiFolderMusicOutline,
  text: 'No projects yet. Projects you create or are invited to on the website appear here.'
}

const renderProject = ({ item }) => <ProjectRow project={item} />

export function ProjectsPage () {
  const navigate = useNavigate()
  const projects = useSelector(state => selectList(state, lists.projects))
  const action = { label: 'Refresh', onPress: usePull(SOURCES) }

  return (
    <Page
      title='Projects'
      testID='page-projects'
      actions={<IconButton icon={mdiCogOutline} label='Settings' testID='open-settings' onPress={() => navigate('/settings')} />}
    >
      <OfflineBanner />
      <RefreshingList testID='projects' sources={SOURCES} data={projects} empty={{ ...EMPTY, action }} renderItem={renderProject} />
    </Page>
  )
}
