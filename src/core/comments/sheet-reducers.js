/**
 * - `atKey`: a comment that the list has yet to scroll to.
 * - `unseen`: by key, the comments that have come since the sheet opened and have not been in view.
 * - `menu`: `{ key, page }` while a comment's menu is up.
 */
export const CLOSED_SHEET = { songId: null, isForReplying: false, filter: 'all', atKey: null, unseen: {}, menu: null }

export const sheetReducers = {
  /** `{ songId, atKey?, replyToKey? }`. The sheet opens at that comment, or else at the pinned one. */
  sheetOpened (state, { payload: { songId, replyToKey } }) {
    state.sheet = { ...CLOSED_SHEET, songId, isForReplying: Boolean(replyToKey) }
  },

  sheetClosed (state) {
    state.sheet = CLOSED_SHEET
  },

  filterChosen ({ sheet }, { payload }) {
    sheet.filter = payload.filter
  },

  revealed ({ sheet }, { payload }) {
    sheet.atKey = payload.key
  },

  scrolledTo ({ sheet }) {
    delete sheet.unseen[sheet.atKey]
    sheet.atKey = null
  },

  rowsSeen ({ sheet }, { payload }) {
    for (const key of payload.keys) delete sheet.unseen[key]
  },

  menuOpened ({ sheet }, { payload }) {
    sheet.menu = payload
  },

  menuClosed ({ sheet }) {
    sheet.menu = null
  }
}
