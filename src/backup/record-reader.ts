import { MAX_NESTING_DEPTH, MAX_VALUE_LENGTH } from "@/backup/format"
import { BackupRejectedError, getExcerpt } from "@/backup/rejection"

// Reads a JSON object that is too large for one string. This file only finds where each record
// starts and ends. JSON.parse checks and converts what is in between.

const WHITESPACE_CHARACTERS = " \n\r\t"
/** The characters of numbers, true, false and null. */
const LITERAL_CHARACTERS = "0123456789+-.Eaeflnrstu"
const DEPTH_CHANGES: Record<string, number> = { "{": 1, "[": 1, "}": -1, "]": -1, ",": 0, ":": 0 }
const MEMBER_DEPTH = 1
const ELEMENT_DEPTH = 2

/** Returns the next piece of the document, or null at its end. */
export type ReadChunk = () => string | null

/** A member of the top-level object or, if it has an `index`, an element of a member's array. */
export interface JsonRecord {
  key: string
  index?: number
  value: unknown
}

/** Yields the members in file order. An array is yielded empty, followed by each of its elements. */
export function* readRecords(readChunk: ReadChunk): Generator<JsonRecord> {
  const scanner = new Scanner(readChunk)
  if (scanner.acceptToken("[")) {
    throw new BackupRejectedError("other-format")
  }
  scanner.expectToken("{")
  if (!scanner.acceptToken("}")) {
    do {
      yield* readMember(scanner)
    } while (scanner.acceptToken(","))
    scanner.expectToken("}")
  }
  scanner.expectEnd()
}

function* readMember(scanner: Scanner): Generator<JsonRecord> {
  const key = scanner.readValue(MEMBER_DEPTH)
  if (typeof key !== "string") {
    throw createSyntaxError(JSON.stringify(key))
  }
  scanner.expectToken(":")
  if (!scanner.acceptToken("[")) {
    yield { key, value: scanner.readValue(MEMBER_DEPTH) }
    return
  }

  yield { key, value: [] }
  if (!scanner.acceptToken("]")) {
    let index = 0
    do {
      yield { key, index, value: scanner.readValue(ELEMENT_DEPTH) }
      index += 1
    } while (scanner.acceptToken(","))
    scanner.expectToken("]")
  }
}

function createSyntaxError(text: string): BackupRejectedError {
  const explanation = `It starts at: ${getExcerpt(text).replaceAll(/\s+/g, " ")}`
  return new BackupRejectedError("not-json", { location: "Text that isn’t JSON", explanation })
}

/** A cursor over the chunks. It holds the current chunk and the current value, and nothing else. */
class Scanner {
  private readonly readChunk: ReadChunk
  private chunk = ""
  /** The cursor. An index beyond `chunk` continues into the next chunk. */
  private index = 0
  /** The text since the last `takeText` is `carriedText`, then `chunk` from `startIndex`. */
  private carriedText = ""
  private startIndex = 0

  constructor(readChunk: ReadChunk) {
    this.readChunk = readChunk
  }

  /** Consumes `token` if it is next. */
  acceptToken(token: string): boolean {
    const isNext = this.peekCharacter() === token
    if (isNext) {
      this.index += 1
    }
    return isNext
  }

  expectToken(token: string): void {
    if (!this.acceptToken(token)) {
      throw createSyntaxError(this.chunk.slice(this.index))
    }
  }

  expectEnd(): void {
    this.skipCharacters(WHITESPACE_CHARACTERS)
    if (this.loadCharacter()) {
      throw createSyntaxError(this.chunk.slice(this.index))
    }
  }

  /** `outerDepth` is the number of objects and arrays around the value. */
  readValue(outerDepth: number): unknown {
    this.skipCharacters(WHITESPACE_CHARACTERS)
    this.takeText()
    this.skipValue(outerDepth)
    const text = this.takeText()
    // Something must follow, so that a document that ends in "tru" counts as truncated.
    this.peekCharacter()
    try {
      return JSON.parse(text)
    } catch {
      throw createSyntaxError(text)
    }
  }

  private skipValue(outerDepth: number): void {
    let depth = outerDepth
    do {
      const character = this.peekCharacter()
      const depthChange = DEPTH_CHANGES[character]
      if (depthChange !== undefined && depth + depthChange >= outerDepth) {
        depth += depthChange
        this.index += 1
      } else if (character === '"') {
        this.skipString()
      } else if (LITERAL_CHARACTERS.includes(character)) {
        this.skipCharacters(LITERAL_CHARACTERS)
      } else {
        throw createSyntaxError(this.chunk.slice(this.index))
      }
      if (depth > MAX_NESTING_DEPTH) {
        throw new BackupRejectedError("nesting-too-deep")
      }
    } while (depth > outerDepth)
  }

  /** Nearly all of a backup is base64, so this searches with the native indexOf. */
  private skipString(): void {
    this.index += 1
    while (this.loadCharacter()) {
      const quoteIndex = this.chunk.indexOf('"', this.index)
      if (quoteIndex === -1) {
        // A backslash that ends this chunk escapes the first character of the next.
        this.index = this.chunk.length + (this.isEscaped(this.chunk.length) ? 1 : 0)
      } else {
        const isClosingQuote = !this.isEscaped(quoteIndex)
        this.index = quoteIndex + 1
        if (isClosingQuote) {
          return
        }
      }
    }
  }

  /** Whether the text from the cursor up to `endIndex` ends in an odd number of backslashes. */
  private isEscaped(endIndex: number): boolean {
    let runIndex = endIndex
    while (runIndex > this.index && this.chunk.charAt(runIndex - 1) === "\\") {
      runIndex -= 1
    }
    return (endIndex - runIndex) % 2 === 1
  }

  /** Skips whitespace, and returns the character after it without consuming it. */
  private peekCharacter(): string {
    this.skipCharacters(WHITESPACE_CHARACTERS)
    if (!this.loadCharacter()) {
      throw new BackupRejectedError("truncated")
    }
    return this.chunk.charAt(this.index)
  }

  private skipCharacters(characters: string): void {
    while (this.loadCharacter() && characters.includes(this.chunk.charAt(this.index))) {
      this.index += 1
    }
  }

  /** Reads chunks until the cursor is inside one. Returns false at the end of the document. */
  private loadCharacter(): boolean {
    while (this.index >= this.chunk.length) {
      const nextChunk = this.readChunk()
      if (nextChunk === null) {
        return false
      }
      this.carriedText = this.takeText()
      this.index -= this.chunk.length
      this.startIndex = 0
      this.chunk = nextChunk
    }
    return true
  }

  /** Returns the text that the cursor has passed since the last call. */
  private takeText(): string {
    const text = this.carriedText + this.chunk.slice(this.startIndex, this.index)
    if (text.length > MAX_VALUE_LENGTH) {
      throw new BackupRejectedError("value-too-large")
    }
    this.carriedText = ""
    this.startIndex = this.index
    return text
  }
}
