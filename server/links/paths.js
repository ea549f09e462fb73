/** Where a link's guest page is. */
export const guestPath = token => `/l/${token}`
