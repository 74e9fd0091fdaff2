import { BADGES } from "@/catalog/badges"
import { BUILT_IN_SITES, getAllSites } from "@/catalog/sites"
import { type EarnedBadge, findNewBadges, getBadgeStatuses } from "@/domain/badges"
import { getProgress } from "@/domain/progress"
import type { CustomSite, Site, SiteStyle } from "@/domain/site"
import type { Visit } from "@/domain/visit"
import { buildCustomSite, buildVisit } from "@dev/scenarios/records"

function buildVisitsTo(sites: Site[]) {
  return sites.map((site) => buildVisit({ siteId: site.id }))
}

function buildRepeatVisits(visitCount: number, featureIds: string[] = []) {
  return Array.from({ length: visitCount }, (_, index) =>
    buildVisit({ id: `visit-${index}`, featureIds }),
  )
}

function getStyleSites(style: SiteStyle) {
  return BUILT_IN_SITES.filter((site) => site.style === style)
}

function getOneSitePer(field: "style" | "stateCode") {
  return [...new Map(BUILT_IN_SITES.map((site) => [site[field], site])).values()]
}

function findNewBadgeIds(visits: Visit[], customSites: CustomSite[] = []) {
  const progress = getProgress(getAllSites(customSites), visits)
  return findNewBadges(BADGES, progress, []).map((badge) => badge.id)
}

/** The fewest visits that earn each badge. */
const THRESHOLD_VISITS = {
  "first-visit": buildVisitsTo(BUILT_IN_SITES.slice(0, 1)),
  "five-sites": buildVisitsTo(BUILT_IN_SITES.slice(0, 5)),
  "ten-sites": buildVisitsTo(BUILT_IN_SITES.slice(0, 10)),
  "twenty-five-sites": buildVisitsTo(BUILT_IN_SITES.slice(0, 25)),
  "fifty-sites": buildVisitsTo(BUILT_IN_SITES.slice(0, 50)),
  "all-sites": buildVisitsTo(BUILT_IN_SITES),
  "three-styles": buildVisitsTo(getOneSitePer("style")),
  "all-prairie": buildVisitsTo(getStyleSites("prairie")),
  "all-usonian": buildVisitsTo(getStyleSites("usonian")),
  "all-organic": buildVisitsTo(getStyleSites("organic")),
  "ten-states": buildVisitsTo(getOneSitePer("stateCode").slice(0, 10)),
  "twenty-five-features": buildRepeatVisits(25, ["cantilever"]),
}

it("defines the 12 badges", () => {
  expect(BADGES.map((badge) => badge.id)).toEqual(Object.keys(THRESHOLD_VISITS))
})

describe.each(Object.entries(THRESHOLD_VISITS))("%s", (badgeId, visits) => {
  it("is locked one step below its threshold", () => {
    expect(findNewBadgeIds(visits.slice(1))).not.toContain(badgeId)
  })

  it("is earned at its threshold", () => {
    expect(findNewBadgeIds(visits)).toContain(badgeId)
  })
})

describe("a custom site", () => {
  const customSite = buildCustomSite({ style: "usonian", stateCode: "HI" })
  const customVisit = buildVisit({ siteId: customSite.id })

  it.each(["five-sites", "ten-states"] as const)("counts toward %s", (badgeId) => {
    const visits = [...THRESHOLD_VISITS[badgeId].slice(1), customVisit]

    expect(findNewBadgeIds(visits, [customSite])).toContain(badgeId)
  })

  it("keeps its style's badge locked while it is unvisited", () => {
    const visits = THRESHOLD_VISITS["all-usonian"]

    expect(findNewBadgeIds(visits, [customSite])).not.toContain("all-usonian")
  })

  it("completes its style's badge once it is visited", () => {
    const visits = [...THRESHOLD_VISITS["all-usonian"], customVisit]

    expect(findNewBadgeIds(visits, [customSite])).toContain("all-usonian")
  })

  it("is not required for all-sites", () => {
    expect(findNewBadgeIds(THRESHOLD_VISITS["all-sites"], [customSite])).toContain("all-sites")
  })

  it("does not replace a built-in site in all-sites", () => {
    const visits = [...THRESHOLD_VISITS["all-sites"].slice(1), customVisit]

    expect(findNewBadgeIds(visits, [customSite])).not.toContain("all-sites")
  })

  it("adds no state when it is in DC", () => {
    const visits = [...THRESHOLD_VISITS["ten-states"].slice(1), customVisit]

    expect(findNewBadgeIds(visits, [{ ...customSite, stateCode: "DC" }])).not.toContain(
      "ten-states",
    )
  })
})

it("counts repeat visits as one site", () => {
  expect(findNewBadgeIds(buildRepeatVisits(10))).toEqual(["first-visit"])
})

it("counts every feature of a visit", () => {
  const featureIds = ["cantilever", "clerestory", "art-glass", "skylight", "terrace"]

  expect(findNewBadgeIds(buildRepeatVisits(5, featureIds))).toContain("twenty-five-features")
})

it("does not award a badge twice", () => {
  const progress = getProgress(BUILT_IN_SITES, [buildVisit()])
  const earnedBadges = [{ badgeId: "first-visit", earnedAt: "2026-05-03T17:00:00.000Z" }]

  expect(findNewBadges(BADGES, progress, earnedBadges)).toEqual([])
})

describe("getBadgeStatuses", () => {
  function getStatuses(visits: Visit[], earnedBadges: EarnedBadge[]) {
    return getBadgeStatuses(BADGES, getProgress(BUILT_IN_SITES, visits), earnedBadges)
  }

  it("puts earned badges first, newest first", () => {
    const statuses = getStatuses(
      [],
      [
        { badgeId: "five-sites", earnedAt: "2026-05-03T17:00:00.000Z" },
        { badgeId: "ten-states", earnedAt: "2026-05-03T18:00:00.000Z" },
      ],
    )

    expect(statuses.slice(0, 2).map(({ badge }) => badge.id)).toEqual(["ten-states", "five-sites"])
  })

  it("continues with the locked badge that is closest to completion", () => {
    const [, nextStatus] = getStatuses(buildRepeatVisits(24, ["cantilever"]), [
      { badgeId: "first-visit", earnedAt: "2026-05-03T17:00:00.000Z" },
    ])

    expect(nextStatus).toMatchObject({ badge: { id: "twenty-five-features" }, count: 24 })
  })
})
