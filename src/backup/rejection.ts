import { takeCharacters } from "@/domain/text"

const MAX_EXCERPT_CHARACTERS = 40

export type RejectionReason =
  | "not-json"
  | "truncated"
  | "other-format"
  | "newer-version"
  | "value-too-large"
  | "nesting-too-deep"
  | "too-many-records"
  | "invalid-value"
  | "duplicate"
  | "built-in-id"
  | "dangling-reference"
  | "corrupt-photo"

/** Text for the user. */
export interface RejectionDetail {
  /** "Visit 3 (Robie House)" */
  location: string
  explanation: string
}

/** The picked file cannot be imported. It has a `detail` if one part of it is the cause. */
export class BackupRejectedError extends Error {
  override name = "BackupRejectedError"
  readonly reason: RejectionReason
  readonly detail: RejectionDetail | undefined

  constructor(reason: RejectionReason, detail?: RejectionDetail) {
    super(`The backup was rejected with reason=${reason}, detail=${JSON.stringify(detail)}`)
    this.reason = reason
    this.detail = detail
  }
}

/** Shortens text from the file, which can be megabytes long, for a message. */
export function getExcerpt(text: string): string {
  const excerpt = takeCharacters(text, MAX_EXCERPT_CHARACTERS)
  return excerpt === text ? text : `${excerpt}…`
}
