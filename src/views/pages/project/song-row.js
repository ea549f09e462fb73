import { mdiPause, mdiVolumeHigh } from '@mdi/js'
import { memo } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Badge } from '@components/badge'
import { Icon } from '@components/icon'
import { NewBadge } from '@components/project-badges'
import { Row } from '@components/row'
import { Text } from '@components/text'
import { Verdict } from '@components/verdict'
import { commentsActions, selectUnsentCount } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'
import { isPlayable } from '@rules/songs'
import { sizes } from '@styles'

import { listVerdicts } from './list-verdicts'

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
  const unsentCount = useSelector(state => selectUnsentCount(state, song.id))
  const isEmpty = !isPlayable(song)

  function open () {
    if (isEmpty) return dispatch(commentsActions.sheetOpened({ songId: song.id }))
    dispatch(playbackActions.openSong({ projectId: song.projectId, songId: song.id }))
    navigate('/player')
  }

  return (
    <Row
      testID={`song-${song.id}`}
      title={song.title}
      subtitle={isEmpty ? 'No versions to play. Tap for comments.' : undefined}
      muted={isEmpty}
      highlighted={Boolean(songState)}
      leading={songState
        ? <View role='img' aria-label={songState}><Icon path={MARKS[songState]} size={sizes.smallIcon} tone='accent' /></View>
        : <Text variant='time' tone='secondary'>{song.position}</Text>}
      trailing={<NewBadge count={song.newCommentCount} />}
      onPress={open}
    >
      {listVerdicts(song.versions).map(({ label, verdict }) => <Verdict key={label} label={label} verdict={verdict} />)}
      {unsentCount > 0 && <Badge label={`${unsentCount} unsent`} />}
    </Row>
  )
})
