// "1:23", "01:23.5" or "1:02:03", unless it is part of a word or of a longer number.
const TIME = /(?<![\w:]|\d\.)(?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d(?:\.\d+)?(?!\w|\.\d|:\w)/g
const ADDRESS = /:\/\/|\w\.[a-z]{2,}[/?#:]|@[\w-]+\.[a-z]/i
const JOINS_A_PASSAGE = /^\p{Zs}*(?:\p{Dash}+|to)\p{Zs}*$/iu

const toMs = time => Math.round(time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000)

const withoutAddresses = text => text.replace(/\S+/g, word => ADDRESS.test(word) ? '_'.repeat(word.length) : word)

/**
 * The times and passages typed in a comment, up to `lastMs`, the song's end.
 * @returns {{ start: number, end: number, timestampMs: number, endMs?: number }[]} `start` and `end` index the text
 */
export function findTypedTimes (text, lastMs) {
  const found = []
  for (const { 0: time, index: start } of withoutAddresses(text).matchAll(TIME)) {
    const [ms, end, previous] = [toMs(time), start + time.length, found.at(-1)]
    if (ms > lastMs) continue
    const endsPassage = previous && !previous.endMs && ms > previous.timestampMs && JOINS_A_PASSAGE.test(text.slice(previous.end, start))
    if (endsPassage) Object.assign(previous, { end, endMs: ms })
    else found.push({ start, end, timestampMs: ms })
  }
  return found
}
