const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʼ`´]/g
const SEPARATORS = /[\s\p{P}\p{Sm}\u200b]+/gu
const PUNCTUATION = /\p{P}/gu
const PERIOD_BETWEEN_INITIALS = /\b([a-z])\.\s*(?=[a-z]\.)/gi
const SAINT = /\b(?:st|saint)\b/g

/** Returns lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .toLowerCase()
    .replace(SEPARATORS, " ")
    .trim()
}

function joinInitials(text: string): string {
  return text.replace(PERIOD_BETWEEN_INITIALS, "$1")
}

export function splitQuery(query: string): string[] {
  const normalizedQuery = normalizeText(joinInitials(query))
  return normalizedQuery === "" ? [] : normalizedQuery.split(" ")
}

/**
 * Returns the words of `name` in each spelling that a query may use: "pope leighey" and
 * "popeleighey", "v c" and "vc", "st" and "saint". A space precedes every word, so that
 * `includes(" " + prefix)` matches at the start of a word.
 */
export function createSearchText(name: string): string {
  const separatedWords = normalizeText(name)
  const joinedName = joinInitials(name).replace(PUNCTUATION, "")
  const words =
    joinedName === name ? separatedWords : `${separatedWords} ${normalizeText(joinedName)}`
  return ` ${words.replace(SAINT, "st saint")}`
}
