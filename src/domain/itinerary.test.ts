import { getAllSites } from "@/catalog/sites"
import { indexById } from "@/domain/collections"
import { createItinerary, getLastVisitDates } from "@/domain/itinerary"
import { formatItinerary } from "@/domain/itinerary-text"
import type { Trip } from "@/domain/trip"
import { buildCustomSite, buildTrip, buildVisit } from "@dev/scenarios/records"

const SITES_BY_ID = indexById(getAllSites([buildCustomSite()]))

function buildItinerary(overrides: Partial<Trip>, robieVisitDates: string[] = []) {
  const visits = robieVisitDates.map((visitDate) => buildVisit({ visitDate }))
  return createItinerary(buildTrip(overrides), SITES_BY_ID, getLastVisitDates(visits))
}

it("includes the way back in the total of a round trip", () => {
  const { finalLegMiles, totalMiles } = buildItinerary({
    destination: null,
    siteIds: ["fallingwater"],
  })

  expect([finalLegMiles, totalMiles].map(Math.round)).toEqual([448, 896])
})

describe("a trip created late on June 1, local time", () => {
  it.each([
    { visitDates: [], expectedCount: 0 },
    { visitDates: ["2026-05-31"], expectedCount: 0 },
    { visitDates: ["2026-06-01"], expectedCount: 1 },
    { visitDates: ["2026-07-04", "2019-07-04"], expectedCount: 1 },
  ])("has $expectedCount done after visits on $visitDates", ({ visitDates, expectedCount }) => {
    const itinerary = buildItinerary({ createdAt: "2026-06-02T03:00:00.000Z" }, visitDates)

    expect(itinerary.doneCount).toBe(expectedCount)
  })
})

it("formats the stops with their legs and addresses", () => {
  const itinerary = buildItinerary({ siteIds: ["robie-house", "fallingwater"] })

  expect(formatItinerary(itinerary).split("\n")).toEqual([
    "Chicago to Pittsburgh",
    "2 stops, 495 mi",
    "",
    "Start: Chicago, IL",
    "",
    "1. Robie House (5.0 mi)",
    "5757 S Woodlawn Avenue, Chicago, Illinois",
    "",
    "2. Fallingwater (444 mi)",
    "1491 Mill Run Road, Mill Run, Pennsylvania",
    "",
    "End: Pittsburgh, PA (46 mi)",
    "",
    "Miles are straight-line, so the drive will be longer.",
  ])
})

it("formats a site that has no address with its coordinates", () => {
  const itinerary = buildItinerary({ siteIds: ["custom-site"] })

  expect(formatItinerary(itinerary)).toContain("Minneapolis, Minnesota (44.96040, -93.20860)")
})
