import { call, put, select, take } from 'redux-saga/effects'

import { selectSong } from '@core/projects'
import { toastsActions } from '@core/toasts'
import { isPlayable, versionOrLatest } from '@rules/songs'

import { findProject, isCurrentSong, loadSongs, NO_VERSIONS } from './opening'
import { selectPlayer } from './selectors'
import { playbackActions } from './slice'
import { durationOf } from './spans'

const REPLAY_LEAD_IN_MS = 3000

const isGone = (song, versionId) => Boolean(versionId) && !song.versions.some(({ id }) => id === versionId)

/** Where a stamp leads: a deleted version gives way to the latest. The clock clamps the time. */
function momentOf (song, { versionId, timestampMs }) {
  return { spanId: song.id, ms: timestampMs, versionId: versionId && versionOrLatest(song.versions, { versionId })?.id }
}

const leadInOf = pinned => ({ spanId: pinned.songId, ms: pinned.timestampMs - REPLAY_LEAD_IN_MS })

export function * goToStamp (clock, { projectId, songId, versionId, timestampMs, commentKey }) {
  const project = yield call(findProject, projectId)
  if (!project) return
  const song = project.songs.find(({ id }) => id === songId)
  if (!song || !isPlayable(song)) return yield put(toastsActions.show({ text: NO_VERSIONS }))

  const moment = momentOf(song, { versionId, timestampMs })
  const backTo = (yield call(isCurrentSong, songId)) ? clock.now() : null
  if (backTo) {
    clock.jump(moment)
  } else {
    const { isPlaying } = yield select(selectPlayer)
    yield call(loadSongs, clock, project, moment)
    if (isPlaying) clock.play()
    // As a jump, a stamp past the song's end stays there instead of playing into the next song.
    clock.jump(moment)
  }

  yield put(playbackActions.stampReached({ backTo, pinned: commentKey ? { commentKey, songId, timestampMs } : null }))
  if (isGone(song, versionId)) {
    yield put(toastsActions.show({ text: `That version was deleted. This is the latest, ${versionOrLatest(song.versions).label}.` }))
  }
}

export function * replayStamp (clock) {
  const { pinned } = yield select(selectPlayer)
  if (!pinned) return

  const song = yield select(selectSong, pinned.songId)
  const timestampMs = Math.min(pinned.timestampMs, durationOf(song))
  clock.jump(leadInOf({ ...pinned, timestampMs }))
  clock.play()
}

export function * goBack (clock) {
  const { backTo } = yield select(selectPlayer)
  if (!backTo) return
  clock.jump(backTo)
  yield put(playbackActions.wentBack())
}

function * momentsOf ({ songId, stamps }) {
  const song = yield select(selectSong, songId ?? (yield select(selectPlayer)).songId)
  return song ? stamps.map(stamp => momentOf(song, stamp)) : []
}

/** Tells the clock where the next tap may lead, so that it loads those moments ahead. */
export function * expectStamps (clock) {
  const { stampsListed, stampsShown, stampReached, wentBack } = playbackActions
  const shownIn = { sheet: [], player: [] }

  while (true) {
    const action = yield take([stampsListed, stampsShown, stampReached, wentBack].map(({ type }) => type))
    if (stampsListed.match(action)) {
      clock.expect({ listed: yield call(momentsOf, action.payload) })
      continue
    }

    if (stampsShown.match(action)) shownIn[action.payload.place] = yield call(momentsOf, action.payload)
    const { pinned, backTo } = yield select(selectPlayer)
    clock.expect({ shown: [...shownIn.sheet, pinned && leadInOf(pinned), backTo, ...shownIn.player].filter(Boolean) })
  }
}
