import { useSelector } from 'react-redux'
import { selectCurrentSong } from '@core/playback'
import { VersionGrid } from './version-grid'
import { VersionStrip } from './version-strip'

/** A button for each version of the song in the player. `compact` keeps them to one line, without verdicts. */
export function VersionButtons ({ compact = false, testIDPrefix = '' }) {
  const versions = useSelector(state => selectCurrentSong(state)?.versions)
  if (!versions) return null

  const Layout = compact ? VersionStrip : VersionGrid
  return <Layout versions={versions} testIDPrefix={testIDPrefix} />
}
