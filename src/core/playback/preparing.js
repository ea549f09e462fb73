import { call, fork, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { followRenditions, lacksRoom, renditionsActions, requestRenditions, TOO_SLOW } from '@core/renditions'
import { settingsActions } from '@core/settings'
import { toFrames } from '@core/shared-clock'
import { followState, waitUntil } from '@core/watch-state'
import { toOwnMs } from '@rules/song-time'

import { selectPlayedRenditions, selectPlayer, selectSpans } from './selectors'
import { selectIsPreparing } from './shown'
import { playbackActions } from './slice'

/** While playing, at least this much of what follows the current span is prepared. */
const AHEAD_FRAMES = toFrames(30_000)

const selectCurrentSpan = state => selectSpans(state).find(({ id }) => id === selectPlayer(state).spanId)

/** They wait for the current span's answers, so that the song being heard has the first claim on storage. */
function selectComingSpans (state) {
  const { isPlaying, profile, pickedProfile } = selectPlayer(state)
  const [spans, current] = [selectSpans(state), selectCurrentSpan(state)]
  const isDue = isPlaying && profile === pickedProfile && current?.lanes.every(({ id }) => selectPlayedRenditions(state)[id])

  const coming = []
  let frames = 0
  for (const span of isDue ? spans.slice(spans.indexOf(current) + 1) : []) {
    if (frames >= AHEAD_FRAMES) break
    coming.push(span)
    frames += span.to - span.from
  }
  return coming
}

/** Names the renditions that some spans need. Requests under way are given up only when this changes. */
const nameNeed = (state, spans) => spans.flatMap(span => span?.lanes ?? []).map(({ id }) => `${id}/${selectPlayer(state).pickedProfile}`).join()

/** The spans change profile only when every version has it, so that Standard is never compared with High. */
function * prepareCurrent (clock) {
  const { projectId, versionId, profile, pickedProfile } = yield select(selectPlayer)
  const { lanes } = yield select(selectCurrentSpan)
  const { songMs } = clock.now()
  const wanted = [...lanes]
    .sort((a, b) => (b.id === versionId) - (a.id === versionId))
    .map(lane => ({ projectId, versionId: lane.id, profile: pickedProfile, atMs: Math.max(0, Math.floor(toOwnMs(lane, songMs))) }))

  const refusal = yield call(requestRenditions, wanted)
  if (pickedProfile !== profile) yield put(playbackActions.profileTaken({ profile: refusal ? profile : pickedProfile, refusal }))
  else if (lacksRoom(refusal) && profile !== 'standard') yield put(playbackActions.profileTaken({ profile: 'standard', refusal }))
  yield call(followRenditions, wanted)
}

function * prepareComing () {
  const { projectId, profile } = yield select(selectPlayer)
  const coming = yield select(selectComingSpans)
  const wantedFor = ({ lanes }, profile) => lanes.map(({ id }) => ({ projectId, versionId: id, profile }))
  for (const span of coming) {
    const refusal = yield call(requestRenditions, wantedFor(span, profile))
    if (lacksRoom(refusal) && profile !== 'standard') yield call(requestRenditions, wantedFor(span, 'standard'))
  }
  yield call(followRenditions, coming.flatMap(span => wantedFor(span, profile)))
}

/** Why the profile that waits to take over from the one being heard should not: it fails to load, or would only stall. */
function selectTakeOverRefusal (state) {
  const { isPlaying, isTooSlow, failure, heardProfile, profile, versionId } = selectPlayer(state)
  const isWaiting = isPlaying && heardProfile && heardProfile !== profile && selectPlayedRenditions(state)[versionId]?.profile === profile
  if (!isWaiting) return null
  if (failure) return { profile, state: 'failed', message: failure.message }
  return isTooSlow && profile === 'high' && !selectIsPreparing(state) ? { profile, state: TOO_SLOW } : null
}

function * keepHeardProfile () {
  while (true) {
    const refusal = yield call(waitUntil, selectTakeOverRefusal)
    yield put(playbackActions.profileTaken({ profile: (yield select(selectPlayer)).heardProfile, refusal }))
  }
}

function * pickDefault ({ payload }) {
  if (payload?.defaultProfile) yield put(playbackActions.chooseProfile({ profile: payload.defaultProfile }))
}

/** Has the backend prepare what is being heard and what follows it. Retry starts the asking over. */
export function * keepPrepared (clock) {
  yield takeEvery([settingsActions.change.type, settingsActions.restored.type], pickDefault)
  yield fork(keepHeardProfile)
  while (true) {
    yield race([
      take(renditionsActions.retried.type),
      call(followState, state => nameNeed(state, [selectCurrentSpan(state)]), need => need && prepareCurrent(clock)),
      call(followState, state => nameNeed(state, selectComingSpans(state)), prepareComing)
    ])
  }
}
