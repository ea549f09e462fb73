import { z } from 'zod'

export const MAX_COMMENT_LENGTH = 4000

/** The reactions that the app offers. */
export const REACTIONS = ['👍', '❤️', '🔥', '👀', '✅', '❓']

/** Characters are Unicode code points, without the white space around the text. */
export const commentLength = text => Array.from(text.trim()).length

export const commentBody = z.string('Write a comment first.')
  .trim()
  .min(1, 'Write a comment first.')
  .refine(text => commentLength(text) <= MAX_COMMENT_LENGTH, 'A comment can have at most 4,000 characters.')
