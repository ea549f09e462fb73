import { mdiAlbum, mdiPause, mdiPlay } from '@mdi/js'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'
import { Button } from '@components/button'
import { Notice } from '@components/notice'
import { OfflineBanner } from '@components/offline-banner'
import { PlaybackProblems } from '@components/playback-problems'
import { playbackActions } from '@core/playback'
import { selectProject } from '@core/projects'
import { selectSeams, transitionsActions } from '@core/transitions'
import { Page } from '@layouts/page'
import { space } from '@styles'
import { SeamRow } from './seam-row'
import { SeamSettings } from './seam-settings'
import { selectSeamPlayback } from './select-seam-playback'

function PlaySeams ({ projectId }) {
  const dispatch = useDispatch()
  const playback = useSelector(state => selectSeamPlayback(state, projectId))

  return (
    <Button
      icon={playback?.isPlaying ? mdiPause : mdiPlay}
      label={playback?.isPlaying ? 'Pause' : 'Play transitions'}
      testID='play-transitions'
      onPress={() => dispatch(playback ? playbackActions.togglePlay() : transitionsActions.play({ projectId }))}
      style={styles.play}
    />
  )
}

/** Props that make a list bring the row at `index` into sight. The last row in sight may be mostly cut off. */
function useFollowing (index) {
  const ref = useRef(null)
  const [isLoaded, setIsLoaded] = useState(false)

  useEffect(() => {
    if (!isLoaded || index === null) return
    const { startIndex, endIndex } = ref.current.computeVisibleIndices()
    if (index < startIndex || index >= endIndex) ref.current.scrollToIndex({ index, viewPosition: 0.5, animated: true })
  }, [index, isLoaded])

  return { ref, onLoad: () => setIsLoaded(true) }
}

function SeamList ({ projectId, seams }) {
  const seamIndex = useSelector(state => selectSeamPlayback(state, projectId)?.seamIndex ?? null)
  const following = useFollowing(seamIndex)

  return (
    <>
      <OfflineBanner />
      {seamIndex !== null && <PlaybackProblems />}
      <FlashList
        data={seams}
        keyExtractor={seam => seam.from.id}
        renderItem={({ item }) => <SeamRow projectId={projectId} seam={item} />}
        ListHeaderComponent={<><PlaySeams projectId={projectId} /><SeamSettings seams={seams} /></>}
        {...following}
      />
    </>
  )
}

function Seams ({ projectId }) {
  const seams = useSelector(state => selectSeams(state, projectId))
  if (seams.length === 0) return <Notice icon={mdiAlbum} text='Transitions need two songs that each have a version.' />
  return <SeamList projectId={projectId} seams={seams} />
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
  play: { margin: space.lg, marginBottom: space.sm }
})
