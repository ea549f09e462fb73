// The page works without scripts. With them, one version sounds at a time, a comment follows the version
// being heard, and nothing that the guest does stops the music or clears another form.
import { shareName, sendInPlace, turnPage } from './forms.js'
import { playStamp, reportFailure, showWait, soundAlone } from './players.js'
import { followPlayer, holdTypedStamp, stampNow } from './stamps.js'

/** Listens on the document, since parts of the page are replaced, and on the way down, since a player's events do not bubble. */
function on (type, selector, handle) {
  document.addEventListener(type, event => {
    const element = event.target.closest(selector)
    if (element) handle(element, event)
  }, { capture: true })
}

const instead = handle => (element, event) => {
  event.preventDefault()
  handle(element)
}

on('play', 'audio', soundAlone)
on('play', 'audio', followPlayer)
for (const type of ['waiting', 'playing', 'pause', 'error']) on(type, 'audio', showWait)
on('error', 'audio', reportFailure)
on('click', '.stamp', instead(playStamp))
on('click', '[data-use-now]', stampNow)
on('input', '.stamp-fields [name]', holdTypedStamp)
on('input', '[name=name]', shareName)
on('click', '[data-turn]', instead(turnPage))
on('submit', 'form:not(#gate)', instead(sendInPlace))
