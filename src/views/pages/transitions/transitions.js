import { mdiAlbum, mdiPause, mdiPlay } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'
import { Badge } from '@components/badge'
import { Button } from '@components/button'
import { ErrorText } from '@components/error-text'
import { Notice } from '@components/notice'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { playbackActions, selectPlayback } from '@core/playback'
import { selectProject } from '@core/projects'
import { selectSeams, transitionsActions } from '@core/transitions'
import { Page } from '@layouts/page'
import { space } from '@styles'
import { SeamSettings } from './seam-settings'

/** Playback's state while it holds this project's seams, and null otherwise. */
function selectSeamPlayback (state, projectId) {
  const playback = selectPlayback(state)
  return playback.mode === 'transitions' && playback.projectId === projectId ? playback : null
}

function PlaySeams ({ projectId }) {
  const dispatch = useDispatch()
  const playback = useSelector(state => selectSeamPlayback(state, projectId))

  return (
    <>
      <Button
        icon={playback?.isPlaying ? mdiPause : mdiPlay}
        label={playback?.isPlaying ? 'Pause' : 'Play transitions'}
        meaning='play or pause'
        testID='play-transitions'
        onPress={() => dispatch(playback ? playbackActions.togglePlay() : transitionsActions.play({ projectId }))}
        style={styles.play}
      />
      <ErrorText style={styles.error}>{playback?.error ?? playback?.profileNotice}</ErrorText>
    </>
  )
}

function SeamRow ({ projectId, seam: { index, from, to } }) {
  const dispatch = useDispatch()
  const playback = useSelector(state => selectSeamPlayback(state, projectId))
  const isCurrent = playback?.seamIndex === index
  const status = isCurrent && (playback.isPlaying ? 'Playing' : 'Paused')

  return (
    <Row
      leading={<Text variant='time' tone={isCurrent ? 'accent' : 'secondary'}>{`${from.position}→${to.position}`}</Text>}
      title={from.title}
      subtitle={`into ${to.title}`}
      highlighted={isCurrent}
      accessibilityHint='Plays from this seam'
      testID={`seam-${index}`}
      onPress={() => dispatch(transitionsActions.play({ projectId, seamIndex: index }))}
      trailing={status && <Badge kind='accent' label={status} />}
    />
  )
}

function Seams ({ projectId }) {
  const seams = useSelector(state => selectSeams(state, projectId))
  if (seams.length === 0) return <Notice icon={mdiAlbum} text='Transitions need two songs that each have a version.' />

  return (
    <FlashList
      data={seams}
      keyExtractor={seam => seam.from.id}
      renderItem={({ item }) => <SeamRow projectId={projectId} seam={item} />}
      ListHeaderComponent={<><PlaySeams projectId={projectId} /><SeamSettings /></>}
    />
  )
}

export function TransitionsPage () {
  const navigate = useNavigate()
  const { projectId } = useParams()
  const project = useSelector(state => selectProject(state, projectId))

  return (
    <Page title='Transitions' subtitle={project?.title} onBack={() => navigate(-1)}>
      {project?.songs ? <Seams projectId={projectId} /> : <Notice kind='error' text='This project is no longer available.' />}
    </Page>
  )
}

const styles = StyleSheet.create({
  play: { margin: space.lg, marginBottom: space.sm },
  error: { marginHorizontal: space.lg }
})
