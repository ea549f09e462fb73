import { call, put, select } from 'redux-saga/effects'

import { toastsActions } from '@core/toasts'
import { waitForChange } from '@core/watch-state'
import { isPlayable, versionOrLatest } from '@rules/songs'

import { stampPassage } from './destinations'
import { startOf } from './opening'
import { findVersion, selectCurrentSong, selectListening, selectPlayer, selectSpans } from './selectors'

const say = text => put(toastsActions.show({ text }))

/** The span being heard has gone, so playback goes on at the first that followed it and is still there. */
function * leaveSpan (clock, older, spans) {
  const { spanId, chosenLabel, isPlaying } = yield select(selectPlayer)
  const song = yield select(selectCurrentSong)
  const following = older.slice(older.findIndex(({ id }) => id === spanId) + 1)
  const next = following.find(({ id }) => spans.some(span => span.id === id))

  if (next) clock.load(spans, startOf(next), chosenLabel, isPlaying)
  else clock.load([])
  if (song && !isPlayable(song)) yield say(`The last version of “${song.title}” was deleted.${next ? ' This is the next song.' : ''}`)
}

const offsetsOf = span => span?.lanes.map(lane => lane.offsetFrames).join()

/** The clock keeps a loop in the audible version's own time, which other offsets can take away from the pinned note. */
function * keepLoopOnNote (clock) {
  const { song, pinned, isLooping } = yield select(selectListening)
  if (pinned && isLooping) clock.loop(stampPassage(song, pinned))
}

function * update (clock, older, spans) {
  const { spanId, versionId, chosenLabel } = yield select(selectPlayer)
  const [before, after] = [older, spans].map(each => each.find(({ id }) => id === spanId))
  if (!after) return yield call(leaveSpan, clock, older, spans)

  const playsVersion = span => span?.lanes.some(({ id }) => id === versionId)
  const isDeleted = playsVersion(before) && !playsVersion(after) && !findVersion(yield select(selectCurrentSong), versionId)
  clock.update(spans)
  if (offsetsOf(before) !== offsetsOf(after)) yield call(keepLoopOnNote, clock)
  if (!isDeleted) return

  const [deleted, heard] = [before, after].map(({ lanes }) => versionOrLatest(lanes, { versionId, label: chosenLabel }).label)
  yield say(`Version ${deleted} was deleted. This is ${heard}.`)
}

/** Keeps the clock's spans those of the state, through imports, deletions, new renditions and a change of profile. */
export function * followTimeline (clock) {
  let spans = yield select(selectSpans)
  while (true) {
    const older = spans
    yield call(waitForChange, selectSpans, older)
    spans = yield select(selectSpans)
    if ((yield select(selectPlayer)).spanId) yield call(update, clock, older, spans)
  }
}
