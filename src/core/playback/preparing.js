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
  for (const { lanes } of yield select(selectComingSpans)) {
    const ask = profile => call(requestRenditions, lanes.map(({ id }) => ({ projectId, versionId: id, profile })))
    if (lacksRoom(yield ask(profile)) && profile !== 'standard') yield ask('standard')
  }
}

/** High is waiting to take over from Standard, and would only stall if it did. */
function selectIsHighTooSlow (state) {
  const { isPlaying, isTooSlow, heardProfile, profile } = selectPlayer(state)
  return isPlaying && isTooSlow && heardProfile === 'standard' && profile === 'high' && !selectIsPreparing(state)
}

function * giveUpSlowHigh () {
  while (true) {
    yield call(waitUntil, selectIsHighTooSlow)
    yield put(playbackActions.profileTaken({ profile: 'standard', refusal: { profile: 'high', state: TOO_SLOW } }))
  }
}

function * pickDefault ({ payload }) {
  if (payload?.defaultProfile) yield put(playbackActions.chooseProfile({ profile: payload.defaultProfile }))
}

/** Has the backend prepare what is being heard and what follows it. Retry starts the asking over. */
export function * keepPrepared (clock) {
  yield takeEvery([settingsActions.change.type, settingsActions.restored.type], pickDefault)
  yield fork(giveUpSlowHigh)
  while (true) {
    yield race([
      take(renditionsActions.retried.type),
      call(followState, state => nameNeed(state, [selectCurrentSpan(state)]), need => need && prepareCurrent(clock)),
      call(followState, state => nameNeed(state, selectComingSpans(state)), prepareComing)
    ])
  }
}
