import { createSelector } from '@reduxjs/toolkit'

import { selectCurrentSong, selectPlayback } from '@core/playback'
import { selectProject } from '@core/projects'

const selectProjectTitle = state => selectProject(state, selectPlayback(state).projectId)?.title

/** What the system's media controls show, or null when the player is empty. */
export const selectNowPlaying = createSelector(
  [selectCurrentSong, selectProjectTitle, selectPlayback],
  (song, projectTitle, { versionId, isPlaying, hasPrevious, hasNext }) => {
    if (!song) return null
    const version = song.versions.find(({ id }) => id === versionId)
    return {
      title: song.title,
      subtitle: [version && `Version ${version.label}`, version?.name, projectTitle].filter(Boolean).join(' · '),
      isPlaying,
      canSkip: hasPrevious || hasNext
    }
  }
)
