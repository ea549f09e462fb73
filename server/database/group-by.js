/** Sorts the rows of one query by a column, and returns a function that gives the rows with a value, in order. */
export function groupBy (rows, column) {
  const groups = new Map()
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], [])
    groups.get(row[column]).push(row)
  }
  return value => groups.get(value) ?? []
}
