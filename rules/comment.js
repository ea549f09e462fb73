import { z } from 'zod'

export const MAX_COMMENT_LENGTH = 4000

/** The reactions that the app offers. */
export const REACTIONS = ['👍', '❤️', '🔥', '👀', '✅', '❓']

/** Characters are Unicode code points, without the white space around the text. */
export const commentLength = text => Array.from(text.trim()).length

// U+2800, the empty Braille cell, is a symbol to Unicode and a blank to the eye.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u

export const commentBody = z.string('Write a comment first.')
  .trim()
  .refine(text => VISIBLE.test(text), 'Write a comment first.')
  .refine(text => commentLength(text) <= MAX_COMMENT_LENGTH, 'A comment can have at most 4,000 characters.')

/** Differs between two sets of comments unless they hold the same changes. The modulus keeps the sum exact. */
export const commentChecksum = comments => comments.reduce((sum, { updatedAt }) => (sum + Date.parse(updatedAt)) % 2 ** 48, 0)
