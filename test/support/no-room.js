/** For the rest of a test, every transaction fails as on a full disk whose spare room is used up. Returns the mock. */
export function leaveNoRoom (t, data) {
  return t.mock.method(data.db, 'transaction', () => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' })
  }).mock
}
