import { getNotesExcerpt } from "@/domain/notes-excerpt"

const FAMILY_EMOJI = "👨‍👩‍👧‍👦"

it("keeps notes of 140 characters whole", () => {
  expect(getNotesExcerpt("a".repeat(140))).toBe("a".repeat(140))
})

it("truncates longer notes after 140 characters", () => {
  expect(getNotesExcerpt("a".repeat(2000))).toBe(`${"a".repeat(140)}…`)
})

it("keeps an emoji at the limit whole", () => {
  const start = `${"a".repeat(139)}${FAMILY_EMOJI}`

  expect(getNotesExcerpt(`${start}${FAMILY_EMOJI}`)).toBe(`${start}…`)
})

it("puts no space or period before the ellipsis", () => {
  expect(getNotesExcerpt(`${"a".repeat(138)}. More`)).toBe(`${"a".repeat(138)}…`)
})

it("joins lines with single spaces", () => {
  expect(getNotesExcerpt("Brick,\r\n\n  glass\n")).toBe("Brick, glass")
})

it("is empty for notes that are only whitespace", () => {
  expect(getNotesExcerpt(" \n ")).toBe("")
})
