import { useNavigation } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef } from "react"
import { useWindowDimensions, View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

import { CalloutCard } from "@/components/map/callout-card"
import type { Site } from "@/domain/site"
import { useVisitedSiteIds } from "@/hooks/use-sites"

/** With the padding of a page, this makes up the screen's 16-point gutter. */
const LIST_PADDING = 12
/** Narrows the pages, so that the edge of the next card shows. */
const NEXT_PAGE_INSET = 16

interface CalloutPagerProps {
  sites: Site[]
  activeIndex: number
  onActiveIndexChange: (index: number) => void
}

/** A card for each site under the pressed pin, side by side. */
export function CalloutPager({
  sites,
  activeIndex,
  onActiveIndexChange,
}: CalloutPagerProps): ReactElement {
  const navigation = useNavigation()
  const visitedSiteIds = useVisitedSiteIds()
  const listRef = useRef<FlashListRef<Site>>(null)
  const hasManyPages = sites.length > 1
  const endPadding = LIST_PADDING + (hasManyPages ? NEXT_PAGE_INSET : 0)
  const pageWidth = useWindowDimensions().width - LIST_PADDING - endPadding

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [sites])

  function handleScroll(offset: number): void {
    // The offset exceeds the list's bounds while it bounces.
    onActiveIndexChange(Math.min(Math.max(Math.round(offset / pageWidth), 0), sites.length - 1))
  }

  function handleCardPress(site: Site, index: number): void {
    if (index === activeIndex) {
      navigation.navigate("SiteDetail", { siteId: site.id })
    } else {
      listRef.current?.scrollToOffset({ offset: index * pageWidth, animated: true })
    }
  }

  function renderPage({ item: site, index }: { item: Site; index: number }): ReactElement {
    return (
      <View className="grow px-1 py-3" style={{ width: pageWidth }}>
        <CalloutCard
          site={site}
          isVisited={visitedSiteIds.has(site.id)}
          pageLabel={hasManyPages ? `${index + 1} of ${sites.length} here` : undefined}
          onPress={() => handleCardPress(site, index)}
        />
      </View>
    )
  }

  return (
    <Animated.View entering={FadeIn} className="-mb-3">
      <FlashList
        ref={listRef}
        horizontal
        data={sites}
        renderItem={renderPage}
        keyExtractor={(site) => site.id}
        contentContainerStyle={{ paddingLeft: LIST_PADDING, paddingRight: endPadding }}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      />
    </Animated.View>
  )
}
