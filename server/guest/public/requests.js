const PATIENCE_MS = 15_000

/** @typedef {{ isOk: boolean, page?: Document, problem: string }} Answer `problem` says why, if it is not OK. */

/** @returns {Promise<Answer>} */
export async function ask (address, options) {
  const signal = AbortSignal.timeout(PATIENCE_MS)
  try {
    const response = await fetch(address, { ...options, signal })
    const page = new DOMParser().parseFromString(await response.text(), 'text/html')
    const problem = page.querySelector('[role=alert]')?.textContent ?? 'The server is not available. Try again.'
    return { isOk: response.ok || response.type === 'opaqueredirect', page, problem }
  } catch {
    return { isOk: false, problem: signal.aborted ? 'The server has not answered. It is safe to try again.' : "Can't reach the server. Try again." }
  }
}

/** Sends a form, which says so meanwhile and cannot be changed or sent again. */
export async function post (form, options) {
  const button = form.querySelector('.primary')
  const label = button.textContent
  function setSending (isSending) {
    Object.assign(button, { disabled: isSending, textContent: isSending ? 'Sending…' : label })
    for (const field of form.querySelectorAll('input, textarea')) field.readOnly = isSending
  }

  setSending(true)
  const answer = await ask(form.action, { ...options, method: 'POST', body: new URLSearchParams(new FormData(form)) })
  setSending(false)
  return answer
}
