import { useDispatch, useSelector } from 'react-redux'
import { Badge } from '@components/badge'
import { Row } from '@components/row'
import { Text, TextLimit } from '@components/text'
import { transitionsActions } from '@core/transitions'
import { textScale } from '@styles'
import { selectSeamPlayback } from './select-seam-playback'

/** The player bar below says what a wait is for. */
function describeSound ({ error, isPlaying, isBuffering, isOffline }) {
  if (error) return 'Stopped'
  if (isBuffering) return isOffline ? 'Offline' : 'Waiting'
  return isPlaying ? 'Playing' : 'Paused'
}

export function SeamRow ({ projectId, seam: { index, from, to, fromVersion, toVersion } }) {
  const dispatch = useDispatch()
  const sound = useSelector(state => {
    const playback = selectSeamPlayback(state, projectId)
    return playback?.seamIndex === index && describeSound(playback)
  })

  return (
    <TextLimit scale={textScale.bar}>
      <Row
        leading={<Text variant='time' tone={sound ? 'accent' : 'secondary'}>{`${from.position}→${to.position}`}</Text>}
        title={`${from.title} · ${fromVersion.label}`}
        subtitle={`into ${to.title} · ${toVersion.label}`}
        highlighted={Boolean(sound)}
        accessibilityHint='Plays from this seam'
        testID={`seam-${index}`}
        onPress={() => dispatch(transitionsActions.play({ projectId, seamIndex: index }))}
        trailing={sound && <Badge kind='accent' label={sound} />}
      />
    </TextLimit>
  )
}
