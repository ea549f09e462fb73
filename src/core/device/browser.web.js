/** A provider login leaves the page and comes back to it with a one-time code, which is kept out of the history. */
export const browser = {
  returnTo: 'preview',
  open: url => window.location.assign(url),
  onReturn (listener) {
    const { href, pathname } = window.location
    window.history.replaceState(null, '', pathname)
    listener(href)
    return () => {}
  }
}
