import { call, delay, put, race, select, take, takeEvery, takeLatest } from 'redux-saga/effects'
import { playbackActions, readMoment, selectPlayback, selectPositionMs } from '@core/playback'
import { followState, waitForChange, waitUntil } from '@core/watch-state'
import { stampOf } from './draft-reducers'
import { selectPlayerSongId, selectSheetDraft, selectSheetSongId } from './selectors'
import { commentsActions } from './slice'
import { selectSongEndMs } from './thread-selectors'

const FRESH_FOR_MS = 15_000
const SECOND_MS = 1000

const typesOf = (actions, names) => names.map(name => actions[name].type)

const JUMPS = typesOf(playbackActions, ['goToStamp', 'seek', 'replayStamp', 'goBack'])
const BOX_CHANGES = typesOf(commentsActions, ['typed', 'boxTouched', 'boxLeft'])
const RETURNS_TO_NOTE = typesOf(commentsActions, ['draftOpened', 'postQueued', 'replyCancelled', 'editQueued', 'editCancelled'])
const CHOICES = typesOf(commentsActions, ['stampSet', 'hearStamp'])

const selectIsInPlayer = state => selectPlayerSongId(state) === selectSheetSongId(state)
const selectHasNote = state => selectSheetDraft(state).body !== ''
const selectHeardSecond = state => `${selectPlayback(state).versionId} ${Math.floor(selectPositionMs(state) / SECOND_MS)}`

/** Changes with a switch, and when a jump that had to load is made. */
function selectHeardSource (state) {
  const { versionId, pendingStamp } = selectPlayback(state)
  return `${versionId} ${Boolean(pendingStamp)}`
}

/** From the audio clock, or null if the sheet's song is not in the player. */
export function * readStamp () {
  const moment = (yield select(selectIsInPlayer)) && (yield call(readMoment))
  if (!moment?.versionId || moment.songId !== (yield select(selectSheetSongId))) return null
  const { versionId, versionLabel, timestampMs } = moment
  return { versionId, versionLabel, timestampMs: Math.round(timestampMs) }
}

function * restamp () {
  yield put(commentsActions.stampFollowed({ stamp: yield call(readStamp) }))
}

/** Moves the stamp with the sound, until the first character or a touch of the box. Returns whether it was a touch. */
function * follow () {
  if (yield select(selectHasNote)) return false
  const [touch] = yield race([
    take(commentsActions.boxTouched.type),
    call(waitUntil, selectHasNote),
    call(followState, selectHeardSecond, restamp)
  ])
  yield call(restamp)
  return Boolean(touch)
}

/** Touching the box marks a moment, and thinking what to write may take a while, so that stamp does not age. */
function * waitUntilStale (isTouched) {
  yield call(waitUntil, state => !selectHasNote(state))
  const moves = [take(JUMPS), call(waitForChange, selectHeardSource, yield select(selectHeardSource))]
  yield race(isTouched ? moves : [...moves, delay(FRESH_FOR_MS)])
  yield call(waitUntil, selectIsInPlayer)
}

function * hold (isTouched) {
  while (true) {
    const [change] = yield race([take(BOX_CHANGES), call(waitUntilStale, isTouched)])
    if (!change) return
    isTouched = commentsActions.boxTouched.match(change)
  }
}

function * keepFresh (cause) {
  if (commentsActions.draftOpened.match(cause)) yield call(hold, false)
  while (true) yield call(hold, yield call(follow))
}

/** A stamp that was chosen with its controls stays as it is. */
function * keepFreshUntilChosen (cause) {
  yield race([take(CHOICES), call(waitUntil, state => !selectSheetSongId(state)), call(keepFresh, cause)])
}

function * stampNow () {
  const stamp = yield call(readStamp)
  if (stamp) yield put(commentsActions.stampSet({ stamp }))
}

function * nudgeStamp ({ payload: { byMs } }) {
  const draft = yield select(selectSheetDraft)
  const stamp = stampOf(draft)
  if (!stamp) return
  const endMs = Math.max(stamp.timestampMs, Math.floor(yield select(selectSongEndMs, draft.songId, stamp.versionId)))
  const timestampMs = Math.min(Math.max(stamp.timestampMs + byMs, 0), endMs)
  yield put(commentsActions.stampSet({ stamp: { ...stamp, timestampMs } }))
}

function * hearStamp () {
  const draft = yield select(selectSheetDraft)
  const { projectId, songId } = draft
  const { versionId, timestampMs } = stampOf(draft)
  yield put(playbackActions.goToStamp({ projectId, songId, versionId, timestampMs }))
  yield put(playbackActions.play())
}

export function * watchStamp () {
  yield takeLatest(RETURNS_TO_NOTE, keepFreshUntilChosen)
  yield takeEvery(commentsActions.stampNow.type, stampNow)
  yield takeEvery(commentsActions.nudgeStamp.type, nudgeStamp)
  yield takeEvery(commentsActions.hearStamp.type, hearStamp)
}
