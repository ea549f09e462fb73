import { createSelector } from '@reduxjs/toolkit'

import { selectPickedLabel, selectPlayback } from '@core/playback'
import { selectProject } from '@core/projects'

import { listSeams, seamExcerpts } from './seams'

const NO_SONGS = []

const selectSongs = (state, projectId) => selectProject(state, projectId)?.songs ?? NO_SONGS

export const selectTransitionSettings = state => state.transitions

export const selectExcerpts = createSelector([selectSongs, selectTransitionSettings, selectPickedLabel], seamExcerpts)

/** The seam in the player names the versions that it was loaded with, which a later import does not change. */
export const selectSeams = createSelector(
  [selectSongs, selectPickedLabel, state => selectPlayback(state).excerpts, state => selectPlayback(state).seamIndex],
  (songs, label, excerpts, seamIndex) => listSeams(songs, label).map(seam => {
    if (seam.index !== seamIndex) return seam
    const loaded = song => excerpts.find(excerpt => excerpt.seamIndex === seamIndex && excerpt.songId === song.id)?.version
    return { ...seam, fromVersion: loaded(seam.from) ?? seam.fromVersion, toVersion: loaded(seam.to) ?? seam.toVersion }
  }))
