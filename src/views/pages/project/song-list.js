import { mdiMusicNoteOutline, mdiPlay } from '@mdi/js'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '@components/button'
import { RefreshingList } from '@components/refreshing-list'
import { lists } from '@core/lists'
import { playbackActions } from '@core/playback'
import { playableSongs } from '@rules/songs'
import { hairline, space, withTextSize } from '@styles'

import { SongRow } from './song-row'

const EMPTY = { icon: mdiMusicNoteOutline, text: 'No songs yet. Songs added on the website appear here.' }
const NARROWEST_BUTTON = 130

const renderSong = ({ item }) => <SongRow song={item} />

function PlayButtons ({ project }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const playable = playableSongs(project.songs)
  const isAlbum = project.type === 'album'
  const button = [styles.button, { flexBasis: withTextSize(NARROWEST_BUTTON) }]

  function play () {
    dispatch(playbackActions.playFrom({ projectId: project.id }))
    navigate('/player')
  }

  return (
    <View style={[styles.buttons, project.role !== 'owner' && styles.buttonsFirst]}>
      <Button
        label={isAlbum ? 'Play album' : 'Play'}
        icon={mdiPlay}
        testID='play-album'
        disabled={playable.length === 0}
        onPress={play}
        style={button}
      />
      {isAlbum && (
        <Button
          label='Transitions'
          testID='open-transitions'
          disabled={playable.length < 2}
          onPress={() => navigate(`/projects/${project.id}/transitions`)}
          style={button}
        />
      )}
    </View>
  )
}

export function SongList ({ projectId, project }) {
  const songs = project?.songs

  return (
    <RefreshingList
      testID='songs'
      sources={[lists.songs(projectId)]}
      data={songs}
      empty={EMPTY}
      renderItem={renderSong}
      ListHeaderComponent={songs?.length > 0 ? <PlayButtons project={project} /> : null}
    />
  )
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
    ...hairline.below
  },
  buttonsFirst: { paddingTop: space.md },
  button: { flexGrow: 1 }
})
