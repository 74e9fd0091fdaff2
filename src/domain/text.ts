import { countGraphemes, graphemeSegments } from "unicode-segmenter/grapheme"

/** Counts characters as a person sees them: an emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text)
}

export function isWithinLength(text: string, maxCharacters: number): boolean {
  // A character is at least one UTF-16 code unit, so short text needs no segmentation.
  return text.length <= maxCharacters || takeCharacters(text, maxCharacters) === text
}

/** Returns the first `characterCount` characters, and never part of one. */
export function takeCharacters(text: string, characterCount: number): string {
  let takenCount = 0
  for (const { index } of graphemeSegments(text)) {
    if (takenCount === characterCount) {
      return text.slice(0, index)
    }
    takenCount += 1
  }
  return text
}

/** Formats "1 site" or "1,200 sites". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`
}

const integerFormat = new Intl.NumberFormat("en-US")

export function formatInteger(value: number): string {
  return integerFormat.format(Math.round(value))
}

/** Orders by code unit. For sort keys and ISO dates; `localeCompare` is slow on Hermes. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0
  }
  return left < right ? -1 : 1
}
