import type { VisitCardContent } from "@/domain/card"
import { countCharacters } from "@/domain/text"

export interface VisitCardLayoutProps {
  content: VisitCardContent
  /** A file's URI, or a bundled image. */
  pictureSource: string | number
  onPictureError?: () => void
}

/** A generous average for Newsreader Medium, as a multiple of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54
const MIN_CHARACTERS_PER_LINE = 13
const MAX_CHARACTERS_PER_LINE = 30
const MAX_SINGLE_LINE_CHARACTERS = 19

/** Returns a font size that sets a short name on one line of `lineWidth`, and a long one on few. */
export function getNameFontSize(siteName: string, lineWidth: number): number {
  const characterCount = countCharacters(siteName)
  const charactersPerLine =
    characterCount > 2 * MAX_SINGLE_LINE_CHARACTERS
      ? MAX_CHARACTERS_PER_LINE
      : Math.min(Math.max(characterCount, MIN_CHARACTERS_PER_LINE), MAX_SINGLE_LINE_CHARACTERS)
  return Math.floor(lineWidth / (charactersPerLine * CHARACTER_WIDTH_RATIO))
}
