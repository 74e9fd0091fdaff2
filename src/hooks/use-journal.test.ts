import { act, renderHook } from "@testing-library/react-native"

import { BUILT_IN_SITES } from "@/catalog/sites"
import { createJournalEntries } from "@/domain/journal"
import { useJournalSearch } from "@/hooks/use-journal"
import { buildVisit } from "@dev/scenarios/records"

const VISITS = BUILT_IN_SITES.map((site) => buildVisit({ siteId: site.id }))
const ENTRIES = createJournalEntries(BUILT_IN_SITES, VISITS)

beforeEach(() => jest.useFakeTimers())

it("does not search while batches remain to be indexed", () => {
  const { result } = renderHook(() => useJournalSearch(ENTRIES, "robie"))

  act(() => jest.advanceTimersToNextTimer())

  expect(result.current).toBe(ENTRIES)
})

it("applies an early query after the last batch", () => {
  const { result } = renderHook(() => useJournalSearch(ENTRIES, "robie"))

  act(() => jest.runAllTimers())

  expect(result.current).toMatchObject([{ site: { id: "robie-house" } }])
})
