import { useNavigation } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { type ReactElement, useState } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { BadgeImage } from "@/components/progress/badge-image"
import { formatBadgeCount, getBadgeLabel } from "@/components/progress/badge-labels"
import { Icon } from "@/components/ui/icon"
import { ScalePressable } from "@/components/ui/scale-pressable"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { type BadgeStatus, getEarnedDate, isBadgeEarned } from "@/domain/badges"
import { formatShortDate } from "@/domain/calendar-date"
import { useBadgeStatuses } from "@/hooks/use-badges"
import { mergeClasses } from "@/lib/class-names"

interface BadgeTileProps {
  status: BadgeStatus
  className: string
}

function BadgeTile({ status, className }: BadgeTileProps): ReactElement {
  const navigation = useNavigation()
  return (
    <ScalePressable
      aria-label={getBadgeLabel(status)}
      accessibilityHint="Opens the badge"
      className={mergeClasses("items-center", className)}
      onPress={() => navigation.navigate("BadgeDetail", { badgeId: status.badge.id })}
    >
      <BadgeImage status={status} className="size-16" />
      <Text className="mt-1.5 text-xs font-medium">{status.badge.title}</Text>
      <Text variant="caption">
        {isBadgeEarned(status) ? formatShortDate(getEarnedDate(status)) : formatBadgeCount(status)}
      </Text>
    </ScalePressable>
  )
}

/** Every badge in one scrolling row, which expands to a grid. */
export function BadgeShelf(): ReactElement {
  const statuses = useBadgeStatuses()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <View>
      <View className="flex-row items-center pl-4">
        <SectionHeader
          title="Badges"
          detail={`${statuses.filter(isBadgeEarned).length} of ${statuses.length}`}
          className="flex-1 justify-start"
        />
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          className="min-h-12 flex-row items-center gap-1 px-4 active:opacity-60"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text className="text-sm font-medium">{isExpanded ? "Show less" : "Show all"}</Text>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size={16} />
        </Pressable>
      </View>
      {isExpanded ? (
        <View className="flex-row flex-wrap gap-y-4 px-2">
          {statuses.map((status) => (
            <BadgeTile key={status.badge.id} status={status} className="min-w-22 grow px-1" />
          ))}
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="px-2"
        >
          {statuses.map((status) => (
            <BadgeTile key={status.badge.id} status={status} className="min-w-21 px-1.5" />
          ))}
        </ScrollView>
      )}
    </View>
  )
}
