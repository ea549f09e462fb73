// The page works without this script. With it, one version sounds at a time, "Use now" fills in
// the moment being heard, and sending a form neither stops the music nor clears the other forms.

const SECONDS_PER_MINUTE = 60

const lastPlayed = new WeakMap()

function showProblem (place, message) {
  place.querySelector(':scope > .error')?.remove()
  if (!message) return
  const problem = Object.assign(document.createElement('p'), { className: 'error', textContent: message })
  problem.setAttribute('role', 'alert')
  place.append(problem)
}

function followPlayer ({ target: player }) {
  lastPlayed.set(player.closest('.song'), player)
  showProblem(player.parentElement, null)
  for (const other of document.querySelectorAll('audio')) {
    if (other !== player) other.pause()
  }
}

function reportPlayer ({ target }) {
  if (!(target instanceof HTMLAudioElement)) return
  showProblem(target.parentElement, 'This version could not be played. Reload the page to try again.')
}

function stampNow ({ target }) {
  if (!target.matches('[data-use-now]')) return
  const player = lastPlayed.get(target.closest('.song'))
  showProblem(target.parentElement, player ? null : 'Play a version of this song first.')
  if (!player) return

  const seconds = Math.floor(player.currentTime)
  const { versionId, time } = target.form.elements
  versionId.value = player.dataset.version
  time.value = `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`
}

/** Swaps the form's part of the page for the same part of the answer. An answer without it is a refusal. */
function showAnswer (form, part, html) {
  const answer = new DOMParser().parseFromString(html, 'text/html')
  const fresh = answer.getElementById(part.id)
  if (!fresh) {
    showProblem(form, answer.querySelector('[role=alert]')?.textContent ?? 'This was not sent. Try again.')
    return
  }
  part.replaceWith(fresh)
  const focus = fresh.querySelector('[aria-invalid]') ?? fresh
  focus.focus({ preventScroll: focus === fresh })
}

async function sendInPlace (event) {
  const form = event.target
  const part = form.closest('[data-part]')
  if (!part) return
  event.preventDefault()

  const body = new URLSearchParams(new FormData(form))
  form.inert = true
  try {
    const response = await fetch(form.action, { method: 'POST', body })
    showAnswer(form, part, await response.text())
  } catch {
    showProblem(form, "Can't reach the server. Try again.")
  } finally {
    form.inert = false
  }
}

// A player's events do not bubble.
document.addEventListener('play', followPlayer, { capture: true })
document.addEventListener('error', reportPlayer, { capture: true })
document.addEventListener('click', stampNow)
document.addEventListener('submit', sendInPlace)
