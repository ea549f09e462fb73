import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { selectSheetSongId } from '@core/comments'
import { playbackActions, selectCurrentSong } from '@core/playback'
import { VersionGrid } from './version-grid'
import { VersionStrip } from './version-strip'

/** The muted versions are streamed only while a button for them is on screen. Another song's sheet has none, and covers the Player's. */
function useReportShown (place, songId) {
  const dispatch = useDispatch()
  const isShown = useSelector(state => (selectSheetSongId(state) ?? songId) === songId)

  useEffect(() => {
    if (!isShown) return
    dispatch(playbackActions.versionButtonsShown({ place, isShown: true }))
    return () => { dispatch(playbackActions.versionButtonsShown({ place, isShown: false })) }
  }, [dispatch, place, isShown])
}

/** A button for each version of the song in the player. `compact` keeps them to one line, without verdicts. */
export function VersionButtons ({ compact = false, testIDPrefix = '' }) {
  const song = useSelector(selectCurrentSong)
  useReportShown(compact ? 'sheet' : 'player', song?.id)
  if (!song) return null

  const Layout = compact ? VersionStrip : VersionGrid
  return <Layout versions={song.versions} testIDPrefix={testIDPrefix} />
}
