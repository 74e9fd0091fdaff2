import { createCardFileName, getCardResize, getCollectionCaption } from "@/domain/card"

describe("getCardResize", () => {
  it("keeps a capture of 1080 by 1350", () => {
    expect(getCardResize({ width: 1080, height: 1350 })).toBeNull()
  })

  it.each([
    { width: 1081, height: 1350 },
    { width: 1080, height: 1351 },
  ])("corrects a capture of $width by $height", (size) => {
    expect(getCardResize(size)).toEqual({ width: 1080, height: 1350 })
  })
})

describe("createCardFileName", () => {
  it.each([
    ["Robie House", "clerestory-robie-house-id.jpg"],
    ["Weltzheimer/Johnson House", "clerestory-weltzheimer-johnson-house-id.jpg"],
    ["Mäntylä’s Café #2?", "clerestory-mantylas-cafe-2-id.jpg"],
    ["../../photos/%2e", "clerestory-photos-2e-id.jpg"],
    ["自由学園 🏠", "clerestory-id.jpg"],
    ["a".repeat(80), `clerestory-${"a".repeat(48)}-id.jpg`],
  ])("converts %s to %s", (title, expectedName) => {
    expect(createCardFileName(title, "id")).toBe(expectedName)
  })
})

describe("getCollectionCaption", () => {
  it.each([
    [0, "Every one still ahead of me"],
    [7, "sites visited, 55 to go"],
    [62, "I’ve seen every one"],
  ])("describes %i of 62 as “%s”", (visitedCount, expectedCaption) => {
    const completion = { visitedCount, totalCount: 62, remainingSites: [] }

    expect(getCollectionCaption(completion)).toBe(expectedCaption)
  })
})
