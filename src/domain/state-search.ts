import { createSearchText, splitQuery } from "@/domain/search-text"
import { STATE_CODES, STATE_NAMES, type StateCode } from "@/domain/us-states"

/** Each word of `query` must start a word of the name, or the code. An exact code comes first. */
export function searchStates(query: string): StateCode[] {
  const words = splitQuery(query)
  const queriedCode = words.join("").toUpperCase()
  return STATE_CODES.filter((code) => {
    const searchText = createSearchText(`${STATE_NAMES[code]} ${code}`)
    return words.every((word) => searchText.includes(` ${word}`))
  }).sort((left, right) => Number(right === queriedCode) - Number(left === queriedCode))
}
