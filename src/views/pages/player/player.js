import { mdiMusicNote } from '@mdi/js'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Notice } from '@components/notice'
import { Text, TextLimit } from '@components/text'
import { VersionButtons } from '@components/version-buttons'
import { selectCurrentSong, selectPlayback } from '@core/playback'
import { selectProject } from '@core/projects'
import { Page } from '@layouts/page'
import { TYPE_NAMES } from '@rules/words'
import { textScale } from '@styles'
import { Notes } from './notes'
import { ThumbBar } from './thumb-bar'
import { Timeline } from './timeline'
import { TopBar } from './top-bar'
import { Transport } from './transport'
import { VersionLine } from './version-line'

/** A long title gives way to the song's number. */
function PlaceInAlbum ({ song, project }) {
  return (
    <View accessible style={styles.place}>
      <Text variant='caption' tone='secondary' numberOfLines={1} style={styles.album}>{project.title}</Text>
      <Text variant='caption' tone='secondary' style={styles.number}>{` · song ${song.position} of ${project.songs.length}`}</Text>
    </View>
  )
}

function subtitleOf (song, project) {
  if (project?.type === 'album') return <PlaceInAlbum song={song} project={project} />
  return project?.title === song.title ? TYPE_NAMES.single : project?.title
}

function NoSong () {
  const { songId, error } = useSelector(selectPlayback)
  if (error) return <Notice kind='error' text={error} />
  if (songId) return <Notice kind='loading' />
  return <Notice icon={mdiMusicNote} text='Nothing is playing. Go back and choose a song.' />
}

/**
 * Each part reads its own share of playback, so a version switch or a tick redraws only what it changes.
 * When room runs out the upper part scrolls, and the buttons stay under the thumb.
 */
function Controls ({ song, isAlbum }) {
  const insets = useSafeAreaInsets()

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.upper}>
        <TextLimit scale={textScale.control}>
          <TopBar />
          <Timeline key={song.id} song={song} />
        </TextLimit>
        <Notes songId={song.id} />
      </ScrollView>
      <View style={{ paddingBottom: insets.bottom }}>
        <TextLimit scale={textScale.control}>
          <VersionLine songId={song.id} />
          <VersionButtons />
          <Transport isAlbum={isAlbum} />
          <ThumbBar song={song} />
        </TextLimit>
      </View>
    </>
  )
}

export function PlayerPage () {
  const navigate = useNavigate()
  const song = useSelector(selectCurrentSong)
  const project = useSelector(state => song && selectProject(state, song.projectId))

  return (
    <Page title={song?.title ?? 'Player'} subtitle={song && subtitleOf(song, project)} onBack={() => navigate(-1)}>
      {song ? <Controls song={song} isAlbum={project?.type === 'album'} /> : <NoSong />}
    </Page>
  )
}

const styles = StyleSheet.create({
  upper: { flexGrow: 1 },
  place: { flex: 1, flexDirection: 'row' },
  album: { flexShrink: 1 },
  number: { flexShrink: 0 }
})
