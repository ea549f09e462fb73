import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectPlayback } from '@core/playback'
import { selectSong } from '@core/projects'
import { stampSongMs, toSongMs } from '@rules/song-time'
import { describeEdit } from '@rules/words'

function selectWarning (state) {
  const { songId, versionId, pinned } = selectPlayback(state)
  const song = selectSong(state, songId)
  if (!song || !pinned || pinned.versionId === versionId) return null

  const edited = song.versions.filter(version => describeEdit(version) && stampSongMs(song, pinned) >= toSongMs(version, version.editFromMs))
  const [heard, own] = [versionId, pinned.versionId].map(wanted => edited.find(({ id }) => id === wanted))
  if (heard) return describeEdit(heard)
  return own ? `${describeEdit(own)} in ${own.label}` : null
}

/** If the pinned moment is past an edit in its own version or in the one heard, the two play different music there. */
export function EditWarning () {
  const warning = useSelector(selectWarning)
  return warning && <Text variant='caption' tone='changes'>{warning}</Text>
}
