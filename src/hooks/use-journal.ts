import { useEffect, useState } from "react"

import { createJournalEntries, type JournalEntry } from "@/domain/journal"
import { createJournalIndex, INDEX_BATCH_SIZE, type JournalIndex } from "@/domain/journal-search"
import { useSites } from "@/hooks/use-sites"
import { useUserData } from "@/hooks/use-stores"

export function useJournalEntries(): JournalEntry[] {
  const sites = useSites()
  const visits = useUserData((state) => state.visits)
  return createJournalEntries(sites, visits)
}

/**
 * Indexes one batch per task, because normalizing hundreds of notes at once would block many
 * frames. Returns a function that cancels the remaining batches.
 */
function scheduleIndexing(
  index: JournalIndex,
  entries: JournalEntry[],
  onComplete: () => void,
): () => void {
  let timer = setTimeout(() => indexBatch(0))

  function indexBatch(startIndex: number): void {
    const endIndex = startIndex + INDEX_BATCH_SIZE
    index.addEntries(entries.slice(startIndex, endIndex))
    if (endIndex < entries.length) {
      timer = setTimeout(() => indexBatch(endIndex))
    } else {
      onComplete()
    }
  }

  return () => clearTimeout(timer)
}

/** Applies `query` once the initial indexing is complete, so that no keystroke has to finish it. */
export function useJournalSearch(entries: JournalEntry[], query: string): JournalEntry[] {
  const [index] = useState(createJournalIndex)
  const [isIndexed, setIsIndexed] = useState(false)

  useEffect(() => scheduleIndexing(index, entries, () => setIsIndexed(true)), [index, entries])

  return isIndexed ? index.searchEntries(entries, query) : entries
}
