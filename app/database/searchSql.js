/** Returns the named parameters that hold the patterns of `terms`, the output of parseSearchQuery. */
export function buildTermParameters(terms) {
  return Object.fromEntries(
    terms.flatMap((term, termIndex) =>
      term.map((pattern, patternIndex) => [`$term${termIndex}_${patternIndex}`, pattern]),
    ),
  )
}

/** Returns one SQL condition per term. instr takes a pattern literally, unlike LIKE, and matches any length. */
export function buildTermConditions(column, terms) {
  return terms.map((term, termIndex) => {
    const conditions = term.map((pattern, patternIndex) => `instr(${column}, $term${termIndex}_${patternIndex})`)
    return `(${conditions.join(' OR ')})`
  })
}
