// What views show of playback.
import { createSelector } from '@reduxjs/toolkit'

import { selectIsOffline } from '@core/backend'
import { describeFailure, isFailed, isPreparing, selectRenditions } from '@core/renditions'

import { stampMoment } from './destinations'
import { findVersion, playerField, selectCurrentSong, selectOpenProject, selectPlayedRenditions, selectPlayer, selectSongs } from './selectors'

const heardProfileOf = player => player.heardProfile ?? player.profile

/** The clock knows only whether a version is loaded. Why it is not is known here. */
function versionState (clockState, rendition, isOffline) {
  if (clockState === 'ready') return 'ready'
  if (clockState === 'failed' || isFailed(rendition)) return 'failed'
  if (isOffline) return 'offline'
  return isPreparing(rendition) ? 'preparing' : 'loading'
}

export const selectVersionStates = createSelector(
  [playerField('versionStates'), selectPlayedRenditions, selectIsOffline],
  (states, renditions, isOffline) =>
    Object.fromEntries(Object.entries(states).map(([id, state]) => [id, versionState(state, renditions[id], isOffline)])))

/** Whether a button, the sound or a change of profile is waiting for audio that the backend is still making. */
export function selectIsPreparing (state) {
  const player = selectPlayer(state)
  const { pickedProfile, versionStates } = player
  const isChangingProfile = pickedProfile !== heardProfileOf(player)
  const awaitedIds = [
    ...Object.keys(versionStates).filter(id => isChangingProfile || selectVersionStates(state)[id] === 'preparing'),
    ...((player.isBuffering || player.jump) && !player.failure ? player.neededVersionIds : [])
  ]
  return awaitedIds.some(id => isPreparing(selectRenditions(state, pickedProfile)[id]))
}

/** Why the audio that the sound waits for cannot be had. It may be the next song's. */
const selectLoadError = createSelector(
  [playerField('neededVersionIds'), playerField('failure'), playerField('songId'), selectPlayedRenditions, selectOpenProject],
  (neededVersionIds, failure, songId, renditions, project) => {
    const versionId = failure?.versionId ?? neededVersionIds.find(id => isFailed(renditions[id]))
    const song = versionId && project?.songs.find(song => findVersion(song, versionId))
    if (!song) return null

    const subject = song.id === songId ? `Version ${findVersion(song, versionId).label}` : `“${song.title}”`
    return `${subject} could not be loaded. ${failure?.message ?? describeFailure(renditions[versionId], project)}`
  })

const selectProfileNotice = createSelector(
  [playerField('versionStates'), playerField('refusal'), selectPlayedRenditions, selectOpenProject],
  (versionStates, refusal, renditions, project) => {
    const failed = Object.keys(versionStates).map(id => renditions[id]).find(isFailed) ?? refusal
    return failed && project && describeFailure(failed, project)
  })

const selectBackTo = createSelector([playerField('backTo'), selectCurrentSong], (backTo, song) => {
  if (!backTo || !song) return null
  const { versionId, ms } = stampMoment(song, backTo)
  return { label: findVersion(song, versionId)?.label, positionMs: Math.round(ms) }
})

export function selectFlipVersionId (state) {
  const { flipsToNote, pinned, previousVersionId, versionId } = selectPlayer(state)
  const isAnother = id => id !== versionId && findVersion(selectCurrentSong(state), id)
  return [flipsToNote && pinned.versionId, previousVersionId].find(isAnother) ?? null
}

/** It does not change as time passes. */
export const selectPlayback = createSelector(
  [selectPlayer, selectSongs, selectCurrentSong, selectVersionStates, selectLoadError, selectProfileNotice, selectBackTo, selectFlipVersionId, selectIsOffline],
  (player, songs, song, versionStates, loadError, profileNotice, backTo, flipVersionId, isOffline) => {
    const { mode, projectId, songId, versionId, excerpts, isPlaying, isRationed, isLinedUp, loop, pinned, jump, outputFailure } = player
    const songIndex = songs.findIndex(({ id }) => id === songId)
    const profile = heardProfileOf(player)
    const pendingProfile = player.pickedProfile === profile ? null : player.pickedProfile

    return {
      mode,
      projectId,
      songId,
      versionId,
      flipVersionId,
      versionStates,
      hasPrevious: mode === 'album' && songIndex > 0,
      hasNext: mode === 'album' && songIndex < songs.length - 1,
      excerpts,
      excerptId: excerpts && player.spanId,
      seamIndex: excerpts?.find(({ id }) => id === player.spanId)?.seamIndex ?? null,
      isPlaying,
      isLinedUp,
      loop,
      pinned,
      backTo,
      profile,
      pendingProfile,
      profileNotice,
      isOffline,
      isRationed,
      isBuffering: player.isBuffering && !loadError,
      isTooSlow: player.isTooSlow && player.isBuffering,
      pendingStamp: jump && !loadError ? { label: findVersion(song, jump.versionId)?.label, timestampMs: jump.ms } : null,
      error: outputFailure === null ? loadError : `The audio output failed (${outputFailure}). Tap play to try again.`
    }
  })
