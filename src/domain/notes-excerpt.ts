import { takeCharacters } from "@/domain/text"

const EXCERPT_CHARACTERS = 140

/** Returns the start of `notes` as one paragraph, with an ellipsis if it was truncated. */
export function getNotesExcerpt(notes: string): string {
  const paragraph = notes.trim().replace(/\s+/g, " ")
  const excerpt = takeCharacters(paragraph, EXCERPT_CHARACTERS)
  return excerpt === paragraph ? excerpt : `${excerpt.replace(/[ .,;:…]+$/, "")}…`
}
