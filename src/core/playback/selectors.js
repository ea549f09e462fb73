import { createSelector } from '@reduxjs/toolkit'

import { selectProject } from '@core/projects'
import { isFailed, isReady, selectRenditions } from '@core/renditions'
import { playableSongs } from '@rules/songs'

import { durationOf, excerptSpans, songSpans } from './spans'

const NO_SONGS = []

export const selectPlayer = state => state.playback.player

export const selectPositionMs = state => state.playback.positionMs

const selectAllSongs = state => selectProject(state, selectPlayer(state).projectId)?.songs ?? NO_SONGS

export const selectSongs = createSelector([selectAllSongs], playableSongs)

export const selectCurrentSong = createSelector(
  [selectSongs, state => selectPlayer(state).songId],
  (songs, songId) => songs.find(song => song.id === songId) ?? null)

const selectTimelineRenditions = state => selectRenditions(state, selectPlayer(state).profile)

/** The timeline that the shared clock plays. */
export const selectSpans = createSelector(
  [selectSongs, state => selectPlayer(state).excerpts, selectTimelineRenditions],
  (songs, excerpts, renditions) => {
    const renditionOf = versionId => isReady(renditions[versionId]) ? renditions[versionId] : null
    return excerpts ? excerptSpans(excerpts, renditionOf) : songSpans(songs, renditionOf)
  })

export function selectIsPreparing (state) {
  const renditions = selectRenditions(state, selectPlayer(state).pickedProfile)
  return selectCurrentSong(state)?.versions.some(({ id }) => renditions[id]?.state === 'preparing') ?? false
}

/** The clock knows only that a version has no rendition; whether one is on its way is known here. */
function versionState (clockState, rendition) {
  if (clockState !== 'preparing') return clockState
  if (isFailed(rendition)) return 'failed'
  return rendition?.state === 'preparing' ? 'preparing' : 'loading'
}

const selectVersionStates = createSelector(
  [state => selectPlayer(state).versionStates, selectTimelineRenditions],
  (states, renditions) =>
    Object.fromEntries(Object.entries(states).map(([id, state]) => [id, versionState(state, renditions[id])])))

const labelIn = (song, versionId) => song?.versions.find(({ id }) => id === versionId)?.label ?? null

export const selectAudibleLabel = state => labelIn(selectCurrentSong(state), selectPlayer(state).versionId)

const selectBackTo = createSelector(
  [state => selectPlayer(state).backTo, selectCurrentSong],
  (moment, song) => moment && { label: labelIn(song, moment.versionId), positionMs: moment.ms })

/** All that views show of playback. It does not change as time passes. */
export const selectPlayback = createSelector(
  [selectPlayer, selectSongs, selectCurrentSong, selectVersionStates, selectBackTo],
  (player, songs, song, versionStates, backTo) => {
    const { mode, jump } = player
    const labelOf = versionId => labelIn(song, versionId)
    const awaitedId = jump?.versionId ?? player.versionId
    const hasFailed = versionStates[awaitedId] === 'failed'
    const outputError = player.outputFailure && `The audio output failed (${player.outputFailure}). Tap play to try again.`

    return {
      mode,
      projectId: player.projectId,
      songId: player.songId,
      versionId: player.versionId,
      flipVersionId: labelOf(player.flipVersionId) ? player.flipVersionId : null,
      durationMs: song ? durationOf(song) : 0,
      isPlaying: player.isPlaying,
      isBuffering: player.isBuffering && !hasFailed,
      isRationed: player.isRationed,
      error: hasFailed ? `Version ${labelOf(awaitedId)} could not be loaded. ${player.failure?.message ?? ''}`.trim() : outputError,
      hasPrevious: mode === 'album' && songs.indexOf(song) > 0,
      hasNext: mode === 'album' && songs.indexOf(song) < songs.length - 1,
      excerpts: player.excerpts,
      seamIndex: player.seamIndex,
      profile: player.heardProfile ?? player.profile,
      pickedProfile: player.pickedProfile,
      profileNotice: player.profileNotice,
      pendingStamp: jump && !hasFailed ? { label: labelOf(jump.versionId), timestampMs: jump.ms } : null,
      pinned: player.pinned,
      backTo,
      versionStates
    }
  })
