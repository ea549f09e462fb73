/** The codes with which the backend closes a socket. */
export const CLOSE = {
  goingAway: 1001,
  badMessage: 4400,
  notSignedIn: 4401,
  notAMember: 4403,
  tooSlow: 4408,
  tooMany: 4429
}

/** The events that tell an app to fetch something again. `project` comes on a project's socket, the others on the account's. */
export const CHANGED = {
  project: 'project.changed',
  projects: 'projects.changed',
  links: 'links.changed'
}
