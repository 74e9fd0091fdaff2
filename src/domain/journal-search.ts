import type { JournalEntry } from "@/domain/journal"
import { createSearchText, splitQuery } from "@/domain/search-text"
import type { Site } from "@/domain/site"
import type { Visit } from "@/domain/visit"

/** Small enough for a batch of the longest notes to be normalized within half a frame. */
export const INDEX_BATCH_SIZE = 4

export interface JournalIndex {
  /** Normalizes `entries` ahead of a search, which would otherwise have to. */
  addEntries: (entries: JournalEntry[]) => void
  /** Returns the entries whose site names and notes contain every word of `query`. */
  searchEntries: (entries: JournalEntry[], query: string) => JournalEntry[]
}

function createEntrySearchText({ visit, site }: JournalEntry): string {
  const otherNames = site.isCustom ? [] : [site.shortName, ...site.alternateNames]
  return createSearchText([site.name, ...otherNames, visit.notes].join(" "))
}

export function createJournalIndex(): JournalIndex {
  // An edit replaces the visit or site object, so only the edited entries are normalized again.
  const cache = new WeakMap<Visit, { site: Site; searchText: string }>()

  function getSearchText(entry: JournalEntry): string {
    const cached = cache.get(entry.visit)
    if (cached?.site === entry.site) {
      return cached.searchText
    }
    const searchText = createEntrySearchText(entry)
    cache.set(entry.visit, { site: entry.site, searchText })
    return searchText
  }

  function searchEntries(entries: JournalEntry[], query: string): JournalEntry[] {
    const words = splitQuery(query)
    return entries.filter((entry) => words.every((word) => getSearchText(entry).includes(word)))
  }

  return { addEntries: (entries) => entries.forEach(getSearchText), searchEntries }
}
