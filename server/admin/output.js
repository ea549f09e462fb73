import { createInterface } from 'node:readline'
import { DISK_FULL, isDiskFull } from '../storage/full-disk.js'

/** Names and comments are other people's text, and must not steer the terminal. */
const plain = text => String(text).replace(/\p{Cc}+/gu, ' ')

export const say = line => console.log(plain(line))

export function sayError (error) {
  const message = isDiskFull(error) ? `${DISK_FULL} Make room, for example with \`version delete\`, and try again.` : error.message
  console.error(`error: ${message.split('\n').map(plain).join('\n')}`)
}

/** Takes the answer from standard input. No answer is a no. */
export async function confirm (question) {
  process.stdout.write(`${plain(question)} (yes/no) `)
  const lines = createInterface({ input: process.stdin })
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next()
  lines.close()
  return /^y(es)?$/i.test(answer.trim())
}

/** Prints objects as aligned columns under their keys, or else the text for an empty list. */
export function printTable (rows, whenEmpty) {
  if (rows.length === 0) return say(whenEmpty)
  const headings = Object.keys(rows[0]).map(key => key.toUpperCase())
  const lines = [headings, ...rows.map(row => Object.values(row).map(plain))]
  const widths = headings.map((_, column) => lines.reduce((widest, cells) => Math.max(widest, cells[column].length), 0))
  for (const cells of lines) say(cells.map((cell, column) => cell.padEnd(widths[column])).join('  ').trimEnd())
}
