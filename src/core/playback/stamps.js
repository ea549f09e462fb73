import { call, put, select } from 'redux-saga/effects'

import { toastsActions } from '@core/toasts'
import { followState } from '@core/watch-state'
import { toOwnMs } from '@rules/song-time'
import { isPlayable, versionOrLatest } from '@rules/songs'

import { destinationOf, passageAround, stampMoment, stampPassage } from './destinations'
import { findProject, isCurrentSong, load, NO_VERSIONS } from './opening'
import { findVersion, selectAudibleVersion, selectCurrentSong, selectListening, selectPickedLabel, selectPlayer } from './selectors'
import { playbackActions } from './slice'

/** Gives the stamp of the place that was left. */
function * moveInSong (clock, stamp) {
  const { song, ...listening } = yield select(selectListening)
  const { moment, passage } = destinationOf(song, stamp, listening)
  const { versionId, ms } = clock.now()
  if (passage) clock.loop(passage, moment)
  else clock.jump(moment)
  return { versionId, timestampMs: ms }
}

function * openAt (clock, project, song, stamp) {
  const { moment, passage } = destinationOf(song, stamp, {})
  const { isPlaying } = yield select(selectPlayer)
  const label = yield select(selectPickedLabel, project.id)
  yield call(load, clock, { mode: project.type, projectId: project.id, moment, label, isPlaying })
  if (passage) clock.loop(passage)
  return null
}

export function * goToStamp (clock, { projectId, songId, commentKey, ...tapped }) {
  const project = yield call(findProject, projectId)
  if (!project) return
  const song = project.songs.find(({ id }) => id === songId)
  if (!song || !isPlayable(song)) return yield put(toastsActions.show({ text: NO_VERSIONS }))

  const { versionId, pickedVersionId } = yield select(selectPlayer)
  const stamp = { ...tapped, versionId: tapped.versionId ?? versionOrLatest(song.versions, { versionId }).id }
  const backTo = yield (yield call(isCurrentSong, songId)) ? call(moveInSong, clock, stamp) : call(openAt, clock, project, song, stamp)
  yield put(playbackActions.stampReached({ backTo, pinned: commentKey ? { ...stamp, commentKey, songId } : null }))

  const staysOnPick = stamp.isStep && pickedVersionId
  if (!staysOnPick && !findVersion(song, stamp.versionId)) {
    yield put(toastsActions.show({ text: `That version was deleted. This is the latest, ${versionOrLatest(song.versions).label}.` }))
  }
}

export const replayMoment = (song, pinned) => ({ spanId: song.id, songMs: stampPassage(song, pinned).fromSongMs })

export function * replayStamp (clock) {
  const { song, pinned } = yield select(selectListening)
  if (!pinned) return
  clock.jump(replayMoment(song, pinned))
  yield put(playbackActions.play())
}

export function * goBack (clock) {
  const { song, backTo } = yield select(selectListening)
  if (!backTo) return
  clock.jump(stampMoment(song, backTo))
  yield put(playbackActions.wentBack())
}

export function * toggleLoop (clock) {
  const { song, pinned, isLooping } = yield select(selectListening)
  if (isLooping) clock.endLoop()
  else if (song) clock.loop(pinned ? stampPassage(song, pinned) : passageAround(clock.now()))
}

/** The song, while its pinned note's passage reaches the end of the version being heard. */
function selectSongToStopAfter (state) {
  const { pinned, songId } = selectPlayer(state)
  const version = selectAudibleVersion(state)
  if (!pinned || !version) return null
  return toOwnMs(version, stampPassage(selectCurrentSong(state), pinned).toSongMs) >= version.durationMs ? songId : null
}

/** An album that played on would take a note near the end away before it could be read. */
export function * stopForLateNotes (clock) {
  yield call(followState, selectSongToStopAfter, clock.stopAfter)
}
