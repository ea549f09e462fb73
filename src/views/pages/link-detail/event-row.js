import { mdiCheck, mdiCommentOutline, mdiDownloadOutline, mdiEyeOutline, mdiPlay } from '@mdi/js'

import { Icon } from '@components/icon'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { formatDateTime } from '@rules/time'

const KINDS = {
  opened: { words: 'Opened', icon: mdiEyeOutline },
  played: { words: 'Played', icon: mdiPlay },
  commented: { words: 'Commented on', icon: mdiCommentOutline },
  downloaded: { words: 'Downloaded', icon: mdiDownloadOutline },
  approved: { words: 'Approved', icon: mdiCheck, tone: 'approved' }
}

export function EventRow ({ event }) {
  const { words, icon, tone = 'secondary' } = KINDS[event.kind]
  const details = [event.songTitle, event.versionLabel && `Version ${event.versionLabel}`, event.viewerLabel]

  return (
    <Row
      accessible
      testID={`event-${event.id}`}
      title={event.songPosition ? `${words} song ${event.songPosition}` : words}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Icon path={icon} tone={tone} />}
    >
      <Text variant='caption' tone='secondary'>{formatDateTime(event.at)}</Text>
    </Row>
  )
}
