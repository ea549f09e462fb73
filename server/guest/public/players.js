import { clearNotice, retryButton, showProblem, showRefusal } from './notices.js'
import { ask } from './requests.js'

const MS_PER_SECOND = 1000
const LONG_WAIT_MS = 30_000

const longWaits = new WeakMap()

export function soundAlone (player) {
  for (const other of document.querySelectorAll('audio')) {
    if (other !== player) other.pause()
  }
}

function playFrom (player, seconds) {
  const seek = () => { player.currentTime = seconds }
  seek()
  // Safari drops a seek that comes before the length is known.
  player.onloadedmetadata = seek
  // A failure is reported by the player's own event, and a pause before the start is none.
  player.play().catch(() => {})
}

function startAgain (player) {
  const seconds = player.currentTime
  player.load()
  playFrom(player, seconds)
}

/** A stamp's address names its version and moment. Going to the player by its fragment lets Back return to the comment. */
export function playStamp ({ hash, search, parentElement }) {
  const player = document.querySelector(`${hash} audio`)
  if (!player) return showProblem(parentElement, 'That version is newer than this page. Reload the page to hear it.')
  player.closest('details')?.setAttribute('open', '')
  location.assign(hash)
  if (player.error) player.load()
  playFrom(player, new URLSearchParams(search).get('atMs') / MS_PER_SECOND)
}

export function showWait (player) {
  const isWaiting = !player.paused && !player.error && player.readyState < player.HAVE_FUTURE_DATA
  const reason = player.readyState === player.HAVE_NOTHING ? 'Preparing… It will start by itself.' : 'Buffering…'
  player.parentElement.querySelector('.wait').textContent = isWaiting ? reason : ''

  clearTimeout(longWaits.get(player))
  if (!player.error) clearNotice(player)
  const offerRetry = () => showProblem(player, 'This is taking a while. Keep waiting, or try again.', retryButton(() => startAgain(player)))
  if (isWaiting) longWaits.set(player, setTimeout(offerRetry, LONG_WAIT_MS))
}

/** A player does not say what the server answered, so its address is asked once more. */
export async function reportFailure (player) {
  const retry = () => startAgain(player)
  showProblem(player, 'This version could not be played.', retryButton(retry))
  const answer = await ask(player.src, { headers: { range: 'bytes=0-0' } })
  if (player.error && !answer.isOk) showRefusal(player, answer, retry, retryButton(retry))
}
