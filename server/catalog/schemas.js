import { z } from 'zod'
import { time } from '../http/schemas.js'
import { memberships, projects, versions } from './tables.js'

const VERDICTS = versions.verdict.enumValues

export const verdictSchema = z.enum(VERDICTS, `A verdict is one of ${VERDICTS.join(', ')}.`)

const versionSchema = z.object({
  id: z.string(),
  songId: z.string(),
  label: z.string(),
  name: z.string().describe("The delivered file's"),
  durationMs: z.int(),
  frames: z.int().describe('The length at 48 kHz'),
  sampleRate: z.int().describe('Of the delivered file'),
  offsetFrames: z.int()
    .describe("How many 48 kHz frames later the music comes than in the song's first version. May be negative; 0 if nothing matches"),
  editFromMs: z.int().nullable()
    .describe('Its own time from which it is a different edit. Null if it matches the song throughout, or not at all'),
  createdAt: time,
  verdict: verdictSchema,
  verdictAt: time.nullable(),
  waveformPeaks: z.array(z.number()).describe("Peaks at true level, spread evenly over this version's length")
}).meta({ title: 'Version' })

const deletedVersionSchema = versionSchema.pick({ id: true, label: true, offsetFrames: true }).meta({ title: 'DeletedVersion' })

const songSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  position: z.int().describe('From 1'),
  title: z.string(),
  gapAfterMs: z.int(),
  newCommentCount: z.int(),
  versions: z.array(versionSchema).describe('Oldest first, without deleted ones'),
  deletedVersions: z.array(deletedVersionSchema).describe('What places the stamps on deleted versions in the music')
}).meta({ title: 'Song' })

export const projectSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  type: z.enum(projects.type.enumValues),
  updatedAt: time,
  role: z.enum(memberships.role.enumValues).describe("The caller's"),
  newCommentCount: z.int().describe("Comments by others, made after the caller's read markers"),
  songCount: z.int(),
  approvedCount: z.int().describe('Songs whose latest version is approved'),
  openCount: z.int(),
  changesRequestedCount: z.int()
}).meta({ title: 'ProjectSummary' })

export const projectSchema = projectSummarySchema.extend({ songs: z.array(songSchema) }).meta({ title: 'Project' })
