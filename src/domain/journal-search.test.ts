import { BUILT_IN_SITES } from "@/catalog/sites"
import { createJournalEntries } from "@/domain/journal"
import { createJournalIndex } from "@/domain/journal-search"
import { buildCustomSite, buildVisit } from "@dev/scenarios/records"

const ENTRIES = createJournalEntries(BUILT_IN_SITES, [
  buildVisit({ siteId: "fallingwater", notes: "Zoë’s favorite. Lunch at the café 😍" }),
  buildVisit({ siteId: "pope-leighey-house", notes: "Built-in shelves,\nlate sun." }),
  buildVisit({ siteId: "kraus-house", notes: "Late lunch in St. Louis." }),
])

it.each([
  ["a site's name", "fallingwater", ["fallingwater"]],
  ["part of a word", "water", ["fallingwater"]],
  ["notes in any case", "LUNCH", ["fallingwater", "kraus-house"]],
  ["notes without their accents", "cafe", ["fallingwater"]],
  ["a straight apostrophe", "zoe's", ["fallingwater"]],
  ["a hyphenated word as two", "built in", ["pope-leighey-house"]],
  ["a hyphenated word as one", "builtin", ["pope-leighey-house"]],
  ["Saint for St.", "saint louis", ["kraus-house"]],
  ["an emoji", "😍", ["fallingwater"]],
  ["words from both the notes and the name", "late kraus", ["kraus-house"]],
  ["nothing unless every word matches", "lunch shelves", []],
])("matches %s", (_, query, expectedSiteIds) => {
  const matchingEntries = createJournalIndex().searchEntries(ENTRIES, query)

  expect(matchingEntries.map(({ site }) => site.id)).toEqual(expectedSiteIds)
})

it.each(["", "  ", ".*("])("returns every entry for %j, which has no words", (query) => {
  expect(createJournalIndex().searchEntries(ENTRIES, query)).toEqual(ENTRIES)
})

describe("an indexed entry", () => {
  const entry = { visit: buildVisit({ notes: "Rain" }), site: buildCustomSite() }

  it.each([
    ["notes", { ...entry, visit: { ...entry.visit, notes: "Snow" } }],
    ["site name", { ...entry, site: { ...entry.site, name: "Snowflake" } }],
  ])("is found by its edited %s", (_, editedEntry) => {
    const index = createJournalIndex()
    index.addEntries([entry])

    expect(index.searchEntries([editedEntry], "snow")).toEqual([editedEntry])
  })
})
