import { mdiPause, mdiVolumeHigh } from '@mdi/js'
import { memo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Icon } from '@components/icon'
import { describeNew, NewBadge } from '@components/project-badges'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { Verdict, VERDICTS } from '@components/verdict'
import { playbackActions, selectPlayback } from '@core/playback'
import { sizes } from '@styles'

const MARKS = { playing: mdiVolumeHigh, paused: mdiPause }

/** 'playing' or 'paused' for the song in the player, and otherwise null. */
function selectSongState (state, songId) {
  const playback = selectPlayback(state)
  if (playback.songId !== songId) return null
  return playback.isPlaying ? 'playing' : 'paused'
}

export const SongRow = memo(function SongRow ({ song }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const songState = useSelector(state => selectSongState(state, song.id))
  const isEmpty = song.versions.length === 0
  const spoken = [
    `${song.position}. ${song.title}`,
    songState,
    ...song.versions.map(({ label, verdict }) => `version ${label} ${VERDICTS[verdict].spoken}`),
    describeNew(song.newCommentCount)
  ]

  function open () {
    dispatch(playbackActions.openSong({ projectId: song.projectId, songId: song.id }))
    navigate('/player')
  }

  return (
    <Row
      testID={`song-${song.id}`}
      aria-label={isEmpty ? undefined : spoken.filter(Boolean).join(', ')}
      title={song.title}
      subtitle={isEmpty ? 'No versions yet' : undefined}
      muted={isEmpty}
      highlighted={Boolean(songState)}
      leading={songState
        ? <Icon path={MARKS[songState]} size={sizes.smallIcon} tone='accent' />
        : <Text variant='time' tone='secondary'>{song.position}</Text>}
      trailing={<NewBadge count={song.newCommentCount} />}
      onPress={isEmpty ? undefined : open}
    >
      {!isEmpty && song.versions.map(({ label, verdict }) => <Verdict key={label} label={label} verdict={verdict} />)}
    </Row>
  )
})
