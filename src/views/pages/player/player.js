import { mdiMusicNote } from '@mdi/js'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Notice } from '@components/notice'
import { VersionButtons } from '@components/version-buttons'
import { selectCurrentSong, selectPlayback } from '@core/playback'
import { selectProject } from '@core/projects'
import { Page } from '@layouts/page'
import { Notes } from './notes'
import { ThumbBar } from './thumb-bar'
import { Timeline } from './timeline'
import { TopBar } from './top-bar'
import { Transport } from './transport'

function describePlace (song, project) {
  if (project?.type !== 'album') return project?.title
  return `${project.title} · song ${song.position} of ${project.songs.length}`
}

function NoSong () {
  const { songId, error } = useSelector(selectPlayback)
  if (error) return <Notice kind='error' text={error} />
  if (songId) return <Notice kind='loading' />
  return <Notice icon={mdiMusicNote} text='Nothing is playing. Go back and choose a song.' />
}

/** Each part reads its own share of playback, so a version switch or a tick redraws only what it changes. */
function Controls ({ song, isAlbum }) {
  const insets = useSafeAreaInsets()
  if (song.versions.length === 0) return <Notice icon={mdiMusicNote} text='This song has no versions yet.' />

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom }]}>
      <TopBar />
      <Timeline key={song.id} song={song} />
      <Notes songId={song.id} />
      <VersionButtons />
      <Transport isAlbum={isAlbum} />
      <ThumbBar song={song} />
    </ScrollView>
  )
}

export function PlayerPage () {
  const navigate = useNavigate()
  const song = useSelector(selectCurrentSong)
  const project = useSelector(state => song && selectProject(state, song.projectId))

  return (
    <Page title={song?.title ?? 'Player'} subtitle={song && describePlace(song, project)} onBack={() => navigate(-1)}>
      {song ? <Controls song={song} isAlbum={project?.type === 'album'} /> : <NoSong />}
    </Page>
  )
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1 }
})
