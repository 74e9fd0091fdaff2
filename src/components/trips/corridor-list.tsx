import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { CorridorControls } from "@/components/trips/corridor-controls"
import { InsideHeading, OutsideHeading } from "@/components/trips/corridor-headings"
import { formatOffset } from "@/components/trips/corridor-labels"
import { CorridorSiteRow } from "@/components/trips/corridor-site-row"
import { EmptyCorridor } from "@/components/trips/empty-corridor"
import { Separator } from "@/components/ui/separator"
import { type Corridor, type CorridorEntry, getNearestEntry } from "@/domain/corridor"
import { useCorridorSearch } from "@/hooks/use-corridor"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"
import { useBookmarkedSiteIds, useVisitedSiteIds } from "@/hooks/use-sites"
import type { TripEditorStore } from "@/stores/trip-editor-store"

type CorridorListItem = CorridorEntry | "outside-heading" | "inside-heading"

interface CorridorListProps {
  editor: TripEditorStore
  corridor: Corridor
}

/** The corridor's controls, the stops that it no longer contains, and then the sites in it. */
export function CorridorList({ editor, corridor }: CorridorListProps): ReactElement {
  const { insideEntries, outsideEntries } = useCorridorSearch(corridor)
  const retainedSiteIds = usePostCommitValue(useStore(editor, (state) => state.retainedSiteIds))
  const visitedSiteIds = useVisitedSiteIds()
  const bookmarkedSiteIds = useBookmarkedSiteIds()

  const retainedEntries = outsideEntries.filter(({ site }) => retainedSiteIds.has(site.id))
  const sites = [...retainedEntries, ...insideEntries].map((entry) => entry.site)
  const items: CorridorListItem[] = [
    ...(retainedEntries.length > 0 ? ["outside-heading" as const, ...retainedEntries] : []),
    ...(insideEntries.length > 0 ? ["inside-heading" as const, ...insideEntries] : []),
  ]

  function renderItem({ item }: { item: CorridorListItem }): ReactElement {
    if (item === "outside-heading") {
      return <OutsideHeading corridor={corridor} />
    }
    if (item === "inside-heading") {
      return <InsideHeading editor={editor} corridor={corridor} entries={insideEntries} />
    }
    return (
      <CorridorSiteRow
        editor={editor}
        site={item.site}
        offsetLabel={formatOffset(item.offsetMiles, corridor)}
        isVisited={visitedSiteIds.has(item.site.id)}
        isBookmarked={bookmarkedSiteIds.has(item.site.id)}
      />
    )
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === "string" ? item : item.site.id)}
      getItemType={(item) => (typeof item === "string" ? item : "site")}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={<CorridorControls editor={editor} corridor={corridor} sites={sites} />}
      ListFooterComponent={
        insideEntries.length === 0 ? (
          <EmptyCorridor
            editor={editor}
            corridor={corridor}
            nearestEntry={getNearestEntry(outsideEntries)}
          />
        ) : null
      }
      // By default FlashList follows the top row, which scrolls the controls away as they are used.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
