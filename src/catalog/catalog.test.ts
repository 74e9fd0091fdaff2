import { readdirSync, statSync } from "node:fs"
import path from "node:path"

import { BADGES } from "@/catalog/badges"
import { FEATURES } from "@/catalog/features"
import {
  getBadgeImage,
  getFeatureImage,
  getGraySiteImage,
  getLockedBadgeImage,
  getSiteImage,
} from "@/catalog/images"
import { BUILT_IN_SITES } from "@/catalog/sites"
import { STYLES } from "@/catalog/styles"

const FEATURE_IDS = FEATURES.map((feature) => feature.id)

function countWords(markdown: string) {
  return markdown.split(/\s+/).filter((word) => /\w/.test(word)).length
}

describe("sites", () => {
  it("has 62 distinct ids", () => {
    expect(new Set(BUILT_IN_SITES.map((site) => site.id)).size).toBe(62)
  })

  it("covers 20 states", () => {
    expect(new Set(BUILT_IN_SITES.map((site) => site.stateCode)).size).toBe(20)
  })

  it.each([
    ["prairie", 19],
    ["usonian", 21],
    ["organic", 22],
  ])("has the style %s %d times", (style, expectedCount) => {
    expect(BUILT_IN_SITES.filter((site) => site.style === style)).toHaveLength(expectedCount)
  })

  it("includes the 8 World Heritage buildings", () => {
    expect(BUILT_IN_SITES.filter((site) => site.isWorldHeritage)).toHaveLength(8)
  })

  it("gives each site three to six features", () => {
    const featureCounts = BUILT_IN_SITES.map((site) => new Set(site.typicalFeatureIds).size)

    expect(Math.min(...featureCounts)).toBeGreaterThanOrEqual(3)
    expect(Math.max(...featureCounts)).toBeLessThanOrEqual(6)
  })

  it("uses exactly the catalog's features", () => {
    expect(new Set(BUILT_IN_SITES.flatMap((site) => site.typicalFeatureIds))).toEqual(
      new Set(FEATURE_IDS),
    )
  })
})

describe("learning text", () => {
  it("has 16 features", () => {
    expect(new Set(FEATURE_IDS).size).toBe(16)
  })

  it.each([
    { name: "feature", pages: FEATURES, min: 120, max: 200 },
    { name: "style", pages: Object.values(STYLES), min: 250, max: 400 },
  ])("keeps each $name page between $min and $max words", ({ pages, min, max }) => {
    const wordCounts = pages.map((page) => countWords(page.body))

    expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(min)
    expect(Math.max(...wordCounts)).toBeLessThanOrEqual(max)
  })
})

describe("images", () => {
  it.each([getSiteImage, getGraySiteImage])("%p covers every site", (getImage) => {
    expect(() => BUILT_IN_SITES.map(getImage)).not.toThrow()
  })

  it.each([getBadgeImage, getLockedBadgeImage])("%p covers every badge", (getImage) => {
    expect(() => BADGES.map((badge) => getImage(badge.id))).not.toThrow()
  })

  it("has a diagram for every feature", () => {
    expect(() => FEATURE_IDS.map(getFeatureImage)).not.toThrow()
  })

  it("throws for an id without an image", () => {
    expect(() => getFeatureImage("moat")).toThrow("id=moat has no image")
  })

  it("stays under 3 MB in total", () => {
    const totalBytes = readdirSync("assets/images", { recursive: true, encoding: "utf8" })
      .filter((fileName) => /\.(png|webp)$/.test(fileName))
      .reduce((sum, fileName) => sum + statSync(path.join("assets/images", fileName)).size, 0)

    expect(totalBytes).toBeLessThan(3_000_000)
  })
})
