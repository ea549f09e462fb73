/** The codes with which the backend closes a project's socket. */
export const CLOSE = {
  goingAway: 1001,
  badMessage: 4400,
  notSignedIn: 4401,
  notAMember: 4403,
  tooSlow: 4408,
  tooMany: 4429
}
