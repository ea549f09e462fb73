import { z } from 'zod'
import { commentBody } from '../../rules/comment.js'
import { identifier, time } from '../http/schemas.js'

const MAX_TIMESTAMP_MS = 24 * 60 * 60 * 1000

export const emoji = z.string().refine(text => /^\p{RGI_Emoji}$/v.test(text), 'A reaction is one emoji.')

export const newCommentSchema = z.object({
  clientId: identifier.describe('Made by the client and saved before sending, so that a retry is harmless'),
  songId: identifier,
  versionId: identifier.nullish(),
  timestampMs: z.int('A timestamp is a whole number of milliseconds.')
    .min(0, 'A timestamp cannot be before the start.')
    .max(MAX_TIMESTAMP_MS, 'A timestamp can be at most 24 hours.')
    .nullish(),
  parentId: identifier.nullish().describe("A reply to a reply joins the thread's first comment"),
  body: commentBody.describe('1 to 4,000 characters')
})

export const editSchema = z.object({
  body: newCommentSchema.shape.body,
  clientId: identifier.optional().describe('Names this edit, so that it can be withdrawn')
})

export const withdrawalSchema = z.object({
  clientId: identifier.describe("The post's or the edit's"),
  songId: identifier,
  earlierBody: commentBody.optional().describe('For an edit, the text to put back')
})

export const commentSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  projectId: z.string(),
  songId: z.string(),
  versionId: z.string().nullable().describe('Kept when the version is deleted'),
  versionLabel: z.string().nullable(),
  timestampMs: z.int().nullable(),
  parentId: z.string().nullable(),
  authorId: z.string().nullable(),
  guestName: z.string().nullable(),
  authorName: z.string().describe("The member's or the guest's name"),
  body: z.string().describe('Empty once deleted'),
  createdAt: time,
  editedAt: time.nullable(),
  updatedAt: time.describe('The last change, reactions included; keep the copy with the later one'),
  revision: z.int().describe('Rises with every change, but goes back when a backup is restored'),
  deleted: z.boolean(),
  reactions: z.array(z.object({ userId: z.string(), emoji: z.string() }))
}).meta({ title: 'Comment' })

export const readMarkerSchema = z.object({
  userId: z.string(),
  songId: z.string(),
  lastSeenAt: time
}).meta({ title: 'ReadMarker' })
