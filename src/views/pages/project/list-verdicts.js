const MOST_LISTED_SINGLY = 4

/** A `{ label, verdict }` for each version. With many, neighbours that share a verdict share an entry, such as "A–K". */
export function listVerdicts (versions) {
  if (versions.length <= MOST_LISTED_SINGLY) return versions

  const runs = []
  for (const { label, verdict } of versions) {
    const run = runs.at(-1)
    if (run?.verdict === verdict) run.label = `${run.first}–${label}`
    else runs.push({ first: label, label, verdict })
  }
  return runs
}
