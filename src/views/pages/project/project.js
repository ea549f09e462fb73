import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { Badge } from '@components/badge'
import { LinkList } from '@components/link-list'
import { OfflineBanner } from '@components/offline-banner'
import { describeApprovals } from '@components/project-badges'
import { Tabs } from '@components/tabs'
import { Text, TextLimit } from '@components/text'
import { projectsActions, selectProject } from '@core/projects'
import { Page } from '@layouts/page'
import { TYPE_NAMES } from '@rules/words'
import { space, textScale } from '@styles'

import { SongList } from './song-list'

const TABS = [
  { value: 'songs', label: 'Songs', testID: 'tab-songs' },
  { value: 'links', label: 'Links', testID: 'tab-links' }
]

function Summary ({ project }) {
  const counts = [
    describeApprovals(project),
    project.openCount > 0 && `${project.openCount} open`,
    project.changesRequestedCount > 0 && `${project.changesRequestedCount} changes requested`
  ].filter(Boolean)

  // Each count is a piece of its own, so a narrow header breaks between them.
  return (
    <TextLimit scale={textScale.control}>
      <Badge label={TYPE_NAMES[project.type]} />
      {counts.map(count => (
        <Text key={count} variant='caption' tone='secondary' style={styles.count}>{count === counts.at(-1) ? count : `${count} ·`}</Text>
      ))}
    </TextLimit>
  )
}

export function ProjectPage () {
  const { projectId } = useParams()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const project = useSelector(state => selectProject(state, projectId))
  const [tab, setTab] = useState('songs')
  const isOwner = project?.role === 'owner'

  useEffect(() => { dispatch(projectsActions.opened({ projectId })) }, [dispatch, projectId])

  return (
    <Page
      title={project?.title ?? 'Project'}
      subtitle={project && <Summary project={project} />}
      testID='page-project'
      onBack={() => navigate(-1)}
    >
      <OfflineBanner />
      {isOwner && <Tabs label='Project' options={TABS} value={tab} onChange={setTab} style={styles.tabs} />}
      {isOwner && tab === 'links' ? <LinkList projectId={projectId} /> : <SongList projectId={projectId} project={project} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  count: { flexShrink: 1 },
  tabs: { paddingHorizontal: space.lg, paddingTop: space.xs }
})
