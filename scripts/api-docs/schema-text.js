const cell = text => text.replaceAll('|', '\\|')

export function table (headings, rows) {
  const line = cells => `| ${cells.map(cell).join(' | ')} |`
  return [line(headings), `|${'---|'.repeat(headings.length)}`, ...rows.map(line)].join('\n')
}

const linkTo = heading => `[${heading}](#${heading.toLowerCase().replaceAll(' ', '-')})`

/** Turns JSON Schemas into Markdown. An object with a title is linked, and collected in `shapes`. */
export class SchemaText {
  shapes = new Map()

  type (schema) {
    if (schema.anyOf) return schema.anyOf.map(option => this.type(option)).join(' or ')
    if (schema.enum) return schema.enum.map(value => `\`${value}\``).join(', ')
    if (schema.type === 'array') return `list of ${this.type(schema.items)}`
    if (schema.format === 'date-time') return 'time'
    if (schema.type !== 'object') return [schema.type].flat().join(' or ')
    if (!schema.title) return `{ ${Object.entries(schema.properties).map(([name, field]) => `\`${name}\`: ${this.type(field)}`).join('; ')} }`

    this.shapes.set(schema.title, schema)
    return linkTo(schema.title)
  }

  fields (heading, { properties, required = [] }) {
    return table([heading, 'Type', 'Notes'], Object.entries(properties).map(([name, field]) => [
      `\`${name}\`${required.includes(name) ? '' : ' (optional)'}`,
      this.type(field),
      field.description ?? ''
    ]))
  }
}
