import { memo } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Badge } from '@components/badge'
import { describeApprovals, NewBadge } from '@components/project-badges'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { selectPlayback } from '@core/playback'
import { TYPE_NAMES } from '@rules/words'

export const ProjectRow = memo(function ProjectRow ({ project }) {
  const navigate = useNavigate()
  const isInPlayer = useSelector(state => selectPlayback(state).projectId === project.id)
  const isApproved = project.songCount > 0 && project.approvedCount === project.songCount

  return (
    <Row
      testID={`project-${project.id}`}
      title={project.title}
      highlighted={isInPlayer}
      trailing={<NewBadge count={project.newCommentCount} />}
      onPress={() => navigate(`/projects/${project.id}`)}
    >
      <Badge label={TYPE_NAMES[project.type]} />
      <Text variant={isApproved ? 'tag' : 'caption'} tone={isApproved ? 'approved' : 'secondary'}>
        {describeApprovals(project)}
      </Text>
    </Row>
  )
})
