import { StackActions, useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { BadgeImage } from "@/components/progress/badge-image"
import { formatBadgeCount, getBadgeLabel } from "@/components/progress/badge-labels"
import { Icon } from "@/components/ui/icon"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { isBadgeEarned } from "@/domain/badges"
import { useBadgeStatuses } from "@/hooks/use-badges"

/** Links to the locked badge that is closest to completion. Renders nothing if all are earned. */
export function NextBadge(): ReactElement | null {
  const navigation = useNavigation()
  const nextStatus = useBadgeStatuses().find((status) => !isBadgeEarned(status))

  if (!nextStatus) {
    return null
  }
  const { badge } = nextStatus
  return (
    <View className="gap-2 px-4">
      <SectionHeader title="Up next" detail={formatBadgeCount(nextStatus)} />
      <Pressable
        role="button"
        aria-label={getBadgeLabel(nextStatus)}
        className="flex-row items-center gap-3 rounded-xl bg-card p-3 active:bg-muted"
        // From Badge detail, `navigate` would replace the open badge and Back would skip it.
        onPress={() => navigation.dispatch(StackActions.push("BadgeDetail", { badgeId: badge.id }))}
      >
        <BadgeImage status={nextStatus} className="size-14" />
        <View className="flex-1">
          <Text variant="title">{badge.title}</Text>
          <Text variant="secondary">{badge.description}</Text>
        </View>
        <Icon glyph={ChevronRight} color="muted-foreground" />
      </Pressable>
    </View>
  )
}
