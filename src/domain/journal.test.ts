import { BUILT_IN_SITES } from "@/catalog/sites"
import {
  createJournalEntries,
  formatMonth,
  getSitesByFirstVisit,
  insertMonthHeadings,
} from "@/domain/journal"
import { buildVisit } from "@dev/scenarios/records"

it("puts a heading above the visits of each month and year, newest first", () => {
  const visits = ["2025-05-31", "2026-05-01", "2026-05-31"].map((visitDate) =>
    buildVisit({ visitDate }),
  )

  expect(insertMonthHeadings(createJournalEntries(BUILT_IN_SITES, visits))).toMatchObject([
    { month: "2026-05", visitCount: 2 },
    { visit: { visitDate: "2026-05-31" } },
    { visit: { visitDate: "2026-05-01" } },
    { month: "2025-05", visitCount: 1 },
    { visit: { visitDate: "2025-05-31" } },
  ])
})

it("orders sites by their first visit, not their latest", () => {
  const entries = createJournalEntries(BUILT_IN_SITES, [
    buildVisit({ siteId: "taliesin", visitDate: "2026-01-01" }),
    buildVisit({ siteId: "samara", visitDate: "2020-01-01" }),
    buildVisit({ siteId: "taliesin", visitDate: "2010-01-01" }),
  ])

  expect(getSitesByFirstVisit(entries).map((site) => site.id)).toEqual(["taliesin", "samara"])
})

it.each(["Pacific/Honolulu", "Pacific/Kiritimati"])("formats the same month in %s", (timeZone) => {
  setTimeZone(timeZone)

  expect(formatMonth("2026-01")).toBe("January 2026")
})
