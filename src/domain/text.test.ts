import { countCharacters, formatCount, isWithinLength, takeCharacters } from "@/domain/text"

const FAMILY_EMOJI = "👨‍👩‍👧‍👦"

it.each([FAMILY_EMOJI, "🇺🇸", "e\u0301", "\r\n"])("counts %j as one character", (text) => {
  expect(countCharacters(text)).toBe(1)
})

it("keeps an emoji whole at the cut", () => {
  expect(takeCharacters(`ab${FAMILY_EMOJI}cd`, 3)).toBe(`ab${FAMILY_EMOJI}`)
})

it.each([
  [3, true],
  [4, false],
])("reports %d emoji within a limit of 3 as %s", (emojiCount, expected) => {
  expect(isWithinLength(FAMILY_EMOJI.repeat(emojiCount), 3)).toBe(expected)
})

it.each([
  [0, "0 sites"],
  [1, "1 site"],
  [1200, "1,200 sites"],
])("formats a count of %d as %s", (count, expected) => {
  expect(formatCount(count, "site")).toBe(expected)
})
