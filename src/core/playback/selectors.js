import { createSelector } from '@reduxjs/toolkit'

import { selectProject, selectSong } from '@core/projects'
import { canPlay, lacksRoom, selectRenditions } from '@core/renditions'
import { asDelivered } from '@rules/song-time'
import { playableSongs } from '@rules/songs'

import { excerptSpans, songSpans } from './spans'

const NO_SONGS = []

export const findVersion = (song, versionId) => song?.versions.find(({ id }) => id === versionId)

/** @returns {import('./player-state').Player} */
export const selectPlayer = state => state.playback.player

export const playerField = name => state => selectPlayer(state)[name]

/** In the audible version's own time. */
export const selectPositionMs = state => state.playback.position.ms

export const selectSongPositionMs = state => state.playback.position.songMs

export const selectPickedLabel = (state, projectId) =>
  selectPlayer(state).projectId === projectId ? selectPlayer(state).pickedLabel : null

export const selectOpenProject = state => selectProject(state, selectPlayer(state).projectId)

const outline = songs => songs.map(({ versions }) => versions.map(({ id, offsetFrames }) => `${id}/${offsetFrames}`)).join(' ')

/** The songs to play. A new comment count or verdict leaves them as they were, so that the clock is not given new spans for it. */
export const selectSongs = createSelector(
  [state => selectOpenProject(state)?.songs ?? NO_SONGS],
  playableSongs,
  { memoizeOptions: { resultEqualityCheck: (a, b) => outline(a) === outline(b) } })

/** The song as it is heard: in Transitions, and while not lined up, its versions have no offsets. */
export const selectCurrentSong = createSelector(
  [state => selectSong(state, selectPlayer(state).songId), state => selectPlayer(state).isLinedUp && !selectPlayer(state).excerpts],
  (song, isLinedUp) => song && (isLinedUp ? song : asDelivered(song)))

export const selectAudibleVersion = state => findVersion(selectCurrentSong(state), selectPlayer(state).versionId)

/** All that decides where a tap on a stamp, Replay, Back or Loop leads. */
export const selectListening = createSelector(
  [selectCurrentSong, playerField('pinned'), playerField('backTo'), playerField('pickedVersionId'), state => Boolean(selectPlayer(state).loop)],
  (song, pinned, backTo, pickedVersionId, isLooping) => ({ song, pinned, backTo, pickedVersionId, isLooping }))

/** The rendition to play for each version id. A song with no room for High plays in Standard, all its versions alike. */
export const selectPlayedRenditions = createSelector(
  [selectSongs, state => selectRenditions(state, selectPlayer(state).profile), state => selectRenditions(state, 'standard')],
  (songs, wanted, standard) => Object.fromEntries(songs.flatMap(({ versions }) => {
    const renditions = versions.some(({ id }) => lacksRoom(wanted[id])) ? standard : wanted
    return versions.map(({ id }) => [id, renditions[id]])
  })))

/** What the shared clock plays. */
export const selectSpans = createSelector(
  [selectSongs, playerField('excerpts'), selectPlayedRenditions, state => selectPlayer(state).isLinedUp ? null : selectPlayer(state).songId],
  (songs, excerpts, renditions, deliveredSongId) => {
    const renditionOf = versionId => canPlay(renditions[versionId]) ? renditions[versionId] : null
    if (excerpts) return excerptSpans(excerpts, renditionOf)
    return songSpans(songs.map(song => song.id === deliveredSongId ? asDelivered(song) : song), renditionOf)
  })
