import { z } from 'zod'

const MAX_SECRET_LENGTH = 256

export const secret = z.string().min(1).max(MAX_SECRET_LENGTH)

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable()
}).meta({ title: 'User' })

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema
}).meta({ title: 'Tokens' })
