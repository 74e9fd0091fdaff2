import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { JournalList } from "@/components/journal/journal-list"
import { FindSiteButton } from "@/components/progress/find-site-button"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { SearchField } from "@/components/ui/search-field"
import type { JournalEntry } from "@/domain/journal"
import { useJournalEntries, useJournalSearch } from "@/hooks/use-journal"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"

interface JournalProps {
  query: string
  onQueryChange: (query: string) => void
}

function SearchableJournal({
  entries,
  query,
  onQueryChange,
}: JournalProps & { entries: JournalEntry[] }): ReactElement {
  const committedQuery = usePostCommitValue(query)
  const matchingEntries = useJournalSearch(entries, committedQuery)

  return (
    <>
      <View className="px-4 py-1">
        <SearchField
          label="Search journal"
          placeholder="Notes or site name"
          value={query}
          onChangeText={onQueryChange}
        />
      </View>
      {matchingEntries.length > 0 ? (
        <JournalList entries={matchingEntries} query={committedQuery} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <EmptyState
            drawing="no-results"
            title="No visits match"
            message="Try a site or a word from your notes."
          >
            <Button label="Show all visits" onPress={() => onQueryChange("")} />
          </EmptyState>
        </ScrollView>
      )}
    </>
  )
}

export function Journal(props: JournalProps): ReactElement {
  const entries = useJournalEntries()

  if (entries.length > 0) {
    return <SearchableJournal entries={entries} {...props} />
  }
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        drawing="no-visits"
        title="Your journal starts here"
        message="Open a site you’ve been to and tap Log visit. Your photos and notes gather here."
      >
        <FindSiteButton />
      </EmptyState>
    </ScrollView>
  )
}
