import { normalizeText, splitQuery } from "@/domain/search-text"
import type { SiteEntry } from "@/domain/site-index"
import { STATE_CODES, STATE_NAMES } from "@/domain/us-states"

const MIN_SUBSTRING_LENGTH = 3

const STATE_CODES_BY_NAME = new Map(
  STATE_CODES.map((stateCode) => [normalizeText(STATE_NAMES[stateCode]), stateCode]),
)

/** Returns the matching entries in their given order. */
export function searchSites(entries: SiteEntry[], query: string): SiteEntry[] {
  const words = splitQuery(query)

  const stateCode = STATE_CODES_BY_NAME.get(words.join(" "))
  if (stateCode) {
    return entries.filter((entry) => entry.site.stateCode === stateCode)
  }

  // The leading space restricts a short word to the start of a word.
  const patterns = words.map((word) => (word.length < MIN_SUBSTRING_LENGTH ? ` ${word}` : word))
  return entries.filter((entry) => patterns.every((pattern) => entry.searchText.includes(pattern)))
}
