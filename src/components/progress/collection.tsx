import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useRef } from "react"
import { useWindowDimensions, View } from "react-native"

import { BadgeShelf } from "@/components/progress/badge-shelf"
import { FirstVisitCard } from "@/components/progress/first-visit-card"
import { ProgressSummary } from "@/components/progress/progress-summary"
import { SiteTile } from "@/components/progress/site-tile"
import { StyleBars } from "@/components/progress/style-bars"
import { SectionHeader } from "@/components/ui/section-header"
import type { Site } from "@/domain/site"
import { sortVisitedFirst } from "@/domain/site-order"
import { useProgress } from "@/hooks/use-progress"
import { useSites, useVisitedSiteIds } from "@/hooks/use-sites"

/** With a tile's own padding, this makes the 16-point gutter. */
const GRID_PADDING = 12
/** Above this scale, a site's name no longer fits a third of the screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.3

function CollectionHeader(): ReactElement {
  const { visitedCount, remainingSites } = useProgress().overall

  return (
    <View className="gap-3 pb-2" style={{ marginHorizontal: -GRID_PADDING }}>
      {visitedCount === 0 && <FirstVisitCard />}
      <ProgressSummary />
      <StyleBars />
      <BadgeShelf />
      <SectionHeader
        title="Collection"
        detail={remainingSites.length === 0 ? "Complete" : `${remainingSites.length} to go`}
        className="mt-3 px-4"
      />
    </View>
  )
}

/** The counts, the badges and the grid of every site. */
export function Collection(): ReactElement {
  const sites = useSites()
  const visitedSiteIds = useVisitedSiteIds()
  const { fontScale } = useWindowDimensions()
  const listRef = useRef<FlashListRef<Site>>(null)

  useScrollToTop(listRef)

  return (
    <FlashList
      ref={listRef}
      data={sortVisitedFirst(sites, visitedSiteIds)}
      numColumns={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3}
      renderItem={({ item }) => <SiteTile site={item} isVisited={visitedSiteIds.has(item.id)} />}
      keyExtractor={(site) => site.id}
      ListHeaderComponent={CollectionHeader}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING }}
      // By default FlashList follows a newly visited tile to its new position.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
