import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { NoSitesFound } from "@/components/sites/no-sites-found"
import { SiteList } from "@/components/sites/site-list"
import type { SiteEntry, SiteSort } from "@/domain/site-index"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"
import { useFilters } from "@/hooks/use-stores"

interface SiteResultsProps {
  entries: SiteEntry[]
  sort: SiteSort
}

/** Rendering a screen of new rows takes longer than a frame, so it never holds up the controls. */
export function SiteResults({ entries, sort }: SiteResultsProps): ReactElement {
  const { query, selectedStyles, statusFilter } = useFilters((state) => state)
  const listProps = usePostCommitValue({
    entries,
    hasStateHeadings: sort === "state",
    scrollResetKey: JSON.stringify([query, selectedStyles, statusFilter, sort]),
  })

  if (listProps.entries.length > 0) {
    return <SiteList {...listProps} />
  }
  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      <NoSitesFound />
    </ScrollView>
  )
}
