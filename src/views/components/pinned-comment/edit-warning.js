import { useSelector } from 'react-redux'
import { Text } from '@components/text'
import { selectPlayback } from '@core/playback'
import { selectSong } from '@core/projects'
import { toSongMs } from '@rules/song-time'
import { describeEdit } from '@rules/words'

function selectWarning (state, thread) {
  const heardId = selectPlayback(state).versionId
  if (heardId === thread.versionId) return null

  const edited = selectSong(state, thread.songId)?.versions
    .filter(version => describeEdit(version) && thread.songMs >= toSongMs(version, version.editFromMs))
  const [heard, own] = [heardId, thread.versionId].map(versionId => edited?.find(({ id }) => id === versionId))
  if (heard) return describeEdit(heard)
  return own ? `${describeEdit(own)} in ${own.label}` : null
}

/** Past an edit in the comment's version or in the one heard, the two play different music. */
export function EditWarning ({ thread }) {
  const warning = useSelector(state => selectWarning(state, thread))
  return warning && <Text variant='caption' tone='changes'>{warning}</Text>
}
