import { buffers, channel } from 'redux-saga'
import { call, put, select, takeEvery, takeLatest } from 'redux-saga/effects'

import { describeFailure, isFailed, isReady, prepareRenditions, renditionsActions, selectRenditions } from '@core/renditions'
import { selectDefaultProfile, settingsActions } from '@core/settings'
import { toFrames } from '@core/shared-clock'

import { selectPlayer, selectSpans } from './selectors'
import { playbackActions } from './slice'

/** While playing, at least this much of what follows the current span is prepared. */
const AHEAD_FRAMES = toFrames(30_000)

const versionIdsOf = spans => spans.flatMap(span => span.lanes.map(lane => lane.versionId))

/** The versions to prepare: those of the current span, and those about to follow. */
function selectNeeded (state) {
  const { spanId, isPlaying } = selectPlayer(state)
  const spans = selectSpans(state)
  const index = spans.findIndex(span => span.id === spanId)
  if (index < 0) return { current: [], coming: [] }

  const coming = []
  let frames = 0
  for (const span of isPlaying ? spans.slice(index + 1) : []) {
    if (frames >= AHEAD_FRAMES) break
    coming.push(span)
    frames += span.to - span.from
  }
  return { current: versionIdsOf([spans[index]]), coming: versionIdsOf(coming) }
}

function * areReady (versionIds, profile) {
  const renditions = yield select(selectRenditions, profile)
  return versionIds.every(id => isReady(renditions[id]))
}

/** The timeline changes profile only when every version has it, so that Standard is never compared with High. */
function * prepare () {
  const { projectId, versionId, profile, pickedProfile } = yield select(selectPlayer)
  const { current, coming } = yield select(selectNeeded)
  const audibleFirst = [...current.filter(id => id === versionId), ...current.filter(id => id !== versionId)]
  const takePicked = put(playbackActions.profileTaken({ profile: pickedProfile }))
  const isChanging = pickedProfile !== profile

  if (isChanging && !(yield call(areReady, [versionId], profile))) return yield takePicked

  yield call(prepareRenditions, { projectId, versionIds: audibleFirst, profile: pickedProfile })
  if (!isChanging) yield call(prepareRenditions, { projectId, versionIds: coming, profile })
  else if (yield call(areReady, current, pickedProfile)) yield takePicked
}

/** A profile that cannot be had gives way to the one playing, and High without room gives way to Standard. */
function * reportFailure ({ payload: { rendition } }) {
  const { profile, pickedProfile } = yield select(selectPlayer)
  if (!isFailed(rendition) || rendition.profile !== pickedProfile) return

  yield put(playbackActions.profileNoticed({ text: describeFailure(rendition) }))
  if (pickedProfile !== profile) yield put(playbackActions.profileTaken({ profile }))
  else if (rendition.state === 'failed_quota') yield put(playbackActions.profileTaken({ profile: 'standard' }))
}

function * pickDefault ({ payload }) {
  if (payload?.defaultProfile) yield put(playbackActions.chooseProfile({ profile: payload.defaultProfile }))
}

/** Preparing starts over when what is needed has changed, or when the user asks again. */
export function * keepPrepared () {
  const { chooseProfile, clockReported, opened, profileTaken, retryVersion } = playbackActions
  const restarts = channel(buffers.sliding(1))
  let lastNeed

  function * restartIfChanged (action) {
    const { profile, pickedProfile } = yield select(selectPlayer)
    const need = JSON.stringify([profile, pickedProfile, yield select(selectNeeded)])
    if (need === lastNeed && !retryVersion.match(action)) return

    lastNeed = need
    yield put(restarts, action)
  }

  yield takeLatest(restarts, prepare)
  yield takeEvery([chooseProfile, clockReported, opened, profileTaken, retryVersion].map(({ type }) => type), restartIfChanged)
  yield takeEvery(renditionsActions.received.type, reportFailure)
  yield takeEvery([settingsActions.change.type, settingsActions.restored.type], pickDefault)
  yield put(chooseProfile({ profile: yield select(selectDefaultProfile) }))
}
