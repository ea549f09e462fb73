// What the names of an album's files and folders say: "2 Slow Wake", "02. Slow Wake v2", "1-02 Slow Wake", "B1 Slow Wake".

const pattern = (...parts) => new RegExp(parts.map(part => part.source).join(''), 'iu')

const NUMBERED = pattern(
  /^(?:track[ _]?|[#([])?/u,
  // A disc, or a record's side.
  /(?<side>0?\d[-.](?=\d\d?(?![\d.-]*\d))|[a-f](?=0?\d[\W_]+[\p{L}\d]))?/u,
  /(?<digits>\d{1,2}|0\d\d)/u,
  /(?:[\s._)\]:–—-]+|(?<=0\d)(?=\p{L})|$)/u,
  /(?<title>.*)$/u
)
const BEFORE_NUMBER = pattern(
  /^(?!\d+[\s._–—-]).*?/u,
  // Neither a date nor a count of revisions.
  /(?<!\d|(?:^|[\s_-])(?:mix|take|version|rev))/u,
  /(?:(?: [-–—] |_)(?=\d)|[ -](?=\d\d))/u,
  /(?=\d\d?(?:[\s._–—-]+\p{L}|[\s_]+\d))/u
)
const REVISION = /[\s._(-]+(?:v|ver|version|rev|mix|master)[ ._]?\d+(?![\p{L}\d]).*$/iu
// An album with songs still to come may skip numbers, but starts low and stays low.
const UNFINISHED = { firstBy: 3, lastBy: 15 }
const WIDEST_GAP = 2
const LETTERS_IN_COMMON = 4

function read (name) {
  const { side = '', digits, title = name } = name.match(NUMBERED)?.groups ?? {}
  return { side: side.toUpperCase(), digits, number: digits && Number(digits), title }
}

const isMost = (list, isIt) => 2 * list.filter(isIt).length > list.length

/** Files' names, without extensions, as their songs' names: "Artist - 02 Slow Wake v2" is "02 Slow Wake". */
export function toSongNames (stems) {
  const prefixOf = stem => stem.match(BEFORE_NUMBER)?.[0] ?? ''
  const arePrefixed = stems.map(prefixOf).some(prefix => prefix && isMost(stems, stem => prefixOf(stem) === prefix))
  return stems.map(stem => stem.slice(arePrefixed ? prefixOf(stem).length : 0).replace(REVISION, '') || stem)
}

export const areNumbered = names => isMost(names, name => read(name).digits)

export const countNumbers = names => new Set(names.map(read).filter(({ digits }) => digits).map(({ side, number }) => side + number)).size

const titleLetters = name => read(name).title.toLowerCase().replace(/[\s\p{P}]/gu, '')

export const haveOneTitle = (oneName, otherName) => titleLetters(oneName) !== '' && titleLetters(oneName) === titleLetters(otherName)

/** They have one number and titles that begin alike, or else one title. */
export function nameOneSong (oneName, otherName) {
  const [one, other] = [read(oneName), read(otherName)]
  const [oneText, otherText] = [oneName, otherName].map(titleLetters)
  if (!one.digits || !other.digits) return oneText === otherText
  const length = Math.min(LETTERS_IN_COMMON, oneText.length, otherText.length)
  return one.side === other.side && one.number === other.number && oneText.slice(0, length) === otherText.slice(0, length)
}

/** The titles of an album's songs, from their names in running order. A number goes only if it counts the tracks. */
export function toTitles (names) {
  const tracks = names.map(read)
  const areAllCounted = tracks.length > 1 && tracks[0].number <= UNFINISHED.firstBy && tracks.every(({ number }) => number <= UNFINISHED.lastBy)
  return tracks.map(({ side, digits, number, title }, index) => {
    const isInSequence = [tracks[index - 1], tracks[index + 1]].some(next => next?.title && Math.abs(next.number - number) <= WIDEST_GAP)
    const isTrackNumber = areAllCounted || /^0\d$/.test(digits) || (!side && number === index + 1) || (isInSequence && areNumbered(names))
    return (isTrackNumber && title) || names[index]
  })
}
