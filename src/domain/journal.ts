import { format } from "date-fns/format"

import { toLocalNoon } from "@/domain/calendar-date"
import { groupBy, indexById } from "@/domain/collections"
import type { Site } from "@/domain/site"
import { sortNewestFirst, type Visit } from "@/domain/visit"

export interface JournalEntry {
  visit: Visit
  site: Site
}

interface MonthHeading {
  /** YYYY-MM */
  month: string
  visitCount: number
}

export type JournalItem = JournalEntry | MonthHeading

/** Pairs each visit with its site, newest first. */
export function createJournalEntries(sites: Site[], visits: Visit[]): JournalEntry[] {
  const sitesById = indexById(sites)
  return sortNewestFirst(visits).flatMap((visit) => {
    const site = sitesById.get(visit.siteId)
    return site ? [{ visit, site }] : []
  })
}

/** Returns each site of `entries` once, in the order of its first visit. */
export function getSitesByFirstVisit(entries: JournalEntry[]): Site[] {
  return [...new Set(entries.map((entry) => entry.site).reverse())]
}

export function insertMonthHeadings(entries: JournalEntry[]): JournalItem[] {
  const entriesByMonth = groupBy(entries, ({ visit }) => visit.visitDate.slice(0, "YYYY-MM".length))
  return [...entriesByMonth].flatMap(([month, monthEntries]) => [
    { month, visitCount: monthEntries.length },
    ...monthEntries,
  ])
}

/** Formats "2026-10" as "October 2026". */
export function formatMonth(month: string): string {
  return format(toLocalNoon(`${month}-01`), "MMMM yyyy")
}
