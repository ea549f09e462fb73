import { z } from 'zod'
import { newLink } from '../../rules/link.js'
import { identifier, time } from '../http/schemas.js'
import { linkEvents } from './tables.js'

export const newLinkSchema = newLink.safeExtend({
  clientId: identifier.nullish().describe('Made by the client, so that a retry is harmless')
})

export const linkSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  projectId: z.string(),
  songId: z.string().nullable().describe('Null for the whole project'),
  label: z.string(),
  url: z.string(),
  canComment: z.boolean(),
  canApprove: z.boolean(),
  canDownload: z.boolean(),
  expiresAt: time.nullable(),
  hasPassword: z.boolean(),
  revoked: z.boolean(),
  createdAt: time,
  viewCount: z.int(),
  lastViewedAt: time.nullable()
}).meta({ title: 'Link' })

export const linkEventSchema = z.object({
  id: z.string(),
  linkId: z.string(),
  kind: z.enum(linkEvents.kind.enumValues),
  songId: z.string().nullable(),
  songPosition: z.int().nullable(),
  songTitle: z.string().nullable(),
  versionId: z.string().nullable(),
  versionLabel: z.string().nullable(),
  at: time,
  viewerLabel: z.string().nullable().describe('The name that the guest gave, if any')
}).meta({ title: 'Link event' })
