import { TextDecoder as ExpoTextDecoder } from "expo/src/winter/TextDecoder"
import fc from "fast-check"

import { MAX_NESTING_DEPTH, MAX_VALUE_LENGTH } from "@/backup/format"
import { readRecords } from "@/backup/record-reader"
import { BackupRejectedError } from "@/backup/rejection"
import { decodeChunks } from "@/backup/text-chunks"

const PROPERTY_OPTIONS = { seed: 1867, numRuns: 1000 }
const SYNTAX_CHARACTERS = Array.from('{}[]",:\\/ \n01-.etrun')

function openRecords(bytes: Uint8Array, chunkByteLength: number) {
  let offset = 0
  return readRecords(decodeChunks(() => bytes.subarray(offset, (offset += chunkByteLength))))
}

/** Rebuilds the document from its records. Returns the reason instead if it is rejected. */
function parseInChunks(bytes: Uint8Array, chunkByteLength = 65_536) {
  const members = new Map()
  try {
    for (const { key, index, value } of openRecords(bytes, chunkByteLength)) {
      members.set(key, index === undefined ? value : [...members.get(key), value])
    }
    return { document: Object.fromEntries(members) }
  } catch (error) {
    if (error instanceof BackupRejectedError) {
      return { reason: error.reason }
    }
    throw error
  }
}

function parseWhole(text: string) {
  const rejection = { reason: expect.any(String) }
  try {
    return text.trimStart().startsWith("{") ? { document: JSON.parse(text) } : rejection
  } catch {
    return rejection
  }
}

const stringUnit = fc.constantFrom(...SYNTAX_CHARACTERS, "é", "日", "🏠", "\u0000")
const documentArbitrary = fc
  .tuple(
    fc.dictionary(fc.string({ unit: stringUnit }), fc.jsonValue({ stringUnit, maxDepth: 4 })),
    fc.constantFrom("", "  ", "\t", "\r"),
  )
  .map(([document, indentation]) => JSON.stringify(document, null, indentation))

const mutatedDocumentArbitrary = fc
  .tuple(documentArbitrary, fc.nat(), fc.nat(2), fc.string({ unit: stringUnit, maxLength: 2 }))
  .map(([text, index, deleteCount, insertion]) => {
    const characters = Array.from(text)
    return characters.toSpliced(index % (characters.length + 1), deleteCount, insertion).join("")
  })

const chunkLengthArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 4 }),
  fc.integer({ min: 5, max: 500 }),
)

it("is tested with the TextDecoder that the phone uses", () => {
  expect(new TextDecoder()).toBeInstanceOf(ExpoTextDecoder)
})

it.each([
  ["valid", documentArbitrary],
  ["mutated", mutatedDocumentArbitrary],
])("agrees with JSON.parse on %s documents at any chunk size", (_description, textArbitrary) => {
  const property = fc.property(textArbitrary, chunkLengthArbitrary, (text, chunkByteLength) => {
    expect(parseInChunks(Buffer.from(text), chunkByteLength)).toEqual(parseWhole(text))
  })

  fc.assert(property, PROPERTY_OPTIONS)
})

it("reports a document that is cut at any byte as truncated", () => {
  const property = fc.property(documentArbitrary, fc.nat(), (text, byteLength) => {
    const bytes = Buffer.from(text)

    expect(parseInChunks(bytes.subarray(0, byteLength % bytes.length), 7).reason).toBe("truncated")
  })

  fc.assert(property, PROPERTY_OPTIONS)
})

it("yields an array empty, followed by its elements", () => {
  const records = openRecords(Buffer.from('{"list":["🏠",[2]],"other":3}'), 1)

  expect([...records]).toEqual([
    { key: "list", value: [] },
    { key: "list", index: 0, value: "🏠" },
    { key: "list", index: 1, value: [2] },
    { key: "other", value: 3 },
  ])
})

it.each([
  ["a trailing comma in an array", '{"list":[1,]}'],
  ["a trailing comma at the end", '{"list":[1],}'],
  ["a missing quote", '{"list":[{"id":"a,"order":1}]}'],
  ["a key that is not a string", "{1:2}"],
  ["a second document", "{}{}"],
])("reports %s as not JSON", (_description, text) => {
  expect(parseInChunks(Buffer.from(text)).reason).toBe("not-json")
})

it("quotes the text at a syntax error", () => {
  const records = openRecords(Buffer.from('{"list":[{"rating":NaN}]}'), 100)

  expect(() => [...records]).toThrow("It starts at: NaN}]}")
})

it.each([
  [MAX_NESTING_DEPTH, undefined],
  [MAX_NESTING_DEPTH + 1, "nesting-too-deep"],
])("reads %i levels of nesting with rejection %s", (depth, expectedReason) => {
  const text = `{"list":${"[".repeat(depth - 1)}${"]".repeat(depth - 1)}}`

  expect(parseInChunks(Buffer.from(text)).reason).toBe(expectedReason)
})

it.each([
  [MAX_VALUE_LENGTH, undefined],
  [MAX_VALUE_LENGTH + 1, "value-too-large"],
])("reads a value of %i characters with rejection %s", (length, expectedReason) => {
  const text = `{"list":["${"x".repeat(length - 2)}"]}`

  expect(parseInChunks(Buffer.from(text)).reason).toBe(expectedReason)
})

it.each([
  ["string", '{"text":"', "x"],
  ["run of whitespace", "{", " "],
])("stops reading an endless %s at the limit", (_description, firstChunk, character) => {
  const chunk = character.repeat(1_000_000)
  const readChunk = jest.fn(() => chunk).mockReturnValueOnce(firstChunk)

  expect(() => [...readRecords(readChunk)]).toThrow("reason=value-too-large")
})
