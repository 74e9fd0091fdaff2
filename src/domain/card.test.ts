import { BUILT_IN_SITES } from "@/catalog/sites"
import {
  createCardFileName,
  getCardResize,
  getCollectionCaption,
  getNotesExcerpt,
} from "@/domain/card"
import { getProgress } from "@/domain/progress"
import { buildCustomSite, buildVisit } from "@dev/scenarios/records"

const FAMILY_EMOJI = "👨‍👩‍👧‍👦"

describe("getNotesExcerpt", () => {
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
})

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
  const sites = [...BUILT_IN_SITES, buildCustomSite({ id: "in-dc", stateCode: "DC" })]

  it.each([
    ["Every one still ahead of me", []],
    ["sites visited", ["in-dc"]],
    ["sites visited, in 2 states", ["robie-house", "unity-temple", "fallingwater"]],
    ["I’ve seen every one", sites.map((site) => site.id)],
  ])("returns “%s”", (expectedCaption, siteIds) => {
    const visits = siteIds.map((siteId) => buildVisit({ siteId }))

    expect(getCollectionCaption(getProgress(sites, visits))).toBe(expectedCaption)
  })
})
