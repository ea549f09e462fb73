import { mdiCogOutline, mdiFolderMusicOutline } from '@mdi/js'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { CatalogList } from '@components/catalog-list'
import { IconButton } from '@components/icon-button'
import { OfflineBanner } from '@components/offline-banner'
import { selectProjects, selectProjectsStatus } from '@core/projects'
import { Page } from '@layouts/page'

import { ProjectRow } from './project-row'

const EMPTY = {
  icon: mdiFolderMusicOutline,
  text: 'No projects yet. Projects you create or are invited to on the website appear here.'
}

const renderProject = ({ item }) => <ProjectRow project={item} />

export function ProjectsPage () {
  const navigate = useNavigate()
  const projects = useSelector(selectProjects)
  const isListed = useSelector(state => selectProjectsStatus(state) === 'ready')

  return (
    <Page
      title='Projects'
      testID='page-projects'
      actions={<IconButton icon={mdiCogOutline} label='Settings' testID='open-settings' onPress={() => navigate('/settings')} />}
    >
      <OfflineBanner />
      <CatalogList testID='projects' data={isListed ? projects : null} empty={EMPTY} renderItem={renderProject} />
    </Page>
  )
}
