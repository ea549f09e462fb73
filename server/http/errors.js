import { DISK_FULL, isDiskFull } from '../storage/full-disk.js'
import { BODY_LIMIT_BYTES } from './limits.js'
import { notFound, Refusal } from './refusal.js'

const BYTES_PER_KIB = 1024

/** Fastify's own wording of these is unclear, or repeats the address, which may hold a link's token. */
const PLAIN_MESSAGES = {
  FST_ERR_CTP_BODY_TOO_LARGE: `A request can be at most ${BODY_LIMIT_BYTES / BYTES_PER_KIB} KiB.`,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request as application/json.',
  FST_ERR_BAD_URL: 'The address is not valid.',
  FST_ERR_MAX_PARAM_LENGTH: 'The address is too long.'
}

/** zod's stock messages do not say which field they are about; ours are whole sentences. */
const isSentence = message => message.endsWith('.')

function describeInvalid ({ validation, validationContext }) {
  const fields = {}
  for (const { instancePath, message } of validation) {
    const name = instancePath.split('/')[1] || validationContext
    fields[name] ??= isSentence(message) ? message : `${name}: ${message}.`
  }
  return { statusCode: 400, message: Object.values(fields)[0], code: 'invalid', fields }
}

function describe (error) {
  if (error.validation) return describeInvalid(error)

  const { statusCode, message, code, fields } = error
  const isExpected = error instanceof Refusal || (statusCode >= 400 && statusCode < 500)
  return isExpected ? { statusCode, message: PLAIN_MESSAGES[code] ?? message, code, fields } : null
}

function describeFault (error) {
  if (isDiskFull(error)) return { statusCode: 507, message: DISK_FULL, code: 'disk_full' }
  return { statusCode: 500, message: 'Something went wrong on the server.' }
}

/** Any failure as `{ statusCode, message, code?, fields? }`. Faults are logged, and only a full disk is named. */
export function describeFailure (error, request) {
  const expected = describe(error)
  if (!expected) request.log.error({ err: error, req: request }, 'request failed')
  return expected ?? describeFault(error)
}

export function answerError (error, request, reply) {
  const body = describeFailure(error, request)
  return reply.code(body.statusCode).header('cache-control', 'no-store').type('application/json').send(body)
}

export function answerNotFound () {
  throw notFound('There is nothing at this address.')
}
