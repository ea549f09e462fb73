const FORMAT = 1

// Android cannot read back an entry over 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 400_000
const PART_MARK = '#'
const ENDS_IN_HALF_A_CHARACTER = /[\uD800-\uDBFF]$/

const partKey = (key, index) => key + PART_MARK + index

export const wholeKey = key => key.split(PART_MARK)[0]

function split (text) {
  const parts = []
  for (let start = 0; start < text.length;) {
    let part = text.slice(start, start + PART_LENGTH)
    if (ENDS_IN_HALF_A_CHARACTER.test(part.slice(-1))) part = part.slice(0, -1)
    parts.push(part)
    start += part.length
  }
  return parts
}

/** The storage entries for one value: `{ format, value }`, or `{ format, parts }` and that many pieces of it. */
export function toEntries (key, value) {
  const text = JSON.stringify({ format: FORMAT, value })
  if (text.length <= PART_LENGTH) return { [key]: text }

  const parts = split(text)
  return {
    ...Object.fromEntries(parts.map((part, index) => [partKey(key, index), part])),
    [key]: JSON.stringify({ format: FORMAT, parts: parts.length })
  }
}

/** Whether a larger value that was under the key has left parts beyond these entries. */
export const hasLeftovers = async (storage, key, entries) =>
  await storage.getItem(partKey(key, Object.keys(entries).length - 1)) !== null

function unwrap (text) {
  try {
    const entry = JSON.parse(text)
    return entry.format === FORMAT ? entry : {}
  } catch {
    return {}
  }
}

/** The value under a key, or null if it is absent, damaged or in a format from a later release. */
export async function readValue (storage, key) {
  const { value = null, parts } = unwrap(await storage.getItem(key))
  if (!parts) return value

  const keys = Array.from({ length: parts }, (_, index) => partKey(key, index))
  const pieces = await storage.getMany(keys)
  return unwrap(keys.map(key => pieces[key]).join('')).value ?? null
}
