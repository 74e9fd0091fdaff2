import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef } from "react"

import { SiteRow } from "@/components/sites/site-row"
import { SectionHeader } from "@/components/ui/section-header"
import { Separator } from "@/components/ui/separator"
import { groupBy } from "@/domain/collections"
import type { SiteEntry } from "@/domain/site-index"
import { formatCount } from "@/domain/text"
import { STATE_NAMES, type StateCode } from "@/domain/us-states"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"
import { useBookmarkedSiteIds, useVisitedSiteIds } from "@/hooks/use-sites"

interface StateHeading {
  stateCode: StateCode
  siteCount: number
}

type SiteListItem = SiteEntry | StateHeading

function insertStateHeadings(entries: SiteEntry[]): SiteListItem[] {
  const entriesByState = groupBy(entries, (entry) => entry.site.stateCode)
  return [...entriesByState].flatMap(([stateCode, stateEntries]) => [
    { stateCode, siteCount: stateEntries.length },
    ...stateEntries,
  ])
}

interface SiteListProps {
  entries: SiteEntry[]
  hasStateHeadings: boolean
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey: string
}

export function SiteList({
  entries,
  hasStateHeadings,
  scrollResetKey,
}: SiteListProps): ReactElement {
  // Both change only while another screen covers this list.
  const visitedSiteIds = usePostCommitValue(useVisitedSiteIds())
  const bookmarkedSiteIds = usePostCommitValue(useBookmarkedSiteIds())
  const listRef = useRef<FlashListRef<SiteListItem>>(null)

  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey])

  function renderItem({ item }: { item: SiteListItem }): ReactElement {
    if ("site" in item) {
      return (
        <SiteRow
          site={item.site}
          distanceMiles={item.distanceMiles}
          isVisited={visitedSiteIds.has(item.site.id)}
          isBookmarked={bookmarkedSiteIds.has(item.site.id)}
        />
      )
    }
    return (
      <SectionHeader
        title={STATE_NAMES[item.stateCode]}
        detail={formatCount(item.siteCount, "site")}
        className="px-4 pt-5 pb-1"
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={hasStateHeadings ? insertStateHeadings(entries) : entries}
      renderItem={renderItem}
      keyExtractor={(item) => ("site" in item ? item.site.id : item.stateCode)}
      getItemType={(item) => ("site" in item ? "site" : "heading")}
      ItemSeparatorComponent={Separator}
      // By default FlashList follows the top row to its new position after a sort.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
