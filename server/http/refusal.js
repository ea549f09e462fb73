/** A request or command that is turned down, with a message fit to show to whoever made it. */
export class Refusal extends Error {
  /** @param {{ code?: string, fields?: Record<string, string> }} [details] */
  constructor (statusCode, message, { code, fields } = {}) {
    super(message)
    this.name = 'Refusal'
    this.statusCode = statusCode
    this.code = code
    this.fields = fields
  }
}

export function invalidField (name, message) {
  return new Refusal(400, message, { code: 'invalid', fields: { [name]: message } })
}

export function notFound (message) {
  return new Refusal(404, message, { code: 'not_found' })
}

/** Parses a value with a zod rule, or refuses it with the rule's first message. */
export function parseOrRefuse (rule, value) {
  const { data, error } = rule.safeParse(value)
  if (error) throw new Refusal(400, error.issues[0].message, { code: 'invalid' })
  return data
}
