import { commentsActions, selectDraft, selectUnsentCount } from '@core/comments'
import { playbackActions, selectPlayback } from '@core/playback'

import { until } from './app'

/** Opens a song in the player of an app from `startApp`, and its sheet. */
export async function openSheet (app, { id: songId, projectId }) {
  app.dispatch(playbackActions.openSong({ projectId, songId }))
  await app.until(state => selectPlayback(state).songId === songId)
  app.dispatch(commentsActions.sheetOpened({ songId }))
  await app.until(selectDraft, songId)
}

/** Types into the open sheet, and waits until the draft is on the device. */
export async function writeDraft (app, text) {
  app.dispatch(commentsActions.typed({ text }))
  await until(() => app.phone.holds(text))
}

/** Sends a comment from the open sheet while it cannot get through. */
export async function queueComment (app, text) {
  const unsentCount = app.select(selectUnsentCount)
  await writeDraft(app, text)
  app.dispatch(commentsActions.send())
  await app.until(state => selectUnsentCount(state) > unsentCount)
}
