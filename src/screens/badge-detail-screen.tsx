import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BadgeBreakdown } from "@/components/progress/badge-breakdown"
import { BadgeOverview } from "@/components/progress/badge-overview"
import { FindSiteButton } from "@/components/progress/find-site-button"
import { NextBadge } from "@/components/progress/next-badge"
import { SiteRow } from "@/components/sites/site-row"
import { ActionBar } from "@/components/ui/action-bar"
import { BackButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"
import { SectionHeader } from "@/components/ui/section-header"
import { Separator } from "@/components/ui/separator"
import { isBadgeEarned } from "@/domain/badges"
import { sortByName } from "@/domain/site-order"
import { formatCount } from "@/domain/text"
import { useBadgeStatus } from "@/hooks/use-badges"
import { useBookmarkedSiteIds } from "@/hooks/use-sites"
import type { RootScreenProps } from "@/navigation/routes"

export function BadgeDetailScreen({ route }: RootScreenProps<"BadgeDetail">): ReactElement {
  const status = useBadgeStatus(route.params.badgeId)
  const bookmarkedSiteIds = useBookmarkedSiteIds()
  const insets = useSafeAreaInsets()
  const { badge, remainingSites } = status
  const isEarned = isBadgeEarned(status)
  const hasActionBar = !isEarned && remainingSites.length === 0

  return (
    <Screen title="Badge" leading={<BackButton />}>
      <FlashList
        data={sortByName(remainingSites)}
        renderItem={({ item }) => (
          <SiteRow site={item} isBookmarked={bookmarkedSiteIds.has(item.id)} />
        )}
        keyExtractor={(site) => site.id}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <View className="gap-8 pt-4">
            <BadgeOverview status={status} />
            <BadgeBreakdown badge={badge} />
            {isEarned && <NextBadge />}
            {remainingSites.length > 0 && (
              <SectionHeader
                title="Still to visit"
                detail={formatCount(remainingSites.length, "site")}
                className="px-4"
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="h-4" style={{ marginBottom: hasActionBar ? 0 : insets.bottom }} />
        }
      />
      {hasActionBar && (
        <ActionBar>
          <FindSiteButton className="grow" />
        </ActionBar>
      )}
    </Screen>
  )
}
